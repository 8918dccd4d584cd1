import { getDisplayHost } from '../utils/urls';
import type { MediaBlock } from './blocks';

interface Player {
  providerName: string;
  format: 'video' | 'audio' | 'post' | 'chart' | 'code' | 'content';
  /** The page or file to load. Null if the provider cannot embed this URL. */
  sourceUrl: string | null;
}

/** A provider, a pattern for the URLs of its content, and the template of its player's URL. */
type PlayerRule = [
  name: string,
  format: Player['format'],
  pattern: RegExp,
  template: string | null,
];

/** Each pattern starts at a label of the host name. The first match wins. */
// prettier-ignore
const PLAYER_RULES: PlayerRule[] = [
  ['YouTube', 'video', /youtube\.com\/(?:playlist|embed\/videoseries)\?(?:.*&)?list=([\w-]+)/,
    'https://www.youtube-nocookie.com/embed/videoseries?list=$1&autoplay=1&playsinline=1'],
  ['YouTube', 'video', /(?:youtube(?:-nocookie)?\.com\/(?:embed\/|shorts\/|watch\?v=)|youtu\.be\/)([\w-]+)/,
    'https://www.youtube-nocookie.com/embed/$1?autoplay=1&playsinline=1'],
  ['Vimeo', 'video', /vimeo\.com\/(?:video\/)?(\d+)(?:\/|\?h=)(\w+)/,
    'https://player.vimeo.com/video/$1?h=$2&autoplay=1&dnt=1'],
  ['Vimeo', 'video', /vimeo\.com\/(?:video\/)?(\d+)/,
    'https://player.vimeo.com/video/$1?autoplay=1&dnt=1'],
  ['Dailymotion', 'video', /dailymotion\.com\/(?:embed|player)\b/, '$&'],
  ['Wistia', 'video', /wistia\.(?:net|com)\/embed\//, '$&'],
  ['Vidyard', 'video', /play\.vidyard\.com\//, '$&'],
  ['X (Twitter)', 'post', /(?:twitter|x)\.com\/\w+\/status\/(\d+)/,
    'https://platform.twitter.com/embed/Tweet.html?id=$1&dnt=true'],
  ['Instagram', 'post', /instagram\.com\/((?:p|reel|tv)\/[\w-]+)/,
    'https://www.instagram.com/$1/embed/captioned/'],
  ['Threads', 'post', /threads\.(?:net|com)\/(@[\w.]+\/post\/[\w-]+)/,
    'https://www.threads.com/$1/embed/'],
  ['TikTok', 'post', /tiktok\.com\/@[\w.-]*\/video\/(\d+)/,
    'https://www.tiktok.com/player/v1/$1'],
  ['Facebook', 'post', /facebook\.com\/(?:v[\d.]+\/)?plugins\//, '$&'],
  ['Facebook', 'video', /facebook\.com\/(?:[\w.-]+\/videos|watch|reel)\b/,
    'https://www.facebook.com/plugins/video.php?href={url}'],
  ['Facebook', 'post', /facebook\.com\//,
    'https://www.facebook.com/plugins/post.php?href={url}'],
  ['Reddit', 'post', /reddit\.com\/(r\/\w+\/comments\/[\w/]+)/,
    'https://embed.reddit.com/$1?embed=true'],
  ['Bluesky', 'post', /bsky\.app\/profile\/(did:[\w.:-]+)\/post\/(\w+)/,
    'https://embed.bsky.app/embed/$1/app.bsky.feed.post/$2'],
  // Bluesky's player takes the author's DID, not a handle.
  ['Bluesky', 'post', /bsky\.app\/profile\//, null],
  ['Spotify', 'audio', /open\.spotify\.com\/(?:embed(?:-podcast)?\/)?(\w+\/\w+)/,
    'https://open.spotify.com/embed/$1'],
  ['SoundCloud', 'audio', /w\.soundcloud\.com\/player/, '$&'],
  ['SoundCloud', 'audio', /soundcloud\.com\//,
    'https://w.soundcloud.com/player/?url={url}'],
  ['Apple Podcasts', 'audio', /podcasts\.apple\.com\/(.+)/,
    'https://embed.podcasts.apple.com/$1'],
  ['Apple Music', 'audio', /embed\.music\.apple\.com\//, '$&'],
  ['Bandcamp', 'audio', /bandcamp\.com\/EmbeddedPlayer/, '$&'],
  ['Datawrapper', 'chart', /datawrapper\.dwcdn\.net\//, '$&'],
  ['Flourish', 'chart', /flo\.uri\.sh\//, '$&'],
  // GitHub forbids framing its pages.
  ['GitHub Gist', 'code', /gist\.github\.com\//, null],
  // These run on any host, so only the form of the path identifies them.
  ['PeerTube', 'video', /([\w.-]+)\/(?:w|videos\/(?:watch|embed))\/(\w{22}|[\da-f-]{36})(?![\w-])/,
    'https://$1/videos/embed/$2'],
  ['Mastodon', 'post', /([\w.-]+\/@[\w.@-]+\/\d+)(?:\/embed)?\/?$/,
    'https://$1/embed'],
];

/** The words in an unknown embed's URL that imply its format. The first match wins. */
const FORMAT_RULES: [format: Player['format'], pattern: RegExp][] = [
  ['video', /video/i],
  ['audio', /^[^?]*[/.](?:audio|podcast)/i],
  ['video', /player/i],
];

const SCHEME_AND_SUBDOMAINS = /^https?:\/\/(?:[\w-]+\.){0,3}?/;

/** Identifies who serves `block` and how to play it. An unknown embed is its own player. */
export function resolvePlayer({ kind, url, post }: MediaBlock): Player {
  const host = getDisplayHost(url);
  if (kind !== 'embed') return { providerName: host, format: kind, sourceUrl: url };

  for (const [providerName, format, pattern, template] of PLAYER_RULES) {
    const urlPattern = new RegExp(`${SCHEME_AND_SUBDOMAINS.source}${pattern.source}.*`);
    if (urlPattern.test(url)) {
      const replacement = template?.replace('{url}', encodeURIComponent(url));
      return {
        providerName,
        format,
        sourceUrl: replacement ? url.replace(urlPattern, replacement) : null,
      };
    }
  }
  if (post.text) return { providerName: host, format: 'post', sourceUrl: null };
  const format = FORMAT_RULES.find(([, pattern]) => pattern.test(url))?.[0] ?? 'content';
  return { providerName: host, format, sourceUrl: url };
}
