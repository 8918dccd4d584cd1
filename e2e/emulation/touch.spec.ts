import { expect, test } from '../support/fixtures';
import { dragElementByTouch } from '../support/gestures';
import { getArticleRow, TITLES } from '../support/library';

test('the sample library loads, and a finger reorders the queue', async ({ page }) => {
  await page.goto('/?scenario=sample');
  await page.getByRole('button', { name: 'Play all' }).tap({ timeout: 60_000 });
  await page.getByRole('tab', { name: 'Playlist' }).tap();
  const upcomingEntries = page.getByTestId('queue-entry-queued');
  await expect(upcomingEntries).toContainText([TITLES.soilSamples, TITLES.battery]);

  await dragElementByTouch(page.getByLabel(`Reorder ${TITLES.soilSamples}`), { y: 80 });

  await expect(upcomingEntries).toContainText([TITLES.battery, TITLES.soilSamples]);
});

test('a finger on a swipeable row scrolls the list', async ({ page }) => {
  await page.goto('/?scenario=sample');
  const row = getArticleRow(page, TITLES.soilSamples);
  await row.waitFor({ timeout: 60_000 });

  await dragElementByTouch(row, { y: -300 });

  await expect(page.getByText('All sources')).toBeVisible();
});
