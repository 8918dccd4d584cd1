import type { Page } from '@playwright/test';
import { swipeRow } from './gestures';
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

/** A row can be under the mini player. */
async function swipeEpisode(page: Page, title: string, direction: 'left' | 'right') {
  const row = getEpisodeRow(page, title);
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await swipeRow(row, direction);
}

export async function queueEpisode(page: Page, title: string) {
  await swipeEpisode(page, title, 'right');
  await getEpisodeMark(page, title, 'In Playlist').waitFor();
}

/** Starts the episode's download, or removes it. */
export function toggleDownload(page: Page, title: string) {
  return swipeEpisode(page, title, 'left');
}

export function getEpisodeMark(page: Page, title: string, name: 'Downloaded' | 'In Playlist') {
  return getEpisodeRow(page, title).getByRole('img', { name });
}
