import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { interceptQueries } from '../support/interceptQueries';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';

test.beforeEach(async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openTab(page, 'Sources');
});

test('folders', async ({ page }) => {
  for (const name of [/^Science/, /^News/, /^Podcasts/]) await pressButton(page, name);
  await chooseMenuItem(page, 'More options', 'New folder');
  await page.getByRole('textbox').fill('Long reads for the night train and other slow journeys');
  await pressButton(page, 'Create');
  await captureScreen(page, 'sources-collapsed');
  await pressButton(page, 'Options for News');
  await captureScreen(page, 'sources-folder-menu');
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await captureScreen(page, 'sources-delete-folder');
  await pressButton(page, 'Cancel');
  await chooseMenuItem(page, 'More options', 'Select');
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await captureScreen(page, 'sources-folder-selection');
});

test('feeds', async ({ page }) => {
  await pressButton(page, 'Options for Harbor Post');
  await captureScreen(page, 'sources-feed-menu');
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await captureScreen(page, 'sources-rename');
  await pressButton(page, 'Cancel');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureScreen(page, 'sources-no-match');
});

test('tags', async ({ page }) => {
  await pressButton(page, 'Tags');
  await pressButton(page, 'New tag');
  await page.getByRole('textbox').fill('Things to read on a rainy weekend');
  await pressButton(page, 'Create');
  await captureScreen(page, 'tags-invalid-name');
  await pressButton(page, 'Cancel');
  await chooseMenuItem(page, 'Options for Energy', 'Delete');
  await captureScreen(page, 'tags-delete');
  await interceptQueries(page, 'from "tags" order by', 'disk I/O error');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'tags-failed');
});

test('a failed query', async ({ page }) => {
  await page.getByRole('button', { name: 'Options for Harbor Post' }).waitFor();
  await interceptQueries(page, 'from "folders" order by', 'disk I/O error');
  await chooseMenuItem(page, 'Options for Harbor Post', 'Mark all read');
  await captureScreen(page, 'sources-failed');
});
