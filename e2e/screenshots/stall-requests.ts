import type { Device } from '../support/device';

/**
 * Keeps each request that matches `urlPattern` pending, for a loading state. `abortRequests` fails
 * those and all later ones, for an error state, until `allowRequests` is called.
 */
export async function stallRequests({ page }: Device, urlPattern: RegExp) {
  let abortRequests!: () => void;
  const abortSignal = new Promise<void>((resolve) => {
    abortRequests = resolve;
  });
  await page.route(urlPattern, async (route) => {
    await abortSignal;
    await route.abort();
  });
  return { abortRequests, allowRequests: () => page.unroute(urlPattern) };
}
