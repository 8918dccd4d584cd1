import { addDays } from 'date-fns/addDays';
import {
  addFeverAccount,
  FEVER_PASSWORD,
  fillAccountForm,
  getStatus,
  launchWithAccount,
  openAccounts,
  rejectLogin,
  routeFever,
  submitForm,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { openProScreen } from '../support/pro';

test('account form', async ({ page }) => {
  await launchApp(page);
  await openAccounts(page);
  await captureScreen(page, 'accounts-empty');
  await pressButton(page, 'Add account');
  await captureScreen(page, 'account-form-services');
  await pressButton(page, 'FreshRSS');
  await pressButton(page, 'Connect');
  await captureScreen(page, 'account-form-invalid');

  await pressButton(page, 'Change');
  await fillAccountForm(page, 'Fever');
  await page.getByLabel('API password').fill('wrong');
  await pressButton(page, 'Test');
  await captureScreen(page, 'account-form-http-warning');
  await pressButton(page, 'Send anyway');
  await getStatus(page, 'wasn’t accepted').waitFor();
  await captureScreen(page, 'account-form-failed');
  await page.getByLabel('API password').fill(FEVER_PASSWORD);
  await pressButton(page, 'Test');
  await getStatus(page, 'It works').waitFor();
  await captureScreen(page, 'account-form-tested');
  await page.getByLabel('User name').fill('listener@harbor.test');
  await pressButton(page, 'Test');
  await getStatus(page, 'instead of your email').waitFor();
  await captureScreen(page, 'account-form-hint');
});

test('first sync', async ({ page }) => {
  await launchApp(page);
  await openAccounts(page);
  await routeFever(page, () => undefined, 'api&items');
  await addFeverAccount(page, 'listener');
  await page.getByRole('progressbar', { name: 'Stories downloaded' }).waitFor();
  await captureScreen(page, 'accounts-syncing');
});

test('connected account', async ({ page, context }) => {
  await launchWithAccount(page);
  await captureScreen(page, 'accounts-synced');
  await routeFever(page, (route) => route.abort());
  await pressButton(page, 'Sync now');
  await getStatus(page, 'Can’t sync').waitFor();
  await captureScreen(page, 'accounts-unreachable');
  await context.setOffline(true);
  await getStatus(page, 'Offline').waitFor();
  await captureScreen(page, 'accounts-offline');
  await chooseMenuItem(page, 'Options for Fever', 'Remove');
  await captureScreen(page, 'accounts-remove');
  await page.getByRole('switch', { name: /^Keep its sources/ }).click();
  await captureScreen(page, 'accounts-remove-with-sources');
});

test('signed-out account', async ({ page }) => {
  await launchWithAccount(page);
  await routeFever(page, rejectLogin);
  await pressButton(page, 'Sync now');
  await getStatus(page, 'Signed out').waitFor();
  await captureScreen(page, 'accounts-signed-out');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-signed-out');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'account-form-sign-in');
});

test('two accounts', async ({ page }) => {
  await page.route(/proxy.*apps(\/|%2F)news/, (route) =>
    route.fulfill({ json: { version: '25.0.0', feeds: [], folders: [], items: [] } }),
  );
  await launchApp(page, { scenario: 'sample' });
  await openProScreen(page);
  await page.getByRole('radio', { name: /^Week/ }).click();
  await pressButton(page, /^Unlock .*week/);
  await pressButton(page, 'Close');
  await openAccounts(page);
  await addFeverAccount(page, 'listener');
  await pressButton(page, 'Add account');
  await fillAccountForm(page, 'Nextcloud News');
  await submitForm(page, 'Connect');
  await getStatus(page, 'Synced just now').nth(1).waitFor();

  await pressButton(page, 'Back');
  await openTab(page, 'Sources');
  for (const [title, state] of [
    ['Harbor Post', 'synced'],
    ['Northern Ledger', 'local'],
  ]) {
    await chooseMenuItem(page, `Options for ${title}`, 'Feed settings');
    await page.getByRole('heading', { name: 'Sync' }).scrollIntoViewIfNeeded();
    await captureScreen(page, `feed-settings-${state}`);
    await pressButton(page, 'Back');
  }

  await page.clock.setSystemTime(addDays(new Date(), 8));
  await page.reload();
  await openAccounts(page);
  await getStatus(page, 'Paused').waitFor();
  await captureScreen(page, 'accounts-locked');
});
