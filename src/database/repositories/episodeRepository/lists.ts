import { and, asc, desc, eq, gt, inArray, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit/array';
import { isAfterCursor, type PageCursor } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { Episode } from '../../entities';
import { isUnfinished, refersToRow } from '../../queueConditions';
import { episodeDownloads, episodes, feeds, queueItems, showPrefs } from '../../schema';
import type { DownloadState } from '../episodeDownloadRepository';

export interface EpisodeListItem extends Pick<
  Episode,
  'id' | 'title' | 'publishedAt' | 'durationSec' | 'positionSec' | 'played'
> {
  showTitle: string;
  showSpeed: number;
  /** The episode's own image, or else its show's. */
  imageUrl: string | null;
  /** Null unless the episode is the current or an upcoming item of the queue. */
  queueItemId: number | null;
  downloadState: DownloadState | null;
  hasTranscript: boolean;
}

export type EpisodeToResume = Pick<Episode, 'id' | 'title'> & { isStarted: boolean };

export interface EpisodeDetail extends EpisodeListItem {
  notesHtml: string;
  feedUrl: string;
  siteUrl: string | null;
}

interface EpisodeSelection {
  condition: SQL | undefined;
  order: SQL[];
  /** SQLite applies no limit for -1. */
  limit: number;
}

export interface EpisodeFilter {
  subset: keyof typeof SUBSET_CONDITIONS;
  /** Words that the title or the notes must all contain. */
  searchText: string;
}

interface PageOptions extends Partial<EpisodeFilter> {
  oldestFirst: boolean;
  /** The last episode of the previous page. */
  cursor?: PageCursor;
}

export const EPISODE_PAGE_SIZE = 50;

/** Without a bound parameter, so that SQLite uses the index `episodes_started`. */
export const hasPosition = sql`${episodes.positionSec} > 0`;

const SUBSET_CONDITIONS = {
  all: undefined,
  unplayed: eq(episodes.played, false),
  downloaded: isNotNull(episodeDownloads.id),
};

/** Uses GLOB, because LIKE ignores the case of ASCII letters only. */
function containsWord(word: string): SQL | undefined {
  const characterClasses = [...word].map((character) => {
    if (/['’]/.test(character)) return "['’]";
    const cases = uniq([character.toLowerCase(), character.toUpperCase()]);
    return cases.length > 1 || /[*?[]/.test(character) ? `[${cases.join('')}]` : character;
  });
  const pattern = `*${characterClasses.join('')}*`;
  return or(sql`${episodes.title} glob ${pattern}`, sql`${episodes.notesHtml} glob ${pattern}`);
}

function selectEpisodes(
  database: Database,
  { condition, order, limit }: EpisodeSelection,
): Promise<EpisodeListItem[]> {
  return database
    .select({
      id: episodes.id,
      title: episodes.title,
      publishedAt: episodes.publishedAt,
      durationSec: episodes.durationSec,
      positionSec: episodes.positionSec,
      played: episodes.played,
      showTitle: feeds.title,
      showSpeed: sql<number>`coalesce(${showPrefs.speed}, 1)`,
      imageUrl: sql<string | null>`coalesce(${episodes.imageUrl}, ${feeds.imageUrl})`,
      queueItemId: queueItems.id,
      downloadState: episodeDownloads.state,
      hasTranscript: isNotNull(episodes.transcriptUrl).mapWith(Boolean),
    })
    .from(episodes)
    .innerJoin(feeds, eq(feeds.id, episodes.feedId))
    .leftJoin(showPrefs, eq(showPrefs.feedId, episodes.feedId))
    .leftJoin(queueItems, and(refersToRow('episode', episodes.id), isUnfinished))
    .leftJoin(episodeDownloads, eq(episodeDownloads.episodeId, episodes.id))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
}

export async function getEpisodeDetail(
  database: Database,
  id: number,
): Promise<EpisodeDetail | undefined> {
  const condition = eq(episodes.id, id);
  const [listItem] = await selectEpisodes(database, { condition, order: [], limit: 1 });
  const details = await database
    .select({ notesHtml: episodes.notesHtml, feedUrl: feeds.url, siteUrl: feeds.siteUrl })
    .from(episodes)
    .innerJoin(feeds, eq(feeds.id, episodes.feedId))
    .where(condition)
    .get();
  return listItem && details && { ...listItem, ...details };
}

/** Lists one page of a show. */
export function listShowEpisodes(
  database: Database,
  feedId: number,
  { oldestFirst, cursor, subset = 'all', searchText = '' }: PageOptions,
): Promise<EpisodeListItem[]> {
  const direction = oldestFirst ? asc : desc;
  return selectEpisodes(database, {
    condition: and(
      eq(episodes.feedId, feedId),
      isAfterCursor(episodes, cursor, oldestFirst),
      SUBSET_CONDITIONS[subset],
      ...(searchText.match(/\S+/g) ?? []).map(containsWord),
    ),
    order: [direction(episodes.publishedAt), direction(episodes.id)],
    limit: EPISODE_PAGE_SIZE,
  });
}

/** Finds the show's most recently played unfinished episode, or else its first unplayed one. */
export async function findEpisodeToResume(
  database: Database,
  feedId: number,
  { oldestFirst }: { oldestFirst: boolean },
): Promise<EpisodeToResume | undefined> {
  function findUnplayed(order: SQL[], condition?: SQL): Promise<EpisodeToResume | undefined> {
    return database
      .select({
        id: episodes.id,
        title: episodes.title,
        isStarted: sql`${hasPosition}`.mapWith(Boolean),
      })
      .from(episodes)
      .where(and(eq(episodes.feedId, feedId), eq(episodes.played, false), condition))
      .orderBy(...order)
      .limit(1)
      .get();
  }

  const startedEpisode = await findUnplayed([desc(episodes.lastPlayedAt)], hasPosition);
  const listOrder = [episodes.publishedAt, episodes.id].map(oldestFirst ? asc : desc);
  return startedEpisode ?? findUnplayed(listOrder);
}

/** Lists the started, unplayed episodes, the most recently played first. */
export function listStartedEpisodes(database: Database): Promise<EpisodeListItem[]> {
  return selectEpisodes(database, {
    condition: and(
      isNotNull(episodes.lastPlayedAt),
      gt(episodes.positionSec, 0),
      eq(episodes.played, false),
    ),
    order: [desc(episodes.lastPlayedAt)],
    limit: EPISODE_PAGE_SIZE,
  });
}

function isOfSubscribedShow(database: Database): SQL {
  const feedIds = database.select({ id: feeds.id }).from(feeds).where(eq(feeds.subscribed, true));
  return inArray(episodes.feedId, feedIds);
}

/** Lists the unplayed, unqueued episodes of known length: the started ones, and then the newest. */
export function listCommuteEpisodes(
  database: Database,
  { requiresDownload }: { requiresDownload: boolean },
): Promise<EpisodeListItem[]> {
  return selectEpisodes(database, {
    condition: and(
      isOfSubscribedShow(database),
      eq(episodes.played, false),
      gt(episodes.durationSec, episodes.positionSec),
      isNull(queueItems.id),
      requiresDownload ? eq(episodeDownloads.state, 'complete') : undefined,
    ),
    order: [desc(gt(episodes.positionSec, 0)), desc(episodes.publishedAt)],
    limit: EPISODE_PAGE_SIZE,
  });
}

/** Lists the unstarted episodes that followed shows published after `since`, newest first. */
export function listNewEpisodes(database: Database, since: Date): Promise<EpisodeListItem[]> {
  return selectEpisodes(database, {
    condition: and(
      isOfSubscribedShow(database),
      gt(episodes.publishedAt, since),
      eq(episodes.positionSec, 0),
      eq(episodes.played, false),
    ),
    order: [desc(episodes.publishedAt)],
    limit: EPISODE_PAGE_SIZE,
  });
}

/** Lists every episode that has a download in any state, the latest request first. */
export function listDownloadedEpisodes(database: Database): Promise<EpisodeListItem[]> {
  const episodeIds = database.select({ id: episodeDownloads.episodeId }).from(episodeDownloads);
  return selectEpisodes(database, {
    condition: inArray(episodes.id, episodeIds),
    order: [desc(episodeDownloads.id)],
    limit: -1,
  });
}
