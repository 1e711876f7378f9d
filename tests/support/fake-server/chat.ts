import { getMemberIds, getMembershipId, type Membership } from '@domain/conversation';
import { AppError } from '@domain/errors';
import type { ServerHiddenMessage, ServerMessage } from '@domain/message';
import { EDIT_WINDOW_MS, TOMBSTONE } from '@domain/message-change';
import { createSnippet } from '@domain/message-content';
import { isCountedAsUnread } from '@domain/unread';
import { toPublicProfile } from '@domain/user';

import type { ChatApi, OutgoingMessage } from '@/lib/chat/chat.api';
import { createProvisionalMembership } from '@/lib/chat/provisional-membership';

import { createCollection } from './collection';
import type { FakeConnection } from './connection';
import type { FakeServerCore } from './core';

/** The server's chat behaviour: what the rules allow and what the triggers compute. */
export function createFakeChatService({ accounts, getServerTime }: FakeServerCore) {
  const messages = createCollection<ServerMessage>();
  const memberships = createCollection<Membership>();
  const hiddenMessages = createCollection<ServerHiddenMessage & { userId: string }>();

  const listThread = (conversationId: string) =>
    messages
      .listDocuments()
      .filter((message) => message.conversationId === conversationId)
      .sort((first, second) => first.createdAt - second.createdAt);

  function updateMembership(conversationId: string, userId: string, changes: Partial<Membership>) {
    memberships.updateDocument(getMembershipId(conversationId, userId), {
      ...changes,
      updatedAt: getServerTime(),
    });
  }

  function openConversation(
    userId: string,
    peerId: string,
    business: Membership['business'] = null,
  ) {
    const getProfile = (id: string) => toPublicProfile(id, accounts.getDocument(id)!);
    const membership = createProvisionalMembership(userId, { peer: getProfile(peerId), business });
    const { conversationId } = membership;
    if (memberships.getDocument(getMembershipId(conversationId, userId))) return conversationId;

    const createdAt = getServerTime();
    const peerMembership = {
      ...membership,
      userId: peerId,
      peer: getProfile(userId),
      business: null,
    };
    for (const member of [membership, peerMembership]) {
      memberships.setDocument(getMembershipId(conversationId, member.userId), {
        ...member,
        createdAt,
        updatedAt: createdAt,
      });
    }
    return conversationId;
  }

  function refreshSummary(conversationId: string) {
    const thread = listThread(conversationId);
    const { senderId, createdAt, content, memberIds } = thread.at(-1)!;
    for (const userId of memberIds) {
      const membership = memberships.getDocument(getMembershipId(conversationId, userId))!;
      const unreadSince = Math.max(membership.lastReadAt, membership.clearedAt);
      const isCleared = createdAt <= membership.clearedAt;
      updateMembership(conversationId, userId, {
        lastMessage: isCleared ? null : { senderId, createdAt, snippet: createSnippet(content) },
        unreadCount: thread.filter(
          (message) =>
            message.senderId !== userId &&
            message.createdAt > unreadSince &&
            isCountedAsUnread(message.content),
        ).length,
        unreadSince,
      });
    }
  }

  function commitMessage(message: OutgoingMessage, requestTime = getServerTime()) {
    const canCommunicate = message.memberIds.every(
      (id) => accounts.getDocument(id)?.status === 'active',
    );
    if (messages.getDocument(message.id) || !canCommunicate) {
      throw new AppError('permission-denied', `The rules deny message ${message.id}`);
    }
    messages.setDocument(message.id, {
      ...message,
      createdAt: requestTime,
      updatedAt: requestTime,
    });
    refreshSummary(message.conversationId);
  }

  function replaceContent(id: string, content: ServerMessage['content']) {
    const message = messages.getDocument(id)!;
    if (message.content.kind === TOMBSTONE.kind) {
      throw new AppError('permission-denied', `Message ${id} is a tombstone`);
    }
    messages.updateDocument(id, { content, updatedAt: getServerTime() });
    refreshSummary(message.conversationId);
  }

  function editMessage(id: string, body: string, editCount = 1) {
    const { content, createdAt } = messages.getDocument(id)!;
    if (getServerTime() >= createdAt + EDIT_WINDOW_MS * 1_000) {
      throw new AppError('permission-denied', `The edit window of message ${id} has ended`);
    }
    replaceContent(id, { ...content, body, editCount });
  }

  const deleteMessage = (id: string) => replaceContent(id, TOMBSTONE);

  /** Commits a message from a user who has no client in the test. */
  function sendText(senderId: string, recipientId: string, body: string, requestTime?: number) {
    const conversationId = openConversation(senderId, recipientId);
    const memberIds = getMemberIds(senderId, recipientId);
    const id = `message-${getServerTime()}`;
    commitMessage(
      { id, conversationId, senderId, memberIds, content: { kind: 'text', body } },
      requestTime,
    );
    return id;
  }

  function createApi({ sendRequest, openListener }: FakeConnection): ChatApi {
    const createSubscriber = (collection, isReadable) => (userId, updatedAfter, observer) =>
      openListener(observer.next, (emitValue) => {
        const emitDocuments = (candidates) => {
          const documents = candidates.filter(
            (document) => isReadable(document, userId) && document.updatedAt > updatedAfter,
          );
          emitValue({ documents, isServerConsistent: true });
        };
        emitDocuments(collection.listDocuments());
        return collection.subscribe((id) => emitDocuments([collection.getDocument(id)]));
      });

    return {
      subscribeToMemberships: createSubscriber(
        memberships,
        (membership, userId) => membership.userId === userId,
      ),
      subscribeToMessages: createSubscriber(messages, (message, userId) =>
        message.memberIds.includes(userId),
      ),
      subscribeToHiddenMessages: createSubscriber(
        hiddenMessages,
        (message, userId) => message.userId === userId,
      ),
      fetchNewestUpdateTime: (userId) =>
        sendRequest('fetchNewestUpdateTime', userId, () => {
          const userMessages = messages
            .listDocuments()
            .filter(({ memberIds }) => memberIds.includes(userId));
          return Math.max(0, ...userMessages.map(({ updatedAt }) => updatedAt));
        }),
      fetchHistoryPage: (_userId, request) =>
        sendRequest('fetchHistoryPage', request, () => {
          const page = listThread(request.conversationId)
            .filter(({ createdAt, id }) =>
              createdAt === request.before.createdAt
                ? id < request.before.id
                : createdAt < request.before.createdAt,
            )
            .slice(-request.pageSize);
          const oldest = page.length === request.pageSize ? page[0]! : null;
          return {
            messages: page,
            oldestKey: oldest && { createdAt: oldest.createdAt, id: oldest.id },
          };
        }),
      fetchNewerPage: (_userId, request) =>
        sendRequest('fetchNewerPage', request, () => {
          const page = listThread(request.conversationId)
            .filter(({ createdAt }) => createdAt > request.after.createdAt)
            .slice(0, request.pageSize);
          const newest = page[request.pageSize - 1] ?? null;
          return {
            messages: page,
            newestKey: newest && { createdAt: newest.createdAt, id: newest.id },
          };
        }),
      fetchMessage: (id) => sendRequest('fetchMessage', id, () => messages.getDocument(id)),
      editMessage: (id, body, editCount) =>
        sendRequest('editMessage', id, () => editMessage(id, body, editCount)),
      deleteMessage: (id) => sendRequest('deleteMessage', id, () => deleteMessage(id)),
      hideMessage: (userId, message) =>
        sendRequest('hideMessage', message, () =>
          hiddenMessages.setDocument(`${userId}/${message.id}`, {
            ...message,
            userId,
            updatedAt: getServerTime(),
          }),
        ),
      createMessage: (message) =>
        sendRequest('createMessage', message, () => commitMessage(message)),
      hasMessage: (id) => sendRequest('hasMessage', id, () => messages.getDocument(id) !== null),
      writeSettings: (userId, conversationId, settings) =>
        sendRequest('writeSettings', settings, () => {
          const { clearedAt } = memberships.getDocument(getMembershipId(conversationId, userId))!;
          if (settings.clearedAt < clearedAt) {
            throw new AppError('permission-denied', 'The rules deny an earlier clearedAt');
          }
          updateMembership(conversationId, userId, settings);
          if (settings.clearedAt > clearedAt) refreshSummary(conversationId);
        }),
      writeWatermarks: (userId, conversationId, { lastDeliveredAt, lastReadAt }) =>
        sendRequest('writeWatermarks', { lastDeliveredAt, lastReadAt }, () => {
          const { peer } = memberships.getDocument(getMembershipId(conversationId, userId))!;
          updateMembership(conversationId, userId, { lastDeliveredAt, lastReadAt });
          updateMembership(conversationId, peer.userId, {
            peerLastDeliveredAt: lastDeliveredAt,
            peerLastReadAt: lastReadAt,
          });
          refreshSummary(conversationId);
        }),
    };
  }

  return {
    messages,
    memberships,
    listThread,
    openConversation,
    commitMessage,
    sendText,
    editMessage,
    deleteMessage,
    createApi,
  };
}
