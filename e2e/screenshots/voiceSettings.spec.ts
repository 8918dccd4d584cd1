import type { Page, Route } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { longPressElement } from '../support/gestures';
import { TITLES } from '../support/library';
import { launchApp, openTab, pressButton } from '../support/navigation';
import { launchWithQueue } from '../support/playback';
import { openFeedSettings } from '../support/pro';
import { getSentence, openArticle, SENTENCES } from '../support/reader';

async function openVoiceSettings(page: Page) {
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Voice/);
}

test('voice settings', async ({ page, context }) => {
  await openVoiceSettings(page);
  await page.getByRole('radio', { name: /Alder/ }).waitFor();
  await captureScreen(page, 'voice-settings');

  await page.getByRole('searchbox').fill('english');
  await pressButton(page, 'Preview Alder');
  await captureScreen(page, 'voice-settings-filtered');

  await page.getByRole('searchbox').fill('klingon');
  await context.setOffline(true);
  await page.getByText('A device voice reads').waitFor();
  await captureScreen(page, 'voice-settings-offline');
});

test('voice settings when the server fails', async ({ page }) => {
  await page.route('**/voices', (route) => route.abort());
  await openVoiceSettings(page);
  await page.getByText('can’t be reached').waitFor();
  await captureScreen(page, 'voice-settings-failed');
});

test('voice settings while the voices load, and with none online', async ({ page }) => {
  const pendingRoute = new Promise<Route>((resolve) => page.route('**/voices', resolve));
  await openVoiceSettings(page);
  await captureScreen(page, 'voice-settings-loading');
  await (await pendingRoute).fulfill({ json: [] });
  await captureScreen(page, 'voice-settings-empty');
});

test('voice settings with only basic device voices', async ({ page }) => {
  await openVoiceSettings(page);
  await page.getByRole('radio', { name: /English \(UK\) 2/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'voice-settings-basic-voices');
});

test('pronunciations', async ({ page }) => {
  await openVoiceSettings(page);
  await pressButton(page, 'Pronunciation');
  await captureScreen(page, 'pronunciations-empty');

  await pressButton(page, 'Add a word');
  await pressButton(page, 'Save');
  await captureScreen(page, 'pronunciation-form-invalid');

  await page.getByRole('textbox', { name: 'Word or phrase' }).fill('Siobhan');
  await page.getByRole('textbox', { name: 'Say it as' }).fill('shiv-awn');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a word');
  await page
    .getByRole('textbox', { name: 'Word or phrase' })
    .fill('Thanks for reading, and see you at the same time next week');
  await pressButton(page, 'Save');
  await captureScreen(page, 'pronunciations');
});

test('a pronunciation from a selection', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 360, height: 740 });
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);
  await longPressElement(getSentence(page, SENTENCES.second));
  await captureScreen(page, 'pronunciation-selection');
  await pressButton(page, 'Fix pronunciation');
  await page.getByRole('radio', { name: 'berth' }).click();
  await page.getByRole('textbox', { name: 'Say it as' }).fill('birth');
  await captureScreen(page, 'pronunciation-form');
});

test('the voice of a source', async ({ page }) => {
  await launchWithQueue(page, [TITLES.nightTrains]);
  await openFeedSettings(page, 'Harbor Post');
  await pressButton(page, /^Voice/);
  await page.getByRole('radio', { name: /Alder/ }).waitFor();
  await captureScreen(page, 'feed-voice-sheet');
  await page.getByRole('radio', { name: /Alder/ }).click();
  await pressButton(page, /^Speed/);
  await captureScreen(page, 'feed-speed-sheet');
  await page.getByRole('radio', { name: '1.2×' }).click();
  await captureScreen(page, 'feed-voice');

  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, /^Voice/);
  await page.getByText('has its own voice and speed').waitFor();
  await captureScreen(page, 'voice-settings-source-voice');
});
