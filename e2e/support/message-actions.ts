import { expect, type Locator } from '@playwright/test';

import type { Device } from './device';

type MessageAction = 'reply' | 'copy' | 'edit' | 'deleteForMe' | 'deleteForEveryone';

export async function openMessageMenu({ page }: Device, bubble: Locator) {
  await bubble.hover();
  await page.mouse.down();
  await expect(page.getByRole('menu')).toBeVisible();
  await page.mouse.up();
}

export async function selectMessageAction(device: Device, bubble: Locator, action: MessageAction) {
  const { page, t } = device;
  await openMessageMenu(device, bubble);
  await page.getByRole('menuitem', { name: t(`messageActions.${action}`) }).click();
  if (action.startsWith('delete')) await device.getButton(t('messageActions.delete')).click();
}

export async function swipeToReply({ page }: Device, bubble: Locator) {
  const { x, y, width, height } = (await bubble.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 120, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** Starts a recording of Chromium's fake microphone, and waits until it has three seconds. */
export async function recordVoice({ page, t, getButton }: Device) {
  await getButton(t('voice.record')).click();
  await expect(page.getByRole('timer')).toContainText(/0:(0[3-9]|[1-5]\d)/);
}
