import { and, eq, inArray, lt, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { displayedArticleTitle, isExcerptArticle } from '../../articleExpressions';
import { isAfterCursor, isAnyOf, type PageCursor } from '../../conditions';
import type { Database } from '../../createDatabase';
import { isUnfinishedItem } from '../../queueConditions';
import { articles, feeds } from '../../schema';
import { type ArticleFilter, buildFilterCondition, getListOrder, unindexedFeedId } from './filters';

/** Restricts a bulk change to a part of a list. */
export interface ArticleScope {
  publishedBefore?: Date;
  feedIds?: number[];
}

interface PageOptions {
  limit: number;
  /** The last article of the previous page. */
  cursor?: PageCursor;
  /** The `unread` view also keeps the articles that were read at or after this time. */
  readSince?: Date;
}

export const ARTICLE_LIST_COLUMNS = {
  id: articles.id,
  feedId: articles.feedId,
  title: displayedArticleTitle,
  imageUrl: articles.imageUrl,
  publishedAt: articles.publishedAt,
  url: articles.url,
  wordCount: articles.wordCount,
  characterCount: articles.characterCount,
  sentenceCount: articles.sentenceCount,
  paragraphCount: articles.paragraphCount,
  videoOnly: articles.videoOnly,
  isPreview: articles.isPreview,
  isExcerpt: isExcerptArticle,
  read: articles.read,
  saved: articles.saved,
  feedTitle: feeds.title,
  feedImageUrl: feeds.imageUrl,
  feedSpeed: feeds.voiceSpeed,
  isQueued: isUnfinishedItem('article', articles.id).mapWith(Boolean),
};

export type ArticleListItem = SelectResultFields<typeof ARTICLE_LIST_COLUMNS>;

/** Lists the ids of the articles that match `filter`, in its order. The result is also a subquery. */
export function listArticleIds(
  database: Database,
  filter: ArticleFilter,
  { limit, cursor, readSince }: PageOptions,
): Promise<{ id: number }[]> & SQLWrapper {
  return database
    .select({ id: articles.id })
    .from(articles)
    .where(
      and(
        buildFilterCondition(database, filter, readSince),
        isAfterCursor(articles, cursor, filter.isOldestFirst),
      ),
    )
    .orderBy(...getListOrder(filter))
    .limit(limit);
}

/** Lists the articles that match `filter`, in its order. */
export function listArticles(
  database: Database,
  filter: ArticleFilter,
  page: PageOptions,
): Promise<ArticleListItem[]> {
  // Choosing the ids first computes the other columns only for the rows of the page.
  const pageIds = listArticleIds(database, filter, page);
  return database
    .select(ARTICLE_LIST_COLUMNS)
    .from(articles)
    .innerJoin(feeds, eq(feeds.id, unindexedFeedId))
    .where(inArray(articles.id, pageIds))
    .orderBy(...getListOrder(filter));
}

/** Whether the library, or the feed with `feedId`, has an article. */
export async function hasAnyArticle(database: Database, feedId?: number): Promise<boolean> {
  const condition = feedId === undefined ? undefined : eq(articles.feedId, feedId);
  const rows = await database.select({ id: articles.id }).from(articles).where(condition).limit(1);
  return rows.length > 0;
}

export async function countArticles(database: Database, filter: ArticleFilter): Promise<number> {
  return database.$count(articles, buildFilterCondition(database, filter));
}

export async function listUnreadArticleIds(
  database: Database,
  filter: ArticleFilter,
  { publishedBefore, feedIds }: ArticleScope = {},
): Promise<number[]> {
  const rows = await database
    .select({ id: articles.id })
    .from(articles)
    .where(
      and(
        buildFilterCondition(database, filter),
        eq(articles.read, false),
        publishedBefore && lt(articles.publishedAt, publishedBefore),
        feedIds && isAnyOf(articles.feedId, feedIds),
      ),
    );
  return rows.map(({ id }) => id);
}

export async function getUnreadCountsByFeedId(database: Database): Promise<Map<number, number>> {
  const unreadCount = database.$count(
    articles,
    and(eq(articles.feedId, feeds.id), eq(articles.read, false), eq(articles.hidden, false)),
  );
  const rows = await database.select({ feedId: feeds.id, unreadCount }).from(feeds);
  return new Map(rows.map((row) => [row.feedId, row.unreadCount]));
}
