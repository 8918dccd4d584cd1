import type { ParsedItem } from './normalizeItem';

export type FeedKind = 'rss' | 'channel' | 'podcast';

/** An episode’s text is not read aloud, so a blog that often posts audio must not count as a show. */
const MIN_AUDIO_SHARE = { withPodcastCategory: 0.5, withoutPodcastCategory: 0.9 };

export function classifyFeed(items: ParsedItem[], hasPodcastCategory = false): FeedKind {
  if (items.length === 0) return hasPodcastCategory ? 'podcast' : 'rss';
  const audioShare = items.filter((item) => item.audioUrl).length / items.length;
  const minAudioShare = hasPodcastCategory
    ? MIN_AUDIO_SHARE.withPodcastCategory
    : MIN_AUDIO_SHARE.withoutPodcastCategory;
  if (audioShare >= minAudioShare) return 'podcast';
  return items.every((item) => item.isVideoPage) ? 'channel' : 'rss';
}
