import type { Page } from '@playwright/test';
import { launchApp, openTab, pressButton } from './navigation';

export const EPISODE_TITLES = {
  glacier: 'How to weigh a glacier',
  seedVault: 'The seed vault’s second door',
  pitch: 'Ninety years of dripping pitch',
  forecast: 'The six-second forecast',
};

/** Opens a followed show from its cover on the Podcasts tab. */
export async function openShow(page: Page, title: string) {
  await openTab(page, 'Podcasts');
  await pressButton(page, title);
}

export async function launchWithShow(page: Page) {
  await launchApp(page, { scenario: 'sample' });
  await openShow(page, 'Slow Science');
}

export async function searchPodcasts(page: Page, query: string) {
  await page.getByRole('searchbox', { name: 'Search podcasts' }).fill(query);
}

export function getEpisodeRow(page: Page, title: string) {
  return page.getByRole('button').filter({ hasText: title }).first();
}
