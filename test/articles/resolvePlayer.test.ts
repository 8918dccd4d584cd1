import { createMediaBlock } from '../../src/articles/blocks';
import { resolvePlayer } from '../../src/articles/resolvePlayer';

// prettier-ignore
test.each([
  ['YouTube', 'https://www.youtube.com/watch?v=ab-1&t=5', 'https://www.youtube-nocookie.com/embed/ab-1?autoplay=1&playsinline=1'],
  ['Vimeo', 'https://vimeo.com/12/ab', 'https://player.vimeo.com/video/12?h=ab&autoplay=1&dnt=1'],
  ['X (Twitter)', 'https://x.com/ada/status/12', 'https://platform.twitter.com/embed/Tweet.html?id=12&dnt=true'],
  ['Instagram', 'https://www.instagram.com/reel/ab/', 'https://www.instagram.com/reel/ab/embed/captioned/'],
  ['Threads', 'https://www.threads.com/@ada/post/ab', 'https://www.threads.com/@ada/post/ab/embed/'],
  ['TikTok', 'https://www.tiktok.com/@ada/video/12', 'https://www.tiktok.com/player/v1/12'],
  ['Facebook', 'https://facebook.com/a/posts/1', 'https://www.facebook.com/plugins/post.php?href=https%3A%2F%2Ffacebook.com%2Fa%2Fposts%2F1'],
  ['Reddit', 'https://www.reddit.com/r/rail/comments/ab/', 'https://embed.reddit.com/r/rail/comments/ab/?embed=true'],
  ['Bluesky', 'https://bsky.app/profile/did:plc:a/post/b', 'https://embed.bsky.app/embed/did:plc:a/app.bsky.feed.post/b'],
  ['Bluesky', 'https://bsky.app/profile/ada.test/post/b', null],
  ['Mastodon', 'https://social.harbor.test/@ada/12', 'https://social.harbor.test/@ada/12/embed'],
  ['PeerTube', 'https://tube.harbor.test/w/abcdefghijklmnopqrstuv', 'https://tube.harbor.test/videos/embed/abcdefghijklmnopqrstuv'],
  ['Spotify', 'https://open.spotify.com/episode/ab', 'https://open.spotify.com/embed/episode/ab'],
  ['SoundCloud', 'https://soundcloud.com/a/b', 'https://w.soundcloud.com/player/?url=https%3A%2F%2Fsoundcloud.com%2Fa%2Fb'],
  ['Apple Podcasts', 'https://podcasts.apple.com/gb/id1?i=2', 'https://embed.podcasts.apple.com/gb/id1?i=2'],
  ['Wistia', 'https://fast.wistia.net/embed/iframe/ab', 'https://fast.wistia.net/embed/iframe/ab'],
  ['GitHub Gist', 'https://gist.github.com/ada/12', null],
  ['notyoutube.com', 'https://notyoutube.com/embed/ab', 'https://notyoutube.com/embed/ab'],
])('resolves the %s player of %s', (providerName, url, sourceUrl) => {
  expect(resolvePlayer(createMediaBlock(url)!)).toMatchObject({ providerName, sourceUrl });
});

test.each([
  ['https://www.dailymotion.com/embed/video/ab', 'video'],
  ['https://fast.wistia.net/embed/iframe/ab', 'video'],
  ['https://play.vidyard.com/ab', 'video'],
  ['https://bandcamp.com/EmbeddedPlayer/album=12/', 'audio'],
  ['https://embed.music.apple.com/gb/album/12', 'audio'],
  ['https://datawrapper.dwcdn.net/ab/1/', 'chart'],
  ['https://flo.uri.sh/visualisation/12/embed', 'chart'],
  ['https://gist.github.com/ada/12', 'code'],
  ['https://harbor.test/audio/12-player.html', 'audio'],
  ['https://harbor.test/player/12?track=/audio/en', 'video'],
  ['https://harbor.test/embed/12', 'content'],
])('identifies the format of %s as %s', (url, expectedFormat) => {
  expect(resolvePlayer(createMediaBlock(url)).format).toBe(expectedFormat);
});
