import type { Device } from '../support/device';

/** Delivers the next matching request, then takes the device offline before the response. */
export function disconnectBeforeResponse({ page, setOnline }: Device, urlPattern: RegExp) {
  return page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await setOnline(false);
      await route.abort();
    },
    { times: 1 },
  );
}
