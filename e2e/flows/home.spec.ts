import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { swipeRow } from '../support/gestures';
import {
  chooseListOption,
  closeSheet,
  getArticleRow,
  getArticleRows,
  TITLES,
} from '../support/library';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { VIEWPORTS } from '../support/viewports';

async function scrollList(page: Page, distance: number) {
  await getArticleRows(page).nth(3).waitFor();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
}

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

  await expect(page.getByText('Saved 3')).toBeVisible();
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

  await expect(page.getByText('Unread 20')).toBeVisible();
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

test('Magazine has excerpts, which Standard omits', async ({ page }) => {
  const row = getArticleRow(page, TITLES.soilSamples);
  const excerptPattern = new RegExp(`${TITLES.soilSamples}.{30}`);
  await expect(row).toHaveText(excerptPattern);

  await chooseListOption(page, 'Standard');

  await expect(row).not.toHaveText(excerptPattern);
});

test('a lead article whose image fails shows its excerpt', async ({ page }) => {
  const row = getArticleRow(page, TITLES.nightTrains);
  const excerptPattern = new RegExp(`${TITLES.nightTrains}.{30}`);
  await expect(row).not.toHaveText(excerptPattern);

  await page.route(/./, (route) =>
    route.request().resourceType() === 'image' ? route.abort() : route.fallback(),
  );
  await page.reload();

  await expect(row).toHaveText(excerptPattern);
});

test('a landscape phone shows the first title without a scroll', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.landscapePhone);

  await expect(page.getByText(TITLES.nightTrains)).toBeInViewport({ ratio: 1 });
});

test('Compact fits nine articles, under day headings', async ({ page }) => {
  await chooseListOption(page, 'Compact');

  await expect(getArticleRows(page).nth(8)).toBeInViewport();
  await expect(page.getByRole('heading', { name: /Today|Yesterday/ }).first()).toBeInViewport();
});

test('Oldest first starts with an old article', async ({ page }) => {
  await chooseListOption(page, 'Oldest first');

  await expect(getArticleRows(page).first()).toHaveAccessibleName(
    /, (\dd ago|\d+ \w+( \d+)?), unread/,
  );
});

test('the header collapses on a scroll down and returns on a scroll up', async ({ page }) => {
  await scrollList(page, 900);
  await expect(page.getByRole('heading', { name: 'All sources' })).toBeVisible();

  await scrollList(page, -200);

  await expect(page.getByRole('radio', { name: 'Unread 20' })).toBeInViewport();
});

test('mark read on scroll marks the articles that left the list', async ({ page }) => {
  await chooseMenuItem(page, 'More options', 'Layout and order');
  await page.getByRole('switch', { name: 'Mark read on scroll' }).click();
  await closeSheet(page);

  await scrollList(page, 400);

  await expect(page.getByText('19 unread')).toBeVisible();
});

test('marking older articles read keeps the recent ones', async ({ page }) => {
  await chooseMenuItem(page, 'More options', 'Mark older than a day read');

  await expect(page.getByText(/^\d+ stories marked read/)).toBeVisible();
  await expect(getArticleRow(page, TITLES.nightTrains)).toHaveAccessibleName(/unread/);
});

test('a tag shows its read articles too', async ({ page }) => {
  await swipeRow(getArticleRow(page, TITLES.battery), 'right');
  await pressButton(page, 'Tags');

  await page.getByRole('checkbox', { name: 'Energy' }).click();

  await expect(getArticleRows(page)).toHaveCount(2);
  await expect(getArticleRow(page, TITLES.battery)).toHaveAccessibleName(/, read/);
});

test('a change of filter ends the selection', async ({ page }) => {
  await chooseMenuItem(page, 'More options', 'Select');
  await page.getByRole('checkbox', { name: TITLES.nightTrains }).click();

  await page.getByRole('radio', { name: 'Saved' }).click();

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});
