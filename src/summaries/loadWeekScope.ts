import { intersection } from 'es-toolkit/array';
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

/** Returns null, which selects all, in place of a selection whose every feed has been deleted. */
export function resolveFeedSelection(
  selectedFeedIds: number[] | null,
  availableFeeds: Feed[],
): number[] | null {
  if (!selectedFeedIds?.length) return selectedFeedIds;
  const feedIds = intersection(
    selectedFeedIds,
    availableFeeds.map(({ id }) => id),
  );
  return feedIds.length > 0 ? feedIds : null;
}

/** A null `selectedFeedIds` selects every feed that has articles rather than episodes. */
export async function loadWeekScope(
  database: Database,
  selectedFeedIds: number[] | null,
): Promise<WeekScope> {
  const availableFeeds = (await listSubscribedFeeds(database)).filter(
    ({ kind }) => kind !== 'podcast',
  );
  const feedIds =
    resolveFeedSelection(selectedFeedIds, availableFeeds) ?? availableFeeds.map(({ id }) => id);
  const articleIds = await listWeekArticleIds(database, feedIds, MAX_SUMMARY_ARTICLE_COUNT);
  return { availableFeeds, selectedFeedCount: feedIds.length, articleIds };
}
