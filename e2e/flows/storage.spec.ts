import { addDays } from 'date-fns/addDays';
import { expect, test } from '../support/fixtures';
import { launchApp, pressButton } from '../support/navigation';
import { openStorageScreen } from '../support/storage';

test.beforeEach(async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openStorageScreen(page);
  await page.clock.setSystemTime(addDays(new Date(), 8));
  await pressButton(page, /^Keep stories/);
  await page.getByRole('radio', { name: 'For a week' }).click();
});

test('a shorter retention period keeps only the saved and tagged articles', async ({ page }) => {
  await pressButton(page, 'Delete');

  await expect(page.getByText('· 7 stories')).toBeVisible();
});

test('cancelling the deletion keeps the retention period', async ({ page }) => {
  await pressButton(page, 'Cancel');

  await expect(page.getByText('For three months')).toBeVisible();
});
