import type { Device } from './device';

/** Opens `path` as a link does while the app is running, without the cost of a page load. */
export async function openLink({ page }: Device, path: string) {
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  // The router writes its own history state after it has rendered the route.
  await page.waitForFunction(() => history.state !== null);
}
