import { expect, test } from '../support/fixtures';
import { queueArticles, TITLES } from '../support/library';
import { chooseMenuItem, launchApp, pressButton } from '../support/navigation';
import { openProScreen } from '../support/pro';

test.beforeEach(({ page }) => launchApp(page, { scenario: 'sample' }));

test('a press on a toast reaches the row under it', async ({ page }) => {
  await queueArticles(page, [TITLES.nightTrains]);
  const toast = page.getByRole('alert');
  await expect.poll(async () => (await toast.boundingBox())!.y).toBeLessThan(680);

  await toast.click({ force: true });

  await expect(page.getByRole('button', { name: 'Story options' })).toBeVisible();
});

test('a toast moves to the top when a sheet opens', async ({ page }) => {
  await chooseMenuItem(page, 'More options', 'Mark all read');

  await pressButton(page, 'Folder');

  await expect.poll(async () => (await page.getByRole('alert').boundingBox())!.y).toBeLessThan(50);
});

test('a toast is at the top of the PRO screen, clear of its buttons', async ({ page }) => {
  await openProScreen(page);

  await pressButton(page, 'Restore purchases');

  await expect.poll(async () => (await page.getByRole('alert').boundingBox())!.y).toBeLessThan(50);
});
