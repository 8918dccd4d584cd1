import { expect, test } from '../support/fixtures';
import { longPressElement } from '../support/gestures';
import { TITLES } from '../support/library';
import { chooseMenuItem, launchApp, openTab, pressButton } from '../support/navigation';
import { ONLINE_VOICE_PREFS, presetVoicePrefs } from '../support/playback';
import { startTrial } from '../support/pro';
import { getSentence, openArticle, SENTENCES } from '../support/reader';
import {
  addApiKey,
  generateSavedSummary,
  launchWithApiKey,
  openSummaries,
  routeLongModelList,
  saveApiKey,
} from '../support/summaries';

const FAILURES = [
  { providerName: 'OpenAI', key: 'earshot-rejected', message: 'Key rejected' },
  { providerName: 'Gemini', key: 'earshot-rejected', message: 'Key rejected' },
  { providerName: 'Anthropic', key: 'earshot-rate-limited', message: 'Rate limited, try later' },
];

for (const { providerName, key, message } of FAILURES) {
  test(`“${message}” from ${providerName} is shown and nothing is saved`, async ({ page }) => {
    await launchWithApiKey(page, key, providerName);
    await openArticle(page);
    await pressButton(page, 'Summarize');

    await pressButton(page, 'Generate');

    await expect(page.getByText(message, { exact: true })).toBeVisible();
    await expect(page.getByText('No summaries yet')).toBeVisible();
  });
}

test('a summary is read aloud with its source named', async ({ page }) => {
  await presetVoicePrefs(page, ONLINE_VOICE_PREFS);
  await launchWithApiKey(page, 'earshot-valid');
  await openArticle(page);
  await pressButton(page, 'Summarize');
  await pressButton(page, 'Generate');
  const speechRequest = page.waitForRequest((request) =>
    Boolean(request.postData()?.includes('Harbor Post reports')),
  );

  await pressButton(page, 'Play');

  expect((await speechRequest).url()).toContain('/speech');
  const progressBar = page.getByRole('progressbar', { name: 'Listening progress' });
  await expect(progressBar).toHaveAttribute('aria-valuenow', /[1-9]/);
});

test('a summary covers each article selected on Home', async ({ page }) => {
  await launchWithApiKey(page, 'earshot-valid');
  await chooseMenuItem(page, 'More options', 'Select');
  await page.getByText(TITLES.nightTrains).first().click();
  await page.getByText(TITLES.soilSamples).first().click();

  await pressButton(page, 'Summarize selected');
  await pressButton(page, 'Generate');

  await expect(getSentence(page, `Harbor Post reports: ${TITLES.nightTrains}.`)).toBeVisible();
  await expect(getSentence(page, `Field Notes reports: ${TITLES.soilSamples}.`)).toBeVisible();
});

test('a summary of a passage sends only that passage', async ({ page }) => {
  await launchWithApiKey(page, 'earshot-valid');
  await openArticle(page);
  await longPressElement(getSentence(page, SENTENCES.first));
  await pressButton(page, 'Summarize');
  const request = page.waitForRequest('**/summarize');

  await pressButton(page, 'Generate');

  expect((await request).postDataJSON().text).not.toContain(SENTENCES.nextParagraph);
  await expect(page.getByRole('heading', { name: `From “${TITLES.nightTrains}”` })).toBeVisible();
});

test('a summary that finishes after the user has left opens from a toast', async ({ page }) => {
  await launchWithApiKey(page, 'earshot-valid');
  await openSummaries(page);
  await page.route('**/summarize', async (route) => {
    await pressButton(page, 'Back');
    await route.continue();
  });
  await pressButton(page, 'Generate');

  await page.getByRole('alert').getByText('Open').click();

  await expect(page.getByRole('heading', { name: /^Your week to/ })).toBeVisible();
});

test('the chosen model survives a reload', async ({ page }) => {
  await launchWithApiKey(page, 'earshot-valid');
  await openSummaries(page);
  await pressButton(page, /^Model/);
  const modelName = await page.getByRole('radio').last().innerText();
  await page.getByRole('radio').last().click();

  await page.goto('/');
  await openSummaries(page);

  await expect(page.getByRole('button', { name: /^Model/ })).toContainText(modelName);
});

test('a saved summary stays readable after PRO expires', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, { scenario: 'sample' });
  await startTrial(page);
  await openTab(page, 'Home');
  await openSummaries(page);
  await pressButton(page, 'Add a key in Settings');
  await saveApiKey(page, 'Mistral', 'earshot-valid');
  await pressButton(page, 'Back');
  await generateSavedSummary(page);

  await page.clock.fastForward('08:01:00');
  await expect(page.getByText('Summarize with AI')).toBeVisible();
  await pressButton(page, /^Your week to/);

  await expect(getSentence(page, `Harbor Post reports: ${TITLES.nightTrains}.`)).toBeVisible();
});

test('a deleted summary leaves the list', async ({ page }) => {
  await launchWithApiKey(page, 'earshot-valid');
  await openSummaries(page);
  await generateSavedSummary(page);

  await pressButton(page, /^Delete Your week/);
  await pressButton(page, 'Delete');

  await expect(page.getByText('No summaries yet')).toBeVisible();
});

test('a long list of models can be filtered', async ({ page }) => {
  await routeLongModelList(page);
  await launchWithApiKey(page, 'earshot-valid');
  await openSummaries(page);
  await pressButton(page, /^Model/);

  await page.getByRole('searchbox').fill('250 MODEL');

  await expect(page.getByRole('radio')).toHaveText(['Model 250']);
});

test('looking at a provider with no key keeps the chosen one', async ({ page }) => {
  await launchWithApiKey(page, 'earshot-valid');
  await openTab(page, 'Settings');
  await addApiKey(page, 'Mistral', 'earshot-valid');
  await openSummaries(page);
  await pressButton(page, /^Provider/);
  await page.getByRole('radio', { name: /^Mistral/ }).click();

  await pressButton(page, /^Provider/);
  await page.getByRole('radio', { name: /^Groq/ }).click();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Provider/ })).toContainText('Mistral');
});

test('Summarize has the PRO badge and opens PRO on the free tier', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await openArticle(page);

  await pressButton(page, 'Summarize, PRO');

  await expect(page.getByRole('button', { name: 'Unlock forever' })).toBeVisible();
});
