import { exportBackup, openBackupScreen, pickBackup } from '../support/backup';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { launchApp, openTab, pressButton } from '../support/navigation';

test('backup and storage', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await pressButton(page, 'Play all');
  await openBackupScreen(page);
  await captureScreen(page, 'backup');
  await pickBackup(page, 'package.json');
  await captureScreen(page, 'backup-foreign-file');
  await pickBackup(page, await exportBackup(page));
  await captureScreen(page, 'backup-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, /^Storage/);
  await captureScreen(page, 'storage');
  await pressButton(page, 'Clear prepared speech');
  await captureScreen(page, 'storage-clear');
  await pressButton(page, 'Clear');
  await pressButton(page, /^Keep stories/);
  await captureScreen(page, 'storage-retention');
});

test('server, privacy and licences', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Server/);
  await pressButton(page, 'Test and save');
  await captureScreen(page, 'server-connected');
  await page.route('**/health', (route) => route.abort());
  await pressButton(page, 'Test and save');
  await captureScreen(page, 'server-failed');
  await pressButton(page, 'Back');

  await pressButton(page, /^Privacy/);
  await captureScreen(page, 'privacy');
  await pressButton(page, 'Back');

  await pressButton(page, /^Licences/);
  await captureScreen(page, 'licences');
  await pressButton(page, /^axios/);
  await captureScreen(page, 'licences-text');
});
