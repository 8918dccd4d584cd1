import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { longPressElement, scrollListTo } from '../support/gestures';
import { TITLES } from '../support/library';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import {
  EXTRACT_ROUTE,
  getSentence,
  importArticle,
  ISLAND_OBSERVER_URL,
  scrollToEnd,
  launchWithoutFullText,
  openArticle,
  SENTENCES,
} from '../support/reader';
import { launchWithGermanArticle } from '../support/translation';
import { VIEWPORTS } from '../support/viewports';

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
  await chooseMenuItem(page, 'Story options', 'Enhanced view');
  await pressButton(page, 'Appearance');
  await captureScreen(page, 'reader-appearance');
});

test('Reader blocks', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);
  await getSentence(page, SENTENCES.first).click();
  await pressButton(page, 'Pause');

  await scrollListTo(page.getByRole('button', { name: /^View photo 1 of/ }));
  await captureScreen(page, 'reader-gallery');
  await pressButton(page, /^View photo 1 of/);
  await captureScreen(page, 'reader-photo-viewer');
  await pressButton(page, 'Close photo');
  await scrollListTo(page.getByRole('table'));
  await captureScreen(page, 'reader-table');
  await scrollListTo(page.getByRole('button', { name: 'Load video' }));
  await captureScreen(page, 'reader-video');
  await scrollListTo(page.getByRole('button', { name: 'Load post' }));
  await captureScreen(page, 'reader-post');
  await scrollListTo(page.getByText('Related stories'));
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
  await scrollToEnd(page);
  await captureScreen(page, 'reader-end');
});

test('Reader with a paywalled article', async ({ page }) => {
  await launchApp(page);
  await importArticle(page, `${ISLAND_OBSERVER_URL}/stories/who-owns-the-causeway`);
  await page.getByText('The rest of this story is for subscribers').waitFor();
  await captureScreen(page, 'reader-preview');
});

test('Reader with a deleted article', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await launchWithGermanArticle(page, 'device');
  await openTab(page, 'Sources');
  await chooseMenuItem(page, 'Options for Küstenblatt', 'Delete');
  await pressButton(page, 'Delete');
  await openTab(page, 'Home');
  await page.setViewportSize(VIEWPORTS.phone);
  await page.getByRole('button', { name: 'Go back' }).waitFor();
  await captureScreen(page, 'reader-deleted');
});
