import { expect, test } from '../support/fixtures';
import { getArticleRows, TITLES } from '../support/library';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { openArticle } from '../support/reader';

test('a tag created in the Reader lists its article', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page, TITLES.soilSamples);

  await chooseMenuItem(page, 'Story options', 'Tags');
  await pressButton(page, 'New tag');
  await page.getByRole('textbox').fill('Gardens');
  await pressButton(page, 'Create');

  await expect(page.getByRole('checkbox', { name: 'Gardens' })).toBeChecked();
  await page.reload();
  await openTab(page, 'Sources');
  await pressButton(page, 'Tags');
  await pressButton(page, /^Gardens/);
  await expect(getArticleRows(page)).toHaveText([new RegExp(TITLES.soilSamples)]);
});
