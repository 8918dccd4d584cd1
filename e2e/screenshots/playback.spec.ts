import type { Route } from '@playwright/test';
import { addHours } from 'date-fns/addHours';
import { captureScreen } from '../support/captureScreen';
import { causeRenderError } from '../support/causeRenderError';
import { expect, test } from '../support/fixtures';
import { queueArticles, TITLES } from '../support/library';
import { openTab, pressButton } from '../support/navigation';
import {
  closeSheet,
  EPISODE_AUDIO_ROUTE,
  getMiniPlayer,
  launchWithEpisode,
  launchWithQueue,
  openPlayer,
  pressMiniPlayerButton,
} from '../support/playback';
import { VIEWPORTS } from '../support/viewports';

test('player with an article', async ({ page }) => {
  await launchWithQueue(page, [TITLES.nightTrains, TITLES.soilSamples]);
  await pressMiniPlayerButton(page, 'Play');
  await captureScreen(page, 'mini-player');

  await openPlayer(page);
  await pressButton(page, /^Speed/);
  await captureScreen(page, 'player-speed');
  await page.getByRole('radio', { name: '1.2×' }).click();
  await closeSheet(page, 'Reading speed');

  await pressButton(page, /^Sleep timer/);
  await captureScreen(page, 'player-sleep-timer');
  await page.getByRole('radio', { name: '30 minutes' }).click();
  await captureScreen(page, 'player-story');
  await page.setViewportSize(VIEWPORTS.landscapePhone);
  await captureScreen(page, 'player-landscape');
});

test('player with an episode', async ({ page }) => {
  await launchWithEpisode(page);
  await queueArticles(page, [TITLES.soilSamples]);
  await pressMiniPlayerButton(page, 'Play');
  await expect(page.getByRole('alert')).toBeHidden();
  await openPlayer(page);

  await pressButton(page, 'Chapters');
  await captureScreen(page, 'player-chapters');
  await page.getByRole('radio', { name: /Radar on a sledge/ }).click();
  await captureScreen(page, 'player-episode');
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await captureScreen(page, 'player-episode-small');
  await page.setViewportSize(VIEWPORTS.landscapePhone);
  await captureScreen(page, 'player-episode-landscape');
  await page.setViewportSize(VIEWPORTS.tablet);
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, 'player-episode-tablet-dark');
});

test('player while an episode loads and after it fails', async ({ page }) => {
  await launchWithEpisode(page);
  const pendingRoute = new Promise<Route>((resolve) => page.route(EPISODE_AUDIO_ROUTE, resolve));
  await pressMiniPlayerButton(page, 'Play');
  const player = await openPlayer(page);
  await captureScreen(page, 'player-loading');

  await page.route(EPISODE_AUDIO_ROUTE, (route) => route.fulfill({ status: 404 }));
  await (await pendingRoute).fulfill({ status: 404 });
  await player.getByText('Retry').waitFor();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'player-failed');
  await pressButton(page, /^Up next/i);
  await captureScreen(page, 'playlist-waiting');

  await openTab(page, 'Home');
  await page.clock.setSystemTime(addHours(Date.now(), 1));
  await getMiniPlayer(page)
    .getByRole('button', { name: 'Play', exact: true })
    .waitFor({ timeout: 60_000 });
  await captureScreen(page, 'mini-player-failed');
});

test('player offline with an episode that is not downloaded', async ({ page, context }) => {
  await launchWithEpisode(page);
  await page.route(EPISODE_AUDIO_ROUTE, (route) => route.abort());
  await context.setOffline(true);
  await pressMiniPlayerButton(page, 'Play');
  await page.getByRole('alert').waitFor();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'mini-player-offline');
  await openPlayer(page);
  await captureScreen(page, 'player-offline');
});

test('recovery screen during playback', async ({ page }) => {
  await launchWithQueue(page, [TITLES.nightTrains]);
  await pressMiniPlayerButton(page, 'Play');
  await causeRenderError(page);
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'recovery');
});
