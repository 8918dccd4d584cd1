import { noop } from 'es-toolkit/function';
import { addresses } from '../support/addresses';
import { chooseFile, HARBOR_POST_URL, openAddSource, submitAddress } from '../support/addSource';
import { expect, test } from '../support/fixtures';
import { getArticleRow, TITLES } from '../support/library';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { openFeedSettings } from '../support/pro';

test('lists a feed added by URL in Sources, and its articles in Home', async ({ page }) => {
  await openAddSource(page, 'URL');

  await submitAddress(page, `${HARBOR_POST_URL}/feed`);
  await pressButton(page, 'Follow');

  await expect(getArticleRow(page, TITLES.nightTrains)).toBeVisible();
  await openTab(page, 'Sources');
  await expect(page.getByRole('button', { name: 'Options for Harbor Post' })).toBeVisible();
});

test('adds a new feed to a folder created from its preview', async ({ page }) => {
  await openAddSource(page, 'URL');
  await submitAddress(page, `${HARBOR_POST_URL}/feed`);

  await pressButton(page, 'Folder: No folder');
  await pressButton(page, 'New folder');
  await page.getByRole('textbox', { name: 'Name' }).fill('Coast');
  await pressButton(page, 'Create');
  await pressButton(page, 'Follow');

  await openTab(page, 'Sources');
  await expect(page.getByRole('button', { name: /^Coast.*4/ })).toBeVisible();
});

test('previews the feed of a site typed without a scheme', async ({ page }) => {
  await openAddSource(page, 'URL');

  await submitAddress(page, HARBOR_POST_URL.replace('http://', ''));

  await expect(page.getByRole('dialog')).toContainText(TITLES.nightTrains);
});

test('pastes an address from the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAddSource(page, 'URL');
  await page.evaluate((url) => navigator.clipboard.writeText(url), HARBOR_POST_URL);

  await pressButton(page, 'Paste');

  await expect(page.getByRole('textbox')).toHaveValue(HARBOR_POST_URL);
});

test('shows the address of a private feed without its login', async ({ page }) => {
  await openAddSource(page, 'URL');
  await submitAddress(page, `${HARBOR_POST_URL.replace('//', '//ada:hunter2@')}/feed`);
  await pressButton(page, 'Follow');

  await openFeedSettings(page, 'Harbor Post');

  await expect(page.getByText(`${HARBOR_POST_URL}/feed`, { exact: true })).toBeVisible();
});

test('says that an address has no feed', async ({ page }) => {
  await openAddSource(page, 'URL');

  await submitAddress(page, `${addresses.standInUrl}/health`);

  await expect(page.getByText('No feed was found at this address.')).toBeVisible();
});

test('imports nine feeds and reports one error', async ({ page }) => {
  await openAddSource(page, 'OPML');
  await chooseFile(page, '/opml/one-invalid.opml');

  await pressButton(page, 'Import');

  await expect(page.getByText('9 added, 0 skipped, 1 error')).toBeVisible();
});

test('reports an interrupted import in Home once it has finished', async ({ page }) => {
  await openAddSource(page, 'OPML');
  await chooseFile(page, '/opml/one-invalid.opml');
  await page.route('**/proxy?*', noop, { times: 1 });
  await pressButton(page, 'Import');
  await page.getByText('8 of 9').waitFor();

  await page.reload();

  await expect(page.getByText('Import finished · couldn’t add Broken Gazette')).toBeVisible();
});

test('dismisses the report of an interrupted import', async ({ page }) => {
  await launchApp(page, { settings: { resumedImportReport: { failedTitles: [] } } });

  await page.getByText('Dismiss').click();

  await expect(page.getByText('Import finished')).toBeHidden();
});

test('refuses a file that is not OPML', async ({ page }) => {
  await openAddSource(page, 'OPML');

  await chooseFile(page, '/health');

  await expect(page.getByText('Not a valid OPML file')).toBeVisible();
});

test('subscribes to a site found by a misspelled name', async ({ page }) => {
  await openAddSource(page, 'Search');
  await page.getByRole('searchbox').fill('harbr post');
  await page.getByRole('radio', { name: 'Popular' }).waitFor({ state: 'hidden' });

  await pressButton(page, /^Harbor Post/);
  await pressButton(page, 'Follow');

  await expect(page.getByRole('button', { name: /^Harbor Post.*Following/ })).toBeVisible();
});

test('discovers the feed when a search query is an address', async ({ page }) => {
  await openAddSource(page, 'Search');

  await page.getByRole('searchbox').fill(`${addresses.standInUrl}/publishers/daily-brief/`);

  await expect(page.getByRole('button', { name: /^Daily Brief.*Found on/ })).toBeVisible();
});

test('offers the URL tab when the server is unreachable', async ({ page }) => {
  await page.route('**/catalog/**', (route) => route.abort());
  await openAddSource(page, 'Search');

  await pressButton(page, 'Add by URL');

  await expect(page.getByRole('textbox', { name: 'Site or feed address' })).toBeVisible();
});

test('lists the videos of a followed channel in Home', async ({ page }) => {
  await openAddSource(page, 'Channel or topic');

  await submitAddress(page, `${addresses.standInUrl}/channels/workshop-hours/feed`);
  await pressButton(page, 'Follow');

  await expect(getArticleRow(page, 'Restoring a rusty hand plane')).toBeVisible();
});

test('follows a topic through a publisher’s section feed', async ({ page }) => {
  // The starter catalog lists real publishers, so the stand-in's feed answers for them.
  const url = `${addresses.standInUrl}/proxy?url=${HARBOR_POST_URL}/feed`;
  await page.route('**/proxy?*', (route) => route.continue({ url }));
  await openAddSource(page, 'Channel or topic');
  await page.getByRole('radio', { name: 'Business' }).click();

  await pressButton(page, /^BBC News: Business/);
  await pressButton(page, 'Follow');

  await expect(page.getByText('Following BBC News: Business')).toBeVisible();
});

test('follows a catalog entry with one press', async ({ page }) => {
  await openAddSource(page, 'Search');

  await pressButton(page, 'Follow Harbor Post');

  await expect(page.getByRole('button', { name: /^Harbor Post.*Following/ })).toBeVisible();
});

test.describe('a feed that has moved', () => {
  const body = `<rss><channel><title>Harbor Post</title><link>${HARBOR_POST_URL}</link>
    <item><title>Tide tables go online</title></item></channel></rss>`;

  test.beforeEach(async ({ page }) => {
    await page.route(/proxy.*old-feed/, (route) => route.fulfill({ body }));
    await openAddSource(page, 'URL');
    await submitAddress(page, `${addresses.standInUrl}/old-feed`);
    await pressButton(page, 'Follow');
    await getArticleRow(page, 'Tide tables go online').waitFor();
    await page.route(/proxy.*old-feed/, (route) => route.fulfill({ status: 404 }));
  });

  test('takes a typed address', async ({ page }) => {
    await openFeedSettings(page, 'Harbor Post');
    await pressButton(page, 'Edit address');
    await page.getByRole('textbox', { name: 'Address' }).fill(`${HARBOR_POST_URL}/feed`);

    await pressButton(page, 'Preview');
    await pressButton(page, 'Use this address');

    await expect(page.getByText(`${HARBOR_POST_URL}/feed`, { exact: true })).toBeVisible();
  });

  test('is found again on its site', async ({ page }) => {
    await chooseMenuItem(page, 'More options', 'Refresh');
    await openFeedSettings(page, 'Harbor Post');

    await pressButton(page, 'Find new address');
    await pressButton(page, 'Use this address');

    await expect(page.getByText(`${HARBOR_POST_URL}/feed`, { exact: true })).toBeVisible();
  });
});
