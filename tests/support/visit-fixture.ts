import { randomUUID } from 'node:crypto';

import { toBusinessProfile } from '@domain/conversation';
import { HOUR_MS } from '@domain/time';
import type { Visit, VisitChange } from '@domain/visit';
import { addDays } from 'date-fns/addDays';
import { startOfToday } from 'date-fns/startOfToday';

import { createFakeClient } from './fake-client';
import { createFakeServer } from './fake-server';
import { createListing } from './listings';

/** Returns two hours from `startHour` in local time, `dayOffset` days from today. */
export function createLocalTimeWindow(dayOffset: number, startHour = 10) {
  const startMs = addDays(startOfToday(), dayOffset).setHours(startHour);
  return { startMs, endMs: startMs + 2 * HOUR_MS };
}

/** An enquiry between a customer and a provider, with a client for the user in `role`. */
export async function createVisitFixture(role: 'customer' | 'provider') {
  const server = createFakeServer();
  const users = { customer: server.createUser('Aisyah'), provider: server.createUser('Hafiz') };
  const customerId = users.customer.userId;
  const providerId = users.provider.userId;
  const business = toBusinessProfile(createListing());
  const conversationId = server.chat.openConversation(customerId, providerId, business);
  const { requestVisit, changeVisit } = server.visits.callables;

  return {
    server,
    customerId,
    providerId,
    conversationId,
    client: await createFakeClient(server, users[role]),
    /** Creates a request from the customer on the server. */
    createRequest(fields = {}) {
      const details = {
        job: 'Fix the sink',
        timeWindow: createLocalTimeWindow(2),
        address: 'B-12-3, Jalan SS 2/24',
        point: null,
        priceText: '',
        ...fields,
      };
      return requestVisit({ visitId: randomUUID(), conversationId, details }, customerId);
    },
    applyServerChange: ({ id, version }: Visit, change: VisitChange, userId: string) =>
      changeVisit({ visitId: id, expectedVersion: version, change }, userId),
  };
}
