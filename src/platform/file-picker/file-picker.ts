import type { MediaKind } from '@domain/media';

/** A temporary copy of a file that the user selected or recorded. */
export interface PickedFile {
  kind: MediaKind;
  uri: string;
  fileName: string;
  mime: string | null;
  sizeBytes: number;
  width: number | null;
  height: number | null;
  durationSec: number | null;
  /** Only a voice recording has one. */
  waveform?: string;
}

export interface GalleryOptions {
  includesVideos: boolean;
  maxCount: number;
  /** Lets the user crop one photo to a square. */
  isSquare?: boolean;
}

export interface CameraOptions {
  kind: 'image' | 'video';
  isSquare?: boolean;
}

/** Each picker resolves to an empty array if the user cancels. */
export interface FilePicker {
  pickFromGallery: (options: GalleryOptions) => Promise<PickedFile[]>;
  /** Shows the system prompt if the system still allows one. Resolves to true if granted. */
  requestCameraPermission: () => Promise<boolean>;
  captureWithCamera: (options: CameraOptions) => Promise<PickedFile[]>;
  pickDocuments: () => Promise<PickedFile[]>;
}
