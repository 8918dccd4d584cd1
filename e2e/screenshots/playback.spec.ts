import type { Page, Route } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { queueArticles, TITLES } from '../support/library';
import { launchApp, openTab, pressButton } from '../support/navigation';
import {
  EPISODE_AUDIO_ROUTE,
  launchWithEpisode,
  launchWithQueue,
  openPlayer,
  pressMiniPlayerButton,
} from '../support/playback';
import { VIEWPORTS } from '../support/viewports';

async function openVoiceSettings(page: Page) {
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Voice/);
}

test('player with an article', async ({ page }) => {
  await launchWithQueue(page, [TITLES.nightTrains, TITLES.soilSamples]);
  await pressMiniPlayerButton(page, 'Play');
  await captureScreen(page, 'mini-player');

  await openPlayer(page);
  await pressButton(page, /^Speed/);
  await captureScreen(page, 'player-speed');
  await page.getByRole('radio', { name: '1.2×' }).click();
  await page.mouse.click(195, 200);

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
});

test('player while an episode loads and after it fails', async ({ page }) => {
  await launchWithEpisode(page);
  const pendingRoute = new Promise<Route>((resolve) => page.route(EPISODE_AUDIO_ROUTE, resolve));
  await pressMiniPlayerButton(page, 'Play');
  const player = await openPlayer(page);
  await captureScreen(page, 'player-loading');

  await (await pendingRoute).fulfill({ status: 404 });
  await player.getByText('Retry').waitFor();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'player-failed');
});

test('voice settings', async ({ page, context }) => {
  await openVoiceSettings(page);
  await page.getByRole('radio', { name: /Alder/ }).waitFor();
  await captureScreen(page, 'voice-settings');

  await page.getByRole('searchbox').fill('english');
  await pressButton(page, 'Preview Alder');
  await captureScreen(page, 'voice-settings-filtered');

  await page.getByRole('searchbox').fill('klingon');
  await context.setOffline(true);
  await page.getByText('A device voice reads').waitFor();
  await captureScreen(page, 'voice-settings-offline');
});

test('voice settings when the server fails', async ({ page }) => {
  await page.route('**/voices', (route) => route.abort());
  await openVoiceSettings(page);
  await page.getByText('can’t be reached').waitFor();
  await captureScreen(page, 'voice-settings-failed');
});
