import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressHeadsetButton } from '../support/headlines';
import { queueArticles, TITLES } from '../support/library';
import { launchApp, openTab, pressButton } from '../support/navigation';
import { EPISODE_AUDIO_ROUTE, launchWithEpisode, pressMiniPlayerButton } from '../support/playback';

test('Playlist', async ({ page }) => {
  await launchApp(page, { scenario: 'sample', settings: { commuteMinutes: 20 } });
  await openTab(page, 'Playlist');
  await captureScreen(page, 'playlist-empty');
  await pressButton(page, 'Fill my commute');
  await page.getByText('ready offline').waitFor();
  await pressButton(page, 'Add to end');
  await page.getByTestId('queue-entry-playing').waitFor();
  await pressHeadsetButton(page, 'Next');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'playlist');
  await pressButton(page, 'More options');
  await captureScreen(page, 'playlist-menu');
});

test('Playlist offline, with a story playing instead of a stream', async ({ page, context }) => {
  await launchWithEpisode(page);
  await queueArticles(page, [TITLES.nightTrains, TITLES.soilSamples]);
  await page.route(EPISODE_AUDIO_ROUTE, (route) => route.abort());
  await context.setOffline(true);
  await pressMiniPlayerButton(page, 'Play');
  await openTab(page, 'Playlist');
  await page.getByText('Needs a connection').waitFor();
  await captureScreen(page, 'playlist-offline');
});
