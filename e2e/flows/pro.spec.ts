import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { getArticleRow, TITLES } from '../support/library';
import { launchApp, openTab, pressButton } from '../support/navigation';
import { finishVideo, openProScreen, startTrial } from '../support/pro';

function getBanner(page: Page) {
  return page.getByRole('button', { name: /^Ad Earshot PRO/ });
}

test('unlocks PRO for 8 hours and hides the banner after the video', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, { scenario: 'sample' });
  await getBanner(page).click();
  await page.clock.setSystemTime(new Date().setHours(8, 20, 0));

  await pressButton(page, /^8 hours free/);
  await finishVideo(page);

  await expect(page.getByText('PRO is active')).toBeVisible();
  await expect(page.getByText('Until 16:20 today')).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getArticleRow(page, TITLES.nightTrains)).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
});

test('locks at expiry without a restart', async ({ page }) => {
  await page.clock.install();
  await launchApp(page);
  await startTrial(page);

  await page.clock.fastForward('08:00:00');

  await expect(page.getByText('PRO has ended')).toBeVisible();
});

test('unlocks nothing when the video is closed early', async ({ page }) => {
  await launchApp(page);
  await openProScreen(page);
  await pressButton(page, /^8 hours free/);

  await pressButton(page, 'Close video');

  await pressButton(page, 'Close');
  await expect(page.getByText('Not active')).toBeVisible();
});

test('reports a failed purchase and stays on the free tier', async ({ page }) => {
  await launchApp(page);
  await page.goto('/?billing=failed');
  await openProScreen(page);

  await pressButton(page, 'Unlock forever');

  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  await expect(page.getByText('PRO is active')).toBeHidden();
});

test('keeps a trial after a restart', async ({ page }) => {
  await page.clock.install();
  await launchApp(page);
  await startTrial(page);

  await page.reload();

  await openTab(page, 'Settings');
  await expect(page.getByText('PRO is active')).toBeVisible();
});
