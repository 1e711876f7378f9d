import { getErrorCode } from '@domain/errors';
import type { Message } from '@domain/message';
import { observable, ObservableHint } from '@legendapp/state';

import type { ChatClient } from '@/lib/chat/chat-client';
import type { SessionScope } from '@/lib/session/session-scope';
import type { Unsubscribe } from '@/platform/subscription';

/** A reply stores only an id, so a quote always shows the current state of its message. */
export interface QuotesStore {
  /** Returns undefined while the message loads, and null if it is not available. */
  getQuotedMessage: (messageId: string) => Message | null | undefined;
  /** Loads a message, and follows its changes until the returned function is called. */
  watchMessage: (messageId: string) => Unsubscribe;
}

export function createQuotesStore(
  { device, tasks }: SessionScope,
  { messages, loadMessage, subscribe }: ChatClient,
): QuotesStore {
  const quotes$ = observable(new Map<string, object | null>());

  function publishQuote(messageId: string, message: Message | undefined): void {
    quotes$.set(messageId, message ? ObservableHint.opaque(message) : null);
  }

  async function loadQuote(messageId: string): Promise<void> {
    try {
      publishQuote(messageId, await loadMessage(messageId));
    } catch (error) {
      publishQuote(messageId, undefined);
      if (getErrorCode(error) !== 'unavailable') throw error;
    }
  }

  async function refreshQuote(messageId: string): Promise<void> {
    const [message] = await messages.getMessages([messageId]);
    publishQuote(messageId, message);
  }

  return {
    getQuotedMessage: (messageId) => quotes$.get(messageId).get() as Message | null | undefined,
    watchMessage(messageId) {
      const subscriptions = [
        subscribe(({ messageIds }) => {
          if (messageIds.includes(messageId)) tasks.run(() => refreshQuote(messageId));
        }),
        device.connectivity.subscribe((isOnline) => {
          if (isOnline) tasks.run(() => loadQuote(messageId));
        }),
      ];
      tasks.run(() => loadQuote(messageId));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
