import { randomUUID } from 'node:crypto';

import { getMemberIds } from '@domain/conversation';
import { MINUTE_MS } from '@domain/time';
import { Timestamp } from 'firebase-admin/firestore';

import { createConversation, createUser } from '../../dev/seed/factories';
import { PETALING_JAYA } from '../../dev/seed/locations';
import { PEOPLE } from '../../dev/seed/people';
import { getMembershipRef } from '../../functions/src/chat/membership-ref';
import { getChatRow, getComposer, getStatusIcon, openChat, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { submitSignIn } from '../support/sign-in';
import { captureScreen } from './capture';
import { stallRequests } from './stall-requests';

const LONGEST_NAME = 'Tengku Nur Aisyah Humaira binti Abdullah';
const LISTEN_URL_PATTERN = /Firestore\/Listen/;

test('seeded chats', async ({ backend, signInAs }) => {
  const device = await signInAs(await createUser(backend, PEOPLE.aisyah));
  const { page, t, getButton } = device;
  await expect(getChatRow(device, 'Hafiz Plumbing').locator('img')).toBeVisible();
  await captureScreen(device, 'chats');

  await openChat(device, 'Hafiz Plumbing');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(device, 'conversation');

  await getButton(t('attachments.attach')).click();
  await captureScreen(device, 'attachments-menu');
  await getButton(t('location.title')).click();
  await expect(getButton(t('location.sendPosition'))).toBeEnabled();
  await captureScreen(device, 'send-location');
  await getButton(t('common.back')).click();

  await device.setOnline(false);
  await sendText(device, 'Running ten minutes late');
  await expect(getStatusIcon(device, 'ten minutes late', 'sending')).toBeInViewport();
  await getComposer(device).fill('The gate code is 1204');
  await captureScreen(device, 'conversation-offline');

  await getButton(t('common.back')).click();
  await captureScreen(device, 'chats-offline');
});

test('before the first sync', async ({ backend, language, openDevice }) => {
  const { phone } = await createUser(backend, { displayName: 'Aisyah Rahman', language });
  const device = await openDevice();
  const { page, t, getButton } = device;
  await stallRequests(device, LISTEN_URL_PATTERN);
  await submitSignIn(device, backend, phone);
  await captureScreen(device, 'chats-loading');

  await page.goto('/conversation/a_b');
  await getButton(t('common.back')).waitFor();
  await captureScreen(device, 'conversation-loading');
  await getButton(t('common.back')).click();

  await device.openTab(t('common.settingsTab'));
  await getButton(t('quickReplies.title')).click();
  await captureScreen(device, 'quick-replies-loading');
  await expect(page.getByText(t('quickReplies.loadFailedTitle'))).toBeVisible();
  await captureScreen(device, 'quick-replies-error');
  await device.setOnline(false);
  await expect(page.getByText(t('quickReplies.offlineMessage'))).toBeVisible();
  await captureScreen(device, 'quick-replies-offline');

  for (const [url, expectedText, name] of [
    ['/conversation/a_b', t('chat.notFoundTitle'), 'conversation-not-found'],
    ['/send-location?conversationId=a_b', t('chat.notFoundTitle'), 'send-location-not-found'],
    ['/media/unknown', t('attachments.notFoundMessage'), 'media-viewer-not-found'],
  ]) {
    await page.goto(url);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(device, name);
  }
  await page.getByText(t('common.goBack'), { exact: true }).click();
  await captureScreen(device, 'chats-offline-unsynced');
});

test('conversation states', async ({ backend, signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t, user } = device;
  await expect(page.getByText(t('chat.emptyTitle'))).toBeVisible();
  await captureScreen(device, 'chats-empty');

  const peer = await createUser(backend, { displayName: LONGEST_NAME });
  const messages = [
    { sender: peer, body: 'A very long message. '.repeat(60).trim() },
    { sender: user, body: 'Can you look at the sink?' },
    { sender: peer, body: 'Looks like the trap. About RM 80 with parts.' },
    { sender: peer, body: 'https://example.com/catalogue/bottle-traps?size=40mm&finish=chrome' },
  ].map((message, index) => ({ ...message, createdAtMs: Date.now() - (4 - index) * MINUTE_MS }));
  const conversationId = await createConversation(backend, {
    user,
    peer,
    messages,
    unreadCount: 2,
  });
  await openChat(device, LONGEST_NAME);
  await expect(page.getByRole('link')).toBeVisible();
  await captureScreen(device, 'conversation-unread');

  async function createMessage(senderId: string, content: object) {
    const createdAt = Timestamp.now();
    const memberIds = getMemberIds(user.userId, peer.userId);
    await backend.firestore
      .doc(`messages/${randomUUID()}`)
      .set({ conversationId, memberIds, senderId, ...content, createdAt, updatedAt: createdAt });
    return createdAt;
  }

  await createMessage(peer.userId, { kind: 'poll', body: '' });
  await createMessage(peer.userId, { kind: 'location', body: 'Our shop', location: PETALING_JAYA });
  const lastReadAt = await createMessage(user.userId, { kind: 'text', body: 'Thanks' });
  const lastDeliveredAt = await createMessage(user.userId, { kind: 'text', body: 'RM 80 is fine' });
  await getMembershipRef(backend.firestore, conversationId, peer.userId).update({
    lastDeliveredAt,
    lastReadAt,
  });
  await sendText(device, 'Are you free on Friday?');
  await expect(getStatusIcon(device, 'Friday', 'sent')).toBeVisible();
  await expect(getStatusIcon(device, 'is fine', 'delivered')).toBeVisible();
  await backend.firestore.doc(`users/${peer.userId}/blockedUsers/${user.userId}`).set({});
  await sendText(device, 'Or Saturday');
  await expect(getStatusIcon(device, 'Or Saturday', 'failed')).toBeVisible();
  await captureScreen(device, 'conversation-statuses');

  await page.getByRole('log').hover();
  await page.mouse.wheel(0, -320);
  await getComposer(device).fill('A very long message. '.repeat(200));
  await captureScreen(device, 'conversation-scrolled-too-long');
});
