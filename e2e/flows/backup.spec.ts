import type { Page } from '@playwright/test';
import { exportBackup, openBackupScreen, pickBackup } from '../support/backup';
import { expect, test } from '../support/fixtures';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';

async function eraseLibrary(page: Page) {
  await page.getByRole('radio', { name: 'Light' }).click();
  await openTab(page, 'Sources');
  await chooseMenuItem(page, 'More options', 'Select');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expect(page.getByText('12 selected')).toBeVisible();
  await pressButton(page, 'Delete selected');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await pressButton(page, 'Tags');
  await chooseMenuItem(page, 'Options for Energy', 'Delete');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Back');
}

test('restores the feeds, tags and settings', async ({ page }) => {
  await launchApp(page, { scenario: 'sample', settings: { theme: 'dark' } });
  await openBackupScreen(page);
  const backupPath = await exportBackup(page);
  await pressButton(page, 'Back');
  await eraseLibrary(page);

  await openBackupScreen(page);
  await pickBackup(page, backupPath);
  await pressButton(page, 'Restore');

  await expect(page.getByText('Backup restored')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await openTab(page, 'Sources');
  await expect(page.getByText('12 sources in 4 folders')).toBeVisible();
  await pressButton(page, 'Tags');
  await expect(page.getByRole('button', { name: 'Energy 2 stories' })).toBeVisible();
});
