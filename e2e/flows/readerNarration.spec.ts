import { expect, test } from '../support/fixtures';
import { longPressElement, scrollListTo } from '../support/gestures';
import { getArticleRow, queueArticles, TITLES } from '../support/library';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { getSentence, openArticle, SENTENCES } from '../support/reader';

// The Reader must tell its own animated scrolling from the user's.
test.use({ reducedMotion: 'no-preference' });

test.beforeEach(({ page }) => launchApp(page, { scenario: 'sample' }));

test('a tap on a sentence starts the voice there', async ({ page }) => {
  await openArticle(page);

  await getSentence(page, SENTENCES.second).click();

  await expect(page.getByTestId('spoken-sentence')).toBeVisible();
  expect(await page.getByTestId('spoken-sentence').textContent()).toBe(SENTENCES.second);
});

test('the Reader keeps the spoken sentence in view', async ({ page }) => {
  await openArticle(page);
  await pressButton(page, 'Play');
  await pressButton(page, 'Pause');

  for (let count = 0; count < 20; count += 1) await pressButton(page, 'Next sentence');

  await expect(page.getByRole('heading', { name: TITLES.nightTrains })).not.toBeInViewport();
  await expect(page.getByTestId('spoken-sentence')).toBeInViewport({ ratio: 1 });
});

test('Follow along returns to the voice after scrolling away', async ({ page }) => {
  await openArticle(page);
  await getSentence(page, SENTENCES.nextParagraph).click();
  await scrollListTo(page.getByText('Related stories'));

  await pressButton(page, 'Follow along');

  await expect(page.getByTestId('spoken-sentence')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Follow along' })).toBeHidden();
});

test('the Reader follows the queue to the next article', async ({ page }) => {
  await queueArticles(page, [TITLES.nightTrains, TITLES.soilSamples]);
  await openArticle(page);
  await getSentence(page, SENTENCES.first).click();

  await pressButton(page, 'Next');

  await expect(page.getByRole('heading', { name: TITLES.soilSamples })).toBeVisible();
});

test('Play next inserts the open article after the current item', async ({ page }) => {
  await queueArticles(page, [TITLES.nightTrains, TITLES.soilSamples]);
  await openArticle(page, TITLES.battery);

  await chooseMenuItem(page, 'Story options', 'Play next');

  await pressButton(page, 'Back');
  await openTab(page, 'Playlist');
  await expect(page.getByTestId('queue-entry-queued').first()).toContainText(TITLES.battery);
});

test.describe('with a selection across two paragraphs', () => {
  test.beforeEach(async ({ page }) => {
    await openArticle(page);
    await longPressElement(getSentence(page, SENTENCES.third));
    await getSentence(page, SENTENCES.nextParagraph).click();
  });

  test('Read selection speaks only the selection and queues nothing', async ({ page }) => {
    const spokenSentence = page.getByTestId('spoken-sentence');

    await pressButton(page, 'Read selection');

    await expect(spokenSentence).toHaveText(SENTENCES.third);
    await expect(spokenSentence).toHaveText(SENTENCES.nextParagraph);
    await expect(spokenSentence).toBeHidden();
    await pressButton(page, 'Cancel selection');
    await pressButton(page, 'Back');
    await expect(getArticleRow(page, TITLES.nightTrains)).not.toHaveAccessibleName(/Playlist/);
  });

  test('Copy puts the selection on the clipboard', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);

    await pressButton(page, 'Copy');

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(`${SENTENCES.third}\n\n${SENTENCES.nextParagraph}`);
  });
});
