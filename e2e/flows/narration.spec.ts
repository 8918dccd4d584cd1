import type { Page } from '@playwright/test';
import { addresses } from '../support/addresses';
import { openAddSource, submitAddress } from '../support/addSource';
import { expect, test } from '../support/fixtures';
import { queueArticles } from '../support/library';
import { pressButton } from '../support/navigation';
import { presetVoicePrefs, recordDeviceSpeech } from '../support/playback';
import { openArticle } from '../support/reader';

const FIRST_TITLE = 'Bridge reopens to cyclists';
const SECOND_TITLE = 'Market moves to the quay';
const SENTENCES = [
  'The old bridge reopened this morning.',
  'Cyclists were the first to cross.',
  'Repairs took nine months, two fewer than planned.',
  'Buses will follow on Monday, once the paint has dried.',
];

/** Plays an article with a caption and a related box. Returns the texts given to the voice. */
async function playShortArticle(page: Page) {
  const spokenTexts = await recordDeviceSpeech(page);
  await presetVoicePrefs(page, { speed: 2, paragraphPauseMs: 3000 });
  await openAddSource(page, 'URL');
  await submitAddress(page, `${addresses.standInUrl}/publishers/daily-brief/feed`);
  await pressButton(page, 'Follow');
  await queueArticles(page, [SECOND_TITLE]);
  await openArticle(page, FIRST_TITLE);
  await expect(page.getByText('Related stories')).toBeAttached();
  await pressButton(page, 'Play');
  return spokenTexts;
}

/** Like a locked Android phone, a locked page is hidden and defers every new timeout. */
async function lockScreen(page: Page) {
  const unlockHandle = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    const deferredTimeouts: Parameters<typeof setTimeout>[] = [];
    const setVisibility = (value: DocumentVisibilityState) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    Object.assign(window, { setTimeout: (...timeout) => -deferredTimeouts.push(timeout) });
    setVisibility('hidden');
    return () => {
      Object.assign(window, { setTimeout });
      deferredTimeouts.forEach((timeout) => setTimeout(...timeout));
      setVisibility('visible');
    };
  });
  return () => unlockHandle.evaluate((unlockScreen) => unlockScreen());
}

test('narration continues while locked, and its sentence is highlighted after', async ({
  page,
}) => {
  const spokenTexts = await playShortArticle(page);

  const unlockScreen = await lockScreen(page);
  await expect.poll(() => spokenTexts, { intervals: [100] }).toContain(SENTENCES.at(-1));
  await unlockScreen();

  await expect(page.getByTestId('spoken-sentence')).toHaveText(SENTENCES.at(-1)!);
});

test('the related box is not spoken, and the next queue item begins', async ({ page }) => {
  const spokenTexts = await playShortArticle(page);

  await expect
    .poll(() => spokenTexts.slice(0, 6), { timeout: 40_000 })
    .toEqual([`Daily Brief. ${FIRST_TITLE}`, ...SENTENCES, `Daily Brief. ${SECOND_TITLE}`]);
});
