import { expect, type Page } from '@playwright/test';
import type { Settings } from '../../src/stores/settingsStore';
import { openPreview, type PreviewOptions } from './openPreview';

const MENU_ITEM_HEIGHT = 48;

interface LaunchOptions extends Omit<PreviewOptions, 'display'> {
  /** The settings at first launch. Onboarding is complete unless they say otherwise. */
  settings?: Partial<Settings>;
}

export async function launchApp(page: Page, { settings, ...previewOptions }: LaunchOptions = {}) {
  const state = { hasCompletedOnboarding: true, ...settings };
  await page.addInitScript(
    (serializedSettings) => {
      if (window === window.top && !localStorage.getItem('settings')) {
        localStorage.setItem('settings', serializedSettings);
      }
    },
    JSON.stringify({ state, version: 0 }),
  );
  await openPreview(page, previewOptions);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Presses the button whose label is exactly `name`, or matches it. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function chooseMenuItem(page: Page, menuLabel: string, itemLabel: string) {
  await pressButton(page, menuLabel);
  const item = page.getByRole('menuitem', { name: itemLabel });
  // The menu grows into view, and an item that moves under the pointer loses its press.
  await expect
    .poll(async () => (await item.boundingBox())?.height, { intervals: [50] })
    .toBeGreaterThanOrEqual(MENU_ITEM_HEIGHT);
  await item.click();
}
