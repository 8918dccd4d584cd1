import { expect, test } from '../support/fixtures';
import { openTab, pressButton } from '../support/navigation';
import { EPISODE_AUDIO_ROUTE, openPlayer, pressMiniPlayerButton } from '../support/playback';
import { EPISODE_TITLES, getEpisodeRow, launchWithShow } from '../support/podcasts';

const { glacier } = EPISODE_TITLES;

test.beforeEach(({ page }) => launchWithShow(page));

test('a downloaded queue plays offline after a restart', async ({ page, context }) => {
  await pressButton(page, `Add ${glacier} to Playlist`);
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
  await pressButton(page, `Download ${glacier}`);

  await pressButton(page, `Retry download of ${glacier}`);

  await expect(getEpisodeRow(page, glacier)).toContainText('Downloaded');
});
