import { addDays } from 'date-fns/addDays';
import { exportBackup, openBackupScreen, pickBackup } from '../support/backup';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { interceptQueries } from '../support/interceptQueries';
import { launchApp, openTab, pressButton } from '../support/navigation';
import { openStorageScreen } from '../support/storage';

test('backup', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openBackupScreen(page);
  await captureScreen(page, 'backup');
  await pickBackup(page, 'package.json');
  await captureScreen(page, 'backup-foreign-file');
  const backupPath = await exportBackup(page);
  await pickBackup(page, backupPath);
  await captureScreen(page, 'backup-confirmation');
  await interceptQueries(page, 'insert into "article_search" ("rowid"', 'database or disk is full');
  await pressButton(page, 'Restore');
  await page.getByText('out of space').waitFor();
  await captureScreen(page, 'backup-disk-full');
  await pickBackup(page, backupPath);
  await interceptQueries(page, 'insert into "article_search" ("rowid"');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'backup-restoring');
});

test('storage', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await pressButton(page, 'Play all');
  await openStorageScreen(page);
  await captureScreen(page, 'storage');
  await pressButton(page, /^Prepared speech/);
  await captureScreen(page, 'storage-clear');
});

test('retention', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openStorageScreen(page);
  await pressButton(page, /^Keep stories/);
  await captureScreen(page, 'storage-retention');
  await page.clock.setSystemTime(addDays(new Date(), 8));
  await page.getByRole('radio', { name: 'For a week' }).click();
  await page.getByText(/^Delete \d+ stories/).waitFor();
  await captureScreen(page, 'storage-retention-confirmation');
});

test('storage without a result', async ({ page }) => {
  await launchApp(page);
  await interceptQueries(page, 'page_count', 'disk I/O error');
  await openStorageScreen(page);
  await captureScreen(page, 'storage-failed');
  await interceptQueries(page, 'page_count');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'storage-loading');
});

test('server, privacy and licences', async ({ page, context }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Server/);
  await pressButton(page, 'Test and save');
  await captureScreen(page, 'server-connected');
  await page.route('**/health', (route) => route.abort());
  await pressButton(page, 'Test and save');
  await captureScreen(page, 'server-failed');
  await context.setOffline(true);
  await pressButton(page, 'Test and save');
  await captureScreen(page, 'server-offline');
  await context.setOffline(false);
  await pressButton(page, 'Back');
  await page.getByText(/^Earshot \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');

  await pressButton(page, /^Privacy/);
  await captureScreen(page, 'privacy');
  await pressButton(page, 'Back');

  await pressButton(page, /^Licences/);
  await captureScreen(page, 'licences');
  await pressButton(page, /^axios/);
  await captureScreen(page, 'licences-text');
});
