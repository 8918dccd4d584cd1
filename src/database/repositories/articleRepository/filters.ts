import {
  and,
  asc,
  desc,
  eq,
  gte,
  inArray,
  notInArray,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { isNarrowedFilter } from '../../../utils/isNarrowedFilter';
import { isVisibleArticle } from '../../articleExpressions';
import type { Database } from '../../createDatabase';
import { articles, articleTags, feeds } from '../../schema';
import { selectMatchIds } from '../../searchQuery';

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

export const NEWEST_FIRST = [desc(articles.publishedAt), desc(articles.id)];
const OLDEST_FIRST = [asc(articles.publishedAt), asc(articles.id)];

export function getListOrder({ isOldestFirst }: ArticleFilter): SQL[] {
  return isOldestFirst ? OLDEST_FIRST : NEWEST_FIRST;
}

/** The unary plus stops SQLite from reading by feed, which would sort every matching article. */
export const unindexedFeedId = sql`+${articles.feedId}`;

/** The `unread` view also keeps the articles that were read at or after `readSince`. */
export function buildFilterCondition(
  database: Database,
  filter: ArticleFilter,
  readSince?: Date,
): SQL | undefined {
  const { view, folderId, feedId, tagIds = [], isListenableOnly, searchText } = filter;
  const viewConditions = {
    unread: or(eq(articles.read, false), readSince && gte(articles.readAt, readSince)),
    saved: eq(articles.saved, true),
    all: undefined,
  };
  const omitsAllHidden = view === 'unread' && tagIds.length === 0;
  const conditions = [
    viewConditions[view],
    omitsAllHidden ? eq(articles.hidden, false) : isVisibleArticle,
  ];

  if (isListenableOnly) {
    conditions.push(eq(articles.videoOnly, false), eq(articles.isPreview, false));
  }
  if (searchText !== undefined) {
    conditions.push(inArray(articles.id, selectMatchIds(database, searchText)));
  } else if (view !== 'saved' && !isNarrowedFilter(filter)) {
    const omittedFeedIds = selectFeedIds(database, eq(feeds.showsOnHome, false));
    conditions.push(notInArray(unindexedFeedId, omittedFeedIds));
  }
  if (feedId !== undefined) conditions.push(eq(unindexedFeedId, feedId));
  if (folderId !== undefined) {
    const folderFeedIds = selectFeedIds(database, eq(feeds.folderId, folderId));
    conditions.push(inArray(unindexedFeedId, folderFeedIds));
  }
  return and(...conditions, ...tagIds.map((tagId) => hasTag(database, tagId)));
}

function selectFeedIds(database: Database, condition: SQL): SQLWrapper {
  return database.select({ id: feeds.id }).from(feeds).where(condition);
}

function hasTag(database: Database, tagId: number): SQL {
  const taggedIds = database
    .select({ id: articleTags.articleId })
    .from(articleTags)
    .where(eq(articleTags.tagId, tagId));
  return inArray(articles.id, taggedIds);
}
