import {
  getMembershipId,
  type Membership,
  membershipSchema,
  type Watermarks,
} from '@domain/conversation';
import { type MessageKey, type ServerMessage, serverMessageSchema } from '@domain/message';
import { timestampSchema } from '@domain/schemas';
import type { EpochMicros } from '@domain/time';
import {
  collection,
  doc,
  documentId,
  type Firestore,
  getDocFromServer,
  limit,
  orderBy,
  type Query,
  query,
  serverTimestamp,
  startAfter,
  where,
} from 'firebase/firestore';

import type { CrashReporter } from '@/platform/crash-reporter/crash-reporter';

import {
  awaitRequest,
  commitWrites,
  fetchDocuments,
  parseDocuments,
  toTimestamp,
} from '../backend/firestore.api';
import { createChangeSubscriber } from '../sync/changes.api';
import type { SubscribeToChanges } from '../sync/collection-sync';

export type OutgoingMessage = Omit<ServerMessage, 'createdAt' | 'updatedAt'>;

export interface HistoryRequest {
  conversationId: string;
  before: MessageKey;
  pageSize: number;
}

export interface HistoryPage {
  messages: ServerMessage[];
  /** Null if the page reaches the start of the conversation. */
  oldestKey: MessageKey | null;
}

export interface ChatApi {
  subscribeToMemberships: SubscribeToChanges<Membership>;
  subscribeToMessages: SubscribeToChanges<ServerMessage>;
  /** Resolves to 0 if the user has no messages. */
  fetchNewestUpdateTime: (userId: string) => Promise<EpochMicros>;
  fetchHistoryPage: (userId: string, request: HistoryRequest) => Promise<HistoryPage>;
  /** The rules deny a second write of the same id. */
  createMessage: (message: OutgoingMessage) => Promise<void>;
  hasMessage: (messageId: string) => Promise<boolean>;
  writeWatermarks: (
    userId: string,
    conversationId: string,
    watermarks: Watermarks,
  ) => Promise<void>;
}

export function createChatApi(firestore: Firestore, crashReporter: CrashReporter): ChatApi {
  const messages = collection(firestore, 'messages');
  const memberships = collection(firestore, 'memberships');
  const queryMessages = (userId: string): Query =>
    query(messages, where('memberIds', 'array-contains', userId));
  const queryMemberships = (userId: string): Query =>
    query(memberships, where('userId', '==', userId));

  return {
    subscribeToMemberships: createChangeSubscriber(
      queryMemberships,
      membershipSchema,
      crashReporter,
    ),
    subscribeToMessages: createChangeSubscriber(queryMessages, serverMessageSchema, crashReporter),

    async fetchNewestUpdateTime(userId) {
      const [newestMessage] = await fetchDocuments(
        query(queryMessages(userId), orderBy('updatedAt', 'desc'), limit(1)),
      );
      return newestMessage ? timestampSchema.parse(newestMessage.get('updatedAt')) : 0;
    },

    async fetchHistoryPage(userId, { conversationId, before, pageSize }) {
      const documents = await fetchDocuments(
        query(
          queryMessages(userId),
          where('conversationId', '==', conversationId),
          orderBy('createdAt', 'desc'),
          orderBy(documentId(), 'desc'),
          startAfter(toTimestamp(before.createdAt), before.id),
          limit(pageSize),
        ),
      );
      const oldest = documents[pageSize - 1];
      return {
        messages: parseDocuments(documents, serverMessageSchema, crashReporter),
        oldestKey: oldest
          ? { createdAt: timestampSchema.parse(oldest.get('createdAt')), id: oldest.id }
          : null,
      };
    },

    createMessage: ({ id, content, ...envelope }) =>
      commitWrites(firestore, (writes) =>
        writes.set(doc(messages, id), {
          ...content,
          ...envelope,
          createdAt: serverTimestamp(),
          updatedAt: serverTimestamp(),
        }),
      ),

    async hasMessage(messageId) {
      return (await awaitRequest(getDocFromServer(doc(messages, messageId)))).exists();
    },

    writeWatermarks: (userId, conversationId, { lastDeliveredAt, lastReadAt }) =>
      commitWrites(firestore, (writes) =>
        writes.update(doc(memberships, getMembershipId(conversationId, userId)), {
          lastDeliveredAt: toTimestamp(lastDeliveredAt),
          lastReadAt: toTimestamp(lastReadAt),
          updatedAt: serverTimestamp(),
        }),
      ),
  };
}
