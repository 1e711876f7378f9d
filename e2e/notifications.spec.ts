import { createConversation, createUser } from '../dev/seed/factories';
import { listDeviceTokens } from '../functions/src/notifications/device-tokens';
import { getBubble } from './support/chat';
import { expect, test } from './support/fixtures';

test('a tap on the notification of a new message opens its thread', async ({
  backend,
  signInAs,
}) => {
  const device = await signInAs('Aisyah', { settings: { pushBanner: true } });
  await expect.poll(() => listDeviceTokens(backend.firestore, device.user.userId)).toHaveLength(1);
  const sender = await createUser(backend, { displayName: 'Wei Ling' });
  const messages = [{ sender, body: 'Are you home?', createdAtMs: Date.now() }];
  await createConversation(backend, { user: sender, peer: device.user, messages, unreadCount: 1 });

  await device.getButton('Push notification').filter({ hasText: 'Are you home?' }).click();

  await expect(getBubble(device, 'Are you home?')).toBeVisible();
});
