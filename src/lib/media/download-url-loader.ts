import { MAX_PATHS_PER_REQUEST, type SignedUrls } from '@domain/media';

import type { SessionScope } from '../session/session-scope';

const BATCH_WINDOW_MS = 25;

interface Batch {
  objectPaths: Set<string>;
  response: Promise<{ urlsByPath: Record<string, SignedUrls> }>;
}

/** Returns a function that fetches signed URLs. The rows of a list share one request. */
export function createDownloadUrlLoader({
  backend,
  tasks,
}: SessionScope): (objectPath: string) => Promise<SignedUrls> {
  let openBatch: Batch | null = null;

  function startBatch(): Batch {
    const objectPaths = new Set<string>();
    const response = tasks.delay(BATCH_WINDOW_MS).then(() => {
      if (openBatch?.objectPaths === objectPaths) openBatch = null;
      return backend.callFunction('getDownloadUrls', { objectPaths: [...objectPaths] });
    });
    return { objectPaths, response };
  }

  return async (objectPath) => {
    if (openBatch === null || openBatch.objectPaths.size === MAX_PATHS_PER_REQUEST) {
      openBatch = startBatch();
    }
    openBatch.objectPaths.add(objectPath);
    return (await openBatch.response).urlsByPath[objectPath] ?? {};
  };
}
