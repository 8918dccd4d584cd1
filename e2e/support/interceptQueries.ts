import type { Page } from '@playwright/test';

/**
 * Makes each later statement that contains `sqlFragment` fail with `errorMessage` or, without one,
 * never finish. It intercepts the messages to dev/public/sqliteWorker.mjs, and the latest call wins.
 */
export async function interceptQueries(page: Page, sqlFragment: string, errorMessage?: string) {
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
