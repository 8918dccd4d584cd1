import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { chooseMenuItem } from './navigation';
import { getMiniPlayer, waitUntilStationary } from './playback';

export async function playHeadlines(page: Page) {
  await chooseMenuItem(page, 'More ways to play', 'Play headlines');
  await expect(getMiniPlayer(page)).toContainText('Headlines');
}

export async function openHeadlinesPlayer(page: Page) {
  await getMiniPlayer(page).getByRole('button').first().click();
  const player = page.getByRole('dialog', { name: 'Player' });
  const hint = player.getByText('On your headset');
  await expect(hint).toBeInViewport({ ratio: 1 });
  await waitUntilStationary(hint);
  return player;
}

export async function pressHeadsetButton(page: Page, name: 'Next' | 'Previous' | 'Play' | 'Pause') {
  const key = name === 'Next' || name === 'Previous' ? `MediaTrack${name}` : 'MediaPlayPause';
  await page.locator('body').dispatchEvent('keydown', { key });
}
