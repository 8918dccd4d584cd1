import { chunk } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import {
  type ArticleListItem,
  getArticle,
  listCommuteArticles,
} from '../database/repositories/articleRepository';
import { listListenableFolders } from '../database/repositories/folderRepository';
import type { PlaybackService } from '../playback/playbackService';
import type { SpeechService } from '../speech/createSpeechService';
import { estimateArticleSec } from '../speech/listeningTime';
import { UserError } from '../utils/userError';
import { type CommuteItem, type CommuteRequest, getCommuteChoices } from './commutePlan';
import { planCommute, type PlanningDependencies } from './planCommute';

export interface CommuteService {
  /** Plans from what is stored, so it never waits for the network. */
  planCommute(request: CommuteRequest): Promise<CommuteItem[]>;
  /** Fetches the full text of the first candidates, until they could fill the commute. */
  measureExcerpts(request: CommuteRequest, signal?: AbortSignal): Promise<void>;
  /** Plays a commute with the remembered choices, ahead of the queue. */
  playCommute(): Promise<void>;
}

interface Dependencies
  extends PlanningDependencies, Pick<CoreServices, 'networkMonitor' | 'notices' | 'settingsStore'> {
  articles: Pick<ArticleService, 'fetchFullTextInBackground'>;
  playback: Pick<PlaybackService, 'playItems' | 'waitForTask'>;
  speech: Pick<SpeechService, 'voiceStore'>;
}

const MAX_MEASURED_COUNT = 150;
const EXTRACTION_BATCH_SIZE = 3;
const EXTRACTION_TIMEOUT_MS = 6000;
/** A surplus lets a plan fit closely, and replace an article that the user removes. */
const SURPLUS_FACTOR = 1.5;

export function createCommuteService(dependencies: Dependencies): CommuteService {
  const { articles, database, networkMonitor, notices, playback, settingsStore, speech } =
    dependencies;

  async function measureExcerpts(request: CommuteRequest, signal?: AbortSignal): Promise<void> {
    if (!request.isOnline) return;
    const candidates = await listCommuteArticles(database, request.filter, {
      includesExcerpts: true,
      limit: MAX_MEASURED_COUNT,
    });
    let measuredSec = 0;
    for (const batch of chunk(candidates, EXTRACTION_BATCH_SIZE)) {
      if (signal?.aborted || measuredSec >= request.durationSec * SURPLUS_FACTOR) return;
      const outcomes = await Promise.all(
        batch
          .filter(({ isExcerpt }) => isExcerpt)
          .map(({ id }) => articles.fetchFullTextInBackground(id)),
      );
      if (outcomes.includes('outage')) return;
      measuredSec += sum(await Promise.all(batch.map((article) => getUsableSec(article, request))));
    }
  }

  /** Returns 0 if the length is still unknown, or exceeds the commute. */
  async function getUsableSec(
    { id, feedSpeed }: ArticleListItem,
    request: CommuteRequest,
  ): Promise<number> {
    const article = await getArticle(database, id);
    const durationSec = article && estimateArticleSec({ ...article, feedSpeed }, request.pacePrefs);
    return durationSec && durationSec <= request.durationSec ? durationSec : 0;
  }

  return {
    measureExcerpts,
    planCommute: (request) => planCommute(dependencies, request),
    async playCommute() {
      const request = {
        ...getCommuteChoices(settingsStore.getState(), await listListenableFolders(database)),
        isOnline: networkMonitor.getState().isOnline,
        pacePrefs: speech.voiceStore.getState(),
      };
      const measurement = measureExcerpts(request).catch(notices.showError);
      if (!(await playback.waitForTask(measurement, EXTRACTION_TIMEOUT_MS))) return;
      const items = await planCommute(dependencies, request);
      if (items.length === 0) {
        throw new UserError('There are no new stories that fit your commute.');
      }
      await playback.playItems(items);
    },
  };
}
