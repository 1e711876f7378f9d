import type { MediaReference } from '@domain/media';
import { createContext } from 'react';

export interface ImageLoader {
  /** An observable read. Returns null until the image is on the device. */
  getUri: (reference: MediaReference) => string | null;
  /** Starts loading the image. The returned function ends the request. */
  requestImage: (reference: MediaReference) => () => void;
}

/** The session layout provides this, so that components need no store. */
export const ImageLoaderContext = createContext<ImageLoader | null>(null);
