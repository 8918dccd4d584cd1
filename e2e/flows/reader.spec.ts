import { HARBOR_POST_URL } from '../support/addSource';
import { expect, test } from '../support/fixtures';
import { scrollListTo } from '../support/gestures';
import { getArticleRow, TITLES } from '../support/library';
import { chooseMenuItem, launchApp, pressButton } from '../support/navigation';
import {
  EXTRACT_ROUTE,
  getSentence,
  importArticle,
  ISLAND_OBSERVER_URL,
  launchWithoutFullText,
  openArticle,
  openExtraction,
  SENTENCES,
} from '../support/reader';

test('opening an article marks it read', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);

  await pressButton(page, 'Back');

  await expect(getArticleRow(page, TITLES.nightTrains)).toHaveAccessibleName(/, read/);
});

test('shows the feed text until Retry fetches the full text', async ({ page }) => {
  await launchWithoutFullText(page);
  await openArticle(page);
  await expect(page.getByText('Full text unavailable')).toBeVisible();
  await expect(getSentence(page, SENTENCES.first)).toBeVisible();
  await page.unroute(EXTRACT_ROUTE);

  await pressButton(page, 'Retry');

  await expect(getSentence(page, SENTENCES.nextParagraph)).toBeVisible();
  await expect(page.getByText('Full text unavailable')).toBeHidden();
});

test('stored full text opens offline', async ({ page, context }) => {
  await launchApp(page, { scenario: 'sample' });
  await context.setOffline(true);

  await openArticle(page);

  await expect(getSentence(page, SENTENCES.nextParagraph)).toBeVisible();
});

test('a photo loads from its publisher when the image cache fails', async ({ page }) => {
  await page.route('**/images/*', (route) => route.abort());
  await launchApp(page, { scenario: 'sample' });

  await openArticle(page);

  const photo = page
    .getByRole('button', { name: /^View photo/ })
    .first()
    .locator('img');
  await expect(photo).toHaveAttribute('src', /estuary\.png$/);
});

test('the photo viewer opens at the pressed photo and steps through the gallery', async ({
  page,
}) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);
  await scrollListTo(page.getByRole('button', { name: 'View photo 1 of 6' }));

  await pressButton(page, 'View photo 2 of 6');
  await pressButton(page, 'Next photo');

  const photo = page.getByRole('dialog').getByAltText('Red cliffs');
  await expect(photo).toBeVisible();
  await expect(photo).toBeInViewport({ ratio: 1 });
});

test('an embed contacts its provider only after a press', async ({ page }) => {
  const playerUrls: string[] = [];
  await page.route(/youtube/, (route) => {
    playerUrls.push(route.request().url());
    return route.fulfill({ body: 'Player' });
  });
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);
  await scrollListTo(page.getByRole('button', { name: 'Load video' }));
  expect(playerUrls).toEqual([]);

  await pressButton(page, 'Load video');

  await expect.poll(() => playerUrls).toEqual([expect.stringContaining('/embed/earshot-001')]);
});

test('a related article that is in the library opens in the Reader', async ({ page }) => {
  const title = 'Station roof restored after storm';
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);
  await scrollListTo(page.getByText('Related stories'));

  await page.getByRole('link', { name: title }).click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('the Standard view highlights the spoken sentence', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);
  await chooseMenuItem(page, 'Story options', 'Standard view');

  await pressButton(page, 'Play');

  await expect(page.frameLocator('iframe').locator('mark')).toHaveText(SENTENCES.second);
});

test('full text that arrives during narration keeps the position', async ({ page }) => {
  await launchWithoutFullText(page);
  await openArticle(page);
  await getSentence(page, SENTENCES.second).click();
  await pressButton(page, 'Pause');
  await page.unroute(EXTRACT_ROUTE);

  await pressButton(page, 'Retry');

  await expect(getSentence(page, SENTENCES.nextParagraph)).toBeVisible();
  await expect(page.getByTestId('spoken-sentence')).toHaveText(SENTENCES.second);
});

test('Share offers the title and the URL', async ({ page }) => {
  let sharedText = '';
  page.on('dialog', (dialog) => {
    sharedText = dialog.defaultValue();
    return dialog.dismiss();
  });
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);

  await chooseMenuItem(page, 'Story options', 'Share');

  await expect.poll(() => sharedText).toContain(`${TITLES.nightTrains}\n${HARBOR_POST_URL}/`);
});

test('Open original opens the publisher’s page', async ({ page, context }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);
  const openedPage = context.waitForEvent('page');

  await chooseMenuItem(page, 'Story options', 'Open original');

  await expect(await openedPage).toHaveURL(/harbor-post\/stories\/night-trains/);
});

test('a link in a table cell opens its page', async ({ page, context }) => {
  const html = `<table><tr><th>Source<td><a href="${HARBOR_POST_URL}/">Harbor Post</a></table>`;
  await launchApp(page);
  await openExtraction(page, { title: 'Fares', html });
  const openedPage = context.waitForEvent('page');

  await page.getByRole('link', { name: 'Harbor Post' }).click();

  await expect(await openedPage).toHaveURL(`${HARBOR_POST_URL}/`);
});

test('the device fetches a page that refuses the server', async ({ page }) => {
  await launchApp(page);

  await importArticle(page, `${ISLAND_OBSERVER_URL}/stories/post-boat-gets-a-new-skipper`);

  await expect(page.getByText('Full text from the site')).toBeAttached();
});
