import type { Message } from '@domain/message';
import type { MessageContent } from '@domain/message-content';
import { type Observable, observable } from '@legendapp/state';

import type { ChatClient } from '@/lib/chat/chat-client';
import type { MessageChangeQueue } from '@/lib/chat/message-change-queue';
import type { SessionScope } from '@/lib/session/session-scope';
import type { PickedFile } from '@/platform/file-picker/file-picker';

import { createQuotesStore, type QuotesStore } from './quotes.store';
import { createThreadWindowStore, type ThreadWindowStore } from './thread-window.store';

interface ComposerState {
  /** The message that the next sent message quotes. */
  replyToId: string | undefined;
  editedMessageId: string | undefined;
  /** The last message that the user sent since the thread opened. */
  lastSentMessageId: string | null;
  /** The device time of the user's last request to send. */
  sendRequestedAtMs: number;
}

export interface ThreadStore extends ThreadWindowStore, MessageChangeQueue {
  conversationId: string;
  composer$: Observable<ComposerState>;
  quotes: QuotesStore;
  markRead: () => void;
  startReply: (messageId: string) => void;
  sendMessage: (content: MessageContent) => Promise<string>;
  sendAttachment: (file: PickedFile, caption: string) => Promise<string>;
  getUploadedBytes: (messageId: string) => number;
  retryMessage: (messageId: string) => Promise<void>;
  /** Deletes a message and its files, unless it is already "sent". */
  discardMessage: (message: Message) => Promise<void>;
}

/** One open conversation: its window of messages, and what the user can do in it. */
export function createThreadStore(
  scope: SessionScope,
  client: ChatClient,
  conversationId: string,
): ThreadStore {
  const { conversations, outbox, changeQueue } = client;
  const windowStore = createThreadWindowStore(scope, client, conversationId);
  const composer$ = observable<ComposerState>({
    replyToId: undefined,
    editedMessageId: undefined,
    lastSentMessageId: null,
    sendRequestedAtMs: 0,
  });
  const uploadedBytes$ = observable(new Map<string, number>());

  async function submitMessage(
    enqueueMessage: (replyToId: string | undefined) => Promise<string>,
  ): Promise<string> {
    composer$.sendRequestedAtMs.set(Date.now());
    const lastSentMessageId = await enqueueMessage(composer$.replyToId.peek());
    composer$.assign({ lastSentMessageId, replyToId: undefined });
    windowStore.dismissUnreadDivider();
    if (windowStore.state$.hasNewerMessages.peek()) scope.tasks.run(windowStore.showLatest);
    return lastSentMessageId;
  }

  return {
    ...windowStore,
    ...changeQueue,
    conversationId,
    composer$,
    quotes: createQuotesStore(scope, client),
    startThread(initialMessageId) {
      const subscriptions = [
        windowStore.startThread(initialMessageId),
        outbox.subscribeToUploadProgress((messageId, uploadedBytes) => {
          uploadedBytes$.set(messageId, uploadedBytes);
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    markRead: () => scope.tasks.run(() => conversations.markRead(conversationId)),
    startReply(replyToId) {
      composer$.assign({ replyToId, editedMessageId: undefined });
    },
    sendMessage: (content) =>
      submitMessage((replyToId) => outbox.enqueueMessage(conversationId, content, replyToId)),
    sendAttachment: (file, caption) =>
      submitMessage((replyToId) =>
        outbox.enqueueAttachment(conversationId, file, caption, replyToId),
      ),
    getUploadedBytes: (messageId) => uploadedBytes$.get(messageId).get() ?? 0,
    retryMessage: (id) => outbox.retryMessage({ id, conversationId }),
    discardMessage: outbox.discardMessage,
  };
}
