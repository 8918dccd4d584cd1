import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { launchApp, openTab, pressButton } from '../support/navigation';
import { startTrial, unlockPro } from '../support/pro';
import { openArticle } from '../support/reader';
import {
  addApiKey,
  generateSavedSummary,
  launchWithApiKey,
  openSummaries,
  routeLongModelList,
  saveApiKey,
} from '../support/summaries';
import { VARIANTS } from '../support/variants';

test('Summaries, locked and without a key', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openSummaries(page);
  await captureScreen(page, 'summaries-locked');
  await pressButton(page, 'Back');
  await unlockPro(page);
  await openTab(page, 'Home');
  await openSummaries(page);
  await captureScreen(page, 'summaries-no-key');
});

test('AI keys', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^AI keys/);
  await saveApiKey(page, 'Anthropic', 'earshot-valid');
  await saveApiKey(page, 'Gemini', 'earshot-rejected');
  await expect(page.getByText('Key rejected')).toBeVisible();
  await captureScreen(page, 'ai-keys');
  await pressButton(page, /Groq Add a key/);
  await pressButton(page, 'Save');
  await captureScreen(page, 'ai-keys-invalid');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Remove Gemini key');
  await captureScreen(page, 'ai-keys-remove');
});

test('the choices for a summary', async ({ page }) => {
  await routeLongModelList(page);
  await launchWithApiKey(page, 'earshot-valid', 'Anthropic');
  await openSummaries(page);
  await pressButton(page, /^Provider/);
  await captureScreen(page, 'summaries-providers');
  await page.getByRole('radio', { checked: true }).click();
  await pressButton(page, /^Model/);
  await captureScreen(page, 'summaries-models');
  await page.getByRole('radio', { checked: true }).click();
  await pressButton(page, /^Last 7 days/);
  await page.getByRole('checkbox', { name: 'Harbor Post' }).click();
  await captureScreen(page, 'summaries-sources');
});

for (const { name, theme, viewport } of VARIANTS) {
  test(`a summary, and the list, ${name}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await launchApp(page, { settings: { theme } });
    await launchWithApiKey(page, 'earshot-valid', 'Anthropic');
    await openArticle(page);
    await pressButton(page, 'Summarize');
    await generateSavedSummary(page);
    await page.goto('/');
    await openSummaries(page);
    await pressButton(page, 'Generate');
    await page
      .getByText(/^Field Notes reports/)
      .first()
      .click();
    await captureScreen(page, `${name}/summary`);
    await pressButton(page, 'Back');
    await captureScreen(page, `${name}/summaries-list`);
  });
}

test('Summaries after PRO expires', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, { scenario: 'sample' });
  await startTrial(page);
  await addApiKey(page, 'Mistral', 'earshot-valid');
  await openSummaries(page);
  await generateSavedSummary(page);
  await page.clock.fastForward('08:01:00');
  await captureScreen(page, 'summaries-expired');
  await pressButton(page, /^Delete Your week/);
  await captureScreen(page, 'summaries-delete');
});

test('Summaries with no articles', async ({ page }) => {
  await launchApp(page);
  await unlockPro(page);
  await addApiKey(page, 'Mistral', 'earshot-valid');
  await openSummaries(page);
  await captureScreen(page, 'summaries-no-stories');
});

test('Summaries, offline, failed and generating', async ({ page, context }) => {
  await launchWithApiKey(page, 'earshot-no-credit');
  await openArticle(page);
  await pressButton(page, 'Summarize');
  await context.setOffline(true);
  await captureScreen(page, 'summaries-offline');
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: /^Model/ })).toBeEnabled();
  await pressButton(page, 'Generate');
  await expect(page.getByText('Out of credit')).toBeVisible();
  await captureScreen(page, 'summaries-failed');
  await page.route('**/summarize', () => {});
  await pressButton(page, 'Generate');
  await captureScreen(page, 'summaries-generating');
});
