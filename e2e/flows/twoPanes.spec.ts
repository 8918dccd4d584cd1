import { expect, test } from '../support/fixtures';
import { getArticleRow, TITLES } from '../support/library';
import { launchApp } from '../support/navigation';
import { openArticle } from '../support/reader';
import { VIEWPORTS } from '../support/viewports';

test.use({ viewport: VIEWPORTS.tablet });

test.beforeEach(async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page, TITLES.nightTrains);
});

test('keeps the list beside the open story', async ({ page }) => {
  await expect(getArticleRow(page, TITLES.soilSamples)).toBeInViewport();
});

test('keeps the story open when a rotation removes the second pane', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.portraitTablet);

  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: TITLES.nightTrains })).toBeVisible();
});
