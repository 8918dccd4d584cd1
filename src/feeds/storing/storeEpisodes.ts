import { chunk } from 'es-toolkit/array';
import type { Database } from '../../database/createDatabase';
import {
  type EpisodeIdentity,
  listKnownEpisodes,
  type NewEpisode,
  upsertEpisodes,
} from '../../database/repositories/episodeRepository';
import type { Feed } from '../../types';
import { MAX_ITEMS_PER_INSERT } from '../limits';
import { limitHtml } from '../parsing/limitHtml';
import type { IdentifiedItem } from './identifyItems';

type AudioItem = IdentifiedItem & { audioUrl: string };

/** Inserts the new episodes among `items`, and updates those whose audio has moved. */
export async function storeEpisodes(
  database: Database,
  feed: Feed,
  items: IdentifiedItem[],
): Promise<void> {
  const knownEpisodes = await listKnownEpisodes(database, feed.id);
  const changedItems = selectChangedItems(items, knownEpisodes);
  for (const batch of chunk(changedItems, MAX_ITEMS_PER_INSERT)) {
    const newEpisodes = batch.map((item) => buildEpisode(item, feed.id));
    await upsertEpisodes(database, newEpisodes);
  }
}

/** An item that matches one of `knownEpisodes` is returned with that episode's guid. */
function selectChangedItems(
  items: IdentifiedItem[],
  knownEpisodes: EpisodeIdentity[],
): AudioItem[] {
  const listedGuids = new Set(items.map(({ guid }) => guid));
  const episodesByKey = new Map<string, EpisodeIdentity>();
  for (const episode of knownEpisodes) {
    // An episode that is still listed under its guid cannot also be another item.
    const keys = listedGuids.has(episode.guid) ? [episode.guid] : getIdentityKeys(episode);
    keys.forEach((key) => episodesByKey.set(key, episode));
  }

  return items
    .filter((item): item is AudioItem => item.audioUrl !== null)
    .flatMap((item) => {
      const [episode] = getIdentityKeys(item).flatMap((key) => episodesByKey.get(key) ?? []);
      if (!episode) return item;
      return episode.audioUrl === item.audioUrl ? [] : { ...item, guid: episode.guid };
    });
}

/** A show that changes its host can change both its guids and its audio URLs. */
function getIdentityKeys({ guid, title, audioUrl, publishedAt }: EpisodeIdentity): string[] {
  return [guid, `${audioUrl}\n${title}`, `${publishedAt.getTime()}\n${title}`];
}

function buildEpisode(item: AudioItem, feedId: number): NewEpisode {
  return {
    feedId,
    audioUrl: item.audioUrl,
    guid: item.guid,
    title: item.title,
    imageUrl: item.imageUrl,
    publishedAt: item.publishedAt,
    durationSec: item.durationSec,
    chapters: item.chapters,
    chaptersUrl: item.chaptersUrl,
    notesHtml: limitHtml(item.contentHtml ?? ''),
  };
}
