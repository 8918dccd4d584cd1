import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { swipeRow } from '../support/gestures';
import { interceptQueries } from '../support/interceptQueries';
import { getArticleRow, TITLES } from '../support/library';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';

test('empty library', async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, 'home-empty');
  await openTab(page, 'Sources');
  await captureScreen(page, 'sources-empty');
  await pressButton(page, 'Tags');
  await captureScreen(page, 'tags-empty');
});

test('Home', async ({ page, context }) => {
  await launchApp(page, { scenario: 'sample' });
  await swipeRow(getArticleRow(page, TITLES.soilSamples), 'right');
  await captureScreen(page, 'home-read-story');
  await pressButton(page, 'More options');
  await captureScreen(page, 'home-menu');
  await page.getByRole('menuitem', { name: 'Select' }).click();
  await page.getByRole('checkbox', { name: TITLES.nightTrains }).click();
  await captureScreen(page, 'home-selection');
  await pressButton(page, 'Cancel selection');
  await pressButton(page, 'Source');
  await captureScreen(page, 'home-feed-filter');
  await page.getByRole('radio', { name: 'All sources' }).click();
  await context.setOffline(true);
  await captureScreen(page, 'home-offline');
  await context.setOffline(false);
  await chooseMenuItem(page, 'More options', 'Mark all read');
  await captureScreen(page, 'home-caught-up');
  await pressButton(page, 'Tags');
  await page.getByRole('checkbox', { name: 'Energy' }).click();
  await captureScreen(page, 'home-tag-filter');
});

test('Search', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await pressButton(page, 'Search');
  await captureScreen(page, 'search-start');
  await page.getByRole('searchbox').fill('winter');
  await captureScreen(page, 'search-results');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureScreen(page, 'search-empty');
});

for (const [state, errorMessage] of [['loading'], ['failed', 'disk I/O error']]) {
  test(`Home, ${state}`, async ({ page }) => {
    await launchApp(page, { refresh: 'manual', settings: { hasCompletedOnboarding: false } });
    await interceptQueries(page, 'from "articles"', errorMessage);
    await pressButton(page, /^Skip/);
    if (errorMessage) await page.getByText('This didn’t load').waitFor();
    await captureScreen(page, `home-${state}`);
  });

  test(`Search, ${state}`, async ({ page }) => {
    await launchApp(page, { scenario: 'sample' });
    await pressButton(page, 'Search');
    await interceptQueries(page, 'article_search', errorMessage);
    await page.getByRole('searchbox').fill('winter');
    await captureScreen(page, `search-${state}`);
  });
}

test('Sources and Tags', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await page.route(/proxy.*valley-courier/, (route) => route.abort());
  await chooseMenuItem(page, 'More options', 'Refresh');
  await openTab(page, 'Sources');
  await page.getByText('Not reachable since').waitFor();
  await captureScreen(page, 'sources-failed-feed');
  await chooseMenuItem(page, 'Options for Harbor Post', 'Move to folder');
  await captureScreen(page, 'sources-move');
  await pressButton(page, 'New folder');
  await page.getByRole('textbox').fill('news');
  await pressButton(page, 'Create');
  await captureScreen(page, 'sources-duplicate-folder');
  await pressButton(page, 'Cancel');
  await page.getByRole('radio', { name: 'News' }).click();
  await chooseMenuItem(page, 'More options', 'Select');
  await page.getByRole('checkbox', { name: 'Harbor Post' }).click();
  await captureScreen(page, 'sources-selection');
  await pressButton(page, 'Delete selected');
  await captureScreen(page, 'sources-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel selection');
  await pressButton(page, 'Tags');
  await captureScreen(page, 'tags');
  await chooseMenuItem(page, 'Options for Energy', 'Edit');
  await captureScreen(page, 'tags-edit');
});
