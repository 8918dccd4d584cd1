import { expect, test } from '../support/fixtures';
import { longPressElement } from '../support/gestures';
import { TITLES } from '../support/library';
import { pressButton } from '../support/navigation';
import {
  launchWithQueue,
  ONLINE_VOICE_PREFS,
  openPlayer,
  pressMiniPlayerButton,
  recordDeviceSpeech,
} from '../support/playback';
import { getSentence, openArticle, openExtraction, SENTENCES } from '../support/reader';

test('a pronunciation made from a selection is previewed and then spoken', async ({ page }) => {
  const spokenTexts = await recordDeviceSpeech(page);
  await launchWithQueue(page, [TITLES.nightTrains]);
  await openArticle(page);
  await longPressElement(getSentence(page, SENTENCES.first));

  await pressButton(page, 'Fix pronunciation');
  await page.getByRole('radio', { name: 'platform' }).click();
  await page.getByRole('textbox', { name: 'Say it as' }).fill('quay');
  await pressButton(page, 'Preview');
  await expect.poll(() => spokenTexts).toEqual(['quay']);
  await pressButton(page, 'Save');
  await pressButton(page, 'Read selection');

  await expect.poll(() => spokenTexts).toContain(SENTENCES.first.replace('platform', 'quay'));
});

test('the Player names the voice that speaks during a fallback', async ({ page }) => {
  await page.route('**/speech', (route) => route.abort());
  await launchWithQueue(page, [TITLES.nightTrains], ONLINE_VOICE_PREFS);

  await pressMiniPlayerButton(page, 'Play');
  const player = await openPlayer(page);

  await expect(player.getByRole('button', { name: /^Voice, English \(/ })).toBeVisible();
});

test('a tap on a sentence that the voice omits reads it', async ({ page }) => {
  const omittedText = 'Sign up for our weekly newsletter.';
  const spokenTexts = await recordDeviceSpeech(page);
  await launchWithQueue(page, [TITLES.nightTrains]);
  await openExtraction(page, { title: 'Fog', html: `<p>It sailed.</p><p>${omittedText}</p>` });

  await getSentence(page, omittedText).click();

  await expect.poll(() => spokenTexts).toEqual([omittedText]);
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
});
