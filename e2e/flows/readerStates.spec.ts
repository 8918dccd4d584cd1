import { HARBOR_POST_URL } from '../support/addSource';
import { expect, test } from '../support/fixtures';
import { queueArticles, TITLES } from '../support/library';
import { chooseMenuItem, launchApp, pressButton } from '../support/navigation';
import {
  EXTRACT_ROUTE,
  getSentence,
  launchWithoutFullText,
  openArticle,
  openExtraction,
  SENTENCES,
} from '../support/reader';
import { GERMAN_TITLE, listGermanArticles, TRANSLATED_TITLE } from '../support/translation';

test('Retry during narration shows a full text that lacks the spoken sentence', async ({
  page,
}) => {
  const html = '<p>The sleeper is back on the coast line.</p>'.repeat(9);
  await launchWithoutFullText(page);
  await openArticle(page);
  await getSentence(page, SENTENCES.first).click();
  await expect(page.getByTestId('spoken-sentence')).toHaveText(SENTENCES.first);
  // Playback requests the text too, and an earlier response would remove the Retry button.
  let resolveRetryPress = () => {};
  const retryPress = new Promise<void>((resolve) => (resolveRetryPress = resolve));
  await page.route(EXTRACT_ROUTE, async (route) => {
    await retryPress;
    await route.fulfill({ json: { title: TITLES.nightTrains, html } });
  });

  await pressButton(page, 'Retry');
  resolveRetryPress();

  await expect(page.getByText('The sleeper is back').first()).toBeVisible();
});

test('a photo that fails to load leaves its caption under a placeholder', async ({ page }) => {
  const html = `<figure><img src="${HARBOR_POST_URL}/pier.png"><figcaption>The pier</figure>`;
  await page.route('**/pier.png', (route) => route.abort());
  await launchApp(page);

  await openExtraction(page, { title: 'Fares', html });

  await expect(page.getByText('Photo unavailable')).toBeVisible();
  await expect(page.getByText('The pier')).toBeVisible();
});

test('the Standard view shows the lead photo', async ({ page }) => {
  await launchWithoutFullText(page);
  await openArticle(page);

  await chooseMenuItem(page, 'Story options', 'Standard view');

  await expect(page.frameLocator('iframe').locator('img')).toBeVisible();
});

test('a wide table says that it scrolls', async ({ page }) => {
  await launchApp(page);

  await openExtraction(page, {
    title: 'Fares',
    html: `<table><tr>${'<th>Off-peak return'.repeat(8)}<tr><td>4<td>5</table>`,
  });

  await expect(page.getByText('Swipe for more columns')).toBeVisible();
});

test('an article without text has no playback controls', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await queueArticles(page, [TITLES.battery]);

  await openExtraction(page, { title: 'Fares', html: '<pre>4 5</pre>' });

  await expect(page.getByText('Nothing to read aloud')).toBeVisible();
  const miniPlayerCount = test.info().project.name === 'tablet' ? 1 : 0;
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toHaveCount(
    miniPlayerCount,
  );
});

test('a translated excerpt stays translated when its full text arrives', async ({ page }) => {
  await launchWithoutFullText(page, { translateMode: 'online' });
  await listGermanArticles(page);
  await openArticle(page, GERMAN_TITLE);
  await pressButton(page, 'Translate');
  await page.getByRole('heading', { name: TRANSLATED_TITLE }).waitFor();
  await page.unroute(EXTRACT_ROUTE);

  await pressButton(page, 'Retry');

  await expect(page.getByText(/142 steps/)).toBeVisible();
});
