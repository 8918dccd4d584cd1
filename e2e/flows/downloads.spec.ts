import { expect, test } from '../support/fixtures';
import { openTab, pressButton } from '../support/navigation';
import {
  closeSheet,
  EPISODE_AUDIO_ROUTE,
  openPlayer,
  pressMiniPlayerButton,
} from '../support/playback';
import {
  EPISODE_TITLES,
  getEpisodeMark,
  getEpisodeRow,
  launchWithShow,
  queueEpisode,
  toggleDownload,
} from '../support/podcasts';

const { glacier } = EPISODE_TITLES;

test.beforeEach(({ page }) => launchWithShow(page));

test('a downloaded queue plays offline after a restart', async ({ page, context }) => {
  await queueEpisode(page, glacier);
  await pressButton(page, 'Back');
  await openTab(page, 'Playlist');
  await pressButton(page, 'Download Playlist');
  await page.getByRole('button', { name: 'Playlist is ready offline' }).waitFor();
  await page.reload();
  await openTab(page, 'Home');
  await context.setOffline(true);

  await pressMiniPlayerButton(page, 'Play');

  const player = await openPlayer(page);
  await expect(player.getByText(/^0:0[3-9]$/)).toBeVisible();
});

test('Retry completes a failed download', async ({ page }) => {
  await page.route(EPISODE_AUDIO_ROUTE, (route) => route.abort(), { times: 1 });
  await toggleDownload(page, glacier);

  await getEpisodeRow(page, glacier).click();
  await pressButton(page, `Retry download of ${glacier}`);
  await closeSheet(page, glacier);

  await expect(getEpisodeMark(page, glacier, 'Downloaded')).toBeVisible();
});

test('a swipe dismisses a failed download', async ({ page }) => {
  await page.route(EPISODE_AUDIO_ROUTE, (route) => route.abort());
  await toggleDownload(page, glacier);
  await expect(getEpisodeRow(page, glacier)).toContainText('Download failed');

  await toggleDownload(page, glacier);

  await expect(getEpisodeRow(page, glacier)).not.toContainText('Download');
});
