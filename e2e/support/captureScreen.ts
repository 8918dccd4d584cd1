import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Sheets, dialogs and images animate in from JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 600;

/** Writes screenshots/`name`.png, and fails if axe finds a serious fault on the screen. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });

  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each scan, to merge the results of frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Keyboard scrolling is a property of the preview's DOM, not of the phone app.
    .disableRules('scrollable-region-focusable')
    .exclude('iframe')
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
