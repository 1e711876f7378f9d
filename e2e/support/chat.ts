import { expect } from '@playwright/test';

import type { Device } from './device';

export function getChatRow({ page }: Device, title: string) {
  return page.getByRole('button').filter({ hasText: title });
}

export function getComposer({ page, t }: Device) {
  return page.getByRole('textbox', { name: t('chat.messageLabel'), exact: true });
}

export function getBubble({ page }: Device, text: string | RegExp) {
  return page.getByRole('article').filter({ hasText: text });
}

export function getStatusIcon(
  device: Device,
  text: string,
  status: 'sending' | 'sent' | 'delivered' | 'read' | 'failed',
) {
  return getBubble(device, text).getByRole('img', {
    name: device.t(`messageStatus.${status}`),
    exact: true,
  });
}

export async function openChat(device: Device, title: string) {
  await getChatRow(device, title).click();
  await expect(device.page.getByRole('heading', { name: title })).toBeVisible();
}

export async function sendText(device: Device, text: string) {
  await getComposer(device).fill(text);
  await device.getButton(device.t('chat.send')).click();
}
