import { launchOnboarding } from '../support/addSource';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseListOption } from '../support/library';
import { chooseMenuItem, launchApp, pressButton } from '../support/navigation';
import { openFeedSettings } from '../support/pro';

test('layouts', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  for (const layout of ['Magazine', 'Standard', 'Compact']) {
    await chooseListOption(page, layout);
    await captureScreen(page, `home-${layout.toLowerCase()}`);
  }
  await chooseMenuItem(page, 'More options', 'Layout and order');
  await captureScreen(page, 'home-options');
});

test('topic picker', async ({ page }) => {
  await launchOnboarding(page);
  await pressButton(page, /^Search sites/);
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'topics');
  for (const name of ['Science', 'News']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await page.getByRole('button', { name: 'Follow 5 and listen' }).waitFor();
  await captureScreen(page, 'topics-lineup');
});

test('topic picker without the server', async ({ page, context }) => {
  await page.route(/\/catalog\//, (route) => route.abort());
  await launchOnboarding(page);
  await pressButton(page, /^Search sites/);
  await page.getByRole('button', { name: 'Add by URL' }).waitFor();
  await captureScreen(page, 'topics-server-down');
  await context.setOffline(true);
  await page.getByText('Connect to find new sources.').first().waitFor();
  await captureScreen(page, 'topics-offline');
});

test('editing an address', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openFeedSettings(page, 'Harbor Post');
  await pressButton(page, 'Edit address');
  await captureScreen(page, 'feed-address');
  await pressButton(page, 'Preview');
  await page.getByRole('button', { name: 'Use this address' }).waitFor();
  await captureScreen(page, 'feed-address-preview');
});
