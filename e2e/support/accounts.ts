import { createHash } from 'node:crypto';
import { expect, type Page, type Route } from '@playwright/test';
import { addresses } from './addresses';
import { launchApp, openTab, pressButton } from './navigation';

export const FEVER_PASSWORD = 'earshot-dev';

export async function openAccounts(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Accounts/);
}

export async function fillAccountForm(page: Page, serviceName: string, username = 'listener') {
  await pressButton(page, serviceName);
  await page.getByLabel('Server address').fill(addresses.standInUrl);
  await page.getByLabel('User name').fill(username);
  await page.getByLabel(/^(API p|P)assword$/).fill(FEVER_PASSWORD);
}

/** Presses a button of the form and accepts the warning about the stand-in's http address. */
export async function submitForm(page: Page, buttonLabel: string) {
  await pressButton(page, buttonLabel);
  await pressButton(page, 'Send anyway');
}

/** Starts and ends on Accounts. A test that changes a story needs a `username` of its own. */
export async function addFeverAccount(page: Page, username: string) {
  await pressButton(page, 'Add account');
  await fillAccountForm(page, 'Fever', username);
  await submitForm(page, 'Connect');
}

export async function launchWithAccount(page: Page, username = 'listener') {
  await launchApp(page);
  await openAccounts(page);
  await addFeverAccount(page, username);
  await expect(getStatus(page, 'Synced just now')).toBeVisible();
}

export function getStatus(page: Page, text: string) {
  return page.getByRole('status').filter({ hasText: text });
}

/** Intercepts the proxied Fever requests whose query starts with `query`. */
export async function routeFever(page: Page, handler: (route: Route) => unknown, query = 'api') {
  const isMatch = (url: URL) => url.searchParams.get('url')?.includes(`/fever/?${query}`) ?? false;
  await page.route(isMatch, handler);
}

export function rejectLogin(route: Route) {
  return route.fulfill({ json: { auth: 0 } });
}

/** Returns the item with `title` as the stand-in holds it. */
export async function fetchFeverItem(page: Page, username: string, title: string) {
  const apiKey = createHash('md5').update(`${username}:${FEVER_PASSWORD}`).digest('hex');
  const url = `${addresses.standInUrl}/fever/?api&items`;
  const { items } = await (await page.request.post(url, { form: { api_key: apiKey } })).json();
  return items.find((item: { title: string }) => item.title === title);
}
