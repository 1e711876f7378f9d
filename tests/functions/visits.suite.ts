import { randomUUID } from 'node:crypto';

import { serverMessageSchema } from '@domain/message';
import { DAY_MS } from '@domain/time';
import { type Visit, visitDetailsSchema } from '@domain/visit';
import { getVisitEntryId } from '@domain/visit-state';
import {
  countFulfilled,
  createHandlerContext,
  createIsolatedContext,
} from '@tests/support/handler-context';
import { createRequestFixture, createVisitHandlerFixture } from '@tests/support/visit-handlers';

import { createConversation, createUser } from '../../dev/seed/factories';
import { PETALING_JAYA } from '../../dev/seed/locations';
import { createTimeWindow } from '../../dev/seed/visit-factories';
import { finishDeletion } from '../../functions/src/account/delete-account';
import { getMembershipRef } from '../../functions/src/chat/membership-ref';
import { refreshSummary } from '../../functions/src/chat/refresh-summary';
import { registerDeviceToken } from '../../functions/src/notifications/device-tokens';
import { notifyRecipient } from '../../functions/src/notifications/notify-recipient';
import { requestVisit } from '../../functions/src/visits/request-visit';

const CONFIRM = { action: 'confirm' } as const;
const CANCEL = { action: 'cancel' } as const;

function proposeNextDay({ timeWindow }: Visit) {
  return {
    action: 'reschedule',
    timeWindow: createTimeWindow(timeWindow.startMs + DAY_MS),
  } as const;
}

async function createFixture(context = createHandlerContext()) {
  const fixture = await createRequestFixture(context);
  const { customer, visit } = fixture;
  const { conversationId } = visit;
  const details = visitDetailsSchema.parse(visit);
  return {
    ...fixture,
    details,
    sendRequest: (input = {}, caller = customer) =>
      requestVisit(context, { visitId: randomUUID(), conversationId, details, ...input }, caller),
    countEntries: async () => (await context.firestore.collection('messages').get()).size,
  };
}

describe('requestVisit', () => {
  test('adds no entry for a repeat', async () => {
    const { visit, sendRequest, countEntries } = await createFixture();

    await sendRequest({ visitId: visit.id });

    expect(await countEntries()).toBe(1);
  });

  test('makes the peer the customer when the provider requests', async () => {
    const { provider, customer, sendRequest } = await createFixture();

    expect(await sendRequest({}, provider)).toMatchObject({ customerId: customer.userId });
  });

  test('rejects a personal conversation', async () => {
    const { context, customer, provider, sendRequest } = await createFixture();
    const conversationId = await createConversation(context, { user: customer, peer: provider });

    await expect(sendRequest({ conversationId })).rejects.toMatchObject({ code: 'invalid-input' });
  });

  test("rejects the id of another conversation's visit", async () => {
    const { context, provider, visit, sendRequest } = await createFixture();
    const user = await createUser(context, { displayName: 'Arun' });
    const conversationId = await createConversation(context, {
      user,
      peer: provider,
      isEnquiry: true,
    });

    await expect(sendRequest({ conversationId, visitId: visit.id }, user)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('rejects a start that has passed', async () => {
    const { context, visit, sendRequest } = await createFixture();
    context.setClock(visit.timeWindow.startMs);

    await expect(sendRequest()).rejects.toMatchObject({ code: 'visit-time-invalid' });
  });

  test('rejects a price from the customer', async () => {
    const { details, sendRequest } = await createFixture();

    await expect(sendRequest({ details: { ...details, priceText: 'RM 1' } })).rejects.toMatchObject(
      {
        code: 'permission-denied',
      },
    );
  });
});

describe('changeVisit', () => {
  test('lets the provider confirm with a price', async () => {
    const { provider, visit, sendChange, readVisit } = await createFixture();

    await sendChange(visit, { ...CONFIRM, priceText: 'RM 80' }, provider);

    expect(await readVisit(visit)).toMatchObject({ status: 'confirmed', priceText: 'RM 80' });
  });

  test('adds no entry for a repeat', async () => {
    const { provider, visit, sendChange, countEntries } = await createFixture();
    await sendChange(visit, proposeNextDay(visit), provider);

    await sendChange(visit, proposeNextDay(visit), provider);

    expect(await countEntries()).toBe(2);
  });

  test("rejects a confirmation of the caller's own request", async () => {
    const { customer, visit, sendChange } = await createFixture();

    await expect(sendChange(visit, CONFIRM, customer)).rejects.toMatchObject({
      code: 'visit-closed',
    });
  });

  test('rejects a price from the customer', async () => {
    const { customer, visit, sendChange } = await createFixture();
    const change = { ...proposeNextDay(visit), priceText: 'RM 1' };

    await expect(sendChange(visit, change, customer)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('rejects a user who is not a member', async () => {
    const { context, visit, sendChange } = await createFixture();
    const stranger = await createUser(context, { displayName: 'Arun' });

    await expect(sendChange(visit, CONFIRM, stranger)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('rejects a cancellation once a confirmed visit has started', async () => {
    const { provider, createStartedVisit, sendChange } = await createFixture();

    await expect(sendChange(await createStartedVisit(), CANCEL, provider)).rejects.toMatchObject({
      code: 'visit-closed',
    });
  });

  test('rejects a confirmation of a time that a new proposal has replaced', async () => {
    const { customer, provider, visit, sendChange } = await createFixture();
    await sendChange(visit, proposeNextDay(visit), customer);

    await expect(sendChange(visit, CONFIRM, provider)).rejects.toMatchObject({
      code: 'visit-changed',
    });
  });

  test.concurrent('applies only one of a confirmation and a concurrent proposal', async () => {
    const { customer, provider, visit, sendChange, readVisit } =
      await createFixture(createIsolatedContext());
    const proposal = proposeNextDay(visit);

    const results = await Promise.allSettled([
      sendChange(visit, proposal, customer),
      sendChange(visit, CONFIRM, provider),
    ]);

    const { status, timeWindow } = await readVisit(visit);
    expect(countFulfilled(results)).toBe(1);
    expect([
      { status: 'confirmed', timeWindow: visit.timeWindow },
      { status: 'rescheduled', timeWindow: proposal.timeWindow },
    ]).toContainEqual({ status, timeWindow });
  });

  test('makes the conversation unread for the other member', async () => {
    const { context, customer, provider, visit, sendChange } = await createFixture();
    await sendChange(visit, CONFIRM, provider);

    await refreshSummary(context.firestore, visit.conversationId);

    const membershipRef = getMembershipRef(
      context.firestore,
      visit.conversationId,
      customer.userId,
    );
    expect((await membershipRef.get()).data()).toMatchObject({
      unreadCount: 1,
      lastMessage: { snippet: { kind: 'visit', status: 'confirmed' } },
    });
  });

  test('notifies the other member', async () => {
    const { context, customer, provider, visit, sendChange } = await createFixture();
    const send = jest.fn().mockResolvedValue({ invalidTokens: [] });
    context.gateways.push = { send };
    await registerDeviceToken(context, { token: 'token-1', platform: 'ios' }, customer);
    const id = getVisitEntryId(await sendChange(visit, CONFIRM, provider));
    const entry = await context.firestore.doc(`messages/${id}`).get();

    await notifyRecipient(context, serverMessageSchema.parse({ ...entry.data(), id }));

    expect(send).toHaveBeenCalledWith(
      customer.userId,
      expect.objectContaining({ body: 'Visit confirmed · Fix the leak under the sink' }),
    );
  });
});

describe('a block', () => {
  const UNAVAILABLE = { code: 'recipient-unavailable' };

  test('stops the blocked user from requesting a visit', async () => {
    const { customer, provider, createBlock, sendRequest } = await createFixture();
    await createBlock(provider, customer);

    await expect(sendRequest()).rejects.toMatchObject(UNAVAILABLE);
  });

  test.each(['confirm', 'reschedule', 'decline', 'cancel'] as const)(
    'stops the blocked user from sending "%s"',
    async (action) => {
      const { customer, provider, visit, createBlock, sendChange } = await createFixture();
      await createBlock(customer, provider);
      const change = action === 'reschedule' ? proposeNextDay(visit) : { action };

      await expect(sendChange(visit, change, provider)).rejects.toMatchObject(UNAVAILABLE);
    },
  );

  test('stops its owner from proposing a time', async () => {
    const { customer, provider, visit, createBlock, sendChange } = await createFixture();
    await createBlock(customer, provider);

    await expect(sendChange(visit, proposeNextDay(visit), customer)).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });

  test('lets its owner cancel', async () => {
    const { customer, provider, visit, createBlock, sendChange } = await createFixture();
    await createBlock(customer, provider);

    expect(await sendChange(visit, CANCEL, customer)).toMatchObject({ status: 'cancelled' });
  });
});

describe('account deletion', () => {
  test.each(['customer', 'provider'] as const)(
    'cancels an upcoming visit of the %s',
    async (role) => {
      const fixture = await createVisitHandlerFixture();
      const visit = await fixture.createUpcomingVisit();

      await finishDeletion(fixture.context, fixture[role].userId);

      expect(await fixture.readVisit(visit)).toMatchObject({ status: 'cancelled', address: null });
    },
  );

  test('keeps a past visit without its address', async () => {
    const { context, customer, createStartedVisit, readVisit } = await createVisitHandlerFixture();
    const visit = await createStartedVisit({ point: PETALING_JAYA });

    await finishDeletion(context, customer.userId);

    expect(await readVisit(visit)).toEqual({ ...visit, address: null, point: null });
  });

  test("removes the user's shared locations and not the peer's", async () => {
    const { context, customer, provider } = await createVisitHandlerFixture();
    const messages = context.firestore.collection('messages');
    for (const { userId } of [customer, provider]) {
      await messages.add({ senderId: userId, kind: 'location', body: '', location: PETALING_JAYA });
    }

    await finishDeletion(context, customer.userId);

    const { docs } = await messages.where('location', '!=', null).get();
    expect(docs.map((message) => message.get('senderId'))).toEqual([provider.userId]);
  });
});
