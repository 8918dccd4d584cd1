import type { Page } from '@playwright/test';
import { addresses } from './addresses';
import { launchApp, openTab, pressButton } from './navigation';

export const HARBOR_POST_URL = `${addresses.standInUrl}/publishers/harbor-post`;

/** Launches a fresh install, which shows Onboarding. */
export async function launchOnboarding(page: Page) {
  await launchApp(page, { settings: { hasCompletedOnboarding: false } });
}

export async function openAddSource(page: Page, tabName: string) {
  await launchOnboarding(page);
  // "Search sites" would put the topic picker on the Search tab.
  await pressButton(page, /^Import OPML/);
  await openTab(page, tabName);
}

export async function submitAddress(page: Page, address: string) {
  await page.getByRole('textbox').fill(address);
  await pressButton(page, /^Find (feed|channel)$/);
}

export async function pickOpmlFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (await fileChooser).setFiles({ name: 'subscriptions.opml', mimeType: 'text/xml', buffer });
}

/** Answers the file picker with the stand-in's document at `path`. */
export async function chooseFile(page: Page, path: string) {
  const response = await page.request.get(addresses.standInUrl + path);
  await pickOpmlFile(page, await response.body());
}
