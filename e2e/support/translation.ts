import type { Page } from '@playwright/test';
import type { Settings } from '../../src/stores/settingsStore';
import { launchApp, openTab, pressButton } from './navigation';
import { openFeedSettings, unlockPro } from './pro';
import { openArticle } from './reader';

export const GERMAN_TITLE = 'Der alte Leuchtturm wird zur Bücherei';
export const TRANSLATED_TITLE = 'The old lighthouse becomes a library';

export async function listGermanArticles(page: Page) {
  await openTab(page, 'Sources');
  await pressButton(page, /^Küstenblatt/);
}

export async function launchWithGermanArticle(
  page: Page,
  translateMode: Settings['translateMode'],
) {
  await launchApp(page, { scenario: 'sample', settings: { translateMode } });
  await listGermanArticles(page);
  await openArticle(page, GERMAN_TITLE);
}

/** Ends in the German feed's settings, in device mode and with no model downloaded. */
export async function launchWithFeedTranslation(page: Page) {
  await launchApp(page, { scenario: 'sample' });
  await unlockPro(page);
  await openFeedSettings(page, 'Küstenblatt');
  await page.getByText('Translate whole feed', { exact: true }).click();
}
