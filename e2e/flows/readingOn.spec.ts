import { expect, test } from '../support/fixtures';
import { scrollListTo } from '../support/gestures';
import { TITLES } from '../support/library';
import { launchApp, openTab, pressButton } from '../support/navigation';
import {
  EXTRACT_ROUTE,
  getSentence,
  launchWithoutFullText,
  openArticle,
  revealBars,
  scrollToEnd,
  SENTENCES,
} from '../support/reader';
import { VIEWPORTS } from '../support/viewports';

test('the text of the next article is requested before it is opened', async ({ page }) => {
  await launchWithoutFullText(page);
  await page.unroute(EXTRACT_ROUTE);
  const bodies: string[] = [];
  page.on('request', (request) => bodies.push(request.postData() ?? ''));

  await openArticle(page);

  await expect.poll(() => bodies.join()).toContain('/stories/decade-of-soil-samples');
});

test.describe('with the sample library', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { scenario: 'sample' });
    await openArticle(page);
  });

  test('the card at the end opens the next article of the list', async ({ page }) => {
    await scrollToEnd(page);

    await pressButton(page, /^Next: /);

    await expect(page.getByRole('heading', { name: TITLES.soilSamples })).toBeInViewport();
  });

  test('the end of an article switches to the text of its feed', async ({ page }) => {
    await scrollToEnd(page);

    await pressButton(page, 'Show the feed’s text');

    await expect(page.getByText('Text from the feed')).toBeVisible();
    await expect(page.getByRole('heading', { name: TITLES.nightTrains })).toBeInViewport();
    await expect(getSentence(page, SENTENCES.nextParagraph)).toBeHidden();
  });

  test('the appearance sheet changes the typeface and the line spacing', async ({ page }) => {
    await pressButton(page, 'Appearance');

    await openTab(page, 'Sans');
    await openTab(page, 'Tight');

    await expect(getSentence(page, SENTENCES.first)).toHaveCSS('font-family', /DMSans/);
    await expect(getSentence(page, SENTENCES.first)).toHaveCSS('line-height', '24px');
  });

  test('the bars leave on a scroll down and return on a scroll up', async ({ page }) => {
    const nextButton = page.getByRole('button', { name: 'Next story' });

    await scrollListTo(getSentence(page, 'Not everything went to plan.'), 'right');
    await expect(nextButton).not.toBeInViewport();
    await revealBars(page);

    await expect(nextButton).toBeInViewport();
  });

  test('one bar controls another item that plays, and starts this article', async ({ page }) => {
    await page.setViewportSize(
      VIEWPORTS[test.info().project.name === 'tablet' ? 'portraitTablet' : 'phone'],
    );
    await getSentence(page, SENTENCES.first).filter({ visible: true }).click();
    await expect(page.getByTestId('spoken-sentence')).toBeVisible();
    await pressButton(page, 'Back');
    await openArticle(page, TITLES.soilSamples);
    await expect(page.getByRole('button', { name: /^(Play|Pause)$/ })).toHaveCount(1);

    await pressButton(page, 'This story');

    await expect(page.getByTestId('spoken-sentence')).toHaveText(TITLES.soilSamples);
  });
});
