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
