import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { addresses } from './e2e/support/addresses';
import { VIEWPORTS } from './e2e/support/viewports';

/** The headless shell is preferred because it starts faster. */
const FIND_CHROMIUM_COMMAND = 'command -v chromium-headless-shell || command -v chromium';
const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync(FIND_CHROMIUM_COMMAND, { encoding: 'utf8' }).trim();

const CHROMIUM_FLAGS = [
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-sync',
  // The flows contact loopback only, whatever URL the content holds.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

/** Hermes is an interpreter. `--jitless` would also disable the WebAssembly that SQLite needs. */
const INTERPRETER_FLAG = '--js-flags=--no-sparkplug --no-maglev --no-turbofan';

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
    launchOptions: { executablePath: chromiumPath, args: CHROMIUM_FLAGS },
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
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      workers: 1,
      timeout: 600_000,
      use: {
        actionTimeout: 300_000,
        launchOptions: {
          executablePath: chromiumPath,
          args: [...CHROMIUM_FLAGS, INTERPRETER_FLAG],
        },
      },
    },
  ],
});
