import type { SessionScope } from '../session/session-scope';
import type { ChatDatabase } from './chat-database';
import type { ConversationRepository, PendingReceipt } from './conversation.repository';
import { startPendingWriteSender } from './pending-writes';

/**
 * Writes the watermarks that are ahead of the server's. SQLite holds both values, so a receipt
 * survives an outage or a restart without a queue of its own.
 */
export function startReceiptSender(
  scope: SessionScope,
  chatDatabase: ChatDatabase,
  conversations: ConversationRepository,
): void {
  // A written receipt stays pending in SQLite until the membership listener returns it.
  const writtenReceipts = new Map<string, PendingReceipt>();

  function isUnwritten({ conversationId, lastDeliveredAt, lastReadAt }: PendingReceipt): boolean {
    const writtenReceipt = writtenReceipts.get(conversationId);
    return (
      writtenReceipt?.lastDeliveredAt !== lastDeliveredAt ||
      writtenReceipt.lastReadAt !== lastReadAt
    );
  }

  async function writeReceipt(receipt: PendingReceipt): Promise<void> {
    await scope.backend.chat.writeWatermarks(scope.userId, receipt.conversationId, receipt);
    writtenReceipts.set(receipt.conversationId, receipt);
  }

  const scheduleFlush = startPendingWriteSender(scope, {
    listWrites: async () => (await conversations.listPendingReceipts()).filter(isUnwritten),
    sendWrite: writeReceipt,
  });
  scope.tasks.onDispose(chatDatabase.subscribe(scheduleFlush));
}
