import { exportBackup, openBackupScreen, pickBackup } from '../support/backup';
import {
  causeCorruptionError,
  relaunchWithCorruptLibrary,
  relaunchWithUnreadableSettings,
} from '../support/corruptLibrary';
import { expect, test } from '../support/fixtures';
import { launchApp, openTab, pressButton } from '../support/navigation';

test.beforeEach(({ page }) => launchApp(page, { scenario: 'sample' }));

test('restores a backup over a library that does not open', async ({ page }) => {
  await openBackupScreen(page);
  const backupPath = await exportBackup(page);
  await relaunchWithCorruptLibrary(page);

  await pickBackup(page, backupPath, 'Restore a backup');
  await pressButton(page, 'Restore');

  await openTab(page, 'Sources');
  await expect(page.getByText(/^12 \w+ in 4 folders/)).toBeVisible();
});

test('a fresh start leads to Onboarding, which restores a backup', async ({ page }) => {
  await openBackupScreen(page);
  const backupPath = await exportBackup(page);
  await pressButton(page, 'Back');
  await causeCorruptionError(page);
  await pressButton(page, 'Start fresh');
  await page.getByRole('dialog').getByRole('button', { name: 'Start fresh' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).waitFor();

  await pickBackup(page, backupPath, /^Restore a backup/);
  await pressButton(page, 'Restore');

  await openTab(page, 'Sources');
  await expect(page.getByText(/^12 \w+ in 4 folders/)).toBeVisible();
});

test('the readable part of a library stays usable', async ({ page }) => {
  await causeCorruptionError(page);

  await pressButton(page, 'Continue for now');

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('unreadable settings lead to the choice of a server', async ({ page }) => {
  await relaunchWithUnreadableSettings(page);

  await pressButton(page, 'Choose server');
  await pressButton(page, 'Reset to default');

  await expect(page.getByRole('textbox')).toHaveValue(/^http/);
});
