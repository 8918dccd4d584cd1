import type { ArticleListItem } from '../database/repositories/articleRepository';
import type { EpisodeListItem } from '../database/repositories/episodeRepository';
import type { QueueEntry } from '../database/repositories/queueRepository';
import { describeProgress } from '../podcasts/describeEpisode';
import { formatDay, joinMetadata } from '../utils/formatting';
import { removeLogins } from '../utils/urlLogins';
import { formatHeadlinesId, formatMediaId, formatPlayableId, type MediaNode } from './mediaIds';
import type { MediaItem } from './mediaSession';

export type ItemDetails = Pick<MediaItem, 'title'> &
  Partial<Pick<MediaItem, 'subtitle' | 'artworkUrl'>>;

export function buildBrowsableItem(
  node: MediaNode,
  { title, subtitle = '', artworkUrl = null }: ItemDetails,
): MediaItem {
  return {
    mediaId: formatMediaId(node),
    title,
    subtitle,
    // Other apps can read a media session's items.
    artworkUrl: artworkUrl && removeLogins(artworkUrl),
    isBrowsable: true,
  };
}

export function buildPlayableItem(node: MediaNode, details: ItemDetails): MediaItem {
  const mediaId = formatPlayableId(node);
  return { ...buildBrowsableItem(node, details), mediaId, isBrowsable: false };
}

export function buildHeadlinesItem(node: MediaNode, details: ItemDetails): MediaItem {
  return { ...buildPlayableItem(node, details), mediaId: formatHeadlinesId(node) };
}

export function buildArticleItem(article: ArticleListItem): MediaItem {
  return buildPlayableItem(
    { type: 'article', id: article.id },
    {
      title: article.title,
      subtitle: joinMetadata(article.feedTitle, formatDay(article.publishedAt)),
      artworkUrl: article.imageUrl ?? article.feedImageUrl,
    },
  );
}

export function buildEpisodeItem(episode: EpisodeListItem): MediaItem {
  return buildPlayableItem(
    { type: 'episode', id: episode.id },
    {
      title: episode.title,
      subtitle: joinMetadata(formatDay(episode.publishedAt), describeProgress(episode)),
      artworkUrl: episode.imageUrl,
    },
  );
}

export function buildQueueItem(entry: QueueEntry): MediaItem {
  return buildPlayableItem(
    { type: entry.refType, id: entry.refId },
    { title: entry.title, subtitle: entry.sourceName, artworkUrl: entry.imageUrl },
  );
}
