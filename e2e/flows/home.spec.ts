import { expect, test } from '../support/fixtures';
import { swipeRow } from '../support/gestures';
import { getArticleRow, getArticleRows, TITLES } from '../support/library';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';

test.beforeEach(({ page }) => launchApp(page, { scenario: 'sample' }));

test('a right swipe marks an article read, in place until the list reloads', async ({ page }) => {
  const row = getArticleRow(page, TITLES.nightTrains);

  await swipeRow(row, 'right');

  await expect(row).toHaveAccessibleName(/, read$/);
  await chooseMenuItem(page, 'More options', 'Refresh');
  await expect(row).toBeHidden();
});

test('a left swipe puts an article in Saved', async ({ page }) => {
  await swipeRow(getArticleRow(page, TITLES.soilSamples), 'left');

  await page.getByRole('radio', { name: 'Saved' }).click();

  await expect(page.getByText('3 saved')).toBeVisible();
  await expect(getArticleRow(page, TITLES.soilSamples)).toBeVisible();
});

test('the filter stays after a visit to another tab', async ({ page }) => {
  await page.getByRole('radio', { name: 'Saved' }).click();

  await openTab(page, 'Playlist');
  await openTab(page, 'Home');

  await expect(page.getByRole('radio', { name: 'Saved' })).toBeChecked();
});

test('a second press on the tab clears the filter', async ({ page }) => {
  await page.getByRole('radio', { name: 'Saved' }).click();

  await openTab(page, 'Home');

  await expect(page.getByRole('radio', { name: 'Unread' })).toBeChecked();
});

test('the age of an article advances while the list is open', async ({ page }) => {
  await page.clock.install();
  await page.reload();
  const row = getArticleRow(page, TITLES.nightTrains);
  await expect(row).toHaveAccessibleName(/\d[mh] ago, unread/);

  await page.clock.fastForward('48:00:00');

  await expect(row).toHaveAccessibleName(/, 2d ago, unread/);
});

test('Undo reverses Mark all read', async ({ page }) => {
  await chooseMenuItem(page, 'More options', 'Mark all read');
  await expect(page.getByText('You’re all caught up')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByText('20 unread')).toBeVisible();
});

test('two tags show the articles that have both', async ({ page }) => {
  await pressButton(page, 'Tags');

  await page.getByRole('checkbox', { name: 'Energy' }).click();
  await page.getByRole('checkbox', { name: 'Transport' }).click();

  await expect(getArticleRows(page)).toHaveText([new RegExp(TITLES.battery)]);
});

test('a refresh without a network says Offline', async ({ page, context }) => {
  await context.setOffline(true);

  await pressButton(page, 'Retry');

  await expect(page.getByRole('alert')).toHaveText('Offline');
});

test('search finds a word of the full text as it is typed', async ({ page }) => {
  await pressButton(page, 'Search');

  await page.getByRole('searchbox').fill('EVERY BERTH sol');

  await expect(getArticleRows(page)).toHaveText([/Night trains.*every berth sold/]);
});
