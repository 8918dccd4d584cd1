import { expect, test } from '../support/fixtures';
import { TITLES } from '../support/library';
import { launchApp, openTab, pressButton } from '../support/navigation';
import { pressMiniPlayerButton } from '../support/playback';
import { VIEWPORTS } from '../support/viewports';

const TOP_TEXT_BY_TAB = {
  Home: TITLES.soilSamples,
  Sources: 'Science',
  Playlist: 'Up next',
  Settings: 'Appearance',
};

test.use({ viewport: VIEWPORTS.smallPhone });

for (const [tabName, topText] of Object.entries(TOP_TEXT_BY_TAB)) {
  test(`a second press on the ${tabName} tab scrolls to the top`, async ({ page }) => {
    await launchApp(page, { scenario: 'sample' });
    await pressButton(page, 'Play all');
    await pressMiniPlayerButton(page, 'Pause');
    await openTab(page, tabName);
    const topElement = page.getByText(topText, { exact: true });
    await topElement.hover();
    await page.mouse.wheel(0, 600);
    await expect(topElement).not.toBeInViewport();

    await openTab(page, tabName);

    await expect(topElement).toBeInViewport();
  });
}
