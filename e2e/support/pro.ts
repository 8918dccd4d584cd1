import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from './navigation';

export async function openProScreen(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Earshot PRO/);
}

/** Buys PRO from the fake store, and ends on the Settings tab. */
export async function unlockPro(page: Page) {
  await openProScreen(page);
  await pressButton(page, 'Unlock forever');
  await expect(page.getByText('PRO unlocked forever')).toBeVisible();
  await pressButton(page, 'Close');
}

/** Needs `page.clock` to be installed and the video to be starting. */
export async function finishVideo(page: Page) {
  await expect(page.getByRole('timer')).toContainText(/ 1\d s/);
  await page.clock.fastForward('00:20');
  await expect(page.getByRole('timer')).toBeHidden();
}
