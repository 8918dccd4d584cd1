import { and, asc, desc, eq, gte, inArray, lt, notInArray, or, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { isNarrowedFilter } from '../../../utils/isNarrowedFilter';
import {
  displayedArticleTitle,
  isExcerptArticle,
  isVisibleArticle,
} from '../../articleExpressions';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { isUnfinishedItem } from '../../queueConditions';
import { articles, articleTags, feeds } from '../../schema';
import { selectMatchIds } from '../../searchIndex';

export interface ArticleFilter {
  view: 'unread' | 'saved' | 'all';
  folderId?: number;
  feedId?: number;
  /** An article must have all of these tags. */
  tagIds?: number[];
  /** Omits videos and the previews of paywalled articles. */
  isListenableOnly?: boolean;
  /** Keeps the articles that `searchArticles` finds for this text. */
  searchText?: string;
  isOldestFirst?: boolean;
}

/** Restricts a bulk change to a part of a list. */
export interface ArticleScope {
  publishedBefore?: Date;
  feedIds?: number[];
}

export type ArticleCursor = Pick<Article, 'publishedAt' | 'id'>;

interface PageOptions {
  limit: number;
  /** The last article of the previous page. */
  cursor?: ArticleCursor;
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

export const NEWEST_FIRST = [desc(articles.publishedAt), desc(articles.id)];
const OLDEST_FIRST = [asc(articles.publishedAt), asc(articles.id)];

export function getListOrder({ isOldestFirst }: ArticleFilter): SQL[] {
  return isOldestFirst ? OLDEST_FIRST : NEWEST_FIRST;
}

/** The unary plus stops SQLite from reading by feed, which would sort every matching article. */
const unindexedFeedId = sql`+${articles.feedId}`;

/** Lists the articles that match `filter`, in its order. */
export function listArticles(
  database: Database,
  filter: ArticleFilter,
  { limit, cursor, readSince }: PageOptions,
): Promise<ArticleListItem[]> {
  const operator = filter.isOldestFirst ? sql`>` : sql`<`;
  const isAfterCursor =
    cursor &&
    sql`(${articles.publishedAt}, ${articles.id}) ${operator} (${cursor.publishedAt.getTime()}, ${cursor.id})`;
  // Choosing the ids first computes the other columns only for the rows of the page.
  const pageIds = database
    .select({ id: articles.id })
    .from(articles)
    .where(and(buildFilterCondition(database, filter, readSince), isAfterCursor))
    .orderBy(...getListOrder(filter))
    .limit(limit);
  return database
    .select(ARTICLE_LIST_COLUMNS)
    .from(articles)
    .innerJoin(feeds, eq(feeds.id, unindexedFeedId))
    .where(inArray(articles.id, pageIds))
    .orderBy(...getListOrder(filter));
}

export async function hasAnyArticle(database: Database): Promise<boolean> {
  const rows = await database.select({ id: articles.id }).from(articles).limit(1);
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

export function buildFilterCondition(
  database: Database,
  { view, folderId, feedId, tagIds = [], isListenableOnly, searchText }: ArticleFilter,
  readSince?: Date,
): SQL | undefined {
  const viewConditions = {
    unread: or(eq(articles.read, false), readSince && gte(articles.readAt, readSince)),
    saved: eq(articles.saved, true),
    all: undefined,
  };
  const conditions = [viewConditions[view]];

  const omitsAllHidden = view === 'unread' && tagIds.length === 0;
  conditions.push(omitsAllHidden ? eq(articles.hidden, false) : isVisibleArticle);
  if (isListenableOnly) {
    conditions.push(eq(articles.videoOnly, false), eq(articles.isPreview, false));
  }
  if (searchText !== undefined) {
    conditions.push(inArray(articles.id, selectMatchIds(database, searchText)));
  } else if (view !== 'saved' && !isNarrowedFilter({ folderId, feedId, tagIds })) {
    const omittedIds = database
      .select({ id: feeds.id })
      .from(feeds)
      .where(eq(feeds.showsOnHome, false));
    conditions.push(notInArray(unindexedFeedId, omittedIds));
  }
  if (feedId !== undefined) conditions.push(eq(unindexedFeedId, feedId));
  if (folderId !== undefined) {
    const feedIds = database
      .select({ id: feeds.id })
      .from(feeds)
      .where(eq(feeds.folderId, folderId));
    conditions.push(inArray(unindexedFeedId, feedIds));
  }
  for (const tagId of tagIds) {
    const taggedIds = database
      .select({ id: articleTags.articleId })
      .from(articleTags)
      .where(eq(articleTags.tagId, tagId));
    conditions.push(inArray(articles.id, taggedIds));
  }
  return and(...conditions);
}

export async function getUnreadCountsByFeedId(database: Database): Promise<Map<number, number>> {
  const unreadCount = database.$count(
    articles,
    and(eq(articles.feedId, feeds.id), eq(articles.read, false), eq(articles.hidden, false)),
  );
  const rows = await database.select({ feedId: feeds.id, unreadCount }).from(feeds);
  return new Map(rows.map((row) => [row.feedId, row.unreadCount]));
}
