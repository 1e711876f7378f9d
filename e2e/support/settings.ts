import { createConversation, type SeededUser } from '../../dev/seed/factories';
import type { BackendContext } from '../../functions/src/shared/context';
import type { Device } from './device';

/** Presses a button of the open sheet or confirmation dialog. */
export function pressDialogButton({ page }: Device, name: string) {
  return page.locator('[aria-modal="true"]').getByRole('button', { name, exact: true }).click();
}

/** Opens the picker of a Settings row and selects one of its options. */
export async function selectSettingOption({ page }: Device, rowLabel: string, optionLabel: string) {
  await page.getByRole('button', { name: rowLabel }).click();
  await page.getByRole('radio', { name: optionLabel }).click();
}

export function seedUnreadMessage(
  backend: BackendContext,
  sender: SeededUser,
  recipient: SeededUser,
  body: string,
) {
  const messages = [{ sender, body, createdAtMs: Date.now() }];
  return createConversation(backend, { user: sender, peer: recipient, messages, unreadCount: 1 });
}
