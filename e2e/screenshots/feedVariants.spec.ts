/** The screens of a first run in the other themes, on a small phone and on a tablet. */
import { fillAccountForm, getStatus, submitForm } from '../support/accounts';
import { chooseFile } from '../support/addSource';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { openFeedSettings } from '../support/pro';
import { VARIANTS } from '../support/variants';

for (const { name, theme, viewport } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) =>
      launchApp(page, { settings: { theme, hasCompletedOnboarding: false } }),
    );

    test('adding sources', async ({ page }) => {
      await captureScreen(page, `${name}/onboarding`);
      await pressButton(page, /^Search sites/);
      await pressButton(page, /^Harbor Post/);
      await page.getByText('Latest stories').waitFor();
      await captureScreen(page, `${name}/feed-preview`);
      await pressButton(page, 'Follow');
      await page.getByText('Following', { exact: true }).waitFor();
      await page.reload();
      await openTab(page, 'Sources');
      await pressButton(page, /^Add a source/);
      await openTab(page, 'OPML');
      await chooseFile(page, '/opml/one-invalid.opml');
      await captureScreen(page, `${name}/opml-preview`);
      await pressButton(page, 'Back');
      await openTab(page, 'Home');
      await page.route('**/proxy?*', (route) => route.abort());
      await chooseMenuItem(page, 'More options', 'Refresh');
      await openFeedSettings(page, 'Harbor Post');
      await captureScreen(page, `${name}/feed-settings-failed`);
    });

    test('connecting an account', async ({ page }) => {
      await pressButton(page, /^Connect service/);
      await fillAccountForm(page, 'Fever');
      await captureScreen(page, `${name}/account-form`);
      await submitForm(page, 'Connect');
      await getStatus(page, 'Synced just now').waitFor();
      await captureScreen(page, `${name}/accounts`);
    });
  });
}
