const YOUTUBE_ORIGIN = 'https://www.youtube.com';
const FEED_URL = `${YOUTUBE_ORIGIN}/feeds/videos.xml`;

export function isYoutubeUrl(url: string): boolean {
  return /(?:^|\.)(?:youtube\.com|youtu\.be)$/.test(new URL(url).hostname);
}

/** Expands a bare `@handle`, channel id or playlist id to its page's URL. */
export function expandYoutubeName(name: string): string | null {
  if (/^@[^\s@/?#]+$/.test(name)) return `${YOUTUBE_ORIGIN}/${name}`;
  if (/^UC[\w-]{22}$/.test(name)) return `${YOUTUBE_ORIGIN}/channel/${name}`;
  if (/^PL[\w-]{16,}$/.test(name)) return `${YOUTUBE_ORIGIN}/playlist?list=${name}`;
  return null;
}

/** Returns the feed of a YouTube URL that contains a channel id or a playlist id. */
export function getYoutubeFeedUrl(pageUrl: string): string | null {
  if (!isYoutubeUrl(pageUrl)) return null;
  const { pathname, searchParams } = new URL(pageUrl);
  const playlistId = searchParams.get('list');
  if (playlistId) return `${FEED_URL}?playlist_id=${encodeURIComponent(playlistId)}`;
  const channelId = /^\/channel\/(UC[\w-]+)/.exec(pathname)?.[1];
  return channelId ? `${FEED_URL}?channel_id=${channelId}` : null;
}
