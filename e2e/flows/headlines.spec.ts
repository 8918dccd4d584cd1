import type { Locator } from '@playwright/test';
import {
  CAR_VIEWPORT,
  getBrowseRow,
  getNowPlaying,
  launchCarDisplay,
  submitSpokenRequest,
} from '../support/carDisplay';
import { expect, test } from '../support/fixtures';
import { openHeadlinesPlayer, playHeadlines, pressHeadsetButton } from '../support/headlines';
import { TITLES } from '../support/library';
import { launchApp, openTab, pressButton } from '../support/navigation';

type ButtonPresser = (name: Parameters<typeof pressHeadsetButton>[1]) => Promise<void>;

const HEADLINE_COUNT = 20;
const CHOSEN_NUMBERS = [2, 11];

/**
 * Starts the articles of `CHOSEN_NUMBERS` and passes the others. The run is paused between presses,
 * so that it advances only on a command.
 */
async function triageHeadlines(display: Locator, press: ButtonPresser) {
  await press('Pause');
  await press('Next');
  for (let number = 1; number <= HEADLINE_COUNT; number += 1) {
    await expect(display).toContainText(` ${number} of ${HEADLINE_COUNT}`);
    if (CHOSEN_NUMBERS.includes(number)) {
      await press('Previous');
      await expect(display).not.toContainText(` of ${HEADLINE_COUNT}`);
      await press('Pause');
    }
    await press('Next');
  }
  await press('Play');
}

test.describe('on the phone', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { scenario: 'sample' });
    await playHeadlines(page);
    await pressHeadsetButton(page, 'Pause');
  });

  test('a headset triages 20 headlines, and the passed ones can be marked read', async ({
    page,
  }) => {
    const player = await openHeadlinesPlayer(page);
    await pressHeadsetButton(page, 'Play');

    await triageHeadlines(player, (name) => pressHeadsetButton(page, name));
    await player.waitFor({ state: 'detached' });
    await pressButton(page, 'Mark read');

    // Two stories were played, and two of the sample are saved.
    await expect(page.getByRole('alert')).toHaveText('16 stories marked readUndo');
  });

  test('Hear it now plays the story, with the headlines next', async ({ page }) => {
    const player = await openHeadlinesPlayer(page);

    await pressButton(page, 'Hear it now');

    await expect(player.getByRole('button', { name: /^Up next/i })).toContainText('Headlines');
    await expect(player).toContainText(TITLES.nightTrains);
  });

  test('Add to Playlist queues the story after the headlines', async ({ page }) => {
    await openHeadlinesPlayer(page);

    await pressButton(page, 'Add to Playlist');
    await pressButton(page, 'Close Player');

    await openTab(page, 'Playlist');
    await expect(page.getByTestId('queue-entry-queued')).toContainText(TITLES.nightTrains);
  });
});

test.describe('in the car', () => {
  test.use({ viewport: CAR_VIEWPORT });

  test('the transport buttons triage 20 headlines, and the passed ones stay unread', async ({
    page,
  }) => {
    await launchCarDisplay(page, { scenario: 'sample' });
    await submitSpokenRequest(page, 'the headlines');
    await expect(getNowPlaying(page)).toContainText('20 stories');

    await triageHeadlines(getNowPlaying(page), (name) => pressButton(page, name));

    await expect(getBrowseRow(page, 'All sources')).toContainText('18 unread stories');
  });
});
