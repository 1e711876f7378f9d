import { retry } from 'es-toolkit/function';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { EncodedImage, EncodeOptions, ImageEncoder } from './image-encoder';

const FRAME_RETRY_OPTIONS = { retries: 5, delay: 100 };

/** Decoding applies the EXIF orientation, and saving writes only the pixels. */
async function encodeImage(
  source: string | VideoThumbnail,
  { maxEdge, quality }: EncodeOptions,
): Promise<EncodedImage> {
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
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return { uri, width, height };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

async function readFirstFrame(player: VideoPlayer, maxEdge: number): Promise<VideoThumbnail> {
  const [frame] = await player.generateThumbnailsAsync([0], {
    maxWidth: maxEdge,
    maxHeight: maxEdge,
  });
  if (frame === undefined) throw new Error('The video has no frame at time 0');
  return frame;
}

export const imageEncoder: ImageEncoder = {
  encodeImage,

  async encodeVideoFrame(videoUri, options) {
    const player = createVideoPlayer(null);
    try {
      await player.replaceAsync(videoUri);
      // On iOS, replaceAsync can resolve before the main thread has attached the source.
      const frame = await retry(() => readFirstFrame(player, options.maxEdge), FRAME_RETRY_OPTIONS);
      return await encodeImage(frame, options);
    } finally {
      player.release();
    }
  },
};
