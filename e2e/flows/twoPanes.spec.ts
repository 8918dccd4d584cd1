import { expect, test } from '../support/fixtures';
import { getArticleRow, TITLES } from '../support/library';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { openArticle } from '../support/reader';
import { GERMAN_TITLE, listGermanArticles } from '../support/translation';
import { VIEWPORTS } from '../support/viewports';

test.use({ viewport: VIEWPORTS.tablet });

test.beforeEach(async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page, TITLES.nightTrains);
});

test('keeps the list beside the open article', async ({ page }) => {
  await expect(getArticleRow(page, TITLES.soilSamples)).toBeInViewport();
});

test('keeps the article open when a rotation removes the second pane', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.portraitTablet);

  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: TITLES.nightTrains })).toBeVisible();
});

test('says that the open article is gone after its feed is deleted', async ({ page }) => {
  await listGermanArticles(page);
  await openArticle(page, GERMAN_TITLE);
  await openTab(page, 'Sources');
  await chooseMenuItem(page, 'Options for Küstenblatt', 'Delete');

  await pressButton(page, 'Delete');

  await openTab(page, 'Home');
  await expect(page.getByRole('heading', { name: 'This story is gone' })).toBeVisible();
});
