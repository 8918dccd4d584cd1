import { expect, test } from '../support/fixtures';
import { getArticleRow, TITLES } from '../support/library';
import { launchApp, openTab, pressButton } from '../support/navigation';
import { addTitleRule, openFeedSettings, unlockPro } from '../support/pro';

test.beforeEach(({ page }) => launchApp(page, { scenario: 'sample' }));

test('opens the PRO screen from a locked control', async ({ page }) => {
  await openFeedSettings(page, 'Harbor Post');

  await pressButton(page, /^Add a rule/);

  await expect(page.getByRole('heading', { name: 'More from every feed' })).toBeVisible();
});

test.describe('with PRO', () => {
  test.beforeEach(async ({ page }) => {
    await unlockPro(page);
    await openFeedSettings(page, 'Harbor Post');
  });

  test('previews the matches of a pattern', async ({ page }) => {
    await pressButton(page, /^Add a rule/);
    await openTab(page, 'Regex');

    await page.getByRole('textbox').fill('^(ferry|station) ');

    await expect(page.getByText('Matches 2 of 4 stories')).toBeVisible();
  });

  test('removes the matches of a hide rule from Home', async ({ page }) => {
    await addTitleRule(page, 'night trains', 'Hide');

    await pressButton(page, 'Back');
    await openTab(page, 'Home');
    await expect(getArticleRow(page, TITLES.soilSamples)).toBeVisible();
    await expect(getArticleRow(page, TITLES.nightTrains)).toBeHidden();
  });

  test('shows hidden articles again when their rule is deleted', async ({ page }) => {
    await addTitleRule(page, 'night trains', 'Hide');

    await pressButton(page, /^Delete rule/);

    await pressButton(page, 'Back');
    await openTab(page, 'Home');
    await expect(getArticleRow(page, TITLES.nightTrains)).toBeVisible();
  });

  test('starts offline saving when its switch is turned on', async ({ page }) => {
    await page.getByRole('switch', { name: 'Save for offline' }).click();

    await expect(page.getByText('4 stories ready offline')).toBeVisible();
  });
});
