import {
  type ChatSettings,
  getMembershipId,
  type Membership,
  membershipSchema,
  type Watermarks,
} from '@domain/conversation';
import {
  type HiddenMessage,
  hiddenMessageSchema,
  type MessageKey,
  type ServerHiddenMessage,
  type ServerMessage,
  serverMessageSchema,
} from '@domain/message';
import { TOMBSTONE } from '@domain/message-change';
import { timestampSchema } from '@domain/schemas';
import type { EpochMicros } from '@domain/time';
import {
  collection,
  type CollectionReference,
  deleteField,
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

/** The optional fields of every kind that a sender can delete. The rules deny a tombstone with one. */
const OPTIONAL_CONTENT_FIELDS = ['attachment', 'editCount', 'location', 'replyToId'];

export type OutgoingMessage = Omit<ServerMessage, 'createdAt' | 'updatedAt'>;

interface PageRequest {
  conversationId: string;
  pageSize: number;
}

export interface HistoryPage {
  messages: ServerMessage[];
  /** Null if the page reaches the start of the conversation. */
  oldestKey: MessageKey | null;
}

interface NewerPage {
  messages: ServerMessage[];
  /** Null if the page reaches the end of the conversation. */
  newestKey: MessageKey | null;
}

export interface ChatApi {
  subscribeToMemberships: SubscribeToChanges<Membership>;
  subscribeToMessages: SubscribeToChanges<ServerMessage>;
  subscribeToHiddenMessages: SubscribeToChanges<ServerHiddenMessage>;
  /** Resolves to 0 if the user has no messages. */
  fetchNewestUpdateTime: (userId: string) => Promise<EpochMicros>;
  fetchHistoryPage: (
    userId: string,
    request: PageRequest & { before: MessageKey },
  ) => Promise<HistoryPage>;
  fetchNewerPage: (
    userId: string,
    request: PageRequest & { after: MessageKey },
  ) => Promise<NewerPage>;
  fetchMessage: (messageId: string) => Promise<ServerMessage | null>;
  /** The rules deny a second write of the same id. */
  createMessage: (message: OutgoingMessage) => Promise<void>;
  hasMessage: (messageId: string) => Promise<boolean>;
  editMessage: (messageId: string, body: string, editCount: number) => Promise<void>;
  /** Replaces the message with a tombstone. */
  deleteMessage: (messageId: string) => Promise<void>;
  hideMessage: (userId: string, message: HiddenMessage) => Promise<void>;
  writeWatermarks: (
    userId: string,
    conversationId: string,
    watermarks: Watermarks,
  ) => Promise<void>;
  /** A `pinnedAt` other than 0 is written as the server's time. */
  writeSettings: (
    userId: string,
    conversationId: string,
    settings: Partial<ChatSettings> & Pick<Membership, 'clearedAt'>,
  ) => Promise<void>;
}

export function createChatApi(firestore: Firestore, crashReporter: CrashReporter): ChatApi {
  const messages = collection(firestore, 'messages');
  const memberships = collection(firestore, 'memberships');
  const queryMessages = (userId: string): Query =>
    query(messages, where('memberIds', 'array-contains', userId));
  const queryMemberships = (userId: string): Query =>
    query(memberships, where('userId', '==', userId));
  const getHiddenMessagesRef = (userId: string): CollectionReference =>
    collection(firestore, 'users', userId, 'hiddenMessages');

  async function fetchPage(
    userId: string,
    { conversationId, pageSize }: PageRequest,
    cursor: MessageKey,
    direction: 'asc' | 'desc',
  ): Promise<{ messages: ServerMessage[]; lastKey: MessageKey | null }> {
    const documents = await fetchDocuments(
      query(
        queryMessages(userId),
        where('conversationId', '==', conversationId),
        orderBy('createdAt', direction),
        orderBy(documentId(), direction),
        startAfter(toTimestamp(cursor.createdAt), cursor.id),
        limit(pageSize),
      ),
    );
    const lastDocument = documents[pageSize - 1];
    return {
      messages: parseDocuments(documents, serverMessageSchema, crashReporter),
      lastKey: lastDocument
        ? { createdAt: timestampSchema.parse(lastDocument.get('createdAt')), id: lastDocument.id }
        : null,
    };
  }

  return {
    subscribeToMemberships: createChangeSubscriber(
      queryMemberships,
      membershipSchema,
      crashReporter,
    ),
    subscribeToMessages: createChangeSubscriber(queryMessages, serverMessageSchema, crashReporter),
    subscribeToHiddenMessages: createChangeSubscriber(
      getHiddenMessagesRef,
      hiddenMessageSchema,
      crashReporter,
    ),

    async fetchNewestUpdateTime(userId) {
      const [newestMessage] = await fetchDocuments(
        query(queryMessages(userId), orderBy('updatedAt', 'desc'), limit(1)),
      );
      return newestMessage ? timestampSchema.parse(newestMessage.get('updatedAt')) : 0;
    },

    async fetchHistoryPage(userId, { before, ...request }) {
      const page = await fetchPage(userId, request, before, 'desc');
      return { messages: page.messages, oldestKey: page.lastKey };
    },

    async fetchNewerPage(userId, { after, ...request }) {
      const page = await fetchPage(userId, request, after, 'asc');
      return { messages: page.messages, newestKey: page.lastKey };
    },

    async fetchMessage(messageId) {
      const document = await awaitRequest(getDocFromServer(doc(messages, messageId)));
      if (!document.exists()) return null;
      return parseDocuments([document], serverMessageSchema, crashReporter)[0] ?? null;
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

    editMessage: (messageId, body, editCount) =>
      commitWrites(firestore, (writes) =>
        writes.update(doc(messages, messageId), {
          body,
          editCount,
          updatedAt: serverTimestamp(),
        }),
      ),

    deleteMessage: (messageId) =>
      commitWrites(firestore, (writes) =>
        writes.update(doc(messages, messageId), {
          ...Object.fromEntries(OPTIONAL_CONTENT_FIELDS.map((field) => [field, deleteField()])),
          ...TOMBSTONE,
          updatedAt: serverTimestamp(),
        }),
      ),

    hideMessage: (userId, { id, conversationId, createdAt }) =>
      commitWrites(firestore, (writes) =>
        writes.set(doc(getHiddenMessagesRef(userId), id), {
          conversationId,
          createdAt: toTimestamp(createdAt),
          updatedAt: serverTimestamp(),
        }),
      ),

    writeWatermarks: (userId, conversationId, { lastDeliveredAt, lastReadAt }) =>
      commitWrites(firestore, (writes) =>
        writes.update(doc(memberships, getMembershipId(conversationId, userId)), {
          lastDeliveredAt: toTimestamp(lastDeliveredAt),
          lastReadAt: toTimestamp(lastReadAt),
          updatedAt: serverTimestamp(),
        }),
      ),

    writeSettings: (userId, conversationId, { isMuted, pinnedAt, clearedAt }) =>
      commitWrites(firestore, (writes) =>
        writes.update(doc(memberships, getMembershipId(conversationId, userId)), {
          ...(isMuted !== undefined && { isMuted }),
          ...(pinnedAt !== undefined && {
            pinnedAt: pinnedAt === 0 ? toTimestamp(0) : serverTimestamp(),
          }),
          clearedAt: toTimestamp(clearedAt),
          updatedAt: serverTimestamp(),
        }),
      ),
  };
}
