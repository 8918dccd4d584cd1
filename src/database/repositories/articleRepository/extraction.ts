import { and, desc, eq, isNotNull, lt, ne, or, sql } from 'drizzle-orm';
import { countWords } from '../../../utils/countWords';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { isInQueue } from '../../queueConditions';
import { articleContents, articles, feeds } from '../../schema';
import { articleSearch, insertTokenSeparators } from '../../searchIndex';

/** After this many failures that its page caused, an article is retried only on request. */
const MAX_FAILURE_COUNT = 4;

const NO_TRANSLATION = {
  translatedTitle: null,
  translatedHtml: null,
  translatedLang: null,
  translationEngine: null,
  translationActive: false,
};

/** Stores `fullText`. If it replaces the excerpt, the excerpt's translation is deleted. */
export function recordExtraction(
  database: Database,
  id: number,
  fullText: FullText,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await storeFullText(transaction, id, fullText);
    if (fullText.fullHtml === null) return;
    await transaction
      .update(articleContents)
      .set(NO_TRANSLATION)
      .where(eq(articleContents.articleId, id));
  });
}

export async function recordExtractionFailure(
  database: Database,
  id: number,
  { errorCode, isOutage }: { errorCode: string; isOutage: boolean },
): Promise<void> {
  await database
    .update(articles)
    .set({
      extractState: 'failed',
      extractErrorCode: errorCode,
      extractFailureCount: isOutage ? undefined : sql`${articles.extractFailureCount} + 1`,
    })
    .where(eq(articles.id, id));
}

/** Lists failed extractions and the pending ones of saved, queued or manual articles, queued first. */
export async function listDueExtractionIds(database: Database): Promise<number[]> {
  const isQueued = isInQueue('article', articles.id);
  const rows = await database
    .select({ id: articles.id })
    .from(articles)
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .where(
      and(
        ne(articles.extractState, 'ok'),
        isNotNull(articles.url),
        eq(articles.videoOnly, false),
        lt(articles.extractFailureCount, MAX_FAILURE_COUNT),
        or(
          eq(articles.extractState, 'failed'),
          eq(articles.saved, true),
          eq(feeds.kind, 'manual'),
          isQueued,
        ),
      ),
    )
    .orderBy(desc(isQueued), desc(articles.id));
  return rows.map(({ id }) => id);
}

export type FullText = Partial<Pick<Article, 'title' | 'author' | 'imageUrl'>> & {
  /** Null keeps the feed's own text as the article's body. */
  fullHtml: string | null;
  bodyText: string;
};

/** Stores a successful extraction and updates the search index and the word count with it. */
export function storeFullText(database: Database, id: number, fullText: FullText): Promise<void> {
  const { fullHtml, bodyText, ...metadata } = fullText;
  return database.transaction(async (transaction) => {
    await transaction
      .update(articles)
      .set({ ...metadata, extractState: 'ok', wordCount: countWords(bodyText) })
      .where(eq(articles.id, id));
    await transaction
      .update(articleContents)
      .set({ fullHtml })
      .where(eq(articleContents.articleId, id));
    await transaction
      .update(articleSearch)
      .set({
        title: metadata.title && insertTokenSeparators(metadata.title),
        body: insertTokenSeparators(bodyText),
      })
      .where(eq(articleSearch.rowid, id));
  });
}
