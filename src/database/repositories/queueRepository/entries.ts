import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { formatArticleCount } from '../../../utils/formatting';
import { measureText, type TextSize } from '../../../utils/measureText';
import { displayedArticleTitle, isExcerptArticle } from '../../articleExpressions';
import { cachePreparedQuery } from '../../cachePreparedQuery';
import type { Database } from '../../createDatabase';
import type { QueueItem, QueueRef } from '../../entities';
import { isUnfinished, refersToRow, selectByRefType } from '../../queueConditions';
import {
  articleContents,
  articles,
  episodeDownloads,
  episodes,
  feeds,
  headlineRuns,
  narrationPositions,
  queueItems,
  showPrefs,
  summaries,
} from '../../schema';
import type { DownloadState } from '../episodeDownloadRepository';
import { PLAYBACK_ORDER } from './items';

/** A queue item with what a list shows of it. An episode and an excerpt have a `TextSize` of 0. */
export interface QueueEntry extends QueueRef, TextSize {
  id: number;
  /** The item's sort key, which a `playing` item may be ahead of. */
  order: number;
  /** `playing` marks the current item, even while it is paused. */
  state: QueueItem['state'];
  title: string;
  /** Null for a summary and for headlines. */
  feedId: number | null;
  sourceName: string;
  /** The item's own image, or else its feed's. */
  imageUrl: string | null;
  saved: boolean;
  /** Null unless the item is a headline run. */
  headlineCount: number | null;
  /** At speed 1, like `positionSec`. It is 0 unless the item is an episode of known length. */
  durationSec: number;
  positionSec: number;
  /** The speed of an episode's show, or that of an article's feed if it has its own. */
  feedSpeed: number | null;
  /** True for a streamed episode, and for an excerpt whose page has yet to be fetched. */
  needsConnection: boolean;
}

/** The tables that a query for queue entries reads. */
export const QUEUE_ENTRY_TABLES = [
  articleContents,
  queueItems,
  narrationPositions,
  articles,
  episodes,
  summaries,
  headlineRuns,
  feeds,
  showPrefs,
  episodeDownloads,
];

const isStored = selectByRefType({
  article: sql`${articles.extractState} is 'ok' or ${articles.url} is null or ${articles.videoOnly}`,
  episode: sql`${episodeDownloads.state} is 'complete'`,
  summary: sql`true`,
  headlines: sql`true`,
}).mapWith(Boolean);

/** An excerpt is all there is to wait for if the page itself has failed. */
const needsConnection = sql`iif(${articles.id} is null,
  not ${isStored},
  ${isExcerptArticle} and ${articles.extractFailureCount} = 0)`.mapWith(Boolean);

const headlineCount = selectByRefType<number | null>({
  article: null,
  episode: null,
  summary: null,
  headlines: sql`(select count(*) from ${articles}
    where ${articles.id} in (select value from json_each(${headlineRuns.articleIds})))`,
});

const feedSpeed = selectByRefType<number | null>({
  article: feeds.voiceSpeed,
  episode: sql`coalesce(${showPrefs.speed}, 1)`,
  summary: null,
  headlines: null,
});

/** Evaluates to 0 for an excerpt, and for an item that is not an article. */
function selectIfComplete(column: SQLWrapper): SQL<number> {
  return sql`iif(${isExcerptArticle}, 0, coalesce(${column}, 0))`;
}

const prepareEntriesQuery = cachePreparedQuery((database) => {
  const title = selectByRefType<string>({
    article: displayedArticleTitle,
    episode: episodes.title,
    summary: summaries.title,
    headlines: sql`iif(${headlineCount} > 0, 'Headlines', null)`,
  });
  return (
    database
      .select({
        id: queueItems.id,
        refType: queueItems.refType,
        refId: queueItems.refId,
        order: queueItems.order,
        state: queueItems.state,
        title,
        feedId: feeds.id,
        sourceName: sql<string>`coalesce(${feeds.title}, 'Summary')`,
        imageUrl: sql<string | null>`
        coalesce(${articles.imageUrl}, ${episodes.imageUrl}, ${feeds.imageUrl})`,
        saved: sql`coalesce(${articles.saved}, ${summaries.saved}, 0)`.mapWith(Boolean),
        positionSec: sql<number>`
        coalesce(${episodes.positionSec}, ${narrationPositions.positionSec}, 0)`,
        durationSec: sql<number>`coalesce(${episodes.durationSec}, 0)`,
        feedSpeed,
        needsConnection,
        characterCount: selectIfComplete(articles.characterCount),
        sentenceCount: selectIfComplete(articles.sentenceCount),
        paragraphCount: selectIfComplete(articles.paragraphCount),
        summaryText: summaries.text,
        headlineCount,
      })
      .from(queueItems)
      .leftJoin(articles, refersToRow('article', articles.id))
      .leftJoin(episodes, refersToRow('episode', episodes.id))
      .leftJoin(summaries, refersToRow('summary', summaries.id))
      .leftJoin(headlineRuns, refersToRow('headlines', headlineRuns.id))
      .leftJoin(feeds, eq(feeds.id, sql`coalesce(${articles.feedId}, ${episodes.feedId})`))
      .leftJoin(showPrefs, eq(showPrefs.feedId, episodes.feedId))
      .leftJoin(narrationPositions, eq(narrationPositions.queueItemId, queueItems.id))
      .leftJoin(episodeDownloads, eq(episodeDownloads.episodeId, episodes.id))
      // Undo can restore an item whose article was deleted in the meantime.
      .where(sql`${title} is not null`)
      .orderBy(...PLAYBACK_ORDER)
      .limit(sql.placeholder('limit'))
      .prepare()
  );
});

/** Lists the current item, the upcoming ones in order, and then the played ones, oldest first. */
export async function listQueueEntries(database: Database, limit = -1): Promise<QueueEntry[]> {
  const rows = await prepareEntriesQuery(database).all({ limit });
  return rows.map(({ summaryText, ...row }, index) => ({
    ...row,
    state: index === 0 && row.state === 'queued' ? 'playing' : row.state,
    ...(summaryText !== null && measureText(summaryText)),
    sourceName: row.headlineCount === null ? row.sourceName : formatArticleCount(row.headlineCount),
  }));
}

export async function getCurrentEntry(database: Database): Promise<QueueEntry | null> {
  const [entry] = await listQueueEntries(database, 1);
  return entry?.state === 'playing' ? entry : null;
}

export async function getNextEntry(database: Database): Promise<QueueEntry | null> {
  const [, entry] = await listQueueEntries(database, 2);
  return entry?.state === 'queued' ? entry : null;
}

export interface OfflineQueueItem extends QueueRef {
  /** Whether the episode's audio or the article's full text is on the device. */
  isStored: boolean;
  downloadState: DownloadState | null;
}

/** Lists the current and the upcoming items, in order. */
export function listOfflineQueueItems(database: Database): Promise<OfflineQueueItem[]> {
  const { refType, refId } = queueItems;
  return database
    .select({ refType, refId, isStored, downloadState: episodeDownloads.state })
    .from(queueItems)
    .leftJoin(articles, refersToRow('article', articles.id))
    .leftJoin(episodeDownloads, refersToRow('episode', episodeDownloads.episodeId))
    .where(isUnfinished)
    .orderBy(...PLAYBACK_ORDER);
}
