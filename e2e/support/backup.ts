import type { Page } from '@playwright/test';
import { openTab, pressButton } from './navigation';

export async function openBackupScreen(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Backup and restore/);
}

/** Returns the path of the downloaded backup. */
export async function exportBackup(page: Page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up now');
  return (await download).path();
}

export async function pickBackup(
  page: Page,
  filePath: string,
  buttonName: string | RegExp = 'Choose a backup',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(filePath);
}
