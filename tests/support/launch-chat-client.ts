import { keyBy } from 'es-toolkit';

import type { Backend } from '@/lib/backend/backend';
import { startChatClient } from '@/lib/chat/chat-client';
import { MIN_MESSAGE_KEY } from '@/lib/chat/history';
import { openDatabase } from '@/lib/database/database';
import { MIGRATIONS } from '@/lib/database/migrations';
import { createMediaClient } from '@/lib/media/media-client';
import { createTaskScope } from '@/lib/tasks/task-scope';
import type { DeviceServices } from '@/platform/services';

/** Starts the app's outbox, sync and receipts on the user's database, without any other feature. */
export async function launchChatClient(userId: string, device: DeviceServices, backend: Backend) {
  const database = await openDatabase(await device.databaseFiles.open(userId), MIGRATIONS);
  const tasks = createTaskScope(device.crashReporter);
  const scope = { userId, backend, device, database, userStorage: device.storage, tasks };
  const chat = startChatClient(scope, createMediaClient(scope));

  return {
    chat,
    tasks,
    /** Lists the stored messages in the order in which the thread shows them. */
    async listThread(conversationId: string) {
      const ids = await chat.messages.listThreadIds(conversationId, MIN_MESSAGE_KEY);
      const messagesById = keyBy(await chat.messages.getMessages(ids), ({ id }) => id);
      return ids.map((id) => messagesById[id]!);
    },
    async stop() {
      tasks.dispose();
      await database.close();
    },
  };
}
