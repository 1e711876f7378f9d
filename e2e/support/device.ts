import type { Language } from '@domain/language';
import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  Locator,
  Page,
} from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/i18n';

import { LOOPBACK_HOST, PORTS } from '../../dev/endpoints';

const LOCALE_TAGS = { en: 'en-GB', ms: 'ms-MY', zh: 'zh-CN', id: 'id-ID' };
const NON_LOOPBACK_URL_PATTERN = new RegExp(`^https?://(?!${LOOPBACK_HOST}:)`);
const BACKEND_URL_PATTERN = new RegExp(`^http://${LOOPBACK_HOST}:(?!${PORTS.preview}/)`);

export interface DeviceOptions {
  language?: Language;
  /** Initial values for the preview's stand-ins, such as `{ location: 'denied' }`. */
  settings?: Record<string, unknown>;
}

export interface Device {
  context: BrowserContext;
  page: Page;
  t: TFunction;
  uncaughtErrors: string[];
  /** Finds the visible button whose whole label is `name`. */
  getButton: (name: string | RegExp) => Locator;
  openTab: (name: string) => Promise<void>;
  /** Going offline fails each new backend request. The page can still reload, as an app restarts. */
  setOnline: (isOnline: boolean) => Promise<void>;
  setPreviewSetting: (name: string, value: unknown) => Promise<void>;
}

export async function launchDevice(
  browser: Browser,
  { language = 'en', settings = {} }: DeviceOptions,
  // Playwright's test runner supplies these by itself.
  contextOptions: Pick<BrowserContextOptions, 'baseURL' | 'viewport'> = {},
): Promise<Device> {
  const context = await browser.newContext({ ...contextOptions, locale: LOCALE_TAGS[language] });
  await context.route(NON_LOOPBACK_URL_PATTERN, (route) => route.abort());
  await context.addInitScript((initialSettings) => {
    if (location.protocol !== 'http:') return;
    for (const [name, value] of Object.entries(initialSettings)) {
      localStorage[`preview.${name}`] ??= JSON.stringify(value);
    }
  }, settings);

  const page = await context.newPage();
  const uncaughtErrors: string[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
  const session = await context.newCDPSession(page);
  const hasNotch = page.viewportSize()!.width > 320;
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
  await page.goto('/');

  return {
    context,
    page,
    t: createI18n(language).t,
    uncaughtErrors,
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    async setOnline(isOnline) {
      if (isOnline) return context.unroute(BACKEND_URL_PATTERN);
      await context.route(BACKEND_URL_PATTERN, (route) => route.abort('internetdisconnected'));
      await page.waitForEvent('requestfailed', (request) => request.url().endsWith('/health'));
    },
    setPreviewSetting: (name, value) =>
      page.evaluate(([key, json]) => localStorage.setItem(key, json), [
        `preview.${name}`,
        JSON.stringify(value),
      ] as const),
  };
}
