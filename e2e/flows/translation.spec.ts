import { expect, test } from '../support/fixtures';
import { getArticleRow } from '../support/library';
import { pressButton } from '../support/navigation';
import { ONLINE_VOICE_PREFS, presetVoicePrefs } from '../support/playback';
import {
  GERMAN_TITLE,
  launchWithFeedTranslation,
  launchWithGermanArticle,
  listGermanArticles,
  TRANSLATED_TITLE,
} from '../support/translation';

test('an online translation is read by the voice of the target language', async ({ page }) => {
  await presetVoicePrefs(page, ONLINE_VOICE_PREFS);
  await launchWithGermanArticle(page, 'online');
  await pressButton(page, 'Translate');
  await expect(page.getByRole('heading', { name: TRANSLATED_TITLE })).toBeVisible();
  const speechRequest = page.waitForRequest((request) =>
    Boolean(request.postData()?.includes(TRANSLATED_TITLE)),
  );

  await pressButton(page, 'Play');

  expect((await speechRequest).postData()).toContain(ONLINE_VOICE_PREFS.voiceByLanguage?.en?.id);
});

test('one tap returns to the original', async ({ page }) => {
  await launchWithGermanArticle(page, 'online');
  await pressButton(page, 'Translate');

  await pressButton(page, 'Show original');

  await expect(page.getByRole('heading', { name: GERMAN_TITLE })).toBeVisible();
});

test('online mode says “Offline” without a network', async ({ page, context }) => {
  await launchWithGermanArticle(page, 'online');
  await context.setOffline(true);

  await pressButton(page, 'Translate');

  await expect(page.getByText('Offline', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('device mode translates once its model download is confirmed', async ({ page }) => {
  await launchWithGermanArticle(page, 'device');
  await pressButton(page, 'Translate');

  await pressButton(page, 'Download');

  await expect(page.getByRole('heading', { name: TRANSLATED_TITLE })).toBeVisible();
});

test('whole-feed translation lists translated headlines', async ({ page }) => {
  await launchWithFeedTranslation(page);

  await page.getByText('Get it').click();
  await pressButton(page, 'Download');
  await pressButton(page, 'Back');
  await listGermanArticles(page);

  await expect(getArticleRow(page, TRANSLATED_TITLE)).toBeVisible();
});

test('a translation by Google’s engine is attributed to it', async ({ page }) => {
  await launchWithGermanArticle(page, 'device');

  await pressButton(page, 'Translate');
  await pressButton(page, 'Download');

  await expect(page.getByText('Powered by Google Translate')).toBeVisible();
});
