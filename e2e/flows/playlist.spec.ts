import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { dragElement, flickElement, swipeRow } from '../support/gestures';
import { pressHeadsetButton } from '../support/headlines';
import { queueArticles, TITLES } from '../support/library';
import { launchApp, openTab, pressButton } from '../support/navigation';
import { getMiniPlayer } from '../support/playback';

function getUpcomingEntries(page: Page) {
  return page.getByTestId('queue-entry-queued');
}

test.beforeEach(({ page }) => launchApp(page, { scenario: 'sample' }));

test('fills a commute with articles that fit its length', async ({ page }) => {
  await openTab(page, 'Playlist');

  await pressButton(page, 'Fill my commute');
  await page.getByText('ready offline').waitFor();
  await pressButton(page, 'Add to end');

  await expect(page.getByText(/to play · (2[7-9]|30) min/)).toBeVisible();
});

test.describe('with three queued articles', () => {
  test.beforeEach(async ({ page }) => {
    await queueArticles(page, [TITLES.nightTrains, TITLES.soilSamples, TITLES.battery]);
    await openTab(page, 'Playlist');
  });

  test('the current item has a card in place of the mini player', async ({ page }) => {
    await expect(page.getByTestId('queue-entry-playing')).toContainText(TITLES.nightTrains);
    await expect(getMiniPlayer(page)).toBeHidden();
  });

  test('the current item opens the Player', async ({ page }) => {
    await page.getByTestId('queue-entry-playing').getByText(TITLES.nightTrains).click();

    await expect(page.getByRole('dialog', { name: 'Player' })).toContainText(TITLES.nightTrains);
  });

  test('a drag reorders the queue', async ({ page }) => {
    const handle = page.getByRole('button', { name: `Reorder ${TITLES.soilSamples}` });

    await dragElement(handle, { y: 80 });

    await expect(getUpcomingEntries(page)).toContainText([TITLES.battery, TITLES.soilSamples]);
  });

  test('a quick drag is saved', async ({ page }) => {
    await flickElement(page.getByLabel(`Reorder ${TITLES.soilSamples}`), { y: 90 });

    await expect(getUpcomingEntries(page)).toContainText([TITLES.battery, TITLES.soilSamples]);
    await swipeRow(page.getByTestId('queue-entry-playing'), 'left');
    await expect(page.getByTestId('queue-entry-playing')).toContainText(TITLES.battery);
  });

  test('a held drag whose first move is long reorders the queue', async ({ page }) => {
    const handle = page.getByRole('button', { name: `Reorder ${TITLES.soilSamples}` });
    await handle.hover();
    const { x, y, width, height } = (await handle.boundingBox())!;

    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2 + 120, { steps: 3 });
    await expect.poll(async () => (await handle.boundingBox())?.y).toBeGreaterThan(y + 40);
    await page.mouse.up();

    await expect(getUpcomingEntries(page)).toContainText([TITLES.battery, TITLES.soilSamples]);
  });

  test('a right swipe plays an article next', async ({ page }) => {
    await swipeRow(getUpcomingEntries(page).nth(1), 'right');

    await expect(getUpcomingEntries(page)).toContainText([TITLES.battery, TITLES.soilSamples]);
  });

  test('Undo restores an article that a left swipe removed', async ({ page }) => {
    await swipeRow(getUpcomingEntries(page).first(), 'left');
    await expect(getUpcomingEntries(page)).toHaveCount(1);

    await pressButton(page, 'Undo');

    await expect(getUpcomingEntries(page)).toContainText([TITLES.soilSamples, TITLES.battery]);
  });
});

test('a drag that is held while the current item changes is saved', async ({ page }) => {
  await pressButton(page, 'Play all');
  await openTab(page, 'Playlist');
  const handles = page.getByRole('button', { name: /^Reorder / });
  const label = (await handles.nth(1).getAttribute('aria-label'))!;
  const target = (await handles.nth(2).boundingBox())!;
  const currentEntry = page.getByTestId('queue-entry-playing');
  const nextTitle = (await handles.first().getAttribute('aria-label'))!.replace('Reorder ', '');
  await handles.nth(1).hover();
  await page.mouse.down();
  await page.mouse.move(target.x + 24, target.y + target.height / 2, { steps: 10 });

  await pressHeadsetButton(page, 'Next');
  await expect(currentEntry).toContainText(nextTitle);
  await page.mouse.up();

  await expect(page.getByLabel(`Reorder ${nextTitle}`)).toBeHidden();
  await expect(handles.nth(1)).toHaveAttribute('aria-label', label);
});

test('a long queue has its whole height before its last rows are mounted', async ({ page }) => {
  await pressButton(page, 'Play all');
  await openTab(page, 'Playlist');
  const firstEntry = getUpcomingEntries(page).first();
  await firstEntry.hover();
  const firstBox = (await firstEntry.boundingBox())!;
  const entryCount = parseInt((await page.getByText(/^\d+ to play/).textContent())!);

  await page.mouse.wheel(0, 10_000);

  const hiddenHeight = (entryCount - 1) * firstBox.height - page.viewportSize()!.height;
  await expect
    .poll(async () => firstBox.y - (await firstEntry.boundingBox())!.y)
    .toBeGreaterThan(hiddenHeight);
});
