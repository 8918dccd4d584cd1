import type { Browser, Page } from '@playwright/test';
import { once } from 'es-toolkit';
import { restrictServerToLoopback } from './restrictServerToLoopback';

export interface PreviewOptions {
  /** Loads the sample library. Without it the library is empty. */
  scenario?: 'sample';
  /** With `false`, the page fetches the sample itself: slower, but subject to the test's routes. */
  usesSnapshot?: boolean;
  display?: 'car';
  /** `manual` omits the refresh at launch. */
  refresh?: 'manual';
}

const SAMPLE_LOADED_KEY = 'isSampleLoaded';

/** Loads the sample library once per worker. Returns its database, without any settings. */
const getSampleSnapshot = once(async (browser: Browser) => {
  const context = await browser.newContext();
  await restrictServerToLoopback(context);
  const page = await context.newPage();
  await page.goto('/?scenario=sample&refresh=manual');
  await page.waitForFunction((key) => key in localStorage, SAMPLE_LOADED_KEY, { timeout: 60_000 });
  // The app holds an exclusive lock on the database's files.
  await page.goto('/inactive.html');
  const snapshot = await context.storageState({ opfs: true });
  await context.close();
  for (const origin of snapshot.origins) {
    origin.localStorage = origin.localStorage.filter(({ name }) => name === SAMPLE_LOADED_KEY);
  }
  return snapshot;
});

export async function openPreview(page: Page, options: PreviewOptions) {
  const { scenario, display, refresh, usesSnapshot = true } = options;
  const query = new URLSearchParams({
    ...(scenario && { scenario }),
    ...(display && { display }),
    ...(refresh && { refresh }),
  });
  const isFirstLaunch = page.url() === 'about:blank';
  if (!scenario || !usesSnapshot || !isFirstLaunch) {
    await page.goto(`/?${query}`);
    return;
  }
  await page.context().setStorageState(await getSampleSnapshot(page.context().browser()!));
  // The app treats a library without settings as one whose settings were lost.
  await page.addInitScript(() => {
    if (window === window.top) localStorage.settings ??= '{"state":{},"version":0}';
  });
  // The launch refresh would race with the test's first actions. A reload does refresh.
  await page.goto(`/?${query}&refresh=manual`);
  await page.evaluate((url) => history.replaceState(null, '', url), `/?${query}`);
}
