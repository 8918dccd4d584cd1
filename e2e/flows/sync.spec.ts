import type { Page } from '@playwright/test';
import {
  FEVER_PASSWORD,
  fetchFeverItem,
  getStatus,
  launchWithAccount,
  openAccounts,
  rejectLogin,
  routeFever,
  submitForm,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { swipeRow } from '../support/gestures';
import { getArticleRow, TITLES } from '../support/library';
import { chooseMenuItem, openTab, pressButton } from '../support/navigation';

async function returnToHome(page: Page) {
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
}

test('an article marked read offline is pushed on reconnect', async ({ page, context }) => {
  await launchWithAccount(page, 'listener1');
  await returnToHome(page);
  await context.setOffline(true);
  await expect(getStatus(page, 'Offline')).toBeVisible();
  await swipeRow(getArticleRow(page, TITLES.nightTrains), 'right');
  await openAccounts(page);
  await expect(getStatus(page, '1 change waiting')).toBeVisible();

  await context.setOffline(false);

  await expect(getStatus(page, 'Synced')).toHaveText('Synced just now');
  expect(await fetchFeverItem(page, 'listener1', TITLES.nightTrains)).toMatchObject({ is_read: 1 });
});

test('signing in from the banner sends the pending change', async ({ page }) => {
  await launchWithAccount(page, 'listener2');
  await returnToHome(page);
  await routeFever(page, rejectLogin);
  await swipeRow(getArticleRow(page, TITLES.nightTrains), 'left');
  await pressButton(page, 'Sign in');
  await page.unrouteAll();

  await page.getByLabel('API password').fill(FEVER_PASSWORD);
  await submitForm(page, 'Sign in');

  await expect
    .poll(() => fetchFeverItem(page, 'listener2', TITLES.nightTrains))
    .toMatchObject({ is_saved: 1 });
  await expect(getArticleRow(page, TITLES.nightTrains)).toBeVisible();
  await expect(getStatus(page, 'Signed out')).toBeHidden();
});

test('removing an account keeps its articles by default', async ({ page }) => {
  await launchWithAccount(page);

  await chooseMenuItem(page, 'Options for Fever', 'Remove');
  await pressButton(page, 'Remove');

  await expect(page.getByText('Keep every device in step')).toBeVisible();
  await returnToHome(page);
  await expect(getArticleRow(page, TITLES.nightTrains)).toBeVisible();
});
