import { groupBy, intersection, minBy } from 'es-toolkit/array';
import type { Database } from '../database/createDatabase';
import { listWeekArticles, type WeekArticle } from '../database/repositories/articleRepository';
import { type FeedListItem, listArticleFeeds } from '../database/repositories/feedRepository';
import { MAX_SUMMARY_ARTICLE_COUNT } from './loadSummarySource';

export interface WeekScope {
  availableFeeds: FeedListItem[];
  selectedFeedCount: number;
  articleIds: number[];
  /** Of the week, before the limit. */
  totalCount: number;
}

/** Returns null, which selects all, in place of a selection whose every feed has been deleted. */
export function resolveFeedSelection(
  selectedFeedIds: number[] | null,
  availableFeeds: FeedListItem[],
): number[] | null {
  if (!selectedFeedIds?.length) return selectedFeedIds;
  const feedIds = intersection(
    selectedFeedIds,
    availableFeeds.map(({ id }) => id),
  );
  return feedIds.length > 0 ? feedIds : null;
}

/** A null `selectedFeedIds` selects every feed that has articles. */
export async function loadWeekScope(
  database: Database,
  selectedFeedIds: number[] | null,
): Promise<WeekScope> {
  const availableFeeds = await listArticleFeeds(database);
  const feedIds =
    resolveFeedSelection(selectedFeedIds, availableFeeds) ?? availableFeeds.map(({ id }) => id);
  const weekArticles = await listWeekArticles(database, feedIds);
  return {
    availableFeeds,
    selectedFeedCount: feedIds.length,
    articleIds: sampleArticleIds(weekArticles),
    totalCount: weekArticles.length,
  };
}

/** Takes an article from each day in turn, each time from the feed that has supplied the fewest. */
function sampleArticleIds(weekArticles: WeekArticle[]): number[] {
  const days = Object.values(
    groupBy(weekArticles, ({ publishedAt }) => publishedAt.toDateString()),
  );
  const countByFeedId = new Map<number, number>();
  const getFeedCount = ({ feedId }: WeekArticle): number => countByFeedId.get(feedId) ?? 0;
  const ids: number[] = [];

  while (ids.length < Math.min(weekArticles.length, MAX_SUMMARY_ARTICLE_COUNT)) {
    for (const dayArticles of days) {
      const article = minBy(dayArticles, getFeedCount);
      if (!article) continue;
      dayArticles.splice(dayArticles.indexOf(article), 1);
      countByFeedId.set(article.feedId, getFeedCount(article) + 1);
      ids.push(article.id);
    }
  }
  return ids.slice(0, MAX_SUMMARY_ARTICLE_COUNT);
}
