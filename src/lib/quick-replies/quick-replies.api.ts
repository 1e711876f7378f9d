import { type QuickReply, quickReplySchema } from '@domain/quick-reply';
import { collection, type CollectionReference, doc, type Firestore } from 'firebase/firestore';

import type { CrashReporter } from '@/platform/crash-reporter/crash-reporter';
import type { Unsubscribe } from '@/platform/subscription';

import { commitWrites, subscribeToDocuments } from '../backend/firestore.api';
import type { Observer } from '../backend/listener';

export interface QuickRepliesApi {
  /** Emits the user's complete list. */
  subscribeToReplies: (userId: string, observer: Observer<QuickReply[]>) => Unsubscribe;
  setReply: (userId: string, reply: QuickReply) => Promise<void>;
  deleteReply: (userId: string, replyId: string) => Promise<void>;
}

export function createQuickRepliesApi(
  firestore: Firestore,
  crashReporter: CrashReporter,
): QuickRepliesApi {
  const getRepliesRef = (userId: string): CollectionReference =>
    collection(firestore, 'users', userId, 'quickReplies');

  return {
    subscribeToReplies: (userId, observer) =>
      subscribeToDocuments(getRepliesRef(userId), quickReplySchema, crashReporter, observer),
    setReply: (userId, { id, text }) =>
      commitWrites(firestore, (writes) => writes.set(doc(getRepliesRef(userId), id), { text })),
    deleteReply: (userId, replyId) =>
      commitWrites(firestore, (writes) => writes.delete(doc(getRepliesRef(userId), replyId))),
  };
}
