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

test.beforeEach(({ page }) => launchCarDisplay(page, { scenario: 'sample' }));

test.describe('after Play all in a feed', () => {
  test.beforeEach(async ({ page }) => {
    await getBrowseRow(page, 'Harbor Post').click();
    await getBrowseRow(page, 'Play all').click();
    await expect(page.getByRole('timer')).not.toHaveText('0:00');
    await pressButton(page, 'Pause');
  });

  test('a skipped article leaves the list', async ({ page }) => {
    await pressButton(page, 'Next');

    await expect(getBrowseRow(page, 'Night trains return')).toBeHidden();
  });

  test('Previous returns to a skipped article', async ({ page }) => {
    await pressButton(page, 'Next');
    await getNowPlaying(page).getByText('Ferry fares frozen').waitFor();

    await pressButton(page, 'Previous');

    await expect(getNowPlaying(page)).toContainText('Night trains return');
  });

  test('the speed button shows the next speed', async ({ page }) => {
    await pressButton(page, /^Speed/);

    await expect(getNowPlaying(page)).toContainText('1.2×');
  });
});

test('lists an article that was saved while driving', async ({ page }) => {
  await getBrowseRow(page, 'Saved').click();
  await submitSpokenRequest(page, 'news from harbour post');

  await pressButton(page, 'Save');

  await expect(getBrowseRow(page, 'Night trains return')).toBeVisible();
});

test('returns to the articles after a requested podcast ends', async ({ page }) => {
  await submitSpokenRequest(page, 'Field Notes');
  await expect(getNowPlaying(page)).toContainText('What a decade of soil samples');
  await openTab(page, 'Playlist');

  await submitSpokenRequest(page, 'play the podcast Morning Tide');

  await expect(getNowPlaying(page)).toContainText('The six-second forecast');
  await expect(getNowPlaying(page)).toContainText('What a decade of soil samples');
  await expect(getBrowseRow(page, 'The six-second forecast')).toBeHidden();
});
