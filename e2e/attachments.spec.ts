import { readFileSync } from 'node:fs';

import { MEGABYTE } from '@domain/media';
import { decode } from 'jpeg-js';

import { createConversation, createUser, type SeededUser } from '../dev/seed/factories';
import {
  attachFiles,
  createPaddedCopy,
  PDF_PATH,
  PHOTO_PATH,
  sendPreview,
  VIDEO_PATH,
} from './support/attachments';
import { getStatusIcon, openChat } from './support/chat';
import type { SignedInDevice } from './support/device-pool';
import { expect, shareDevices, test } from './support/fixtures';

const OBJECT_URL_PATTERN = /\/objects\/message\//;

const PDF_FILE = {
  name: '报价 (1).PDF',
  mimeType: 'application/pdf',
  buffer: readFileSync(PDF_PATH),
};

let sender: SignedInDevice;
let peer: SeededUser;

async function listUploadStatuses({ firestore }) {
  const uploads = firestore.collection('attachments').where('ownerId', '==', sender.user.userId);
  return (await uploads.get()).docs.map((upload) => upload.get('status'));
}

/** In the preview, a download stands in for the system viewer and the share sheet. */
async function readOpenedFile({ page }, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return readFileSync(await download.path());
}

shareDevices(async ({ backend, devicePool }) => {
  sender = await devicePool.signInAs('Aisyah');
  peer = await createUser(backend, { displayName: 'Hafiz' });
  const messages = [{ sender: peer, body: 'Hello', createdAtMs: Date.now() }];
  await createConversation(backend, { user: sender.user, peer, messages });
  await openChat(sender, 'Hafiz');
});

test('a 150 MB video shows a size error and uploads nothing', async ({ backend }) => {
  await attachFiles(sender, 'photosAndVideos', await createPaddedCopy(VIDEO_PATH, 150 * MEGABYTE));

  await expect(sender.page.getByRole('alertdialog')).toContainText('150 MB. The limit is 100 MB.');
  await sender.getButton('OK').click();
  await expect(sender.page.getByRole('article')).toHaveCount(1);
  expect(await listUploadStatuses(backend)).toEqual([]);
});

test('an upload that a restart interrupts completes once', async ({ backend }) => {
  // A route that never responds keeps the first transfer in progress.
  await sender.page.route(OBJECT_URL_PATTERN, () => {}, { times: 1 });
  await attachFiles(sender, 'document', PDF_FILE);
  await Promise.all([sender.page.waitForRequest(OBJECT_URL_PATTERN), sendPreview(sender)]);
  await getStatusIcon(sender, PDF_FILE.name, 'sending').waitFor();

  await sender.page.reload();

  await expect(getStatusIcon(sender, PDF_FILE.name, 'sent')).toHaveCount(1);
  expect(await listUploadStatuses(backend)).toEqual(['verified']);
});

test.describe('for the other user', () => {
  let recipient: SignedInDevice;

  const getPdfButton = () =>
    recipient.page.getByRole('article').getByRole('button', { name: PDF_FILE.name });
  const readViewedPhoto = async () =>
    decode(await readOpenedFile(recipient, recipient.getButton('Share')));

  test.beforeAll(async ({ devicePool }) => {
    await attachFiles(sender, 'photosAndVideos', [PHOTO_PATH, VIDEO_PATH]);
    await sendPreview(sender, 'Our shop');
    recipient = await devicePool.signInAs(peer);
    await openChat(recipient, 'Aisyah');
    await expect(recipient.page.getByRole('article')).toHaveCount(4);
  });

  test('a PDF arrives unchanged', async () => {
    expect(await readOpenedFile(recipient, getPdfButton())).toEqual(PDF_FILE.buffer);
  });

  test('a photo arrives upright and 1600 pixels high', async () => {
    await recipient.getButton('Open photo').click();

    const photo = await readViewedPhoto();

    expect([photo.width, photo.height]).toEqual([1000, 1600]);
  });

  test('a photo arrives without EXIF data', async () => {
    expect((await readViewedPhoto()).exifBuffer).toBeUndefined();
  });

  test('a video plays after a swipe in the media viewer', async () => {
    const { page } = recipient;
    await page.mouse.move(360, 400);
    await page.mouse.down();
    await page.mouse.move(20, 400, { steps: 8 });
    await page.mouse.up();

    await recipient.getButton(/^Download/).click();

    await expect
      .poll(() => page.locator('video').evaluate((video) => video.played.length))
      .toBeGreaterThan(0);
  });

  test('a downloaded PDF opens offline after a restart', async () => {
    await recipient.getButton('Close').click();
    await recipient.setOnline(false);

    await recipient.page.reload();

    expect(await readOpenedFile(recipient, getPdfButton())).toEqual(PDF_FILE.buffer);
  });
});
