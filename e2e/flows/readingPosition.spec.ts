import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { scrollListTo } from '../support/gestures';
import { getArticleRow, TITLES } from '../support/library';
import { chooseMenuItem, launchApp, pressButton } from '../support/navigation';
import { getSentence, openArticle, revealBars, scrollToEnd } from '../support/reader';
import { VIEWPORTS } from '../support/viewports';

const LATE_SENTENCE = 'Not everything went to plan.';

function getLateSentence(page: Page) {
  return getSentence(page, LATE_SENTENCE).filter({ visible: true });
}

function getStandardText(page: Page, text = LATE_SENTENCE) {
  return page.frameLocator('iframe').getByText(text);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);
  await scrollListTo(getLateSentence(page), 'right');
  await getLateSentence(page).evaluate((element) => element.scrollIntoView());
  await revealBars(page);
});

test('a tap on a sentence starts the voice there, and the text stays', async ({ page }) => {
  await getLateSentence(page).click();

  await expect(page.getByTestId('spoken-sentence')).toHaveText(LATE_SENTENCE);
  await expect(page.getByTestId('spoken-sentence')).not.toHaveText(LATE_SENTENCE);
  await expect(page.getByTestId('spoken-sentence')).toBeInViewport();
});

test('an article reopens at its position', async ({ page }) => {
  await pressButton(page, 'Next story');
  await expect(page.getByRole('heading', { name: TITLES.soilSamples })).toBeVisible();

  await pressButton(page, 'Previous story');

  await expect(getLateSentence(page)).toBeInViewport();
});

test('an article that was read to its end reopens at its start', async ({ page }) => {
  await scrollToEnd(page);
  await pressButton(page, /^Next: /);
  await expect(page.getByRole('heading', { name: TITLES.soilSamples })).toBeVisible();

  await pressButton(page, 'Previous story');

  // The Standard view opens at the same position, and unlike the list has no first frame at the top.
  await expect(page.getByRole('heading', { name: TITLES.nightTrains })).toBeVisible();
  await chooseMenuItem(page, 'Story options', 'Standard view');
  await expect(getStandardText(page, TITLES.nightTrains)).toBeInViewport();
});

test('a change of text size keeps the position', async ({ page }) => {
  await pressButton(page, 'Appearance');
  await page.getByRole('slider').click({ position: { x: 280, y: 10 } });

  await expect(getLateSentence(page)).not.toHaveCSS('font-size', '19px');
  await expect(getLateSentence(page)).toBeInViewport();
});

test('the Standard view opens at the position, and keeps it in another theme', async ({ page }) => {
  await chooseMenuItem(page, 'Story options', 'Standard view');
  await expect(getStandardText(page)).toBeInViewport();

  await pressButton(page, 'Appearance');
  await page.getByRole('radio', { name: 'AMOLED' }).click();

  await expect(page.frameLocator('iframe').locator('html')).toHaveCSS(
    'background-color',
    'rgb(0, 0, 0)',
  );
  await expect(getStandardText(page)).toBeInViewport();
});

test('the Enhanced view takes the position of the Standard view', async ({ page }) => {
  const text = 'The operator plans four departures a week';
  await chooseMenuItem(page, 'Story options', 'Standard view');
  await expect(getStandardText(page)).toBeInViewport();
  await getStandardText(page, text).evaluate((element) => element.scrollIntoView());

  await chooseMenuItem(page, 'Story options', 'Enhanced view');

  await expect(page.getByText(text)).toBeInViewport();
  await expect(page.getByRole('heading', { name: TITLES.nightTrains })).not.toBeInViewport();
});

test('the Standard view keeps a position within a gallery', async ({ page }) => {
  const caption = getStandardText(page, 'First light on the red cliffs.');
  await chooseMenuItem(page, 'Story options', 'Standard view');
  await expect(getStandardText(page)).toBeInViewport();
  await caption.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await chooseMenuItem(page, 'Story options', 'Enhanced view');

  await chooseMenuItem(page, 'Story options', 'Standard view');

  await expect(caption).toBeInViewport();
});

test.describe('on a tablet', () => {
  test.use({ viewport: VIEWPORTS.tablet });
  test.beforeEach(async ({ page }) => {
    await page.setViewportSize(VIEWPORTS.portraitTablet);
    await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
  });

  test('a rotation there and back keeps the position and the list', async ({ page }) => {
    await expect(getLateSentence(page)).toBeInViewport();

    await page.setViewportSize(VIEWPORTS.tablet);

    await expect(getArticleRow(page, TITLES.soilSamples)).toBeInViewport();
    await expect(getLateSentence(page)).toBeInViewport();
  });

  test('an article that was closed stays closed after a rotation', async ({ page }) => {
    await pressButton(page, 'Back');

    await page.setViewportSize(VIEWPORTS.tablet);

    await expect(page.getByRole('heading', { name: 'Choose a story' })).toBeVisible();
  });
});
