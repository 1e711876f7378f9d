export interface EncodeOptions {
  /** The maximum width and height in pixels. A smaller image keeps its size. */
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
  /** Makes any transparent pixels white. An image that has some may be stored smaller. */
  mayHaveAlpha?: boolean;
}

export interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

/** Writes temporary JPEG files that are upright and have none of the source's metadata. */
export interface ImageEncoder {
  encodeImage: (imageUri: string, options: EncodeOptions) => Promise<EncodedImage>;
  encodeVideoFrame: (videoUri: string, options: EncodeOptions) => Promise<EncodedImage>;
}
