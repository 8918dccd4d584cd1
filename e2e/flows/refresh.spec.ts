import { HARBOR_POST_URL, openAddSource, submitAddress } from '../support/addSource';
import { expect, test } from '../support/fixtures';
import { getArticleRow, TITLES } from '../support/library';
import { chooseMenuItem, openTab, pressButton } from '../support/navigation';
import { openFeedSettings } from '../support/pro';

const FEED_REQUEST_PATTERN = /proxy.*harbor-post/;

test.beforeEach(async ({ page }) => {
  await openAddSource(page, 'URL');
  await submitAddress(page, `${HARBOR_POST_URL}/feed`);
  await pressButton(page, 'Follow');
  await getArticleRow(page, TITLES.nightTrains).waitFor();
});

test('a refresh shows a new article at the top of a list that can scroll', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 480 });
  const body = '<rss><channel><item><title>Tide tables go online</title></item></channel></rss>';
  await page.route(FEED_REQUEST_PATTERN, (route) => route.fulfill({ body }));

  await chooseMenuItem(page, 'More options', 'Refresh');

  await expect(getArticleRow(page, 'Tide tables go online')).toBeInViewport({ ratio: 1 });
});

test('a 304 response clears the error that Sources shows for a feed', async ({ page }) => {
  await page.route(FEED_REQUEST_PATTERN, (route) => route.abort(), { times: 1 });
  await chooseMenuItem(page, 'More options', 'Refresh');
  await openTab(page, 'Sources');
  await page.getByText('Not reachable since').waitFor();

  await openTab(page, 'Home');
  await chooseMenuItem(page, 'More options', 'Refresh');

  await openTab(page, 'Sources');
  await expect(page.getByText('Not reachable since')).toHaveCount(0);
});

test('Retry in Feed Settings clears the error of a feed', async ({ page }) => {
  await page.route(FEED_REQUEST_PATTERN, (route) => route.abort(), { times: 1 });
  await chooseMenuItem(page, 'More options', 'Refresh');
  await openFeedSettings(page, 'Harbor Post');
  const errorText = page.getByText('Not reachable since').filter({ visible: true });
  await errorText.waitFor();

  await pressButton(page, 'Retry');

  await expect(errorText).toHaveCount(0);
});

test('Home leads to a feed that failed, and does not say that all is read', async ({ page }) => {
  await page.route(FEED_REQUEST_PATTERN, (route) => route.fulfill({ status: 500 }));
  await chooseMenuItem(page, 'More options', 'Mark all read');

  await chooseMenuItem(page, 'More options', 'Refresh');

  await expect(page.getByText('1 source failed to update')).toBeVisible();
  await expect(page.getByText('Nothing unread so far')).toBeVisible();
  await pressButton(page, 'Show');
  await pressButton(page, /^Harbor Post Site having trouble/);
  await expect(page.getByText('Can’t update')).toBeVisible();
});
