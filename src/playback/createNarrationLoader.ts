import { buildArticleDocument } from '../articles/buildArticleDocument';
import type { Database } from '../database/createDatabase';
import { getArticle } from '../database/repositories/articleRepository';
import { getSummary } from '../database/repositories/summaryRepository';
import { buildNarration, type Narration } from '../narration/buildNarration';
import { buildSummaryDocument } from '../summaries/buildSummaryDocument';
import type { QueueRef } from '../types';

/**
 * Returns the same object for as long as the stored text is unchanged, and null for an episode or
 * a deleted row.
 */
export type NarrationLoader = (ref: QueueRef) => Promise<Narration | null>;

/** The current item and the next one. */
const CACHE_SIZE = 2;

export function createNarrationLoader(database: Database): NarrationLoader {
  let cache: { key: string; narration: Narration }[] = [];

  function memoizeNarration(inputs: unknown[], build: () => Narration): Narration {
    const key = JSON.stringify(inputs);
    const entry = cache.find((cached) => cached.key === key) ?? { key, narration: build() };
    cache = [entry, ...cache.filter((cached) => cached !== entry)].slice(0, CACHE_SIZE);
    return entry.narration;
  }

  async function loadArticle(id: number): Promise<Narration | null> {
    const article = await getArticle(database, id);
    if (!article) return null;
    const { title, extractState, content, feed } = article;
    return memoizeNarration([title, extractState, content, feed.title], () =>
      buildNarration(buildArticleDocument(article), feed.language),
    );
  }

  async function loadSummary(id: number): Promise<Narration | null> {
    const summary = await getSummary(database, id);
    if (!summary) return null;
    return memoizeNarration([summary.title, summary.text], () =>
      buildNarration(buildSummaryDocument(summary), null),
    );
  }

  return async ({ refType, refId }) => {
    if (refType === 'episode') return null;
    return refType === 'article' ? loadArticle(refId) : loadSummary(refId);
  };
}
