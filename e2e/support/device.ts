import type { Language } from '@domain/language';
import type { Browser, BrowserContextOptions, Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/i18n';

import { LOOPBACK_HOST, PORTS } from '../../dev/endpoints';

const LOCALE_TAGS = { en: 'en-GB', ms: 'ms-MY', zh: 'zh-CN', id: 'id-ID' };
const BACKEND_URL_PATTERN = new RegExp(`^http://${LOOPBACK_HOST}:(?!${PORTS.preview}/)`);
const BLANK_PAGE_PATH = '/blank.html';

export interface DeviceOptions {
  language?: Language;
  /** Initial values for the preview's stand-ins, such as `{ location: 'denied' }`. */
  settings?: Record<string, unknown>;
}

export interface Device {
  page: Page;
  t: TFunction;
  /** Finds the visible button whose whole label is `name`. */
  getButton: (name: string | RegExp) => Locator;
  openTab: (name: string) => Promise<void>;
  closeApp: () => Promise<unknown>;
  /** Going offline fails each new backend request. The page can still reload, as an app restarts. */
  setOnline: (isOnline: boolean) => Promise<void>;
  setPreviewSetting: (name: string, value: unknown) => Promise<void>;
}

export interface DevicePage {
  page: Page;
  language: Language;
  /** Closes the app, and removes its storage, its history and the page's routes. */
  resetPage: () => Promise<void>;
}

/** Opens a blank page of the preview's origin in a new browser context. */
export async function createDevicePage(
  browser: Browser,
  language: Language,
  // Playwright's test runner supplies these by itself.
  contextOptions: Pick<BrowserContextOptions, 'baseURL' | 'viewport'> = {},
): Promise<DevicePage> {
  const context = await browser.newContext({ ...contextOptions, locale: LOCALE_TAGS[language] });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const hasNotch = page.viewportSize()!.width > 320;
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
  await page.goto(BLANK_PAGE_PATH);

  async function resetPage() {
    await page.goto(BLANK_PAGE_PATH);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await session.send('Page.resetNavigationHistory');
    await session.send('Storage.clearDataForOrigin', {
      origin: new URL(page.url()).origin,
      storageTypes: 'local_storage,indexeddb,file_systems,cache_storage',
    });
  }

  return { page, language, resetPage };
}

async function connectPage(page: Page) {
  await page.unroute(BACKEND_URL_PATTERN);
  await page.evaluate(() => dispatchEvent(new Event('online')));
}

/** Resolves when the preview's connectivity probe has failed. */
async function disconnectPage(page: Page) {
  await page.route(BACKEND_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/health')),
    page.evaluate(() => dispatchEvent(new Event('offline'))),
  ]);
}

export async function launchApp(
  page: Page,
  { language = 'en', settings = {} }: DeviceOptions,
): Promise<Device> {
  const setPreviewSetting: Device['setPreviewSetting'] = (name, value) =>
    page.evaluate(([key, json]) => localStorage.setItem(key, json), [
      `preview.${name}`,
      JSON.stringify(value),
    ] as const);

  for (const [name, value] of Object.entries(settings)) await setPreviewSetting(name, value);
  await page.goto('/');

  return {
    page,
    t: createI18n(language).t,
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    closeApp: () => page.goto(BLANK_PAGE_PATH),
    setOnline: (isOnline) => (isOnline ? connectPage(page) : disconnectPage(page)),
    setPreviewSetting,
  };
}
