import { subMinutes } from 'date-fns/subMinutes';
import { openAddSource } from '../support/addSource';
import { expect, test } from '../support/fixtures';
import { scrollListTo } from '../support/gestures';
import { getArticleRow } from '../support/library';
import { openTab, pressButton } from '../support/navigation';

const SECOND_PAGE_TITLE = 'Item 60';

function buildLongFeed() {
  const items = Array.from({ length: 120 }, (_, index) => {
    const date = subMinutes(new Date(), index).toUTCString();
    return `<item><title>Item ${index}</title><pubDate>${date}</pubDate></item>`;
  });
  return `<rss><channel>${items.join('')}</channel></rss>`;
}

test.beforeEach(async ({ page }) => {
  await openAddSource(page, 'Search');
  await page.route(/proxy.*harbor-post/, (route) => route.fulfill({ body: buildLongFeed() }));
  await pressButton(page, /^Harbor Post/);
  await pressButton(page, 'Follow');
  await page.getByRole('button', { name: /^Harbor Post.*Following/ }).waitFor();
  await pressButton(page, 'Back');
  await getArticleRow(page, 'Item 0').waitFor();
});

test('a hidden list loads only its first page', async ({ page }) => {
  await openTab(page, 'Sources');
  await page.getByRole('button', { name: /^Options for/ }).hover();

  await expect(page.getByText(SECOND_PAGE_TITLE)).not.toBeAttached();
});

test('scrolling loads the next page', async ({ page }) => {
  const row = getArticleRow(page, SECOND_PAGE_TITLE);

  await scrollListTo(row);

  await expect(row).toBeVisible();
});
