import type { Page } from '@playwright/test';
import { getMiniPlayer } from './playback';

/** Makes the Player throw while it renders, and waits for the recovery screen. */
export async function causeRenderError(page: Page) {
  // React logs the error that a boundary catches, and a logged error would fail the test.
  await page.removeAllListeners('console', { behavior: 'wait' });
  // The Player's `formatTimecode` calls `padStart(2, '0')`. Narration's other calls must succeed.
  const padStart = await page.evaluateHandle(() => String.prototype.padStart);
  await padStart.evaluate((original) => {
    const failingPadStart = new Proxy(original, {
      apply(target, text, [length, padding]) {
        if (padding === '0') throw new Error('Injected render error');
        return target.call(text, length, padding);
      },
    });
    Object.assign(String.prototype, { padStart: failingPadStart });
  });
  await getMiniPlayer(page).getByRole('button').first().click();
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await padStart.evaluate((original) => Object.assign(String.prototype, { padStart: original }));
}
