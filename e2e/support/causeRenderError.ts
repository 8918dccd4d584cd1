import type { Page } from '@playwright/test';
import { getMiniPlayer } from './playback';

/** Makes the Player throw while it renders, and waits for the recovery screen. */
export async function causeRenderError(page: Page) {
  // React logs the error that a boundary catches, and a logged error would fail the test.
  await page.removeAllListeners('console', { behavior: 'wait' });
  // The Player's `formatTimecode` calls `padStart`.
  const padStart = await page.evaluateHandle(() => String.prototype.padStart);
  await page.evaluate(() => Object.assign(String.prototype, { padStart: null }));
  await getMiniPlayer(page).getByRole('button').first().click();
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await padStart.evaluate((original) => Object.assign(String.prototype, { padStart: original }));
}
