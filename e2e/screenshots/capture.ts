import { test } from '@playwright/test';

import type { Device } from '../support/device';

const ANIMATION_SETTLE_MS = 500;

/** Writes screenshots/<name>.<variant>.png. */
export async function captureScreen({ page }: Device, name: string) {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({
    path: `screenshots/${name}.${variant}.png`,
    style: '[aria-label="Incoming SMS"] { display: none !important }',
  });
}
