import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { launchApp, openTab, pressButton } from '../support/navigation';

test('Playlist', async ({ page }) => {
  await launchApp(page, { scenario: 'sample', settings: { commuteMinutes: 20 } });
  await openTab(page, 'Playlist');
  await captureScreen(page, 'playlist-empty');
  await pressButton(page, 'Fill my commute');
  await page.getByText('ready offline').waitFor();
  await pressButton(page, 'Add to end');
  await pressButton(page, /^Next/);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'playlist');
  await pressButton(page, 'More options');
  await captureScreen(page, 'playlist-menu');
});

test('Playlist offline', async ({ page, context }) => {
  await launchApp(page, { scenario: 'sample' });
  await openTab(page, 'Playlist');
  await openTab(page, 'Home');
  await context.setOffline(true);
  await pressButton(page, 'Play all');
  await page.getByRole('alert').waitFor();
  await openTab(page, 'Playlist');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'playlist-offline');
});
