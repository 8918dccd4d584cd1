import { expect, test } from '../support/fixtures';
import { dragElement } from '../support/gestures';
import { pressButton } from '../support/navigation';
import {
  EPISODE_AUDIO_ROUTE,
  launchWithEpisode,
  openPlayer,
  pressMiniPlayerButton,
} from '../support/playback';

test.beforeEach(({ page }) => launchWithEpisode(page));

test('an episode plays on from 15 seconds into a chosen chapter', async ({ page }) => {
  await pressMiniPlayerButton(page, 'Play');
  const player = await openPlayer(page);

  await pressButton(page, 'Chapters');
  await page.getByRole('radio', { name: /Radar on a sledge 7:30/ }).click();
  await pressButton(page, 'Forward 15 seconds');

  await expect(player.getByText(/^7:5\d$/)).toBeVisible({ timeout: 12_000 });
  await expect(player).toContainText('Chapter 2 · Radar on a sledge');
});

test('Retry plays an episode whose audio failed to load', async ({ page }) => {
  await page.route(EPISODE_AUDIO_ROUTE, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await pressMiniPlayerButton(page, 'Play');
  const player = await openPlayer(page);

  await player.getByText('Retry').click();

  await expect(player.getByText(/^0:0[3-9]$/)).toBeVisible();
});

test('a timestamp in the notes plays from its time', async ({ page }) => {
  const player = await openPlayer(page);
  await player.getByRole('tab', { name: 'Notes' }).click();

  await player.getByRole('link', { name: '18:45' }).click();

  await expect(player.getByText(/^18:4[7-9]$/)).toBeVisible();
});

test('the transcript follows the audio from a pressed sentence', async ({ page }) => {
  const player = await openPlayer(page);
  await player.getByRole('tab', { name: 'Transcript' }).click();

  await player.getByText('So you drag the radar behind you?').first().click();

  await expect(player.getByTestId('spoken-sentence')).toHaveText(
    'So you drag the radar behind you?',
  );
  await expect(player.getByTestId('spoken-sentence')).toHaveText('For about nine hours a day.');
});

test('dragging the cover down closes the Player', async ({ page }) => {
  const player = await openPlayer(page);

  await dragElement(player.locator('img').first(), { y: 500 });

  await expect(player).toBeHidden();
});
