import { expect, type Page } from '@playwright/test';
import { chooseMenuItem, launchApp, openTab, pressButton } from './navigation';
import { unlockPro } from './pro';

/** Starts and ends on the AI keys screen. */
export async function saveApiKey(page: Page, providerName: string, key: string) {
  await pressButton(page, new RegExp(`${providerName} (Add a key|Key )`));
  await page.getByLabel('API key').fill(key);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Starts on the Settings tab and ends on Home. */
export async function addApiKey(page: Page, providerName: string, key: string) {
  await pressButton(page, /^AI keys/);
  await saveApiKey(page, providerName, key);
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
}

/** Launches the sample library with PRO and one saved key, and ends on Home. */
export async function launchWithApiKey(page: Page, key: string, providerName = 'OpenAI') {
  await launchApp(page, { scenario: 'sample' });
  await unlockPro(page);
  await addApiKey(page, providerName, key);
}

export async function openSummaries(page: Page) {
  await chooseMenuItem(page, 'More options', 'Summaries');
}

/** Starts and ends on the Summaries screen. */
export async function generateSavedSummary(page: Page) {
  await pressButton(page, 'Generate');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Saved', exact: true })).toBeVisible();
}

/** Replaces the provider's models with "Model 1" to "Model 300". */
export async function routeLongModelList(page: Page) {
  const models = Array.from({ length: 300 }, (_, index) => ({
    id: `model-${index + 1}`,
    name: `Model ${index + 1}`,
    maxInputCharacters: 100_000,
  }));
  await page.route('**/models*', (route) => route.fulfill({ json: models }));
}
