import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { defineConfig, type LaunchOptions } from '@playwright/test';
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

/** A page lives for seconds, in which the optimizing compilers cost more CPU time than they save. */
const BASELINE_COMPILER_FLAG =
  '--js-flags=--no-maglev --no-turbofan --no-wasm-dynamic-tiering --no-wasm-tier-up';

/** Hermes is an interpreter. `--jitless` would also disable the WebAssembly that SQLite needs. */
const INTERPRETER_FLAG = '--js-flags=--no-sparkplug --no-maglev --no-turbofan';

function createLaunchOptions(...flags: string[]): LaunchOptions {
  return { executablePath: chromiumPath, args: [...CHROMIUM_FLAGS, ...flags] };
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a flow that passes only on a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  // All workers share one server process and one stand-in process.
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: addresses.appUrl,
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: createLaunchOptions(BASELINE_COMPILER_FLAG),
  },
  projects: [
    // Playwright waits out every animation. The projects `tablet` and `emulation` keep them.
    { name: 'phone', testDir: 'e2e/flows', use: { reducedMotion: 'reduce' } },
    {
      name: 'tablet',
      testDir: 'e2e/flows',
      testMatch:
        '{addSource,home,onboarding,readerStates,readingOn,readingPosition,sources}.spec.ts',
      use: { viewport: VIEWPORTS.tablet },
    },
    {
      name: 'emulation',
      testDir: 'e2e/emulation',
      use: {
        baseURL: addresses.appUrl.replace('localhost', '127.0.0.1'),
        hasTouch: true,
        isMobile: true,
        launchOptions: createLaunchOptions(BASELINE_COMPILER_FLAG, '--disable-web-security'),
      },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
    },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      workers: 1,
      timeout: 600_000,
      use: {
        actionTimeout: 300_000,
        launchOptions: createLaunchOptions(INTERPRETER_FLAG),
      },
    },
  ],
});
