import type { CallableInput } from '@domain/callables';
import type { Membership } from '@domain/conversation';
import { AppError } from '@domain/errors';
import type { Visit, VisitChange } from '@domain/visit';
import { batch, observable } from '@legendapp/state';
import { Mutex } from 'async-mutex';

import type { ChatClient } from '@/lib/chat/chat-client';
import type { SessionScope } from '@/lib/session/session-scope';
import { startCollectionSync } from '@/lib/sync/collection-sync';
import { createWorker } from '@/lib/tasks/worker';
import { createVisitRepository } from '@/lib/visits/visit.repository';

import { createFirstSync, type FirstSync } from '../shared/first-sync';
import { createRecordCache } from '../shared/record-cache';

/** The user's visits in both roles. The getters are observable and work offline. */
export interface VisitsStore extends FirstSync {
  /** While this is false, the user may have visits that the store lacks. */
  hasSynced: () => boolean;
  getVisit: (visitId: string) => Visit | undefined;
  /** Sorted by start time. */
  listVisits: () => Visit[];
  /** Returns the membership of a conversation that has a visit. */
  getMembership: (conversationId: string) => Membership | undefined;
  /** Reads the membership of any conversation from the device, or rejects with "not-found". */
  fetchMembership: (conversationId: string) => Promise<Membership>;
  requestVisit: (request: CallableInput<'requestVisit'>) => Promise<void>;
  /** Rejects with "visit-changed" if the server has a later version than `displayedVisit`. */
  changeVisit: (displayedVisit: Visit, change: VisitChange) => Promise<void>;
}

export function createVisitsStore(scope: SessionScope, chatClient: ChatClient): VisitsStore {
  const { backend, database, tasks } = scope;
  const { getConversations } = chatClient.conversations;
  const repository = createVisitRepository(database);
  const state$ = observable({ hasSynced: false, visitIds: [] as string[] });
  const hasSynced = (): boolean => state$.hasSynced.get();
  const visitCache = createRecordCache(repository.getVisits, ({ id }) => id);
  const membershipCache = createRecordCache(
    async (ids) => (await getConversations(ids)).map(({ membership }) => membership),
    ({ conversationId }) => conversationId,
  );
  const refreshMutex = new Mutex();
  let conversationIds = new Set<string>();

  function refreshVisits(): Promise<void> {
    return refreshMutex.runExclusive(async () => {
      const keys = await repository.listKeys();
      const visitIds = keys.map(({ id }) => id);
      conversationIds = new Set(keys.map(({ conversationId }) => conversationId));
      const publishVisits = await visitCache.loadRecords(visitIds);
      const publishMemberships = await membershipCache.loadRecords([...conversationIds]);
      batch(() => {
        publishVisits();
        publishMemberships();
        state$.visitIds.set(visitIds);
      });
    });
  }

  const scheduleMembershipRefresh = createWorker(tasks, async () => {
    const publishMemberships = await membershipCache.loadRecords([...conversationIds]);
    batch(publishMemberships);
  });

  async function storeVisits(visits: Visit[]): Promise<void> {
    await repository.upsertVisits(visits);
    visitCache.invalidateRecords(visits.map(({ id }) => id));
    await refreshVisits();
  }

  const { initialSync } = startCollectionSync(scope, {
    cursorName: 'visits',
    subscribeToChanges: backend.visits.subscribeToVisits,
    storeDocuments: storeVisits,
  });
  tasks.run(async () => {
    await initialSync;
    await refreshVisits();
    state$.hasSynced.set(true);
  });
  tasks.onDispose(
    chatClient.subscribe(({ conversationIds: changedIds }) => {
      membershipCache.invalidateRecords(changedIds);
      if (changedIds.some((id) => conversationIds.has(id))) scheduleMembershipRefresh();
    }),
  );

  return {
    ...createFirstSync(scope, 'visits', hasSynced),
    hasSynced,
    getVisit: visitCache.getRecord,
    listVisits: () => state$.visitIds.get().flatMap((id) => visitCache.getRecord(id) ?? []),
    getMembership: membershipCache.getRecord,
    async fetchMembership(conversationId) {
      const [conversation] = await getConversations([conversationId]);
      if (conversation) return conversation.membership;
      throw new AppError('not-found', `conversationId ${conversationId} is not on this device`);
    },
    async requestVisit(request) {
      await chatClient.ensureConversation(request.conversationId);
      await storeVisits([await backend.callFunction('requestVisit', request)]);
    },
    async changeVisit({ id, version }, change) {
      const input = { visitId: id, expectedVersion: version, change };
      await storeVisits([await backend.callFunction('changeVisit', input)]);
    },
  };
}
