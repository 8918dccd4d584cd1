import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { chooseMenuItem, launchApp, pressButton } from '../support/navigation';
import { getMiniPlayer, waitUntilStationary } from '../support/playback';

async function openCommuteSheet(page: Page) {
  await chooseMenuItem(page, 'More ways to play', 'Fill my commute');
  const sheet = page.getByRole('dialog', { name: 'Fill my commute' });
  const playButton = sheet.getByRole('button', { name: 'Play now' });
  await expect(playButton).toBeInViewport({ ratio: 1 });
  await waitUntilStationary(playButton);
  return sheet;
}

test.beforeEach(({ page }) =>
  launchApp(page, { scenario: 'sample', settings: { commuteMinutes: 15 } }),
);

test('Play now starts the plan without a removed story', async ({ page }) => {
  const sheet = await openCommuteSheet(page);
  await expect(sheet.getByRole('status')).toContainText('ready offline');
  const removeButtons = sheet.getByRole('button', { name: /^Remove / });
  const secondLabel = (await removeButtons.nth(1).getAttribute('aria-label'))!;

  await removeButtons.first().click();
  await expect(removeButtons.first()).toHaveAccessibleName(secondLabel);
  await pressButton(page, 'Play now');

  await expect(getMiniPlayer(page)).toContainText(secondLabel.replace('Remove ', ''));
});

test('remembers its choices after a restart', async ({ page }) => {
  const sheet = await openCommuteSheet(page);
  await pressButton(page, '5 minutes more');
  await sheet.getByRole('radio', { name: 'News' }).click();
  await sheet.getByRole('switch').click();

  await page.reload();
  await openCommuteSheet(page);

  await expect(sheet.getByLabel('20 minutes')).toBeVisible();
  await expect(sheet.getByRole('radio', { name: 'News' })).toBeChecked();
  await expect(sheet.getByRole('status')).toContainText('1 episode');
});

test('closes while the server hangs', async ({ page }) => {
  await page.route('**/extract', () => {});
  const sheet = await openCommuteSheet(page);

  await pressButton(page, 'Close');

  await expect(sheet).toBeHidden();
});
