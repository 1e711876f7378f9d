import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';

import type { PickedFile } from '@/platform/file-picker/file-picker';
import { useApplication } from '@/state/application/application.context';

const FRAME_ENCODING = { maxEdge: 320, quality: 0.7 };

/** Returns a photo's own URI or a video's first frame, and null while there is no image. */
export function usePreviewImageUri({ kind, uri }: PickedFile): string | null {
  const { fileStorage, imageEncoder } = useApplication().device;
  const [frameUri, setFrameUri] = useState<string | null>(null);

  useEffect(() => {
    if (kind !== 'video') return;
    const encoding = imageEncoder.encodeVideoFrame(uri, FRAME_ENCODING);
    // A video that this device cannot decode keeps its icon.
    encoding.then((frame) => setFrameUri(frame.uri), noop);
    return () => {
      encoding.then((frame) => fileStorage.removeTemporaryFile(frame.uri)).catch(noop);
    };
  }, [fileStorage, imageEncoder, kind, uri]);

  return kind === 'image' ? uri : frameUri;
}
