import { launchOnboarding } from '../support/addSource';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/navigation';

for (const choice of ['Search sites', 'Import OPML', 'Connect service']) {
  test(`goes back from "${choice}" to Home`, async ({ page }) => {
    await launchOnboarding(page);
    await pressButton(page, new RegExp(`^${choice}`));

    await pressButton(page, 'Back');

    await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  });
}

test('does not show Onboarding again after it is skipped', async ({ page }) => {
  await launchOnboarding(page);
  await pressButton(page, 'Skip for now');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('plays the headlines after three presses', async ({ page }) => {
  await launchOnboarding(page);

  await pressButton(page, /^Search sites/);
  await page.getByRole('checkbox', { name: 'Science', exact: true }).click();
  await pressButton(page, 'Follow 3 and listen');

  await expect(page.getByRole('button', { name: 'Pause' }).first()).toBeVisible();
});

test('shows the topics once the connection returns', async ({ page, context }) => {
  await launchOnboarding(page);
  await context.setOffline(true);
  await pressButton(page, /^Search sites/);
  await page.getByText('Connect to find new sources.').first().waitFor();

  await context.setOffline(false);

  await expect(page.getByRole('checkbox', { name: 'Science', exact: true })).toBeVisible();
});

test('offers Add by URL instead of topics while the server is down', async ({ page }) => {
  await page.route(/\/catalog\//, (route) => route.abort());
  await launchOnboarding(page);
  await pressButton(page, /^Search sites/);

  await pressButton(page, 'Add by URL');

  await expect(page.getByRole('button', { name: 'Find feed' })).toBeVisible();
});
