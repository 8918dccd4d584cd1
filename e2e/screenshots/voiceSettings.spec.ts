import type { Page, Route } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { launchApp, openTab, pressButton } from '../support/navigation';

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
