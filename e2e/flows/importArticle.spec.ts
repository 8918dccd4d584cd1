import { addresses } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { getArticleRow } from '../support/library';
import { chooseMenuItem, launchApp, pressButton } from '../support/navigation';
import { getMiniPlayer } from '../support/playback';
import { EXTRACT_ROUTE, importArticle, openArticle } from '../support/reader';

const PAGE_URL = `${addresses.standInUrl}/publishers/daily-brief/stories/bridge-reopens-to-cyclists`;
const TITLE = 'Bridge reopens to cyclists';

test('an article that is imported by URL opens with its full text', async ({ page }) => {
  await launchApp(page);

  await importArticle(page, PAGE_URL);

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(page.getByText('Cyclists were the first to cross.')).toBeVisible();
});

test('an import during an outage shows the failure without a second timeout', async ({ page }) => {
  const failedUrls: string[] = [];
  await launchApp(page);
  page.on('requestfailed', (request) => failedUrls.push(request.url()));
  // The first request fails, and later ones get no response.
  await page.route(EXTRACT_ROUTE, () => undefined);
  await page.route(EXTRACT_ROUTE, (route) => route.abort('timedout'), { times: 1 });

  await importArticle(page, PAGE_URL);

  await expect(page.getByText('Earshot’s server can’t be reached.')).toBeVisible();
  expect(failedUrls.filter((url) => url.endsWith('/extract'))).toHaveLength(1);
});

test('an import cannot be dismissed before it opens the Reader', async ({ page }) => {
  await launchApp(page);
  await page.route(EXTRACT_ROUTE, () => undefined);
  await importArticle(page, PAGE_URL);

  await page.getByRole('button', { name: 'Close dialog' }).click({ position: { x: 10, y: 10 } });

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('a shared link that starts the app is saved and queued', async ({ page }) => {
  await launchApp(page);

  await page.goto(`/?share=${encodeURIComponent(PAGE_URL)}`);

  await expect(page.getByRole('alert')).toHaveText('Saved and added to Playlist');
  await expect(getArticleRow(page, TITLE)).toHaveAccessibleName(/saved.*in Playlist/);
});

test('a link inside text that is shared with the running app is saved and queued', async ({
  page,
}) => {
  await launchApp(page);

  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('share', { detail })),
    `Good news: ${PAGE_URL}.`,
  );

  await expect(getArticleRow(page, TITLE)).toHaveAccessibleName(/saved.*in Playlist/);
});

test('deleting an imported article removes it from Home and the queue', async ({ page }) => {
  await launchApp(page);
  await page.goto(`/?share=${encodeURIComponent(PAGE_URL)}`);
  await openArticle(page, TITLE);

  await chooseMenuItem(page, 'Story options', 'Delete story');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No stories yet')).toBeVisible();
  await expect(getMiniPlayer(page)).toBeHidden();
});
