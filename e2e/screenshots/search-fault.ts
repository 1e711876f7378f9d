import type { Page } from '@playwright/test';

/**
 * Intercepts the first statement of each chat search on its way to the preview's SQLite worker.
 * Searches wait until `failSearches`, and then fail until `restoreSearches`.
 */
export async function suspendSearches(page: Page) {
  const faultHandle = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const failure = Promise.withResolvers<void>();
    Worker.prototype.postMessage = function (message) {
      if (!message.data?.source?.includes('search_text IS NULL')) {
        return postMessage.call(this, message);
      }
      const invalidMessage = { ...message, data: { ...message.data, source: 'INVALID' } };
      void failure.promise.then(() => postMessage.call(this, invalidMessage));
    };
    return { failure, postMessage };
  });
  return {
    failSearches: () => faultHandle.evaluate(({ failure }) => failure.resolve()),
    restoreSearches: () =>
      faultHandle.evaluate(({ postMessage }) => {
        Worker.prototype.postMessage = postMessage;
      }),
  };
}
