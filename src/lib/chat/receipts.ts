import { getErrorCode } from '@domain/errors';
import { SECOND_MS } from '@domain/time';

import type { SessionScope } from '../session/session-scope';
import { createWorker } from '../tasks/worker';
import type { ChatDatabase } from './chat-database';
import type { ConversationRepository, PendingReceipt } from './conversation.repository';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/**
 * Writes the watermarks that are ahead of the server's. SQLite holds both values, so a receipt
 * survives an outage or a restart without a queue of its own.
 */
export function startReceiptSender(
  { userId, backend, device, tasks }: SessionScope,
  chatDatabase: ChatDatabase,
  conversations: ConversationRepository,
): void {
  // A written receipt stays pending in SQLite until the membership listener returns it.
  const writtenReceipts = new Map<string, PendingReceipt>();

  function isUnwritten({ conversationId, lastDeliveredAt, lastReadAt }: PendingReceipt): boolean {
    const written = writtenReceipts.get(conversationId);
    return written?.lastDeliveredAt !== lastDeliveredAt || written.lastReadAt !== lastReadAt;
  }

  async function writeReceipt(receipt: PendingReceipt): Promise<void> {
    await backend.chat.writeWatermarks(userId, receipt.conversationId, receipt);
    writtenReceipts.set(receipt.conversationId, receipt);
  }

  const scheduleFlush = createWorker(tasks, async () => {
    if (!device.connectivity.isOnline()) return;
    const receipts = (await conversations.listPendingReceipts()).filter(isUnwritten);
    const results = await Promise.allSettled(receipts.map(writeReceipt));
    // A denial means that another device is ahead. Its membership update schedules the next flush.
    const needsRetry = results.some(
      (result) => result.status === 'rejected' && getErrorCode(result.reason) === 'unavailable',
    );
    if (needsRetry) {
      await tasks.delay(RETRY_DELAY_MS);
      scheduleFlush();
    }
  });

  tasks.onDispose(chatDatabase.subscribe(scheduleFlush));
  tasks.onDispose(device.connectivity.subscribe(scheduleFlush));
  scheduleFlush();
}
