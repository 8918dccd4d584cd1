import { format } from 'date-fns/format';
import { chunk } from 'es-toolkit/array';
import { getBodyText } from '../articles/blocks';
import { getSourceName } from '../articles/buildArticleDocument';
import type { ArticleService } from '../articles/createArticleService';
import { parseBlocks } from '../articles/parseBlocks';
import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import { listArticleTexts } from '../database/repositories/articleRepository';
import type { Summary } from '../types';
import { formatCount } from '../utils/formatting';
import { UserError } from '../utils/userError';
import type { SourceText } from './formatSummaryInput';

export const MAX_SUMMARY_ARTICLE_COUNT = 100;

/** Bounds the wait before a summary. Further articles contribute the text that is stored. */
const MAX_EXTRACTION_DURATION_MS = 30_000;
const EXTRACTION_BATCH_SIZE = 10;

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
  subject: SummarySubject,
): Promise<{ title: string; texts: SourceText[] }> {
  const { articleIds, passage } = subject;
  if (articleIds.length > MAX_SUMMARY_ARTICLE_COUNT) {
    throw new UserError(`Select at most ${MAX_SUMMARY_ARTICLE_COUNT} stories`);
  }
  if (!passage) await fetchFullTexts(articles, articleIds);
  const texts = await loadTexts(database, articleIds);
  const [first] = texts;
  if (!first) throw new UserError('No stories to summarize');
  // Given only a title, a model invents the story.
  if (texts.length === 1 && !passage && !first.body) {
    throw new UserError('This story has no text to summarize');
  }
  return {
    title: formatSummaryTitle(subject, first.title),
    texts: passage ? [{ ...first, body: passage }] : texts,
  };
}

async function fetchFullTexts(
  articles: SourceDependencies['articles'],
  articleIds: number[],
): Promise<void> {
  const deadline = Date.now() + MAX_EXTRACTION_DURATION_MS;
  for (const batch of chunk(articleIds, EXTRACTION_BATCH_SIZE)) {
    if (Date.now() > deadline) return;
    await Promise.all(batch.map((id) => articles.fetchFullText(id)));
  }
}

export function formatSummaryTitle(
  { scope, articleIds, passage }: SummarySubject,
  firstTitle: string,
): string {
  if (passage) return `From “${firstTitle}”`;
  if (scope === 'single') return firstTitle;
  if (scope === 'week') return `Your week to ${format(new Date(), 'd MMMM')}`;
  return `“${firstTitle}” and ${formatCount(articleIds.length - 1, 'more story', 'more stories')}`;
}

/** Only a translation is parsed: the original's plain text is already stored. */
async function loadTexts(database: Database, articleIds: number[]): Promise<SourceText[]> {
  const rows = await listArticleTexts(database, articleIds);
  return rows.map(({ title, bodyText, translatedHtml, ...article }) => ({
    sourceName: getSourceName(article),
    title,
    body: translatedHtml === null ? bodyText : getBodyText(parseBlocks(translatedHtml)),
  }));
}
