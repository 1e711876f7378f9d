import { expect, type Page, test } from '@playwright/test';

import { findSeriousViolations } from '../support/accessibility';
import type { Device } from '../support/device';
import { scaleText } from './text-scale';

const ANIMATION_SETTLE_MS = 400;
const RESTYLE_SETTLE_MS = 200;
const IDLE_TIMEOUT_MS = 2_000;
const LARGE_TEXT_SCALE = 2;

async function saveScreenshot(page: Page, name: string, variant: string) {
  // React can still be rendering a theme change.
  await page.evaluate(
    (timeout) => new Promise((resolve) => requestIdleCallback(resolve, { timeout })),
    IDLE_TIMEOUT_MS,
  );
  await page.screenshot({
    path: `screenshots/${name}.${variant}.png`,
    style: '[aria-label="Incoming SMS"] { display: none !important }',
  });
}

async function captureTheme(page: Page, name: string, theme: string) {
  await saveScreenshot(page, name, theme);
  expect.soft(await findSeriousViolations(page), `${name}.${theme}`).toEqual([]);
}

async function captureBothThemes(page: Page, name: string) {
  await captureTheme(page, name, 'light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForTimeout(RESTYLE_SETTLE_MS);
  await captureTheme(page, name, 'dark');
  await page.emulateMedia({ colorScheme: 'light' });
}

/**
 * Writes screenshots/<name>.<variant>.png. The English project writes both themes and runs axe on
 * them. English and Malay also have a large-text variant. Large text moves the content, so
 * `scrollToSubject` runs again for it.
 */
export async function captureScreen(
  { page }: Device,
  name: string,
  scrollToSubject?: () => Promise<void>,
) {
  const project = test.info().project.name.replace('screenshots-', '');
  await scrollToSubject?.();
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  if (project === 'english') await captureBothThemes(page, name);
  else await saveScreenshot(page, name, project);
  if (project === 'chinese') return;

  const restoreTextScale = await scaleText(page, LARGE_TEXT_SCALE);
  await scrollToSubject?.();
  await page.waitForTimeout(RESTYLE_SETTLE_MS);
  await saveScreenshot(page, name, `${project}-large-text`);
  await restoreTextScale();
}
