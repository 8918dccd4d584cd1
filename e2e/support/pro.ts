import { expect, type Page } from '@playwright/test';
import { chooseMenuItem, openTab, pressButton } from './navigation';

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

/** Needs `page.clock` to be installed. Ends on the Settings tab. */
export async function startTrial(page: Page) {
  await openProScreen(page);
  await pressButton(page, /^8 hours free/);
  await finishVideo(page);
  await pressButton(page, 'Close');
}

export async function openFeedSettings(page: Page, feedTitle: string) {
  await openTab(page, 'Sources');
  await chooseMenuItem(page, `Options for ${feedTitle}`, 'Feed settings');
}

/** Starts and ends in Feed Settings. */
export async function addTitleRule(page: Page, value: string, action: 'Hide' | 'Mark read') {
  await pressButton(page, /^Add a rule/);
  await page.getByRole('textbox').fill(value);
  await openTab(page, action);
  await pressButton(page, 'Save');
  await expect(page.getByText(`Title contains “${value}”`)).toBeVisible();
}
