import type { Database } from '../database/createDatabase';
import { listWeekArticleIds } from '../database/repositories/articleRepository';
import { listSubscribedFeeds } from '../database/repositories/feedRepository';
import type { Feed } from '../types';
import { MAX_SUMMARY_ARTICLE_COUNT } from './loadSummarySource';

export interface WeekScope {
  availableFeeds: Feed[];
  selectedFeedCount: number;
  articleIds: number[];
}

/** A null `selectedFeedIds` selects every feed that has articles rather than episodes. */
export async function loadWeekScope(
  database: Database,
  selectedFeedIds: number[] | null,
): Promise<WeekScope> {
  const availableFeeds = (await listSubscribedFeeds(database)).filter(
    ({ kind }) => kind !== 'podcast',
  );
  const feedIds = availableFeeds
    .map(({ id }) => id)
    .filter((id) => selectedFeedIds?.includes(id) ?? true);
  const articleIds = await listWeekArticleIds(database, feedIds, MAX_SUMMARY_ARTICLE_COUNT);
  return { availableFeeds, selectedFeedCount: feedIds.length, articleIds };
}
