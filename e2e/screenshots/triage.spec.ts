import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openHeadlinesPlayer, playHeadlines, pressHeadsetButton } from '../support/headlines';
import { launchApp, openTab, pressButton } from '../support/navigation';
import { VARIANTS } from '../support/variants';

for (const { name, theme, viewport } of VARIANTS.filter((variant) => variant.name !== 'amoled')) {
  test.describe(name, () => {
    test.use({ viewport });

    test('the Play menu, the commute and the headlines', async ({ page }) => {
      test.slow();
      const settings = { theme, commuteMinutes: 20, commuteEndsWithEpisode: true };
      await launchApp(page, { scenario: 'sample', settings });
      await pressButton(page, 'More ways to play');
      await captureScreen(page, `${name}/play-menu`);

      await page.getByRole('menuitem', { name: 'Fill my commute' }).click();
      const sheet = page.getByRole('dialog', { name: 'Fill my commute' });
      await expect(sheet.getByRole('status')).toContainText('not downloaded');
      await captureScreen(page, `${name}/commute`);
      await sheet.getByRole('switch').click();
      await sheet.getByRole('radio', { name: 'Saved' }).click();
      await captureScreen(page, `${name}/commute-saved`);
      await pressButton(page, 'Close');

      await playHeadlines(page);
      await pressHeadsetButton(page, 'Pause');
      await openHeadlinesPlayer(page);
      for (let count = 0; count < 4; count += 1) await pressHeadsetButton(page, 'Next');
      await captureScreen(page, `${name}/headlines`);
      for (let count = 0; count < 17; count += 1) await pressHeadsetButton(page, 'Next');
      await captureScreen(page, `${name}/headlines-end`);
      await pressHeadsetButton(page, 'Next');
      await captureScreen(page, `${name}/headlines-offer`);
    });
  });
}

test('a commute with nothing to plan', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Playlist');
  await pressButton(page, 'Fill my commute');
  await captureScreen(page, 'commute-empty');
  await page.context().setOffline(true);
  await captureScreen(page, 'commute-offline');
});
