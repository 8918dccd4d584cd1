import { exportBackup, openBackupScreen, pickBackup } from '../support/backup';
import { captureScreen } from '../support/captureScreen';
import {
  causeCorruptionError,
  launchWithFullDisk,
  relaunchWithCorruptLibrary,
  relaunchWithUnreadableSettings,
} from '../support/corruptLibrary';
import { test } from '../support/fixtures';
import { launchApp, pressButton } from '../support/navigation';
import { openStorageScreen } from '../support/storage';

test('corruption that is found later', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openBackupScreen(page);
  const backupPath = await exportBackup(page);
  await pressButton(page, 'Back');
  await causeCorruptionError(page);
  await captureScreen(page, 'recovery-library');

  await pressButton(page, 'Start fresh');
  await captureScreen(page, 'recovery-start-fresh');

  await page.getByRole('dialog').getByRole('button', { name: 'Start fresh' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).waitFor();
  await pickBackup(page, 'package.json', /^Restore a backup/);
  await captureScreen(page, 'recovery-onboarding-foreign-file');

  await pickBackup(page, backupPath, /^Restore a backup/);
  await captureScreen(page, 'recovery-onboarding-confirmation');

  await pressButton(page, 'Restore');
  await openStorageScreen(page);
  await captureScreen(page, 'recovery-storage');
});

test('corruption at the start', async ({ page }) => {
  await launchApp(page, { settings: { theme: 'dark' } });
  await relaunchWithCorruptLibrary(page);
  await pickBackup(page, 'package.json', 'Restore a backup');
  await captureScreen(page, 'recovery-library-at-start');
});

test('a full disk at the start', async ({ page }) => {
  await launchWithFullDisk(page);
  await captureScreen(page, 'recovery-startup-failure');
});

test('unreadable settings', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await relaunchWithUnreadableSettings(page);
  await captureScreen(page, 'recovery-settings');

  await pressButton(page, 'Choose server');
  await captureScreen(page, 'recovery-server');
});
