import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { launchApp, pressButton } from '../support/navigation';
import { openArticle } from '../support/reader';
import {
  launchWithFeedTranslation,
  launchWithGermanArticle,
  TRANSLATED_TITLE,
} from '../support/translation';

test('translation in the Reader', async ({ page }) => {
  await launchWithGermanArticle(page, 'device');
  await pressButton(page, 'Translate');
  await captureScreen(page, 'translation-model-prompt');
  await pressButton(page, 'Download');
  await captureScreen(page, 'translation-downloading');
  await expect(page.getByRole('heading', { name: TRANSLATED_TITLE })).toBeVisible();
  await captureScreen(page, 'translation-reader');
});

test('Translation settings', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);
  await pressButton(page, 'Translate');
  await captureScreen(page, 'translation-same-language');
  await pressButton(page, 'Translate');
  await page.getByText('Change language').click();
  await captureScreen(page, 'translation-settings');
  await pressButton(page, /^Translate into/);
  await captureScreen(page, 'translation-languages');
});

test('a feed that is waiting for its model', async ({ page }) => {
  await launchWithFeedTranslation(page);
  await page.getByText('Get it').scrollIntoViewIfNeeded();
  await captureScreen(page, 'translation-feed-model');
});
