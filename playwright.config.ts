import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { addresses } from './e2e/support/addresses';
import { VIEWPORTS } from './e2e/support/viewports';

/** The headless shell is preferred because it starts faster. */
const FIND_CHROMIUM_COMMAND = 'command -v chromium-headless-shell || command -v chromium';
const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync(FIND_CHROMIUM_COMMAND, { encoding: 'utf8' }).trim();

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: addresses.appUrl,
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-sync',
        // The flows contact loopback only, whatever URL the content holds.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'phone', testDir: 'e2e/flows' },
    {
      name: 'tablet',
      testDir: 'e2e/flows',
      testMatch: '{addSource,home,onboarding,sources}.spec.ts',
      use: { viewport: VIEWPORTS.tablet },
    },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
