import { and, desc, eq, gt, isNotNull, isNull, max, ne, or } from 'drizzle-orm';
import { displayedArticleTitle } from '../../articleExpressions';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { Feed } from '../../entities';
import { articles, feeds, syncAccounts } from '../../schema';

/** The state of the library before a refresh. */
interface RefreshBaseline {
  lastArticleId: number;
  /** The feeds whose first fetch, or whose account's first sync, is complete. */
  fetchedFeedIds: number[];
}

export interface ArrivedArticle {
  title: string;
  feed: Pick<Feed, 'id' | 'title' | 'notify' | 'showHeadlines'>;
}

/** Returns 0 for an empty library. */
export async function getMaxArticleId(database: Database): Promise<number> {
  const [row] = await database.select({ id: max(articles.id) }).from(articles);
  return row?.id ?? 0;
}

export async function getRefreshBaseline(database: Database): Promise<RefreshBaseline> {
  const fetchedFeeds = await database
    .select({ id: feeds.id })
    .from(feeds)
    .leftJoin(syncAccounts, eq(syncAccounts.id, feeds.accountId))
    .where(
      and(
        eq(feeds.subscribed, true),
        ne(feeds.kind, 'manual'),
        or(
          isNotNull(syncAccounts.lastSync),
          and(isNull(feeds.accountId), isNotNull(feeds.lastFetched)),
        ),
      ),
    );
  const lastArticleId = await getMaxArticleId(database);
  return { lastArticleId, fetchedFeedIds: fetchedFeeds.map(({ id }) => id) };
}

/** Lists the unread, unhidden articles that arrived in the baseline's feeds, newest first. */
export function listArticlesSince(
  database: Database,
  { lastArticleId, fetchedFeedIds }: RefreshBaseline,
): Promise<ArrivedArticle[]> {
  const { id, title, notify, showHeadlines } = feeds;
  return database
    .select({ title: displayedArticleTitle, feed: { id, title, notify, showHeadlines } })
    .from(articles)
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .where(
      and(
        gt(articles.id, lastArticleId),
        isAnyOf(articles.feedId, fetchedFeedIds),
        eq(articles.read, false),
        eq(articles.hidden, false),
      ),
    )
    .orderBy(desc(articles.publishedAt));
}
