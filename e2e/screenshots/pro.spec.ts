import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { launchApp, openTab, pressButton } from '../support/navigation';
import { addTitleRule, openFeedSettings, openProScreen, startTrial } from '../support/pro';

test.beforeEach(({ page }) => page.clock.install());

test('PRO screen', async ({ page }) => {
  await launchApp(page);
  await page.goto('/?billing=production');
  await openProScreen(page);
  await captureScreen(page, 'pro-without-store');
  await page.goto('/?billing=failed');
  await openProScreen(page);
  await captureScreen(page, 'pro-free');
  await pressButton(page, 'Unlock forever');
  await captureScreen(page, 'pro-purchase-failed');
  await page.goto('/');
  await startTrial(page);
  await pressButton(page, /^PRO is active/);
  await captureScreen(page, 'pro-trial');
  await page.getByRole('radio', { name: /^Month/ }).click();
  await captureScreen(page, 'pro-month-during-trial');
  await page.getByRole('radio', { name: /^Forever/ }).click();
  await page.clock.fastForward('08:00:00');
  await captureScreen(page, 'pro-expired');
  await pressButton(page, 'Unlock forever');
  await captureScreen(page, 'pro-forever');
});

test('PRO tour', async ({ page }) => {
  await launchApp(page);
  await openProScreen(page);
  await pressButton(page, /^8 hours free/);
  const lastResultsByScene = {
    summaries: 'The final goes to a replay',
    translation: 'From Spanish',
    filters: 'Marked read',
    offline: 'Full text and 6 pictures',
  };
  for (const [sceneName, lastResult] of Object.entries(lastResultsByScene)) {
    await page.waitForFunction((text) => document.body.textContent.includes(text), lastResult);
    await page.getByLabel('Pause video').dispatchEvent('click');
    await captureScreen(page, `pro-tour-${sceneName}`);
    await pressButton(page, 'Resume video');
  }
});

test('notification settings', async ({ page }) => {
  await launchApp(page);
  await page.goto('/?notifications=denied');
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'New stories' }).click();
  await page.getByText('Quiet hours').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notifications-denied');
  await pressButton(page, 'Open settings');
  await captureScreen(page, 'settings-notifications-on');
  await pressButton(page, /^Quiet hours/);
  await captureScreen(page, 'quiet-hours');
  await page.getByRole('switch', { name: 'Pause notifications' }).click();
  await captureScreen(page, 'quiet-hours-off');
});

test('free tier', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await captureScreen(page, 'home-free-tier');
  await openFeedSettings(page, 'Harbor Post');
  await captureScreen(page, 'feed-settings-locked');
});

test('filter rules', async ({ page }) => {
  await launchApp(page, { scenario: 'sample' });
  await startTrial(page);
  await openFeedSettings(page, 'Harbor Post');
  await addTitleRule(page, 'ferry', 'Hide');
  await addTitleRule(page, 'storm', 'Mark read');
  await captureScreen(page, 'feed-settings-pro');
  await pressButton(page, /^Add a rule/);
  await captureScreen(page, 'filter-rule-new');
  await page.getByRole('textbox').fill('Ferry');
  await captureScreen(page, 'filter-rule-duplicate');
  await openTab(page, 'Regex');
  await page.getByRole('textbox').fill('(trains|sleeper');
  await captureScreen(page, 'filter-rule-invalid');
  await page.getByRole('textbox').fill('trains|sleeper');
  await captureScreen(page, 'filter-rule-preview');
  await page.clock.fastForward('08:00:00');
  await captureScreen(page, 'filter-rule-locked');
  await pressButton(page, 'Back');
  await captureScreen(page, 'filter-rule-discard');
  await pressButton(page, 'Discard');
  await page.getByText('Save for offline').scrollIntoViewIfNeeded();
  await captureScreen(page, 'feed-settings-expired');
});
