import { subDays } from 'date-fns/subDays';
import { and, desc, eq, gte, inArray, not, or } from 'drizzle-orm';
import { isExcerptArticle } from '../../articleExpressions';
import { isAnyOf, rankWithinFeed } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { isUnfinishedItem } from '../../queueConditions';
import { articles, feeds } from '../../schema';
import { type ArticleFilter, buildFilterCondition } from './filters';
import { ARTICLE_LIST_COLUMNS, type ArticleListItem, listArticleIds, listArticles } from './lists';

const PLAY_ALL_PAGE = { limit: 50 };

/** Lists what "Play all" queues: the first articles that match `filter` and have text to speak. */
export function listPlayableArticles(
  database: Database,
  filter: ArticleFilter,
): Promise<ArticleListItem[]> {
  return listArticles(database, { ...filter, isListenableOnly: true }, PLAY_ALL_PAGE);
}

/** Like `listPlayableArticles`, without the columns that only a list shows. */
export function listPlayableArticleIds(
  database: Database,
  filter: ArticleFilter,
): Promise<{ id: number }[]> {
  return listArticleIds(database, { ...filter, isListenableOnly: true }, PLAY_ALL_PAGE);
}

interface CommuteSelection {
  /** Whether to list the excerpts too, unless their page has failed. */
  includesExcerpts: boolean;
  limit: number;
}

/**
 * Lists the matching articles that are not waiting in the queue, the unread ones first: each feed's
 * newest, then each feed's second newest.
 */
export function listCommuteArticles(
  database: Database,
  filter: ArticleFilter,
  { includesExcerpts, limit }: CommuteSelection,
): Promise<ArticleListItem[]> {
  const order = [
    articles.read,
    rankWithinFeed(articles.feedId, articles.publishedAt),
    desc(articles.publishedAt),
  ];
  const ids = database
    .select({ id: articles.id })
    .from(articles)
    .where(
      and(
        buildFilterCondition(database, { ...filter, isListenableOnly: true }),
        not(isUnfinishedItem('article', articles.id)),
        or(
          not(isExcerptArticle),
          includesExcerpts ? eq(articles.extractFailureCount, 0) : undefined,
        ),
      ),
    )
    .orderBy(...order)
    .limit(limit);
  return database
    .select(ARTICLE_LIST_COLUMNS)
    .from(articles)
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .where(inArray(articles.id, ids))
    .orderBy(...order);
}

export type WeekArticle = Pick<Article, 'id' | 'feedId' | 'publishedAt'>;

/** Lists the visible articles of the last 7 days, newest first. */
export function listWeekArticles(database: Database, feedIds: number[]): Promise<WeekArticle[]> {
  const { id, feedId, hidden, publishedAt } = articles;
  return database
    .select({ id, feedId, publishedAt })
    .from(articles)
    .where(
      and(gte(publishedAt, subDays(new Date(), 7)), isAnyOf(feedId, feedIds), eq(hidden, false)),
    )
    .orderBy(desc(publishedAt));
}
