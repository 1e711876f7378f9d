import { randomUUID } from 'node:crypto';

import type { CallableName } from '@domain/callables';
import { serializedErrorSchema } from '@domain/errors';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { Timestamp } from 'firebase-admin/firestore';

import { createProviderDraft } from '../../dev/seed/factories';
import { getVerificationRef, hashCode } from '../../functions/src/auth/verification-record';
import { defineFunctions } from '../../functions/src/create-functions';
import { computeSha256 } from '../../functions/src/shared/hash';
import { cacheSeed, exportDocuments } from './cached-seed';
import {
  type CallableRequest,
  createValidRequest,
  FIELD_VALUES,
  NOW_MS,
  PHONES,
  STORED_ID,
} from './callable-requests';
import {
  clearProject,
  createHandlerContext,
  createIsolatedContext,
  seedCategory,
} from './handler-context';

/** The deployed endpoints, running in this process on an empty emulator project. */
export function createEmptyFixture(context = createHandlerContext()) {
  context.setClock(NOW_MS);
  Object.assign(context.gateways, {
    sms: { send: async () => {} },
    taskQueue: { enqueueTask: async () => {} },
    objectStore: {
      ...context.gateways.objectStore,
      getMetadata: async () => ({ mime: FIELD_VALUES.mime, sizeBytes: FIELD_VALUES.sizeBytes }),
      remove: async () => {},
    },
  });
  const endpoints = defineFunctions(context);

  return {
    context,

    /** Sends the valid request with `changes`. Rejects if a client would receive "internal". */
    async sendRequest(name: CallableName, changes: Partial<CallableRequest> = {}) {
      const { userId, input } = { ...createValidRequest(name), ...changes };
      const auth = userId === null ? undefined : { uid: userId };
      try {
        return { output: await endpoints[name].run({ data: input, auth, rawRequest: new Map() }) };
      } catch (error) {
        const errorCode = serializedErrorSchema.safeParse(error.details).data?.code;
        if (errorCode === undefined) throw error;
        return { errorCode };
      }
    },

    exportDocuments: () => exportDocuments(context),
  };
}

const seedScenario = cacheSeed(async (context) => {
  const { sendRequest } = createEmptyFixture(context);

  async function runCallable(name: CallableName, userId: string, fields = {}) {
    const input = { ...createValidRequest(name).input, ...fields };
    const { errorCode } = await sendRequest(name, { userId, input });
    if (errorCode) throw new Error(`${name} failed with errorCode ${errorCode}`);
  }

  await seedCategory(context);
  for (const [userId, phone] of Object.entries(PHONES)) {
    await context.firestore.doc(`users/${userId}`).set({
      phone,
      phoneHash: computeSha256(phone),
      displayName: userId,
      photoPath: null,
      language: 'en',
      notificationsEnabled: true,
      status: 'active',
      createdAt: Timestamp.fromMillis(NOW_MS),
    });
  }
  await createProviderDraft(context, { userId: 'provider', account: { displayName: 'Hafiz' } });
  await runCallable('publishProvider', 'provider');
  await runCallable('openConversation', 'customer', { providerId: 'provider' });
  await runCallable('startCall', 'provider', { callId: STORED_ID, peerId: 'customer' });
  await runCallable('createUpload', 'customer', { attachmentId: STORED_ID });
  const photo = { attachmentId: randomUUID(), purpose: 'provider-photo', conversationId: null };
  await runCallable('createUpload', 'provider', photo);

  const { phone, code } = FIELD_VALUES;
  await runCallable('requestCode', 'customer', { phone });
  await getVerificationRef(context, phone).update({ codeHash: hashCode(context, phone, code) });

  // A review requires a confirmed visit that has started.
  const visitId = randomUUID();
  const timeWindow = { startMs: NOW_MS - HOUR_MS, endMs: NOW_MS };
  const details = { ...FIELD_VALUES.details, timeWindow };
  context.setClock(NOW_MS - DAY_MS);
  await runCallable('requestVisit', 'customer', { visitId, details });
  await runCallable('changeVisit', 'provider', { visitId, change: { action: 'confirm' } });
  context.setClock(NOW_MS);
  await runCallable('saveReview', 'customer', { content: { stars: 5, comment: '' } });
  await runCallable('requestVisit', 'customer', { visitId: STORED_ID });

  return exportDocuments(context);
});

/** A customer and a provider who have an enquiry, a ringing call, an upload, visits and a review. */
export async function createCallableFixture(context = createHandlerContext()) {
  return {
    ...createEmptyFixture(context),
    initialDocuments: await seedScenario(context),
    async resetDocuments() {
      await clearProject(context.auth.app.options.projectId);
      await seedScenario(context);
    },
  };
}

const idleFixtures = [];

/** Calls `runTest` with a fixture from a pool, which no concurrent test uses meanwhile. */
export async function runWithIsolatedFixture(runTest: (fixture) => Promise<void>) {
  const fixture = idleFixtures.pop() ?? (await createCallableFixture(createIsolatedContext()));
  await runTest(fixture);
  await fixture.resetDocuments();
  idleFixtures.push(fixture);
}
