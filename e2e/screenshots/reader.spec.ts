import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { longPressElement } from '../support/gestures';
import { TITLES } from '../support/library';
import { chooseMenuItem, launchApp, pressButton } from '../support/navigation';
import {
  EXTRACT_ROUTE,
  getSentence,
  launchWithoutFullText,
  openArticle,
  scrollReaderTo,
  SENTENCES,
} from '../support/reader';

test('Reader text', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);
  await captureScreen(page, 'reader');

  await longPressElement(getSentence(page, SENTENCES.third));
  await getSentence(page, SENTENCES.nextParagraph).click();
  await captureScreen(page, 'reader-selection');
  await pressButton(page, 'Cancel selection');

  await getSentence(page, SENTENCES.second).click();
  await expect(page.getByTestId('spoken-sentence')).toHaveText(SENTENCES.second);
  await captureScreen(page, 'reader-playing');
  await pressButton(page, 'Pause');

  await pressButton(page, 'Story options');
  await captureScreen(page, 'reader-menu');
  await page.getByRole('menuitem', { name: 'Standard view' }).click();
  await captureScreen(page, 'reader-standard');
  await chooseMenuItem(page, 'Story options', 'Text size');
  await captureScreen(page, 'reader-text-size');
});

test('Reader blocks', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);
  await getSentence(page, SENTENCES.first).click();
  await pressButton(page, 'Pause');

  await scrollReaderTo(page.getByRole('button', { name: /^View photo 1 of/ }));
  await captureScreen(page, 'reader-gallery');
  await pressButton(page, /^View photo 1 of/);
  await captureScreen(page, 'reader-photo-viewer');
  await pressButton(page, 'Close photo');
  await scrollReaderTo(page.getByRole('table'));
  await captureScreen(page, 'reader-table');
  await scrollReaderTo(page.getByRole('button', { name: 'Load video' }));
  await captureScreen(page, 'reader-video');
  await scrollReaderTo(page.getByRole('button', { name: 'Load post' }));
  await captureScreen(page, 'reader-post');
  await scrollReaderTo(page.getByText('Related stories'));
  await captureScreen(page, 'reader-related');
});

test('Reader without full text', async ({ page, context }) => {
  await launchWithoutFullText(page);
  await openArticle(page);
  await expect(page.getByText('Full text unavailable')).toBeVisible();
  await captureScreen(page, 'reader-failed');

  await context.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'reader-offline');

  await page.route(EXTRACT_ROUTE, () => {});
  await context.setOffline(false);
  await expect(page.getByLabel('Loading the full text')).toBeVisible();
  await captureScreen(page, 'reader-loading');
});

test('Reader while another article plays', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await pressButton(page, 'Play all');
  await openArticle(page, TITLES.battery);
  await captureScreen(page, 'reader-mini-player');
});
