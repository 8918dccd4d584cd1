import type { Database } from '../../database/createDatabase';
import {
  type EpisodeIdentity,
  listKnownEpisodes,
  type NewEpisode,
  upsertEpisodes,
} from '../../database/repositories/feedItemRepository';
import type { Feed } from '../../types';
import { flattenDeepHtml } from '../parsing/flattenDeepHtml';
import type { IdentifiedItem } from './identifyItems';

/** Inserts the new episodes among `items`, and updates those whose audio has moved. */
export async function storeEpisodes(
  database: Database,
  feed: Feed,
  items: IdentifiedItem[],
): Promise<void> {
  const knownEpisodes = await listKnownEpisodes(database, feed.id);
  const listedGuids = new Set(items.map(({ guid }) => guid));
  const episodesByKey = new Map<string, EpisodeIdentity>();
  for (const episode of knownEpisodes) {
    // An episode that is still listed under its guid cannot also be another item.
    const keys = listedGuids.has(episode.guid) ? [episode.guid] : getIdentityKeys(episode);
    keys.forEach((key) => episodesByKey.set(key, episode));
  }

  const changedEpisodes = items.flatMap((item) => {
    if (!item.audioUrl) return [];
    const episode = buildEpisode(item, item.audioUrl, feed.id);
    const [known] = getIdentityKeys(episode).flatMap((key) => episodesByKey.get(key) ?? []);
    if (known?.audioUrl === episode.audioUrl) return [];
    return [{ ...episode, guid: known?.guid ?? episode.guid }];
  });
  await upsertEpisodes(database, changedEpisodes);
}

/** A show that changes its host can change both its guids and its audio URLs. */
function getIdentityKeys({ guid, title, audioUrl, publishedAt }: EpisodeIdentity): string[] {
  return [guid, `${audioUrl}\n${title}`, `${publishedAt.getTime()}\n${title}`];
}

function buildEpisode(item: IdentifiedItem, audioUrl: string, feedId: number): NewEpisode {
  return {
    feedId,
    audioUrl,
    guid: item.guid,
    title: item.title,
    imageUrl: item.imageUrl,
    publishedAt: item.publishedAt,
    durationSec: item.durationSec,
    chapters: item.chapters,
    chaptersUrl: item.chaptersUrl,
    notesHtml: flattenDeepHtml(item.contentHtml ?? ''),
  };
}
