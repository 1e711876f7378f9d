import { createConversation, createUser } from '../../dev/seed/factories';
import { getBubble, getComposer, getStatusIcon, openChat, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { openMessageMenu, recordVoice, selectMessageAction } from '../support/message-actions';
import { captureScreen } from './capture';

const QUESTION = 'Which day suits you? I can come in the morning or after four.';

test('message actions', async ({ backend, signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t, user } = device;
  const peer = await createUser(backend, {
    displayName: 'Tengku Nur Aisyah Humaira binti Abdullah',
  });
  const messages = [
    { sender: user, body: 'Wrong chat', createdAtMs: Date.now() - 2 },
    { sender: peer, body: QUESTION, createdAtMs: Date.now() - 1 },
  ];
  await createConversation(backend, { user, peer, messages });
  await backend.firestore
    .doc(`users/${user.userId}/quickReplies/reply-1`)
    .set({ text: 'On my way' });
  await openChat(device, 'Tengku');

  await selectMessageAction(device, getBubble(device, 'Wrong chat'), 'deleteForEveryone');
  await recordVoice(device);
  await captureScreen(device, 'voice-recording');
  await device.getButton(t('voice.stop')).click();
  await device.getButton(t('voice.playDraft')).waitFor();
  await page.reload();
  await device.getButton(t('voice.playDraft')).waitFor();
  await captureScreen(device, 'voice-draft');
  await device.getButton(t('chat.send')).click();
  await expect(device.getButton(t('voice.play'))).toBeVisible();
  await page.getByRole('slider').click();

  await selectMessageAction(device, getBubble(device, QUESTION), 'reply');
  await captureScreen(device, 'message-reply');
  await sendText(device, 'Saturday works');
  await expect(getStatusIcon(device, 'Saturday works', 'sent')).toBeVisible();

  await openMessageMenu(device, getBubble(device, 'Saturday works'));
  await expect(page.getByRole('menuitem')).toHaveCount(5);
  await captureScreen(device, 'message-menu');
  await page.getByRole('menuitem', { name: t('messageActions.edit') }).click();
  await getComposer(device).fill('Saturday at ten works');
  await captureScreen(device, 'message-edit');
  await device.getButton(t('messageActions.saveEdit')).click();
  await expect(getStatusIcon(device, 'Saturday at ten', 'sent')).toBeVisible();

  await backend.firestore.doc(`users/${peer.userId}/blockedUsers/${user.userId}`).set({});
  await selectMessageAction(device, getBubble(device, 'Saturday at ten'), 'edit');
  await getComposer(device).fill('Sunday works');
  await device.getButton(t('messageActions.saveEdit')).click();
  await expect(page.getByText(t('messageActions.notEdited'))).toBeVisible();
  await getBubble(device, 'Saturday at ten').getByRole('button').click();
  await captureScreen(device, 'message-highlight-and-rejected-edit');

  await device.setPreviewSetting('microphone', 'denied');
  await device.getButton(t('voice.record')).click();
  await captureScreen(device, 'voice-denied');
});
