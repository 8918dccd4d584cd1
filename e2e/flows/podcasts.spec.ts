import type { Page } from '@playwright/test';
import { addresses } from '../support/addresses';
import { submitAddress } from '../support/addSource';
import { expect, test } from '../support/fixtures';
import { queueArticles } from '../support/library';
import { launchApp, openTab, pressButton } from '../support/navigation';
import {
  closeSheet,
  getMiniPlayer,
  openPlayer,
  presetVoicePrefs,
  pressMiniPlayerButton,
  recordDeviceSpeech,
} from '../support/playback';
import {
  EPISODE_TITLES,
  getEpisodeRow,
  launchWithShow,
  openShow,
  queueEpisode,
  searchPodcasts,
} from '../support/podcasts';

const { glacier, forecast } = EPISODE_TITLES;

interface AudioEvent {
  type: 'playing' | 'ended';
  positionSec: number;
  speed: number;
}

/** Reports the events of the audio element that plays an episode, from the next page load on. */
async function observeEpisodeAudio(page: Page, listener: (event: AudioEvent) => unknown) {
  await page.exposeFunction('reportAudioEvent', listener);
  await page.addInitScript(`{
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const reportEvent = ({ type }) => this.src.includes('/episodes/') &&
        reportAudioEvent({ type, positionSec: this.currentTime, speed: this.playbackRate });
      this.addEventListener('playing', reportEvent, { once: true });
      this.addEventListener('ended', reportEvent, { once: true, capture: true });
      return play.call(this);
    };
  }`);
}

test('each of several quick presses raises the show’s speed', async ({ page }) => {
  await launchWithShow(page);
  await pressButton(page, 'Show settings');

  await page.getByRole('button', { name: 'Speed: more' }).click({ clickCount: 6, delay: 40 });

  await expect(page.getByRole('dialog').getByText('1.6×')).toBeVisible();
});

test('an episode paused at 10:00 resumes there at the show’s speed after a restart', async ({
  page,
}) => {
  await launchWithShow(page);
  await queueEpisode(page, glacier);
  const player = await openPlayer(page);
  await pressButton(page, /^Speed/);
  await page.getByRole('radio', { name: '1.5×' }).click();
  await expect(page.getByRole('radio', { name: '1.5×' })).toBeChecked();
  await closeSheet(page, 'Speed for this show');

  await pressButton(page, 'Chapters');
  await page.getByRole('radio', { name: /7:30/ }).click();
  for (let stepCount = 0; stepCount < 10; stepCount += 1) {
    await pressButton(page, 'Forward 15 seconds');
  }
  await player.getByRole('button', { name: 'Play', exact: true }).click();
  await player.getByRole('button', { name: 'Pause' }).click();
  await pressButton(page, 'Close Player');
  await expect(getEpisodeRow(page, glacier)).toContainText('21 min left');
  const events: AudioEvent[] = [];
  await observeEpisodeAudio(page, (event) => events.push(event));

  await page.reload();
  await pressMiniPlayerButton(page, 'Play');

  await expect.poll(() => events[0]).toMatchObject({ type: 'playing', speed: 1.5 });
  expect(events[0]!.positionSec).toBeGreaterThanOrEqual(600);
  expect(events[0]!.positionSec).toBeLessThan(605);
});

test('an article, an episode and an article play through in order', async ({ page }) => {
  const playbackLog = await recordDeviceSpeech(page);
  await observeEpisodeAudio(page, ({ type }) => playbackLog.push(`Episode ${type}`));
  await presetVoicePrefs(page, { speed: 3, sentencePauseMs: 0, paragraphPauseMs: 0 });
  await launchApp(page);
  await openTab(page, 'Podcasts');
  await pressButton(page, 'Subscribe to Morning Tide');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add podcast by URL');
  await submitAddress(page, `${addresses.standInUrl}/publishers/daily-brief/feed`);
  await pressButton(page, 'Follow');
  await openTab(page, 'Home');
  await queueArticles(page, ['Bridge reopens to cyclists']);
  await openTab(page, 'Podcasts');
  await queueEpisode(page, forecast);
  await openTab(page, 'Home');
  await queueArticles(page, ['Library extends its hours']);

  await pressMiniPlayerButton(page, 'Play');

  await expect(getMiniPlayer(page)).toBeHidden({ timeout: 45_000 });
  expect(playbackLog.join(' ')).toMatch(
    /Bridge reopens.*paint has dried.*Episode playing Episode ended.*Library extends.*will vote/,
  );
});

test('a show found by search is previewed and then followed', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Podcasts');
  await searchPodcasts(page, 'slow scien');
  await pressButton(page, /^Slow Science/);
  await expect(getEpisodeRow(page, glacier)).toContainText('41 min');

  await pressButton(page, 'Subscribe');
  await pressButton(page, 'Back');

  await searchPodcasts(page, '');
  await openShow(page, 'Slow Science');
  await expect(page.getByRole('button', { name: 'Subscribed' })).toBeVisible();
});

test('a search ignores the word "podcast"', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Podcasts');

  await searchPodcasts(page, 'slow science podcast');

  await expect(page.getByRole('heading', { name: 'Popular' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Subscribe to Slow Science' })).toBeVisible();
});

for (const address of ['slow.example/feed', 'slow.example']) {
  test(`the address ${address} needs no scheme`, async ({ page }) => {
    await launchApp(page);
    await openTab(page, 'Podcasts');

    await searchPodcasts(page, address);

    await expect(page.getByRole('button', { name: 'Open this show slow.example' })).toBeVisible();
  });
}

test('a show’s episodes are found by their notes', async ({ page }) => {
  await launchWithShow(page);
  await pressButton(page, 'Search episodes');

  await page.getByRole('searchbox', { name: 'Search episodes' }).fill('barley');

  await expect(getEpisodeRow(page, glacier)).toBeHidden();
  await expect(getEpisodeRow(page, EPISODE_TITLES.seedVault)).toBeVisible();
});

test('subscribing to a popular show opens its episodes', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Podcasts');

  await pressButton(page, 'Subscribe to Slow Science');

  await expect(getEpisodeRow(page, glacier)).toBeVisible();
});

test('a catalog show whose feed redirects loses its + once it is followed', async ({ page }) => {
  const headers = {
    'x-proxy-location': `${addresses.standInUrl}/podcasts/slow-science/feed?edition=2`,
    'access-control-expose-headers': 'x-proxy-location',
  };
  await page.route(/proxy.*slow-science%2Ffeed&/, (route) =>
    route.fulfill({ status: 301, headers }),
  );
  await launchApp(page);
  await openTab(page, 'Podcasts');
  await searchPodcasts(page, 'slow science');
  await expect(page.getByRole('heading', { name: 'Popular' })).toBeHidden();
  const redirectedRequest = page.waitForRequest(/edition/);

  await pressButton(page, 'Subscribe to Slow Science');
  await redirectedRequest;
  await pressButton(page, 'Back');

  await expect(page.getByRole('img', { name: 'Subscribed' })).toBeVisible();
});

test('unsubscribing removes a show from the tab', async ({ page }) => {
  await launchWithShow(page);

  await pressButton(page, 'Subscribed');
  await pressButton(page, 'Unsubscribe');

  await expect(page.getByRole('button', { name: 'Subscribe to Slow Science' })).toBeVisible();
  await expect(getEpisodeRow(page, glacier)).toBeHidden();
});
