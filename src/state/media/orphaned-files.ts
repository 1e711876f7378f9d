import { MEDIA_VARIANTS } from '@domain/media';

import type { ChatClient } from '@/lib/chat/chat-client';
import type { MediaClient } from '@/lib/media/media-client';
import { createOrphanedFileRepository } from '@/lib/media/orphaned-file.repository';
import type { SessionScope } from '@/lib/session/session-scope';
import { createWorker } from '@/lib/tasks/worker';

import type { DownloadsStore } from './downloads.store';

interface OrphanedFileDependencies {
  chatClient: ChatClient;
  mediaClient: MediaClient;
  downloads: DownloadsStore;
}

/** Removes the files of deleted messages. The next launch finishes an interrupted removal. */
export function startOrphanedFileRemoval(
  { database, tasks }: SessionScope,
  { chatClient, mediaClient, downloads }: OrphanedFileDependencies,
): void {
  const repository = createOrphanedFileRepository(database);

  async function removeFiles(objectPath: string): Promise<void> {
    MEDIA_VARIANTS.forEach((variant) => downloads.cancelDownload({ objectPath, variant }));
    await mediaClient.localMedia.removeFiles(objectPath);
    await repository.deleteObjectPath(objectPath);
  }

  const scheduleRemoval = createWorker(tasks, async () => {
    for (const objectPath of await repository.listObjectPaths()) {
      await removeFiles(objectPath).catch(tasks.reportError);
    }
  });

  tasks.onDispose(chatClient.subscribe(scheduleRemoval));
  scheduleRemoval();
}
