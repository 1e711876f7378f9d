import type { SessionScope } from '../session/session-scope';
import { createFileImporter, type ImportFile } from './import-file';
import { createLocalMedia, type LocalMedia } from './local-media';
import { createMediaStore, type MediaStore } from './media-store';

export interface MediaClient {
  localMedia: LocalMedia;
  mediaStore: MediaStore;
  importFile: ImportFile;
}

export function createMediaClient(scope: SessionScope): MediaClient {
  const localMedia = createLocalMedia(scope);
  return {
    localMedia,
    mediaStore: createMediaStore(scope, localMedia),
    importFile: createFileImporter(scope, localMedia),
  };
}
