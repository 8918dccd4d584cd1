import { expect, type Page } from '@playwright/test';
import { longPressElement } from './gestures';
import { chooseMenuItem, openTab } from './navigation';

export const TITLES = {
  nightTrains: 'Night trains return to the coast after thirty years',
  soilSamples: 'What a decade of soil samples says about city gardens',
  battery: 'The small battery change that doubled winter range',
  observatory: 'Observatory opens its archive of 80,000 glass plates',
};

/** A row's accessible name is its title, then its source, age and state, separated by commas. */
export function getArticleRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}, .*read`) });
}

export async function queueArticles(page: Page, titles: string[]) {
  for (const title of titles) {
    const row = getArticleRow(page, title);
    await longPressElement(row);
    await expect(row).toHaveAccessibleName(/in Playlist/);
  }
}

export function getArticleRows(page: Page) {
  return page.getByRole('button', { name: /, (un)?read/ });
}

/** Chooses a layout or an order on Home. */
export async function chooseListOption(page: Page, name: string) {
  await chooseMenuItem(page, 'More options', 'Layout and order');
  await openTab(page, name);
  await closeSheet(page);
}

export async function closeSheet(page: Page) {
  await page.mouse.click(5, 5);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
