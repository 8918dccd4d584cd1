import { HARBOR_POST_URL, openAddSource, submitAddress } from '../support/addSource';
import { expect, test } from '../support/fixtures';
import { getArticleRow, TITLES } from '../support/library';
import { launchApp, openTab, pressButton } from '../support/navigation';

test('disables the switch until a denied permission is granted', async ({ page }) => {
  await launchApp(page);
  await page.goto('/?notifications=denied');
  await openTab(page, 'Settings');
  const notificationSwitch = page.getByRole('switch', { name: 'New stories' });

  await notificationSwitch.click();
  await expect(notificationSwitch).toBeDisabled();
  await pressButton(page, 'Open settings');

  await expect(notificationSwitch).toBeChecked();
});

test('shows the chosen quiet hours in Settings', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Quiet hours/);

  await page.getByLabel('From').fill('23:00');
  await page.getByLabel('Until').fill('07:30');
  await pressButton(page, 'Done');

  await expect(page.getByText('23:00 to 07:30')).toBeVisible();
});

test("opens a feed's articles when a tap on its notification launches the app", async ({
  page,
}) => {
  await openAddSource(page, 'URL');
  await submitAddress(page, HARBOR_POST_URL);
  await pressButton(page, 'Follow');
  await getArticleRow(page, TITLES.nightTrains).waitFor();

  await page.goto('/?tappedFeedId=1');

  await expect(page.getByRole('button', { name: 'Source: Harbor Post' })).toBeVisible();
  await expect(getArticleRow(page, TITLES.nightTrains)).toBeVisible();
});
