import { format } from 'date-fns/format';
import { getBodyText } from '../articles/blocks';
import { buildArticleDocument } from '../articles/buildArticleDocument';
import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import { getArticle } from '../database/repositories/articleRepository';
import type { Summary } from '../types';
import { formatCount } from '../utils/formatting';
import { UserError } from '../utils/userError';
import type { SourceText } from './formatSummaryInput';

export const MAX_SUMMARY_ARTICLE_COUNT = 100;

/** Bounds the wait before a summary. Further articles contribute the text that is stored. */
const MAX_EXTRACTION_COUNT = 10;

export interface SummarySubject {
  scope: Summary['scope'];
  articleIds: number[];
  /** Replaces the body of a single article. */
  passage?: string;
}

export interface SourceDependencies extends Pick<CoreServices, 'database'> {
  articles: Pick<ArticleService, 'fetchFullText'>;
}

/** Returns the texts to summarize, and the title of their summary. */
export async function loadSummarySource(
  { articles, database }: SourceDependencies,
  { scope, articleIds, passage }: SummarySubject,
): Promise<{ title: string; texts: SourceText[] }> {
  if (articleIds.length > MAX_SUMMARY_ARTICLE_COUNT) {
    throw new UserError(`Select at most ${MAX_SUMMARY_ARTICLE_COUNT} stories`);
  }
  if (!passage) {
    await Promise.all(articleIds.slice(0, MAX_EXTRACTION_COUNT).map(articles.fetchFullText));
  }
  const texts = await loadTexts(database, articleIds);
  const [first, ...others] = texts;
  if (!first) throw new UserError('No stories to summarize');

  if (passage) return { title: `From “${first.title}”`, texts: [{ ...first, body: passage }] };
  if (scope === 'week') return { title: `Your week to ${format(new Date(), 'd MMMM')}`, texts };
  if (others.length === 0) return { title: first.title, texts };
  const remainder = formatCount(others.length, 'more story', 'more stories');
  return { title: `${first.title}, and ${remainder}`, texts };
}

async function loadTexts(database: Database, articleIds: number[]): Promise<SourceText[]> {
  const texts: SourceText[] = [];
  for (const id of articleIds) {
    const article = await getArticle(database, id);
    if (!article) continue;
    const { sourceName, title, blocks } = buildArticleDocument(article);
    texts.push({ sourceName, title, body: getBodyText(blocks) });
  }
  return texts;
}
