import { expect, test } from '../support/fixtures';
import { launchApp, openTab } from '../support/navigation';

test('keeps the chosen theme after a restart', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'AMOLED' }).click();

  await page.reload();

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});
