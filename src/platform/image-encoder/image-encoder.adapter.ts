import { retry } from 'es-toolkit/function';
import {
  ImageManipulator,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { Platform } from 'react-native';

import type { FileStorage } from '../file-storage/file-storage';
import type { EncodedImage, EncodeOptions, ImageEncoder } from './image-encoder';
import { compositeOnWhite, decodePng, hasTransparency, type RgbaImage } from './rgba-image';

const FRAME_RETRY_OPTIONS = { retries: 5, delay: 100 };
// JavaScript reads every pixel at these sizes, so they limit the time that it blocks.
const ALPHA_PROBE_EDGE = 128;
const MAX_COMPOSITE_EDGE = 800;

type ImageSource = string | VideoThumbnail;

/** Decoding applies the EXIF orientation, and saving writes only the pixels. */
async function saveResized(
  source: ImageSource,
  maxEdge: number,
  saveOptions: SaveOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(source);
  // A decoded photo takes tens of megabytes, which garbage collection would free too late.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    // A picker may report the dimensions before rotation, so they are read from the decoded image.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdge) {
      context.resize(image.width >= image.height ? { width: maxEdge } : { height: maxEdge });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync(saveOptions);
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

async function saveJpeg(
  source: ImageSource,
  { maxEdge, quality }: EncodeOptions,
): Promise<EncodedImage> {
  const saveOptions = { format: SaveFormat.JPEG, compress: quality };
  const { uri, width, height } = await saveResized(source, maxEdge, saveOptions);
  return { uri, width, height };
}

async function readFirstFrame(player: VideoPlayer, maxEdge: number): Promise<VideoThumbnail> {
  const [frame] = await player.generateThumbnailsAsync([0], {
    maxWidth: maxEdge,
    maxHeight: maxEdge,
  });
  if (frame === undefined) throw new Error('The video has no frame at time 0');
  return frame;
}

export function createImageEncoder({
  removeTemporaryFile,
}: Pick<FileStorage, 'removeTemporaryFile'>): ImageEncoder {
  async function readPixels(imageUri: string, maxEdge: number): Promise<RgbaImage> {
    const saveOptions = { format: SaveFormat.PNG, base64: true };
    const { uri, base64 = '' } = await saveResized(imageUri, maxEdge, saveOptions);
    await removeTemporaryFile(uri);
    return decodePng(base64);
  }

  /** Only iOS encodes transparency as white, and expo-image-manipulator draws no background. */
  async function removeTransparency(imageUri: string): Promise<string> {
    if (Platform.OS === 'ios') return imageUri;
    if (!hasTransparency(await readPixels(imageUri, ALPHA_PROBE_EDGE))) return imageUri;
    return compositeOnWhite(await readPixels(imageUri, MAX_COMPOSITE_EDGE));
  }

  return {
    async encodeImage(imageUri, options) {
      const opaqueUri = options.mayHaveAlpha ? await removeTransparency(imageUri) : imageUri;
      return saveJpeg(opaqueUri, options);
    },

    async encodeVideoFrame(videoUri, options) {
      const player = createVideoPlayer(null);
      try {
        await player.replaceAsync(videoUri);
        // On iOS, replaceAsync can resolve before the main thread has attached the source.
        const frame = await retry(
          () => readFirstFrame(player, options.maxEdge),
          FRAME_RETRY_OPTIONS,
        );
        return await saveJpeg(frame, options);
      } finally {
        player.release();
      }
    },
  };
}
