import { getMemberIds, getMembershipId } from '@domain/conversation';
import { AppError } from '@domain/errors';
import type { Visit, VisitDocument } from '@domain/visit';
import { applyVisitChange, createVisitEntry, getVisitEntryId } from '@domain/visit-state';

import type { VisitsApi } from '@/lib/visits/visits.api';

import type { createFakeChatService } from './chat';
import { createCollection } from './collection';
import type { FakeConnection } from './connection';
import type { FakeServerCore } from './core';

/** Visits with their entries in the thread. The handler tests cover who may change what. */
export function createFakeVisitService(
  { getServerTime }: FakeServerCore,
  chat: ReturnType<typeof createFakeChatService>,
) {
  const documents = createCollection<VisitDocument>();

  function writeVisitVersion(visit: Visit) {
    const { id, conversationId, memberIds, changedBy } = visit;
    documents.setDocument(id, { ...visit, updatedAt: getServerTime() });
    chat.commitMessage({
      id: getVisitEntryId(visit),
      conversationId,
      memberIds,
      senderId: changedBy,
      content: createVisitEntry(visit),
    });
    return visit;
  }

  const callables = {
    requestVisit({ visitId, conversationId, details }, userId: string) {
      const storedVisit = documents.getDocument(visitId);
      if (storedVisit) return storedVisit;
      const { peer, providerId } = chat.memberships.getDocument(
        getMembershipId(conversationId, userId),
      )!;
      return writeVisitVersion({
        ...details,
        id: visitId,
        conversationId,
        memberIds: getMemberIds(userId, peer.userId),
        providerId,
        customerId: userId === providerId ? peer.userId : userId,
        status: 'requested',
        changedBy: userId,
        version: 1,
      });
    },
    changeVisit({ visitId, expectedVersion, change }, userId: string) {
      const visit = documents.getDocument(visitId)!;
      if (visit.version !== expectedVersion) {
        throw new AppError('visit-changed', `expectedVersion must be ${visit.version}`);
      }
      return writeVisitVersion(applyVisitChange(visit, change, userId));
    },
  };

  function createApi({ openListener }: FakeConnection): VisitsApi {
    return {
      subscribeToVisits: (userId, updatedAfter, observer) =>
        openListener(observer.next, (emitValue) => {
          const emitVisits = (candidates: VisitDocument[]) =>
            emitValue({
              documents: candidates.filter(
                ({ memberIds, updatedAt }) =>
                  memberIds.includes(userId) && updatedAt > updatedAfter,
              ),
              isServerConsistent: true,
            });
          emitVisits(documents.listDocuments());
          return documents.subscribe((id) => emitVisits([documents.getDocument(id)!]));
        }),
    };
  }

  return { documents, callables, createApi };
}
