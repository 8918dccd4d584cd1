import { launchWithAccount, routeFever } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { openFeedSettings, unlockPro } from '../support/pro';

test('feeds that fail', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await page.route(/proxy.*(harbor-post|map-room)/, (route) => route.fulfill({ status: 500 }));
  await chooseMenuItem(page, 'More options', 'Refresh');
  await pressButton(page, 'Show');
  await captureScreen(page, 'home-failing-sources');
  await pressButton(page, /^Harbor Post Site having trouble/);
  await pressButton(page, 'Back');
  await chooseMenuItem(page, 'More options', 'Mark all read');
  await captureScreen(page, 'home-empty-after-failure');
  await openTab(page, 'Sources');
  await pressButton(page, /^News/);
  await captureScreen(page, 'sources-failing-folder');
});

test('a sync service that is down', async ({ page }) => {
  await launchWithAccount(page);
  await routeFever(page, (route) => route.abort());
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await chooseMenuItem(page, 'More options', 'Refresh');
  await page.getByText('Can’t sync with').waitFor();
  await captureScreen(page, 'home-sync-failed');
});

test('translation and offline saving that fail', async ({ page }) => {
  await launchApp(page, { scenario: 'sample', settings: { translateMode: 'online' } });
  await unlockPro(page);
  await openFeedSettings(page, 'Küstenblatt');
  await page.route(/\/(extract$|translate$|images\/|illustrations\/)/, (route) => route.abort());
  await page.getByRole('switch', { name: 'Translate whole feed' }).click();
  await page.getByRole('switch', { name: 'Save for offline' }).click();
  await page.getByText('not translated').waitFor();
  await page.getByText('not ready offline').scrollIntoViewIfNeeded();
  await captureScreen(page, 'feed-settings-failures');
});
