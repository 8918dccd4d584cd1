import type { Page } from '@playwright/test';
import { interceptQueries } from './interceptQueries';
import { openStorageScreen } from './storage';

const HEADING = { name: 'Your library is damaged' };

/** Zeroes the first page of the stored database, and launches the app on it. */
export async function relaunchWithCorruptLibrary(page: Page) {
  // The services log the queries that fail, and a logged error would fail the test.
  await page.removeAllListeners('console', { behavior: 'wait' });
  await page.goto('/inactive.html');
  await page.evaluate(() =>
    navigator.locks.request('database', async () => {
      // The VFS stores each file under a random name, after a header that has its path.
      const HEADER_BYTES = 4096;
      const root = await navigator.storage.getDirectory();
      const pool = await root.getDirectoryHandle('.opfs-sahpool');
      for await (const handle of (await pool.getDirectoryHandle('.opaque')).values()) {
        if (handle.kind !== 'file') continue;
        const header = await (await handle.getFile()).slice(0, HEADER_BYTES).text();
        if (!header.startsWith('/earshot.db')) continue;
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position: HEADER_BYTES, data: new Uint8Array(16_384) });
        await stream.close();
      }
    }),
  );
  await page.goto('/');
  await page.getByRole('heading', HEADING).waitFor();
}

/** Makes the running app meet corruption when it opens Storage. */
export async function causeCorruptionError(page: Page) {
  await interceptQueries(page, 'pragma_page_count', 'database disk image is malformed');
  await openStorageScreen(page);
  await page.getByRole('heading', HEADING).waitFor();
}

/** Answers every message to dev/public/sqliteWorker.mjs with SQLITE_FULL. */
export async function launchWithFullDisk(page: Page) {
  await page.removeAllListeners('console', { behavior: 'wait' });
  // The preview's `ready` rejects before the app has loaded its fonts and awaited it.
  await page.removeAllListeners('pageerror', { behavior: 'wait' });
  await page.addInitScript(() => {
    Worker.prototype.postMessage = (_request, ports) =>
      (ports as MessagePort[])[0]?.postMessage({ errorMessage: 'database or disk is full' });
  });
  await page.goto('/');
  await page.getByRole('heading', { name: 'Earshot couldn’t start' }).waitFor();
}

export async function relaunchWithUnreadableSettings(page: Page) {
  await page.evaluate(() => localStorage.setItem('settings', '{"state":{"the'));
  await page.reload();
  await page.getByRole('heading', { name: 'Your settings were reset' }).waitFor();
}
