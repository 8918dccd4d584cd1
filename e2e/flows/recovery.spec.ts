import { causeRenderError } from '../support/causeRenderError';
import { expect, test } from '../support/fixtures';
import { TITLES } from '../support/library';
import { pressButton } from '../support/navigation';
import {
  getMiniPlayer,
  launchWithQueue,
  pressMiniPlayerButton,
  recordDeviceSpeech,
} from '../support/playback';

let spokenTexts: string[];

test.beforeEach(async ({ page }) => {
  spokenTexts = await recordDeviceSpeech(page);
  await launchWithQueue(page, [TITLES.nightTrains], { speed: 3 });
  await pressMiniPlayerButton(page, 'Play');
  await causeRenderError(page);
});

test('narration continues behind the recovery screen', async () => {
  const spokenCount = spokenTexts.length;

  await expect.poll(() => spokenTexts.length).toBeGreaterThan(spokenCount + 1);
});

test('Try again returns to the app, which is still playing', async ({ page }) => {
  await pressButton(page, 'Try again');

  await expect(getMiniPlayer(page).getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('the recovery screen pauses the audio', async ({ page }) => {
  await pressButton(page, 'Pause audio');
  await pressButton(page, 'Try again');

  await expect(getMiniPlayer(page).getByRole('button', { name: 'Play' })).toBeVisible();
});
