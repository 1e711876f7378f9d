import { randomUUID } from 'node:crypto';

import { callCallables, type EndReason } from '@domain/call';

import { createUser } from '../../dev/seed/factories';
import { answerCall } from '../../functions/src/calls/answer-call';
import { getCallRef, parseCall } from '../../functions/src/calls/call-logs';
import { createCall } from '../../functions/src/calls/create-call';
import { endCall } from '../../functions/src/calls/end-call';
import type { AuthenticatedUser } from '../../functions/src/shared/callable';
import { cacheSeed } from './cached-seed';
import { createBlock, createHandlerContext } from './handler-context';

const seedParties = cacheSeed(async (context) => {
  const caller = await createUser(context, { displayName: 'Aisyah' });
  const callee = await createUser(context, { displayName: 'Wei Ling', language: 'zh' });
  return { caller, callee };
});

export async function createCallPartiesFixture(context = createHandlerContext()) {
  const { firestore } = context;
  const { caller, callee } = await seedParties(context);
  return {
    context,
    caller,
    callee,
    placeCall: (
      from: AuthenticatedUser = caller,
      to: AuthenticatedUser = callee,
      callId: string = randomUUID(),
    ) => createCall(context, { callId, peerId: to.userId, providerId: null }, from),
    blockUser: (user: AuthenticatedUser, blockedUser: AuthenticatedUser) =>
      createBlock(context, user, blockedUser),
    listEntries: async () =>
      (await firestore.collection('messages').get()).docs.map((entry) => entry.data()),
  };
}

export async function createRingingFixture(context = createHandlerContext()) {
  const fixture = await createCallPartiesFixture(context);
  const { callee } = fixture;
  const call = await fixture.placeCall();
  return {
    ...fixture,
    call,
    answerAs: (user: AuthenticatedUser = callee, answerId: string = randomUUID()) =>
      answerCall(context, { callId: call.id, answerId }, user),
    endAs: (user: AuthenticatedUser, reason: EndReason, fields = {}) =>
      endCall(
        context,
        callCallables.endCall.input.parse({ callId: call.id, reason, ...fields }),
        user,
      ),
    fetchCall: async () => parseCall(await getCallRef(context.firestore, call.id).get()),
  };
}
