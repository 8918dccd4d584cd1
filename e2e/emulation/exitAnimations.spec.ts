import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { chooseMenuItem, pressButton } from '../support/navigation';

/** Returns the text that `overlay` still shows when `closeOverlay` hides it from screen readers. */
async function getClosingText(overlay: Locator, closeOverlay: () => Promise<void>) {
  const observation = await overlay.evaluateHandle((element) => ({
    text: new Promise((resolve) => {
      const observer = new MutationObserver(() => resolve(element.textContent));
      observer.observe(element, { attributeFilter: ['aria-hidden'] });
    }),
  }));
  await closeOverlay();
  return observation.evaluate(({ text }) => text);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?scenario=sample');
  await page.getByRole('button', { name: 'Play all' }).waitFor({ timeout: 60_000 });
});

test('a cancelled dialog stays for its exit animation', async ({ page }) => {
  await chooseMenuItem(page, 'More options', 'Import story by URL');
  const dialog = page.getByRole('dialog', { includeHidden: true });

  const closingText = await getClosingText(dialog, () => pressButton(page, 'Cancel'));

  expect(closingText).toContain('Cancel');
  await expect(dialog).toHaveCount(0);
});

test('a sheet closed by a choice stays for its exit animation', async ({ page }) => {
  await pressButton(page, 'Folder');
  const sheet = page.getByRole('dialog', { includeHidden: true });

  const closingText = await getClosingText(sheet, () => sheet.getByText('Science').click());

  expect(closingText).toContain('Science');
  await expect(sheet).toHaveCount(0);
});

test('a toast closed by its action stays for its exit animation', async ({ page }) => {
  await chooseMenuItem(page, 'More options', 'Mark all read');
  const toast = page.getByRole('alert', { includeHidden: true });

  const closingText = await getClosingText(toast, () => pressButton(page, 'Undo'));

  expect(closingText).toContain('Undo');
  await expect(toast).toHaveCount(0);
});
