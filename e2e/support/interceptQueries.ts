import type { Page } from '@playwright/test';

const pagesWithFailingQueries = new WeakSet<Page>();

/** Whether `message` is the app's log of a failure that `interceptQueries` caused. */
export function isInjectedQueryFailure(page: Page, message: string) {
  return pagesWithFailingQueries.has(page) && message.includes('Failed query');
}

/**
 * Makes each later statement that contains `sqlFragment` fail with `errorMessage` or, without one,
 * never finish. It intercepts the messages to dev/public/sqliteWorker.mjs, and the latest call wins.
 */
export async function interceptQueries(page: Page, sqlFragment: string, errorMessage?: string) {
  if (errorMessage) pagesWithFailingQueries.add(page);
  await page.evaluate(
    (fault) => {
      Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
        apply(postMessage, worker, [request, ports]) {
          const isMatch = String(request.operands[0]).includes(fault.sqlFragment);
          if (!isMatch) postMessage.call(worker, request, ports);
          else if (fault.errorMessage) ports[0].postMessage({ errorMessage: fault.errorMessage });
        },
      });
    },
    { sqlFragment, errorMessage },
  );
}
