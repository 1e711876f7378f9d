import { createConversation, createUser } from '../../dev/seed/factories';
import { PEOPLE } from '../../dev/seed/people';
import { getChatRow, getComposer, getStatusIcon, openChat, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

const LONGEST_NAME = 'Tengku Nur Aisyah Humaira binti Abdullah';

test('chats', async ({ backend, signInAs }) => {
  const device = await signInAs(await createUser(backend, PEOPLE.aisyah));
  await expect(getChatRow(device, 'Hafiz Plumbing')).toBeVisible();
  await captureScreen(device, 'chats');

  await openChat(device, 'Wei Ling');
  await expect(device.page.getByRole('article').first()).toBeVisible();
  await device.setOnline(false);
  await sendText(device, 'Running ten minutes late');
  await getComposer(device).fill('Bringing dessert');
  await captureScreen(device, 'conversation-offline');

  await device.getButton(device.t('common.back')).click();
  await captureScreen(device, 'chats-offline');
});

test('conversation states', async ({ backend, signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  await expect(device.page.getByText(device.t('chat.emptyTitle'))).toBeVisible();
  await captureScreen(device, 'chats-empty');

  const peer = await createUser(backend, { displayName: LONGEST_NAME });
  const bodies = [
    'Are you home?',
    'Looks like the trap. About RM 80 with parts.',
    'I can come at 10 tomorrow',
  ];
  const messages = bodies.map((body, index) => ({
    sender: peer,
    body,
    createdAtMs: Date.now() - 100 + index,
  }));
  await createConversation(backend, { user: device.user, peer, messages, unreadCount: 2 });
  await openChat(device, LONGEST_NAME);
  await captureScreen(device, 'conversation-unread');

  await backend.firestore.doc(`users/${peer.userId}/blockedUsers/${device.user.userId}`).set({});
  await sendText(device, 'Saturday works');
  await expect(getStatusIcon(device, 'Saturday works', 'failed')).toBeVisible();
  await getComposer(device).fill('A very long message. '.repeat(200));
  await captureScreen(device, 'conversation-failed');
});
