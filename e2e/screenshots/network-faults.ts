import type { Device } from '../support/device';

type UrlPattern = string | RegExp;

export const FIRESTORE_LISTEN_PATTERN = /google\.firestore/;
export const FIRESTORE_COMMIT_PATTERN = /documents:commit/;

export function getCallablePattern(callableName: string) {
  return `**/${callableName}`;
}

/** Leaves matching requests pending. The returned function fails them and removes the fault. */
export async function stallRequests({ page }: Device, pattern: UrlPattern) {
  const abortCallbacks: (() => Promise<void>)[] = [];
  let isActive = true;
  await page.route(pattern, async (route) => {
    if (isActive) abortCallbacks.push(() => route.abort());
    else await route.fallback();
  });
  return async () => {
    isActive = false;
    await Promise.all(abortCallbacks.map((abortRequest) => abortRequest()));
  };
}

/** Delivers the next matching request, then takes the device offline before the response. */
export function disconnectBeforeResponse({ page, setOnline }: Device, pattern: UrlPattern) {
  return page.route(
    pattern,
    async (route) => {
      await route.fetch();
      await setOnline(false);
      await route.abort();
    },
    { times: 1 },
  );
}
