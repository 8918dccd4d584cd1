import { addresses } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { chooseMenuItem, launchApp, pressButton } from '../support/navigation';
import { EXTRACT_ROUTE, importArticle } from '../support/reader';

test('Import an article', async ({ page, context }) => {
  const publisherUrl = `${addresses.standInUrl}/publishers/harbor-post`;
  const field = page.getByRole('textbox', { name: 'Story URL' });
  await launchApp(page);
  await chooseMenuItem(page, 'More options', 'Import story by URL');
  await captureScreen(page, 'import-article');

  await field.fill(`${publisherUrl}/icon.png`);
  await pressButton(page, 'Import');
  await expect(page.getByText('The link is to a file')).toBeVisible();
  await captureScreen(page, 'import-article-failed');

  await context.setOffline(true);
  await field.fill(`${publisherUrl}/stories/ferry-fares-frozen`);
  await pressButton(page, 'Import');
  await expect(page.getByText('Full text unavailable')).toBeVisible();
  await captureScreen(page, 'import-article-offline');

  await chooseMenuItem(page, 'Story options', 'Delete story');
  await captureScreen(page, 'import-article-deletion');
});

test('an import in progress', async ({ page }) => {
  await page.route(EXTRACT_ROUTE, () => {});
  await launchApp(page);
  await importArticle(page, 'https://harborpost.example/story');
  await captureScreen(page, 'import-article-loading');
});
