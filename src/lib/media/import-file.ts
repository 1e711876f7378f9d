import type { Attachment } from '@domain/attachment';
import { AppError } from '@domain/errors';
import { toDisplayFileName } from '@domain/file-name';
import {
  IMAGE_MIME,
  isAllowedSize,
  MAX_IMAGE_EDGE,
  MAX_THUMBNAIL_EDGE,
  normalizeMime,
} from '@domain/media';

import type { PickedFile } from '@/platform/file-picker/file-picker';
import type { EncodedImage, EncodeOptions } from '@/platform/image-encoder/image-encoder';

import type { SessionScope } from '../session/session-scope';
import { IMAGE_FILE_NAME, type LocalMedia } from './local-media';

const ORIGINAL_ENCODING: EncodeOptions = { maxEdge: MAX_IMAGE_EDGE, quality: 0.8 };
const THUMBNAIL_ENCODING: EncodeOptions = { maxEdge: MAX_THUMBNAIL_EDGE, quality: 0.7 };

/** Copies `file` and its thumbnail to private storage, ready for `MediaStore.upload`. */
export type ImportFile = (file: PickedFile, objectPath: string) => Promise<Attachment>;

export function createFileImporter(
  { device: { fileStorage, imageEncoder }, tasks }: SessionScope,
  localMedia: LocalMedia,
): ImportFile {
  /** An image is always re-encoded, which also removes its GPS tags. */
  async function encodeOriginal(file: PickedFile): Promise<PickedFile> {
    if (file.kind !== 'image') return file;
    const options = { ...ORIGINAL_ENCODING, mayHaveAlpha: file.mime !== IMAGE_MIME };
    const image = await imageEncoder.encodeImage(file.uri, options);
    const sizeBytes = await fileStorage.getSize(image.uri);
    return { ...file, ...image, sizeBytes, fileName: IMAGE_FILE_NAME };
  }

  async function encodeThumbnail({ kind, uri }: PickedFile): Promise<EncodedImage | null> {
    if (kind === 'image') return imageEncoder.encodeImage(uri, THUMBNAIL_ENCODING);
    if (kind !== 'video') return null;
    // The recipient's device may play a video that this one cannot decode.
    return imageEncoder.encodeVideoFrame(uri, THUMBNAIL_ENCODING).catch((error: unknown) => {
      tasks.reportError(error);
      return null;
    });
  }

  async function storeVariants(file: PickedFile, objectPath: string): Promise<Attachment> {
    const original = await encodeOriginal(file);
    const { kind, uri, mime, sizeBytes, width, height, durationSec, waveform } = original;
    const fileName = toDisplayFileName(original.fileName);
    await localMedia.copyFile(uri, { objectPath, variant: 'original' }, fileName);

    const thumbnail = await encodeThumbnail(original);
    if (thumbnail) {
      await localMedia.copyFile(
        thumbnail.uri,
        { objectPath, variant: 'thumbnail' },
        IMAGE_FILE_NAME,
      );
      await fileStorage.removeTemporaryFile(thumbnail.uri);
    }
    if (uri !== file.uri) await fileStorage.removeTemporaryFile(uri);
    return {
      objectPath,
      fileName,
      mime: normalizeMime(kind, mime),
      sizeBytes,
      width,
      height,
      durationSec,
      waveform,
    };
  }

  return async (file, objectPath) => {
    if (!isAllowedSize(file.kind, file.sizeBytes)) {
      throw new AppError(
        'invalid-input',
        `sizeBytes ${file.sizeBytes} is out of range for kind "${file.kind}"`,
      );
    }
    try {
      return await storeVariants(file, objectPath);
    } catch (error) {
      await localMedia.removeFiles(objectPath);
      throw new AppError('file-unreadable', `Import of ${objectPath} failed: ${String(error)}`);
    }
  };
}
