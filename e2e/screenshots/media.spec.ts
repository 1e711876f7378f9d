import { readFile } from 'node:fs/promises';

import { getMemberIds } from '@domain/conversation';
import { getAttachmentId, MEGABYTE } from '@domain/media';
import { FieldValue } from 'firebase-admin/firestore';

import { renderCover } from '../../dev/seed/cover-art/render-cover';
import { createConversation, createUser } from '../../dev/seed/factories';
import { createVerifiedUpload } from '../../dev/seed/media-factories';
import { removeAuthoredMedia } from '../../functions/src/media/remove-media';
import {
  attachFiles,
  chooseFiles,
  createPaddedCopy,
  getPreview,
  PDF_PATH,
  PHOTO_PATH,
  sendPreview,
  VIDEO_PATH,
} from '../support/attachments';
import { getBubble, openChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

const LONG_FILE_NAME = 'Perjanjian sewa rumah B-12-3 Jalan SS 2 租约 (final, signed).docx';
const OBJECT_URL_PATTERN = /\/objects\//;

async function openThread(backend, signInAs) {
  const device = await signInAs('Aisyah Rahman');
  const peer = await createUser(backend, { displayName: 'Hafiz Ismail' });
  const messages = [{ sender: device.user, body: 'Can you come today?', createdAtMs: Date.now() }];
  const conversationId = await createConversation(backend, { user: device.user, peer, messages });
  await openChat(device, 'Hafiz Ismail');
  await expect(getBubble(device, 'Can you come today?')).toBeVisible();

  const files = {
    image: { ...renderCover('plumbing', 0), fileName: 'photo.jpg', mime: 'image/jpeg' },
    video: {
      content: await readFile(VIDEO_PATH),
      thumbnail: renderCover('movers', 1).thumbnail,
      fileName: 'van.webm',
      mime: 'video/webm',
    },
    document: {
      content: Buffer.alloc(2.4 * MEGABYTE),
      fileName: '报价 (1).PDF',
      mime: 'application/pdf',
    },
  };

  async function receiveAttachment(kind: keyof typeof files, body = '') {
    const { fileName, mime, content } = files[kind];
    const upload = { ...files[kind], purpose: 'message', conversationId, kind };
    const objectPath = await createVerifiedUpload(backend, peer, upload);
    const dimensions = { width: 960, height: 600, durationSec: 3 };
    await backend.firestore.doc(`messages/${getAttachmentId(objectPath)}`).set({
      conversationId,
      memberIds: getMemberIds(device.user.userId, peer.userId),
      senderId: peer.userId,
      kind,
      body,
      attachment: { objectPath, fileName, mime, sizeBytes: content.length, ...dimensions },
      createdAt: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }

  return { device, peer, receiveAttachment };
}

test('sending attachments', async ({ backend, signInAs }) => {
  const { device, peer } = await openThread(backend, signInAs);
  const { page, t, getButton } = device;

  await getButton(t('attachments.attach')).click();
  const oversizePath = await createPaddedCopy(VIDEO_PATH, 150 * MEGABYTE);
  await chooseFiles(device, t('attachments.photosAndVideos'), [
    oversizePath,
    PHOTO_PATH,
    VIDEO_PATH,
  ]);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(device, 'attachments-oversize');

  await getButton(t('media.acknowledge')).click();
  await page.getByRole('radio').last().click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await captureScreen(device, 'attachments-preview-video');
  await page.getByRole('radio').first().click();
  await getPreview(device).getByRole('textbox').fill('The shop is next to the park');
  await captureScreen(device, 'attachments-preview');

  await device.setOnline(false);
  await sendPreview(device, 'The shop is next to the park');
  const document = {
    name: LONG_FILE_NAME,
    mimeType: 'application/msword',
    buffer: await readFile(PDF_PATH),
  };
  await attachFiles(device, 'document', document);
  await captureScreen(device, 'attachments-preview-document');
  await sendPreview(device);
  await captureScreen(device, 'attachments-sending');

  await backend.firestore.doc(`users/${peer.userId}/blockedUsers/${device.user.userId}`).set({});
  await device.setOnline(true);
  await expect(getButton(t('attachments.cancelUpload'))).toHaveCount(0);
  await captureScreen(device, 'attachments-failed');

  await device.setPreviewSetting('camera', 'denied');
  await getButton(t('attachments.camera')).click();
  await captureScreen(device, 'attachments-camera-denied');
});

test('receiving attachments', async ({ backend, signInAs }) => {
  const { device, peer, receiveAttachment } = await openThread(backend, signInAs);
  const { page, t, getButton } = device;

  await receiveAttachment('image', 'This is our shop in SS 2');
  await receiveAttachment('video');
  await receiveAttachment('document');
  await expect(getBubble(device, 'PDF')).toBeVisible();
  await expect(getButton(t('attachments.playVideo')).locator('img')).toBeVisible();
  await captureScreen(device, 'attachments-received');

  await page.route(OBJECT_URL_PATTERN, () => {}, { times: 1 });
  await Promise.all([
    page.waitForRequest(OBJECT_URL_PATTERN),
    getButton(t('attachments.playVideo')).click(),
  ]);
  await getButton(t('attachments.share')).waitFor();
  await captureScreen(device, 'media-viewer-downloading');
  await getButton(t('attachments.cancelDownload')).click();
  const downloadButton = getButton(new RegExp(`^${t('attachments.download')}`));
  await downloadButton.click();
  await getButton(t('attachments.pause')).waitFor();
  await captureScreen(device, 'media-viewer-video');
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
  await page.locator('video').dispatchEvent('error');
  await expect(page.getByText(t('attachments.playbackFailed'))).toBeVisible();
  await captureScreen(device, 'media-viewer-playback-error');
  await getButton(t('media.previous')).click();
  await captureScreen(device, 'media-viewer-photo');
  await getButton(t('common.close')).click();

  await page.route(OBJECT_URL_PATTERN, (route) => route.abort());
  await receiveAttachment('image', 'After the repair. '.repeat(8).trim());
  await getBubble(device, 'After the repair').getByRole('button').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await downloadButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'media-viewer-offline');

  await removeAuthoredMedia(backend, peer.userId);
  await downloadButton.click();
  await expect(page.getByText(t('attachments.unavailable')).last()).toBeVisible();
  await captureScreen(device, 'media-viewer-removed');
  await getButton(t('common.close')).click();
  await getBubble(device, 'PDF').getByRole('button').click();
  await expect(getBubble(device, t('attachments.unavailable'))).toHaveCount(2);
  await captureScreen(device, 'attachments-removed');

  await getButton(t('calls.call')).click();
  await getButton(t('calls.minimize')).click();
  await getButton(t('attachments.playVideo')).click();
  await expect(page.getByText(t('attachments.playbackDuringCall'))).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(device, 'media-viewer-during-call');
});

test('profile photo', async ({ signInAs }) => {
  const device = await signInAs('Aisyah Rahman');
  const { page, t, getButton } = device;
  await page.goto('/edit-profile');

  await getButton(t('media.addPhoto')).click();
  await chooseFiles(device, t('media.chooseFromGallery'), PHOTO_PATH);
  await getButton(t('media.changePhoto')).and(page.locator('[aria-busy="false"]')).click();
  await captureScreen(device, 'profile-photo-menu');

  await page.route(OBJECT_URL_PATTERN, () => {});
  await chooseFiles(device, t('media.chooseFromGallery'), PHOTO_PATH);
  await captureScreen(device, 'profile-photo-uploading');
});
