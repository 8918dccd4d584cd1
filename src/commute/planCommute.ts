import { partition } from 'es-toolkit/array';
import type { Database } from '../database/createDatabase';
import { listCommuteArticles } from '../database/repositories/articleRepository';
import { listCommuteEpisodes } from '../database/repositories/episodeRepository';
import { getEpisodeRemainingSec } from '../podcasts/describeEpisode';
import type { QueueService } from '../queue/createQueueService';
import { matchQueuedItems } from '../queue/matchQueuedItems';
import { isSameRef } from '../queue/queueRefs';
import { estimateArticleSec } from '../speech/listeningTime';
import type { QueueRef } from '../types';
import {
  type CommuteItem,
  type CommuteRequest,
  MAX_FILLED_FRACTION,
  MIN_FILLED_FRACTION,
  sumDurations,
} from './commutePlan';
import { selectDistinctArticles } from './selectDistinctArticles';

export interface PlanningDependencies {
  database: Database;
  queue: Pick<QueueService, 'handlers'>;
}

/** The articles leave this share of the commute to an episode that is long enough to fill it. */
const EPISODE_SHARE = 0.5;
const MAX_CANDIDATE_COUNT = 500;

/** Chooses articles of known length from varied feeds, and then an episode if one is requested. */
export async function planCommute(
  dependencies: PlanningDependencies,
  request: CommuteRequest,
): Promise<CommuteItem[]> {
  const { durationSec, removedRefs = [], keptArticleIds = [] } = request;
  const isAllowed = (item: QueueRef): boolean => !removedRefs.some((ref) => isSameRef(ref, item));
  const episodes = (await listEpisodeItems(dependencies.database, request))
    .filter(isAllowed)
    .slice(0, 1);
  const [keptItems, candidates] = partition(
    (await listArticleItems(dependencies, request)).filter(isAllowed),
    ({ refId }) => keptArticleIds.includes(refId),
  );

  const episodeSec = sumDurations(episodes);
  const keptSec = sumDurations(keptItems);
  const budget = {
    minSec: durationSec * MIN_FILLED_FRACTION - episodeSec - keptSec,
    targetSec: durationSec - Math.min(episodeSec, durationSec * EPISODE_SHARE) - keptSec,
    maxSec: durationSec * MAX_FILLED_FRACTION - keptSec,
  };
  const addedItems = await selectDistinctArticles(dependencies.database, {
    candidates,
    budget,
    excludedRefs: [...keptItems, ...removedRefs],
  });
  return [...keptItems, ...addedItems, ...episodes];
}

async function listEpisodeItems(
  database: Database,
  { endsWithEpisode, isOnline }: CommuteRequest,
): Promise<CommuteItem[]> {
  if (!endsWithEpisode) return [];
  const episodes = await listCommuteEpisodes(database, { requiresDownload: !isOnline });
  return episodes.map((episode) => ({
    refType: 'episode',
    refId: episode.id,
    title: episode.title,
    sourceName: episode.showTitle,
    imageUrl: episode.imageUrl,
    durationSec: Math.round(getEpisodeRemainingSec(episode) ?? 0),
    isStored: episode.downloadState === 'complete',
  }));
}

/** Omits the copies that the queue would drop, because their time would stay unfilled. */
async function listArticleItems(
  { database, queue }: PlanningDependencies,
  { filter, pacePrefs }: CommuteRequest,
): Promise<CommuteItem[]> {
  const articles = await listCommuteArticles(database, filter, {
    includesExcerpts: false,
    limit: MAX_CANDIDATE_COUNT,
  });
  const items = articles.flatMap((article): CommuteItem[] => {
    const { id: refId, title, feedTitle: sourceName, feedImageUrl: imageUrl } = article;
    const durationSec = estimateArticleSec(article, pacePrefs);
    if (durationSec === null) return [];
    return [
      { refType: 'article', refId, title, sourceName, imageUrl, durationSec, isStored: true },
    ];
  });
  const matches = await matchQueuedItems(database, queue.handlers, items);
  const distinctRefs = new Set(matches.flatMap(({ queuedItem, ref }) => (queuedItem ? [] : ref)));
  return items.filter((item) => distinctRefs.has(item));
}
