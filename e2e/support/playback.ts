import { expect, type Locator, type Page } from '@playwright/test';
import type { VoicePrefs } from '../../src/speech/voiceStore';
import { getNowPlaying, launchCarDisplay, submitSpokenRequest } from './carDisplay';
import { queueArticles } from './library';
import { launchApp } from './navigation';

export const EPISODE_AUDIO_ROUTE = '**/episodes/*.wav';

export const ONLINE_VOICE_PREFS: Partial<VoicePrefs> = {
  voiceByLanguage: { en: { id: 'alder', name: 'Alder', locale: 'en-GB', source: 'online' } },
};

/** Sets the voice preferences of the first launch. */
export async function presetVoicePrefs(page: Page, state: Partial<VoicePrefs>) {
  await page.addInitScript(
    (serializedPrefs) => {
      if (window === window.top) localStorage.voicePrefs ??= serializedPrefs;
    },
    JSON.stringify({ state, version: 0 }),
  );
}

/** Returns an array that receives each text given to the device voice. Call it before the launch. */
export async function recordDeviceSpeech(page: Page) {
  const spokenTexts: string[] = [];
  await page.exposeFunction('recordSpokenText', (text: string) => spokenTexts.push(text));
  await page.addInitScript(
    `addEventListener('devicespeech', (event) => recordSpokenText(event.detail.text))`,
  );
  return spokenTexts;
}

/** Launches the sample library with the articles `titles` queued and paused. */
export async function launchWithQueue(
  page: Page,
  titles: string[],
  prefs: Partial<VoicePrefs> = {},
) {
  await presetVoicePrefs(page, prefs);
  // The sample would otherwise select an online voice.
  await page.route('**/voices', (route) => route.fulfill({ json: [] }));
  await launchApp(page, { scenario: 'sample' });
  await page.unroute('**/voices');
  await queueArticles(page, titles);
}

/** Launches the sample library with an episode that has chapters queued and paused. */
export async function launchWithEpisode(page: Page) {
  await launchCarDisplay(page, { scenario: 'sample' });
  await submitSpokenRequest(page, 'play the podcast Slow Science');
  await expect(getNowPlaying(page)).toContainText('How to weigh a glacier');
  await launchApp(page);
}

export function getMiniPlayer(page: Page) {
  return page.getByRole('group', { name: 'Mini player' });
}

export async function pressMiniPlayerButton(page: Page, name: 'Play' | 'Pause' | 'Next') {
  await getMiniPlayer(page).getByRole('button', { name, exact: true }).click();
}

export async function waitUntilStationary(locator: Locator) {
  await expect(async () => {
    const box = await locator.boundingBox();
    await locator.page().waitForTimeout(300);
    expect(await locator.boundingBox()).toEqual(box);
  }).toPass();
}

export async function openPlayer(page: Page) {
  await getMiniPlayer(page).getByRole('button').first().click();
  const player = page.getByRole('dialog', { name: 'Player' });
  const lastControl = player.getByRole('button', { name: /^Up next/i });
  await expect(lastControl).toBeInViewport({ ratio: 1 });
  // To press a control that is still moving, Playwright scrolls the sheet's clipped container.
  await waitUntilStationary(lastControl);
  return player;
}

/** Presses the backdrop of the sheet `name`, and waits until the sheet has closed. */
export async function closeSheet(page: Page, name: string) {
  const sheet = page.getByRole('dialog', { name });
  await sheet.getByRole('button', { name: 'Close sheet' }).click({ position: { x: 10, y: 10 } });
  await sheet.waitFor({ state: 'detached' });
}
