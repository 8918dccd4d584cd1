import type { Page } from '@playwright/test';
import { openPreview } from './openPreview';

export const CAR_VIEWPORT = { width: 1280, height: 720 };

export async function launchCarDisplay(page: Page, { scenario }: { scenario?: 'sample' } = {}) {
  await openPreview(page, { scenario, display: 'car' });
  await page.getByRole('tablist').waitFor({ timeout: 60_000 });
}

export function getBrowseRow(page: Page, title: string) {
  return page
    .getByRole('region', { name: 'Browse' })
    .getByRole('button', { name: new RegExp(`^${title}`) });
}

export function getNowPlaying(page: Page) {
  return page.getByRole('region', { name: 'Now playing' });
}

export async function submitSpokenRequest(page: Page, request: string) {
  const field = page.getByRole('textbox', { name: 'Spoken request' });
  await field.fill(request);
  await field.press('Enter');
}
