import { addresses } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { getArticleRow } from '../support/library';
import { chooseMenuItem, launchApp, pressButton } from '../support/navigation';
import { getMiniPlayer } from '../support/playback';
import { importArticle, openArticle } from '../support/reader';

const PAGE_URL = `${addresses.standInUrl}/publishers/daily-brief/stories/bridge-reopens-to-cyclists`;
const TITLE = 'Bridge reopens to cyclists';

test('an article that is imported by URL opens with its full text', async ({ page }) => {
  await launchApp(page);

  await importArticle(page, PAGE_URL);

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(page.getByText('Cyclists were the first to cross.')).toBeVisible();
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
