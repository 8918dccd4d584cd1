import { addresses } from '../support/addresses';
import {
  chooseFile,
  HARBOR_POST_URL,
  launchOnboarding,
  openAddSource,
  pickOpmlFile,
  submitAddress,
} from '../support/addSource';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { launchApp, openTab, pressButton } from '../support/navigation';

const PROXY_PATTERN = '**/proxy?*';

function stallRequest() {}

test('Onboarding', async ({ page }) => {
  await launchOnboarding(page);
  await captureScreen(page, 'onboarding');
});

test('Add Source: search', async ({ page }) => {
  await openAddSource(page, 'Search');
  await page.getByText('Harbor Post').waitFor();
  await captureScreen(page, 'add-source-suggestions');
  await page.getByRole('searchbox').fill('science');
  await page.getByText('Slow Science').waitFor();
  await captureScreen(page, 'add-source-results');
  await page.getByRole('searchbox').fill('qqqzzz');
  await page.getByText('No sources found').waitFor();
  await captureScreen(page, 'add-source-no-results');
  await page.getByRole('searchbox').fill(HARBOR_POST_URL);
  await page.getByText('Found on').waitFor();
  await captureScreen(page, 'add-source-discovered');
});

test('Add Source: loading', async ({ page }) => {
  await page.route('**/catalog/**', stallRequest);
  await openAddSource(page, 'Search');
  await captureScreen(page, 'add-source-loading');
});

test('Add Source: no server, then offline', async ({ page, context }) => {
  await page.route('**/catalog/**', (route) => route.abort());
  await openAddSource(page, 'Search');
  await captureScreen(page, 'add-source-failed');
  await context.setOffline(true);
  await page.getByRole('heading', { name: 'Offline' }).waitFor();
  await captureScreen(page, 'add-source-offline');
});

test('Add Source: URL and channel', async ({ page }) => {
  await openAddSource(page, 'URL');
  await captureScreen(page, 'add-source-url');
  await submitAddress(page, 'ftp://harbor.test/feed');
  await captureScreen(page, 'add-source-url-failed');
  await openTab(page, 'Channel or topic');
  await captureScreen(page, 'add-source-channel');
  await submitAddress(page, `${addresses.standInUrl}/channels/workshop-hours/feed`);
  await page.getByText('Latest videos').waitFor();
  await captureScreen(page, 'feed-preview-channel');
});

test('Add Source: URL, loading and then offline', async ({ page, context }) => {
  await openAddSource(page, 'URL');
  await page.route(PROXY_PATTERN, stallRequest);
  await submitAddress(page, HARBOR_POST_URL);
  await captureScreen(page, 'add-source-url-loading');
  await context.setOffline(true);
  await openTab(page, 'Channel or topic');
  await page.getByRole('heading', { name: 'Offline' }).waitFor();
  await submitAddress(page, '@workshophours');
  await captureScreen(page, 'add-source-channel-offline');
});

test('Feed preview: a site', async ({ page }) => {
  await openAddSource(page, 'Search');
  await pressButton(page, /^Harbor Post/);
  await page.getByText('Latest stories').waitFor();
  await captureScreen(page, 'feed-preview');
  await pressButton(page, 'Follow');
  await page.getByText('Following', { exact: true }).waitFor();
  await captureScreen(page, 'add-source-subscribed');
  await pressButton(page, /^Harbor Post/);
  await captureScreen(page, 'feed-preview-subscribed');
});

test('Feed preview: a show that fails at first', async ({ page }) => {
  await openAddSource(page, 'Search');
  await page.route(PROXY_PATTERN, (route) => route.abort(), { times: 1 });
  await page.getByRole('searchbox').fill('slow science');
  await pressButton(page, /^Slow Science/);
  await captureScreen(page, 'feed-preview-failed');
  await pressButton(page, 'Retry');
  await page.getByText('Latest episodes').waitFor();
  await captureScreen(page, 'feed-preview-podcast');
});

test('Feed preview: loading', async ({ page }) => {
  await openAddSource(page, 'Search');
  await page.route(PROXY_PATTERN, stallRequest);
  await pressButton(page, /^Harbor Post/);
  await captureScreen(page, 'feed-preview-loading');
});

test('Add Source: OPML', async ({ page }) => {
  await openAddSource(page, 'OPML');
  await captureScreen(page, 'opml-empty');
  await chooseFile(page, '/health');
  await captureScreen(page, 'opml-failed');
  await pickOpmlFile(page, Buffer.from('<opml><body></body></opml>'));
  await captureScreen(page, 'opml-no-sources');
  await chooseFile(page, '/opml/one-invalid.opml');
  await captureScreen(page, 'opml-preview');
  await page.route(/proxy.*map-room/, async (route) => {
    await captureScreen(page, 'opml-importing');
    await route.abort();
  });
  await pressButton(page, 'Import');
  await page.getByText('Not added').waitFor();
  await captureScreen(page, 'opml-report');
});

test('the report of a resumed import', async ({ page }) => {
  const resumedImportReport = { failedTitles: ['Quay News', 'The Lighthouse Letter'] };
  await launchApp(page, { scenario: 'sample', settings: { resumedImportReport } });
  await captureScreen(page, 'home-import-report');
});
