import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { ArticleService } from '../articles/createArticleService';
import type { Database } from '../database/createDatabase';
import { getArticle, listCommuteArticles } from '../database/repositories/articleRepository';
import { listCommuteEpisodes } from '../database/repositories/episodeRepository';
import { estimateListeningSec } from '../speech/listeningTime';
import type { QueueRef } from '../types';
import { matchQueuedItems } from './matchQueuedItems';
import type { QueueHandlers } from './queueHandlers';

interface Dependencies {
  database: Database;
  handlers: QueueHandlers;
  articles: Pick<ArticleService, 'fetchFullText'>;
}

export interface CommuteRequest {
  durationSec: number;
  voiceSpeed: number;
  includesEpisodes: boolean;
}

export type TimedRef = QueueRef & { durationSec: number };

/** Episodes take at most this share of a commute, which leaves the rest for articles. */
const MAX_EPISODE_SHARE = 0.8;
const MAX_CANDIDATE_COUNT = 100;
const EXTRACTION_BATCH_SIZE = 4;

export function sumDurations(items: { durationSec: number }[]): number {
  return sumBy(items, (item) => item.durationSec);
}

/** Chooses unread articles, and then episodes, from varied feeds that fit in `durationSec`. */
export async function planCommute(
  dependencies: Dependencies,
  request: CommuteRequest,
): Promise<TimedRef[]> {
  const episodes = request.includesEpisodes
    ? await chooseEpisodes(dependencies.database, request.durationSec * MAX_EPISODE_SHARE)
    : [];
  const articleBudgetSec = request.durationSec - sumDurations(episodes);
  const articles = await chooseArticles(dependencies, articleBudgetSec, request.voiceSpeed);
  return [...articles, ...episodes];
}

async function chooseEpisodes(database: Database, budgetSec: number): Promise<TimedRef[]> {
  const episodes = await listCommuteEpisodes(database);
  const candidates = episodes.map(({ id, remainingSec }): TimedRef => ({
    refType: 'episode',
    refId: id,
    durationSec: remainingSec,
  }));
  return selectFittingItems(candidates, budgetSec);
}

async function chooseArticles(
  dependencies: Dependencies,
  budgetSec: number,
  voiceSpeed: number,
): Promise<TimedRef[]> {
  const articleIds = await listCandidateIds(dependencies);
  const chosenItems: TimedRef[] = [];
  for (const batch of chunk(articleIds, EXTRACTION_BATCH_SIZE)) {
    const candidates = await Promise.all(
      batch.map((id) => measureArticle(dependencies, id, voiceSpeed)),
    );
    const fittingItems = selectFittingItems(candidates, budgetSec - sumDurations(chosenItems));
    if (fittingItems.length === 0 && chosenItems.length > 0) break;
    chosenItems.push(...fittingItems);
  }
  return chosenItems;
}

/** Omits the copies that the queue would drop, because their time would stay unfilled. */
async function listCandidateIds({ database, handlers }: Dependencies): Promise<number[]> {
  const articles = await listCommuteArticles(database, MAX_CANDIDATE_COUNT);
  const refs = articles.map(({ id }): QueueRef => ({ refType: 'article', refId: id }));
  const matches = await matchQueuedItems(database, handlers, refs);
  return matches.filter(({ queuedItem }) => !queuedItem).map(({ ref }) => ref.refId);
}

/** Fetches the full text first, because an excerpt's length says nothing about the article's. */
async function measureArticle(
  { database, articles }: Dependencies,
  id: number,
  voiceSpeed: number,
): Promise<TimedRef> {
  await articles.fetchFullText(id);
  const article = await getArticle(database, id);
  const durationSec = article
    ? estimateListeningSec(article, { sentencePauseMs: 0, paragraphPauseMs: 0, speed: voiceSpeed })
    : Infinity;
  return { refType: 'article', refId: id, durationSec };
}

function selectFittingItems(candidates: TimedRef[], budgetSec: number): TimedRef[] {
  const fittingItems: TimedRef[] = [];
  for (const candidate of candidates) {
    if (sumDurations(fittingItems) + candidate.durationSec <= budgetSec) {
      fittingItems.push(candidate);
    }
  }
  return fittingItems;
}
