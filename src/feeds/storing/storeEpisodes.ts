import { chunk } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { Database } from '../../database/createDatabase';
import {
  insertEpisodes,
  listKnownEpisodes,
  type NewEpisode,
  updateEpisode,
} from '../../database/repositories/episodeRepository';
import { getShowPrefs } from '../../database/repositories/showRepository';
import type { Episode, Feed } from '../../types';
import { MAX_ITEMS_PER_INSERT } from '../limits';
import { limitHtml } from '../parsing/limitHtml';
import type { IdentifiedItem } from './identifyItems';
import { type ItemIdentity, matchItems } from './matchItems';
import { omitBackCatalog } from './omitBackCatalog';

type AudioItem = IdentifiedItem & { audioUrl: string };

/** The columns that follow the feed when the publisher corrects it. */
type EpisodeDetails = Omit<NewEpisode, 'feedId' | 'publishedAt'>;

/** Updates the episodes among `items` and inserts the new ones. Returns the count of those. */
export async function storeEpisodes(
  database: Database,
  feed: Feed,
  items: IdentifiedItem[],
): Promise<number> {
  const audioItems = items.filter((item): item is AudioItem => item.audioUrl !== null);
  const knownEpisodes = await listKnownEpisodes(database, feed.id);
  const matches = matchItems(
    { values: audioItems, getIdentity: getItemIdentity },
    { values: knownEpisodes, getIdentity: getEpisodeIdentity },
  );
  for (const [item, episode] of matches) {
    const details = keepLoadedDetails(getDetails(item), episode);
    if (isEqual({ ...episode, ...details }, episode)) continue;
    await updateEpisode(database, episode.id, limitNotes(details));
  }

  const newItems = audioItems.filter((item) => !matches.has(item));
  if (newItems.length === 0) return 0;

  const { queueingEnabledAt } = await getShowPrefs(database, feed.id);
  const itemsToQueue = new Set(queueingEnabledAt ? omitBackCatalog(newItems, knownEpisodes) : []);
  for (const batch of chunk(newItems, MAX_ITEMS_PER_INSERT)) {
    const newEpisodes = batch.map((item) => ({
      ...limitNotes(getDetails(item)),
      feedId: feed.id,
      publishedAt: item.publishedAt,
      awaitsQueueing: itemsToQueue.has(item),
    }));
    await insertEpisodes(database, newEpisodes);
  }
  return newItems.length;
}

function getItemIdentity(item: AudioItem): ItemIdentity {
  const { guid, title, audioUrl, declaredDate, contentHtml } = item;
  return { guid, title, url: audioUrl, publishedAt: declaredDate, html: contentHtml ?? '' };
}

function getEpisodeIdentity(episode: Episode): ItemIdentity {
  const { guid, title, audioUrl, publishedAt, notesHtml } = episode;
  return { guid, title, url: audioUrl, publishedAt, html: notesHtml };
}

function getDetails(item: AudioItem): EpisodeDetails {
  return {
    audioUrl: item.audioUrl,
    guid: item.guid,
    title: item.title,
    imageUrl: item.imageUrl,
    durationSec: item.durationSec,
    chapters: item.chapters,
    chaptersUrl: item.chaptersUrl,
    transcriptUrl: item.transcriptUrl,
    notesHtml: item.contentHtml ?? '',
  };
}

function limitNotes(details: EpisodeDetails): EpisodeDetails {
  return { ...details, notesHtml: limitHtml(details.notesHtml) };
}

/** Keeps the duration that the player measured, and the chapters that were downloaded. */
function keepLoadedDetails(details: EpisodeDetails, episode: Episode): EpisodeDetails {
  const measuredSec = episode.lastPlayedAt ? episode.durationSec : null;
  const hasSameChapterFile =
    details.chaptersUrl !== null && details.chaptersUrl === episode.chaptersUrl;
  return {
    ...details,
    durationSec: measuredSec ?? details.durationSec ?? episode.durationSec,
    chapters: details.chapters ?? (hasSameChapterFile ? episode.chapters : null),
  };
}
