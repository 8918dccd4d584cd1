import type { Page } from '@playwright/test';
import type { Settings } from '../../src/stores/settingsStore';
import { addresses } from './addresses';
import { expect } from './fixtures';
import { scrollListTo } from './gestures';
import { getArticleRow, TITLES } from './library';
import { chooseMenuItem, launchApp, pressButton } from './navigation';

export const EXTRACT_ROUTE = '**/extract';
export const ISLAND_OBSERVER_URL = `${addresses.standInUrl}/publishers/island-observer`;

/** The first sentences of the article that `openArticle` opens by default. */
export const SENTENCES = {
  first: 'The platform was full an hour before departure.',
  second: 'At 22:14 the first sleeper in three decades pulled out, every berth sold.',
  third: 'It reached the coast in time for breakfast.',
  nextParagraph:
    'The operator plans four departures a week until June, then a nightly service if demand holds.',
};

export async function openArticle(page: Page, title = TITLES.nightTrains) {
  await getArticleRow(page, title).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** Loads the sample library while extraction fails, as it does until the route is removed. */
export async function launchWithoutFullText(page: Page, settings?: Partial<Settings>) {
  await page.route(EXTRACT_ROUTE, (route) => route.abort());
  await launchApp(page, { scenario: 'sample', usesSnapshot: false, settings });
}

/** Starts on Home. */
export async function importArticle(page: Page, url: string) {
  await chooseMenuItem(page, 'More options', 'Import story by URL');
  await page.getByRole('textbox', { name: 'Story URL' }).fill(url);
  await pressButton(page, 'Import');
}

/** Imports a page whose extraction is `extraction`, and ends in the Reader after the toast. */
export async function openExtraction(page: Page, extraction: { title: string; html: string }) {
  await page.route(EXTRACT_ROUTE, (route) => route.fulfill({ json: extraction }));
  await importArticle(page, 'https://harborpost.example/story');
  await expect(page.getByRole('heading', { name: extraction.title })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
}

export function getSentence(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true });
}

/** Scrolls up a little, under a pointer that is already over the Reader. */
export async function revealBars(page: Page) {
  await expect(page.getByRole('button', { name: 'Story options' })).not.toBeInViewport();
  await page.mouse.wheel(0, -100);
  await expect(page.getByRole('button', { name: 'Story options' })).toBeInViewport({ ratio: 1 });
}

export async function scrollToEnd(page: Page) {
  await scrollListTo(page.getByRole('button', { name: 'Tags', exact: true }).last(), 'right');
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: /^Next: / })).toBeInViewport({
      ratio: 1,
      timeout: 200,
    });
  }).toPass();
}
