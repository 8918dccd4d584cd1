import { expect, test as baseTest } from '@playwright/test';
import { isInjectedQueryFailure } from './interceptQueries';
import { restrictServerToLoopback } from './restrictServerToLoopback';

/** Chromium logs this for each failed request, and several flows cause one on purpose. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** Fails a test whose page throws or logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await restrictServerToLoopback(page.context());
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const text = message.text();
      const isExpected =
        text.startsWith(FAILED_REQUEST_PREFIX) || isInjectedQueryFailure(page, text);
      if (message.type() === 'error' && !isExpected) errorMessages.push(text);
    });

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});

export { expect };
