import { captureScreen } from '../support/captureScreen';
import {
  CAR_VIEWPORT,
  getBrowseRow,
  getNowPlaying,
  launchCarDisplay,
  submitSpokenRequest,
} from '../support/carDisplay';
import { expect, test } from '../support/fixtures';
import { openTab, pressButton } from '../support/navigation';

test.use({ viewport: CAR_VIEWPORT });

test('car display with a library', async ({ page }) => {
  await launchCarDisplay(page, { scenario: 'sample' });
  await captureScreen(page, 'car-feeds');

  await getBrowseRow(page, 'All sources').click();
  await getBrowseRow(page, 'Play all').click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'car-stories');

  await pressButton(page, 'Back');
  await openTab(page, 'Folders');
  await captureScreen(page, 'car-folders');
  await openTab(page, 'Playlist');
  await captureScreen(page, 'car-playlist');

  await openTab(page, 'Podcasts');
  await getBrowseRow(page, 'Slow Science').click();
  await getBrowseRow(page, 'How to weigh a glacier').click();
  await expect(getNowPlaying(page)).toContainText('How to weigh a glacier');
  await pressButton(page, 'Forward 15 seconds');
  await captureScreen(page, 'car-episodes');
});

test('car display with an empty library', async ({ page }) => {
  await launchCarDisplay(page);
  await openTab(page, 'Playlist');
  await submitSpokenRequest(page, 'news from Harbor Post');
  await captureScreen(page, 'car-empty');
});
