import { expect, test } from '../support/fixtures';
import { TITLES } from '../support/library';
import { openTab, pressButton } from '../support/navigation';
import {
  getMiniPlayer,
  launchWithQueue,
  ONLINE_VOICE_PREFS,
  openPlayer,
  pressMiniPlayerButton,
  recordDeviceSpeech,
  waitUntilStationary,
} from '../support/playback';
import { VIEWPORTS } from '../support/viewports';

const ANNOUNCEMENT = `Harbor Post. ${TITLES.nightTrains}`;

// The Player's highlight follows the voice by animated scrolling.
test.use({ reducedMotion: 'no-preference' });

test('an online voice reads with the server’s clips', async ({ page }) => {
  const deviceTexts = await recordDeviceSpeech(page);
  await launchWithQueue(page, [TITLES.nightTrains], { ...ONLINE_VOICE_PREFS, speed: 3 });

  await pressMiniPlayerButton(page, 'Play');

  const progressBar = getMiniPlayer(page).getByRole('progressbar');
  await expect(progressBar).toHaveAttribute('aria-valuenow', /[3-9]/);
  expect(deviceTexts).toEqual([]);
});

test('offline, a device voice replaces the online voice, with a notice', async ({
  page,
  context,
}) => {
  const deviceTexts = await recordDeviceSpeech(page);
  await launchWithQueue(page, [TITLES.nightTrains], ONLINE_VOICE_PREFS);
  await context.setOffline(true);

  await pressMiniPlayerButton(page, 'Play');

  await expect(page.getByText('Using offline voice')).toBeVisible();
  await expect.poll(() => deviceTexts).toContain(ANNOUNCEMENT);
});

test('a device voice continues the article after the network is lost', async ({
  page,
  context,
}) => {
  const deviceTexts = await recordDeviceSpeech(page);
  await launchWithQueue(page, [TITLES.nightTrains], ONLINE_VOICE_PREFS);
  const player = await openPlayer(page);
  await player.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(player.getByTestId('spoken-sentence')).toContainText('At 22:14');

  await context.setOffline(true);

  await expect.poll(() => deviceTexts[1]).toMatch(/^(It reached the coast|The operator plans)/);
  expect(deviceTexts[0]).toBe('Using the offline voice.');
});

test('the queue and a scrubbed position survive a reload', async ({ page }) => {
  const spokenTexts = await recordDeviceSpeech(page);
  await launchWithQueue(page, [TITLES.nightTrains]);
  const player = await openPlayer(page);
  await player.getByRole('slider', { name: 'Position' }).click();
  await player.getByRole('button', { name: 'Play', exact: true }).click();
  await expect.poll(() => spokenTexts.length).toBeGreaterThan(0);
  await player.getByRole('button', { name: 'Pause' }).click();
  const sentence = spokenTexts.splice(0).at(-1);

  await page.reload();
  await pressMiniPlayerButton(page, 'Play');

  await expect.poll(() => spokenTexts[0]).toBe(sentence);
  expect(sentence).not.toBe(ANNOUNCEMENT);
});

test('a voice chosen during playback speaks the next sentence', async ({ page }) => {
  await launchWithQueue(page, [TITLES.nightTrains]);
  await pressMiniPlayerButton(page, 'Play');
  await openTab(page, 'Settings');
  await pressButton(page, /^Voice/);
  await page.getByRole('searchbox', { name: 'Filter voices' }).fill('united states');
  const speechRequest = page.waitForRequest('**/speech');

  await page.getByRole('radio', { name: /Juniper/ }).click();

  expect((await speechRequest).postDataJSON()).toMatchObject({ voiceId: 'juniper' });
});

test('the Player’s highlight stays in view after each rotation', async ({ page }) => {
  await launchWithQueue(page, [TITLES.nightTrains]);
  const player = await openPlayer(page);
  const highlight = player.getByTestId('spoken-sentence');
  await player.getByRole('slider', { name: 'Position' }).click();
  await expect(highlight).toBeInViewport({ ratio: 1 });

  for (const viewport of [VIEWPORTS.landscapePhone, VIEWPORTS.phone]) {
    await page.setViewportSize(viewport);
    await waitUntilStationary(highlight);

    await expect(highlight).toBeInViewport({ ratio: 0.9 });
  }
});
