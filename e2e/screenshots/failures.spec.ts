import { launchWithAccount, routeFever } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { openFeedSettings, unlockPro } from '../support/pro';

for (const theme of ['light', 'dark'] as const) {
  test(`feeds that fail, ${theme}`, async ({ page }) => {
    await launchApp(page, { scenario: 'sample', settings: { theme } });
    await page.route(/proxy.*(harbor-post|map-room)/, (route) => route.fulfill({ status: 500 }));
    await chooseMenuItem(page, 'More options', 'Refresh');
    await pressButton(page, 'Show');
    await captureScreen(page, `home-failing-sources-${theme}`);
    await pressButton(page, /^Harbor Post Site having trouble/);
    await pressButton(page, 'Back');
    await chooseMenuItem(page, 'More options', 'Mark all read');
    await page.getByText('Nothing unread so far').waitFor();
    await captureScreen(page, `home-empty-after-failure-${theme}`);
    await openTab(page, 'Sources');
    await pressButton(page, /^News/);
    await captureScreen(page, `sources-failing-folder-${theme}`);
  });

  test(`translation and offline saving that fail, ${theme}`, async ({ page }) => {
    await launchApp(page, { scenario: 'sample', settings: { theme, translateMode: 'online' } });
    await unlockPro(page);
    await openFeedSettings(page, 'Küstenblatt');
    await page.route(/\/(extract$|translate$|images\/|illustrations\/)/, (route) => route.abort());
    await page.getByRole('switch', { name: 'Translate whole feed' }).click();
    await page.getByRole('switch', { name: 'Save for offline' }).click();
    await page.getByText('not translated').waitFor();
    await page.getByText('not ready offline').scrollIntoViewIfNeeded();
    await captureScreen(page, `feed-settings-failures-${theme}`);
  });
}

test('a sync service that is down', async ({ page }) => {
  await launchWithAccount(page);
  await routeFever(page, (route) => route.abort());
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await chooseMenuItem(page, 'More options', 'Refresh');
  await page.getByText('Can’t sync with').waitFor();
  await captureScreen(page, 'home-sync-failed');
});
