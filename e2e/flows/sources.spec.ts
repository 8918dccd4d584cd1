import { expect, test } from '../support/fixtures';
import { getArticleRow, getArticleRows, TITLES } from '../support/library';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';

test.beforeEach(async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openTab(page, 'Sources');
});

test('a tap on a feed shows its articles', async ({ page }) => {
  await page.getByRole('searchbox').fill('kusten');

  await pressButton(page, /^Küstenblatt/);

  await expect(getArticleRows(page)).toHaveText([/Küstenblatt/, /Küstenblatt/]);
});

test('a tap on a feed names it in Home’s header, and keeps the views visible', async ({ page }) => {
  await pressButton(page, /^Northern Ledger/);

  await expect(page.getByRole('heading', { name: 'Northern Ledger' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Unread' })).toBeInViewport({ ratio: 1 });
});

test('moves several feeds to a new folder', async ({ page }) => {
  await page.getByRole('searchbox').fill('ou');
  await chooseMenuItem(page, 'More options', 'Select');
  await page.getByRole('checkbox', { name: 'Valley Courier' }).click();
  await page.getByRole('checkbox', { name: 'Green Hour' }).click();

  await pressButton(page, 'Move selected');
  await pressButton(page, 'New folder');
  await page.getByRole('textbox').fill('Countryside');
  await pressButton(page, 'Create');

  await expect(page.getByRole('button', { expanded: true })).toHaveText([/Countryside/]);
});

test('selecting a folder selects its feeds', async ({ page }) => {
  await chooseMenuItem(page, 'More options', 'Select');

  await page.getByRole('checkbox', { name: 'News 4 sources' }).click();

  await expect(page.getByText('4 selected')).toBeVisible();
});

test('keeps a folder collapsed after a restart', async ({ page }) => {
  await pressButton(page, /^News/);

  await page.reload();

  await openTab(page, 'Sources');
  await expect(page.getByRole('button', { name: /^News/ })).toHaveAttribute(
    'aria-expanded',
    'false',
  );
});

test('marks a folder read from its menu', async ({ page }) => {
  await chooseMenuItem(page, 'Options for News', 'Mark all read');

  await expect(page.getByText('11 stories marked read')).toBeVisible();
});

test('renames a feed in its settings', async ({ page }) => {
  await page.getByRole('searchbox').fill('harbor');
  await chooseMenuItem(page, 'Options for Harbor Post', 'Feed settings');

  await pressButton(page, 'Rename');
  await page.getByRole('textbox').fill('Harbor Times');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Harbor Times/ })).toBeVisible();
});

test('deleting a feed keeps only its saved article', async ({ page }) => {
  await page.getByRole('searchbox').fill('circuit');

  await chooseMenuItem(page, 'Options for Circuit Weekly', 'Delete');
  await pressButton(page, 'Delete');

  await openTab(page, 'Home');
  await expect(page.getByText('Unread 18')).toBeVisible();
});

test('deletes a tag after confirmation', async ({ page }) => {
  await pressButton(page, 'Tags');

  await chooseMenuItem(page, 'Options for Energy', 'Delete');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: /stories$/ })).toHaveText([/Transport/, /Weekend/]);
});

test('Mark all read on a filtered folder leaves its hidden feeds unread', async ({ page }) => {
  await page.getByRole('searchbox').fill('Northern');

  await chooseMenuItem(page, 'Options for News', 'Mark all read');

  await openTab(page, 'Home');
  await expect(getArticleRow(page, TITLES.observatory)).toHaveAccessibleName(/, read/);
  await expect(getArticleRow(page, TITLES.nightTrains)).toHaveAccessibleName(/, unread/);
});

test('a feed that is kept off Home opens from Sources', async ({ page }) => {
  await chooseMenuItem(page, 'Options for Harbor Post', 'Feed settings');
  await page.getByRole('switch', { name: 'Show on Home' }).click();
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await getArticleRow(page, TITLES.soilSamples).waitFor();
  await expect(getArticleRow(page, TITLES.nightTrains)).toBeHidden();

  await openTab(page, 'Sources');
  await pressButton(page, /^Harbor Post/);

  await expect(getArticleRow(page, TITLES.nightTrains)).toBeVisible();
});
