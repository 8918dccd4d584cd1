import type { Route } from '@playwright/test';
import { addresses } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { EPISODE_AUDIO_ROUTE, openPlayer } from '../support/playback';
import {
  EPISODE_TITLES,
  getEpisodeMark,
  getEpisodeRow,
  launchWithShow,
  openShow,
  queueEpisode,
  searchPodcasts,
  toggleDownload,
} from '../support/podcasts';

const { glacier, seedVault, pitch } = EPISODE_TITLES;
const FEED_ROUTE = '**/proxy?*';
const EMPTY_SHOW_XML = `<rss xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"><channel>
  <title>The Very Long Night Shift at the Harbor Weather Station</title><itunes:category text="News"/>
  <description>${'Two forecasters talk until the morning boats leave. '.repeat(5)}</description>
  </channel></rss>`;
const MIXED_SHOW_XML = EMPTY_SHOW_XML.replace(
  '</channel>',
  `<item><title>Fog at four</title><enclosure url="/fog.mp3" type="audio/mpeg"/></item>
  <item><title>A gale warning</title><enclosure url="/gale.mp3" type="audio/mpeg"/></item>
  <item><title>Open day at the station</title><description>Visit us in May.</description></item>
  </channel>`,
);

test('the Podcasts tab and its lists', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openTab(page, 'Podcasts');
  await captureScreen(page, 'podcasts-filled');
  await getEpisodeRow(page, glacier).click();
  await captureScreen(page, 'podcasts-episode-sheet');
  await pressButton(page, 'Go to show');
  await pressButton(page, 'Back');
  await pressButton(page, 'See all');
  await captureScreen(page, 'podcasts-shows');
  await pressButton(page, 'Back');
  await pressButton(page, 'All categories');
  await captureScreen(page, 'podcasts-categories');
});

test('finding a show', async ({ page, context }) => {
  await launchApp(page);
  await openTab(page, 'Podcasts');
  await page.getByRole('button', { name: 'Subscribe to Slow Science' }).waitFor();
  await captureScreen(page, 'podcasts-empty');
  await searchPodcasts(page, 'qqqzzz');
  await page.getByText('No shows found').waitFor();
  await captureScreen(page, 'podcasts-search-empty');
  await searchPodcasts(page, 'science');
  await page.getByRole('button', { name: /^Slow Science/ }).waitFor();
  await captureScreen(page, 'podcasts-search');
  await pressButton(page, /^Slow Science/);
  await captureScreen(page, 'show-preview');
  await pressButton(page, 'Back');
  await context.setOffline(true);
  await captureScreen(page, 'podcasts-search-offline');
});

test('a show that loads, fails or is empty', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Podcasts');
  await searchPodcasts(page, `${addresses.standInUrl}/podcasts/night-shift/feed`);
  await captureScreen(page, 'podcasts-search-url');
  await page.route(FEED_ROUTE, (route) => route.abort());
  await pressButton(page, /^Open this show/);
  await captureScreen(page, 'show-failed');
  await page.route(
    FEED_ROUTE,
    async (route) => {
      await captureScreen(page, 'show-loading');
      await route.fulfill({ body: EMPTY_SHOW_XML });
    },
    { times: 1 },
  );
  await pressButton(page, 'Retry');
  await page.getByText('No episodes yet').waitFor();
  await captureScreen(page, 'show-empty');
});

test('a followed show and its dialogs', async ({ page }) => {
  await launchWithShow(page);
  await captureScreen(page, 'show-filled');
  await pressButton(page, 'Subscribed');
  await captureScreen(page, 'show-unsubscribe');
  await pressButton(page, 'Cancel');
  await chooseMenuItem(page, 'More options', 'Mark all played');
  await captureScreen(page, 'show-mark-all-played');
  await pressButton(page, 'Mark played');
  await chooseMenuItem(page, 'More options', 'Podcast settings');
  await captureScreen(page, 'podcasts-settings');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Unplayed' }).click();
  await captureScreen(page, 'show-all-played');
  await pressButton(page, 'Show settings');
  await captureScreen(page, 'show-settings');
});

test('searching a show', async ({ page }) => {
  await launchWithShow(page);
  await pressButton(page, 'Search episodes');
  await page.getByRole('searchbox', { name: 'Search episodes' }).fill('barley');
  await getEpisodeRow(page, glacier).waitFor({ state: 'hidden' });
  await captureScreen(page, 'show-search');
});

test('the episode Player', async ({ page }) => {
  await page.route(/proxy.*transcript/, (route) => route.fulfill({ body: '{' }), { times: 1 });
  await launchWithShow(page);
  await queueEpisode(page, glacier);
  const player = await openPlayer(page);
  await pressButton(page, 'Chapters');
  await page.getByRole('radio', { name: /7:30/ }).click();
  await captureScreen(page, 'episode-player-cover');
  await player.getByRole('tab', { name: 'Notes' }).click();
  await captureScreen(page, 'episode-player-notes');
  await player.getByRole('tab', { name: 'Transcript' }).click();
  await captureScreen(page, 'episode-player-transcript-failed');
  await pressButton(page, 'Retry');
  await expect(player.getByTestId('spoken-sentence')).toBeInViewport();
  await captureScreen(page, 'episode-player-transcript');
  await pressButton(page, 'Close Player');
  await captureScreen(page, 'show-resume');
});

test('a transcript that is loading', async ({ page }) => {
  await page.route(/proxy.*transcript/, () => {});
  await launchWithShow(page);
  await queueEpisode(page, glacier);
  const player = await openPlayer(page);
  await player.getByRole('tab', { name: 'Transcript' }).click();
  await player.getByLabel('Loading the transcript').waitFor();
  await captureScreen(page, 'episode-player-transcript-loading');
});

test('a show with a text post and no transcript, in the dark theme', async ({ page }) => {
  await page.route(/proxy.*night-shift/, (route) => route.fulfill({ body: MIXED_SHOW_XML }));
  await launchApp(page, { settings: { theme: 'dark' } });
  await openTab(page, 'Podcasts');
  await searchPodcasts(page, `${addresses.standInUrl}/podcasts/night-shift/feed`);
  await pressButton(page, /^Open this show/);
  await pressButton(page, 'Subscribe');
  await queueEpisode(page, 'Fog at four');
  await captureScreen(page, 'show-dark');
  const player = await openPlayer(page);
  await player.getByRole('tab', { name: 'Transcript' }).click();
  await player.getByText('No transcript').waitFor();
  await captureScreen(page, 'episode-player-no-transcript');
  await pressButton(page, 'Close Player');
  await player.waitFor({ state: 'hidden' });
  await chooseMenuItem(page, 'More options', 'Stories from this show');
  await page.getByText('Open day at the station').waitFor();
  await captureScreen(page, 'show-stories');
});

test('the downloads of a show', async ({ page }) => {
  await launchWithShow(page);
  await toggleDownload(page, glacier);
  await expect(getEpisodeMark(page, glacier, 'Downloaded')).toBeVisible();
  await pressButton(page, `Play ${glacier}`);
  await page.route(EPISODE_AUDIO_ROUTE, () => {});
  await page.route('**/seed-vault.wav', (route) => route.abort());
  await toggleDownload(page, seedVault);
  await toggleDownload(page, pitch);
  await expect(getEpisodeRow(page, seedVault)).toContainText('Download failed');
  await expect(getEpisodeRow(page, pitch)).toContainText('Downloading');
  await captureScreen(page, 'show-downloads');
  await toggleDownload(page, glacier);
  await captureScreen(page, 'show-delete-download');
});

test('a download that loses its connection', async ({ page, context }) => {
  await launchWithShow(page);
  await page.route(EPISODE_AUDIO_ROUTE, () => {});
  await toggleDownload(page, pitch);
  await queueEpisode(page, pitch);
  await pressButton(page, 'Back');
  await getEpisodeRow(page, pitch).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'podcasts-downloads');
  await openTab(page, 'Playlist');
  await captureScreen(page, 'playlist-downloading');
  await context.setOffline(true);
  await captureScreen(page, 'playlist-download-waiting');
  await openTab(page, 'Podcasts');
  await page.getByText('Connect to find new shows.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'podcasts-offline');
  await openShow(page, 'Slow Science');
  await captureScreen(page, 'show-offline');
});

test('shows without artwork', async ({ page }) => {
  await page.route('**/podcasts/**/*.png', (route) => route.abort());
  await launchApp(page, { scenario: 'sample' });
  await openTab(page, 'Podcasts');
  await captureScreen(page, 'podcasts-no-artwork');
});

test('the catalog while it loads and after it fails', async ({ page }) => {
  const pendingRoute = new Promise<Route>((resolve) => page.route('**/catalog/popular?*', resolve));
  await launchApp(page);
  await openTab(page, 'Podcasts');
  await captureScreen(page, 'podcasts-loading');
  await (await pendingRoute).abort();
  await page.getByText('Popular shows are unavailable').waitFor();
  await captureScreen(page, 'podcasts-failed');
});
