import { copyFile, mkdir, truncate } from 'node:fs/promises';
import { basename } from 'node:path';

import { type FileChooser, test } from '@playwright/test';

import type { Device } from './device';

/** 2400 × 1500 pixels, with GPS tags and an EXIF orientation that makes it a portrait. */
export const PHOTO_PATH = 'e2e/files/shop.jpg';
/** Three seconds of VP8, which every Chromium build plays. */
export const VIDEO_PATH = 'e2e/files/van.webm';
export const PDF_PATH = 'e2e/files/quote.pdf';

type Files = Parameters<FileChooser['setFiles']>[0];
type AttachmentSource = 'photosAndVideos' | 'document';

/** Returns the path of a sparse copy of `sourcePath` that has `sizeBytes` bytes. */
export async function createPaddedCopy(sourcePath: string, sizeBytes: number) {
  await mkdir(test.info().outputDir, { recursive: true });
  const copyPath = test.info().outputPath(basename(sourcePath));
  await copyFile(sourcePath, copyPath);
  await truncate(copyPath, sizeBytes);
  return copyPath;
}

export async function chooseFiles({ page, getButton }: Device, buttonName: string, files: Files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(buttonName).click();
  await (await fileChooser).setFiles(files);
}

export async function attachFiles(device: Device, source: AttachmentSource, files: Files) {
  await device.getButton(device.t('attachments.attach')).click();
  await chooseFiles(device, device.t(`attachments.${source}`), files);
}

export function getPreview({ page, t }: Device) {
  return page.getByRole('dialog', { name: t('attachments.preview') });
}

export async function sendPreview(device: Device, caption = '') {
  const preview = getPreview(device);
  await preview.getByRole('textbox').fill(caption);
  await preview.getByRole('button', { name: device.t('chat.send'), exact: true }).click();
  await preview.waitFor({ state: 'hidden' });
}
