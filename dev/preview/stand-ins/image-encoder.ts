import type { ImageEncoder } from '@/platform/image-encoder/image-encoder';
import { createImageEncoder } from '@/platform/image-encoder/image-encoder.adapter';

import { fileStorage } from './file-storage';

const expoEncoder = createImageEncoder(fileStorage);

export const imageEncoder: ImageEncoder = {
  encodeImage: expoEncoder.encodeImage,

  // expo-video has no thumbnails in a browser.
  async encodeVideoFrame(videoUri, options) {
    const video = document.createElement('video');
    await new Promise((resolve, reject) => {
      Object.assign(video, {
        onseeked: resolve,
        onerror: reject,
        src: videoUri,
        currentTime: 0.01,
      });
    });
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return expoEncoder.encodeImage(canvas.toDataURL(), options);
  },
};
