/** Each filled screen in the other themes, on a small phone and on a tablet. */
import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { openPlayer, pressMiniPlayerButton } from '../support/playback';
import { openFeedSettings, openProScreen } from '../support/pro';
import { getSentence, openArticle, SENTENCES } from '../support/reader';
import { VARIANTS } from '../support/variants';

/** The buttons of each tab that push a screen. */
const BUTTONS_BY_TAB = {
  Home: ['Search'],
  Sources: ['Tags', 'Add a source'],
  Podcasts: ['See all', 'Slow Science', 'All categories'],
  Playlist: [],
  Settings: [
    'Voice',
    'Translation',
    'Podcasts',
    'Accounts',
    'AI keys',
    'Backup',
    'Storage',
    'Server',
    'Privacy',
    'Licences',
  ],
};

function formatFileName(...parts: string[]) {
  return parts.join('-').toLowerCase().replaceAll(' ', '-');
}

async function captureAndGoBack(page: Page, name: string) {
  await captureScreen(page, name);
  await pressButton(page, 'Back');
}

for (const { name, theme, viewport } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) => launchApp(page, { scenario: 'sample', settings: { theme } }));

    test('tabs and their screens', async ({ page }) => {
      test.slow();
      await pressButton(page, 'Play all');
      await pressMiniPlayerButton(page, 'Pause');
      for (const [tab, buttonLabels] of Object.entries(BUTTONS_BY_TAB)) {
        await openTab(page, tab);
        await captureScreen(page, `${name}/${formatFileName(tab)}`);
        for (const label of buttonLabels) {
          await page
            .getByRole('button', { name: new RegExp(`^${label}`) })
            .first()
            .click();
          await captureAndGoBack(page, `${name}/${formatFileName(tab, label)}`);
        }
      }
    });

    test('PRO screens', async ({ page }) => {
      await openProScreen(page);
      await captureScreen(page, `${name}/pro`);
      await pressButton(page, 'Unlock forever');
      await pressButton(page, 'Close');
      await openFeedSettings(page, 'Harbor Post');
      await pressButton(page, /^Add a rule/);
      await captureAndGoBack(page, `${name}/filter-rule`);
      await captureAndGoBack(page, `${name}/feed-settings`);
      await openTab(page, 'Home');
      await chooseMenuItem(page, 'More options', 'Summaries');
      await captureScreen(page, `${name}/summaries`);
    });

    test('Reader and Player', async ({ page }) => {
      await openArticle(page);
      await getSentence(page, SENTENCES.second).click();
      await page.getByRole('button', { name: 'Pause', exact: true }).first().click();
      await captureScreen(page, `${name}/reader`);
      await page.reload();
      await openPlayer(page);
      await captureScreen(page, `${name}/player`);
    });
  });
}
