import type { QuickReply } from '@domain/quick-reply';

import type { QuickRepliesApi } from '@/lib/quick-replies/quick-replies.api';

import { createCollection } from './collection';
import type { FakeConnection } from './connection';

/** The quick replies of each account. */
export function createFakeQuickRepliesService() {
  const replyLists = createCollection<QuickReply[]>();
  const listReplies = (userId: string) => replyLists.getDocument(userId) ?? [];
  const listOtherReplies = (userId: string, replyId: string) =>
    listReplies(userId).filter(({ id }) => id !== replyId);

  function createApi({ sendRequest, openListener }: FakeConnection): QuickRepliesApi {
    return {
      subscribeToReplies: (userId, observer) =>
        openListener(observer.next, (emitValue) => {
          emitValue(listReplies(userId));
          return replyLists.subscribe((id) => id === userId && emitValue(listReplies(userId)));
        }),
      setReply: (userId, reply) =>
        sendRequest('setReply', reply, () =>
          replyLists.setDocument(userId, [...listOtherReplies(userId, reply.id), reply]),
        ),
      deleteReply: (userId, replyId) =>
        sendRequest('deleteReply', replyId, () =>
          replyLists.setDocument(userId, listOtherReplies(userId, replyId)),
        ),
    };
  }

  return { listReplies, createApi };
}
