import {
  createCallableFixture,
  createEmptyFixture,
  runWithIsolatedFixture,
} from '@tests/support/callable-fixture';
import {
  CALLABLE_NAMES,
  createValidRequest,
  listVariants,
  PHONES,
  PRIVATE_IDS,
  STORED_ID,
} from '@tests/support/callable-requests';
import { createHandlerContext, registerHandlerHooks } from '@tests/support/handler-context';
import { omit } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { computeSha256 } from '../../functions/src/shared/hash';
import { UpstreamError } from '../../functions/src/shared/upstream-error';

jest.mock('firebase-functions/logger');

registerHandlerHooks();
afterEach(() => jest.restoreAllMocks());

const PARALLEL_REQUEST_COUNT = 3;
const SIGNED_OUT_CALLABLES = ['requestCode', 'verifyCode', 'unregisterDeviceToken'];
const SIGNED_IN_CALLABLES = CALLABLE_NAMES.filter((name) => !SIGNED_OUT_CALLABLES.includes(name));

/** These treat another user's upload as a missing one. */
const OTHER_USER_OUTPUTS = { getDownloadUrls: { urlsByPath: {} }, removeUpload: {} };

/** A request that reaches a read or a write fails here with an untyped error. */
const fixtureWithoutDatabase = createEmptyFixture({ ...createHandlerContext(), firestore: null });

function listMalformedValues() {
  return [{ unknownField: true }, [[true]]];
}

function listOversizeValues(value: unknown) {
  if (typeof value === 'string') return [value.padEnd(1_000_000, 'a')];
  return [Array(10_000).fill(Array.isArray(value) ? value[0] : value)];
}

/** Values of the right type that Firestore rejects in a path or a query. */
function listBoundaryValues(value: unknown) {
  if (typeof value === 'string') return ['', 'a/b', '__name__', '\0\uD800'];
  return typeof value === 'number' ? [-1, Number.MAX_SAFE_INTEGER] : [];
}

async function sendVariants({ sendRequest }, name, listReplacements) {
  const results = [];
  for (const input of listVariants(createValidRequest(name).input, listReplacements)) {
    results.push(await sendRequest(name, { input }));
  }
  return results;
}

/** Omits the values that differ between two runs of one request. */
function omitVolatileValues(documents: object) {
  const volatileKeys = ['timestampValue', 'codeHash'];
  return JSON.parse(
    JSON.stringify(documents, (key, value) => (volatileKeys.includes(key) ? undefined : value)),
  );
}

function hasPrivateId(name) {
  return PRIVATE_IDS.some((id) => JSON.stringify(createValidRequest(name).input).includes(id));
}

describe.each([
  ['a malformed', listMalformedValues],
  ['an oversize', listOversizeValues],
])('%s value in any field', (_description, listReplacements) => {
  test.each(CALLABLE_NAMES)('is rejected by %s without a write', async (name) => {
    const results = await sendVariants(fixtureWithoutDatabase, name, listReplacements);

    expect(new Set(results.map(({ errorCode }) => errorCode))).toEqual(new Set(['invalid-input']));
  });
});

test.each(CALLABLE_NAMES)('%s rejects a request without data', async (name) => {
  const result = await fixtureWithoutDatabase.sendRequest(name, { input: null });

  expect(result).toEqual({ errorCode: 'invalid-input' });
});

test.each(SIGNED_IN_CALLABLES.filter((name) => name !== 'deleteAccount'))(
  '%s rejects a suspended account',
  async (name) => {
    const { context, sendRequest } = await createCallableFixture();
    await context.firestore
      .doc(`users/${createValidRequest(name).userId}`)
      .update({ status: 'suspended' });

    expect(await sendRequest(name)).toEqual({ errorCode: 'account-inactive' });
  },
);

test.each(SIGNED_IN_CALLABLES)(
  '%s rejects an unauthenticated request without a write',
  async (name) => {
    const result = await fixtureWithoutDatabase.sendRequest(name, { userId: null });

    expect(result).toEqual({ errorCode: 'unauthenticated' });
  },
);

test.each(CALLABLE_NAMES.filter(hasPrivateId))(
  "%s gives no access to another user's document",
  async (name) => {
    const { sendRequest, exportDocuments, initialDocuments } = await createCallableFixture();
    const output = OTHER_USER_OUTPUTS[name];

    expect(await sendRequest(name, { userId: 'other' })).toEqual(
      output ? { output } : { errorCode: expect.stringMatching(/not-found|permission-denied/) },
    );
    expect(await exportDocuments()).toEqual(initialDocuments);
  },
);

test.each([
  ['createUpload', 'attachmentId', { purpose: 'profile-photo', conversationId: null }],
  ['startCall', 'callId', {}],
])("%s rejects the %s of another user's document", async (name, idField, fields) => {
  const { sendRequest, exportDocuments, initialDocuments } = await createCallableFixture();
  const input = { ...createValidRequest(name).input, ...fields, [idField]: STORED_ID };

  const { errorCode } = await sendRequest(name, { userId: 'other', input });

  expect(errorCode).toMatch(/not-found|permission-denied/);
  expect(await exportDocuments()).toEqual(initialDocuments);
});

test.each(SIGNED_IN_CALLABLES)(
  '%s from an unrelated user changes no document of the others',
  async (name) => {
    const { sendRequest, exportDocuments, initialDocuments } = await createCallableFixture();

    await sendRequest(name, { userId: 'other' });

    expect(await exportDocuments()).toEqual(
      expect.objectContaining(omit(initialDocuments, ['users/other'])),
    );
  },
);

test.each(CALLABLE_NAMES.filter((name) => Object.keys(createValidRequest(name).input).length > 0))(
  '%s accepts or rejects a boundary value in any field without a database error',
  async (name) => {
    const results = await sendVariants(await createCallableFixture(), name, listBoundaryValues);

    expect(results).not.toContainEqual({ errorCode: 'unavailable' });
  },
);

test.concurrent.each(CALLABLE_NAMES)(
  'parallel %s requests and a retry write what one request writes',
  (name) =>
    runWithIsolatedFixture(async ({ sendRequest, exportDocuments, resetDocuments }) => {
      expect(await sendRequest(name)).toEqual({ output: expect.anything() });
      const expectedDocuments = omitVolatileValues(await exportDocuments());
      await resetDocuments();

      await Promise.all(Array.from({ length: PARALLEL_REQUEST_COUNT }, () => sendRequest(name)));
      await sendRequest(name);

      expect(omitVolatileValues(await exportDocuments())).toEqual(expectedDocuments);
    }),
);

test.each(CALLABLE_NAMES)(
  '%s fails with "unavailable" and without a write if contention aborts its transaction',
  async (name) => {
    const { context, sendRequest, exportDocuments, initialDocuments } =
      await createCallableFixture();
    const contentionError = Object.assign(new Error('Contention'), { code: GrpcStatus.ABORTED });
    const runTransaction = jest.spyOn(context.firestore, 'runTransaction');
    runTransaction.mockRejectedValue(contentionError);

    const { errorCode } = await sendRequest(name);

    const hasTransaction = runTransaction.mock.calls.length > 0;
    expect(errorCode).toBe(hasTransaction ? 'unavailable' : undefined);
    if (hasTransaction) expect(await exportDocuments()).toEqual(initialDocuments);
  },
);

describe.each([
  ['completeUpload', 'objectStore', 'getMetadata'],
  ['deleteProvider', 'objectStore', 'remove'],
  ['removeUpload', 'objectStore', 'remove'],
  ['startCall', 'taskQueue', 'enqueueTask'],
])('%s, if %s.%s fails,', (name, gatewayName, methodName) => {
  async function sendFailingRequest() {
    const fixture = await createCallableFixture();
    const gatewayMethod = jest.spyOn(fixture.context.gateways[gatewayName], methodName);
    gatewayMethod.mockRejectedValueOnce(new UpstreamError(`${methodName} failed`));
    return { ...fixture, gatewayMethod, result: await fixture.sendRequest(name) };
  }

  test('responds with "unavailable"', async () => {
    expect((await sendFailingRequest()).result).toEqual({ errorCode: 'unavailable' });
  });

  test('repeats the failed step on a retry', async () => {
    const { sendRequest, gatewayMethod } = await sendFailingRequest();
    const [failedArguments] = gatewayMethod.mock.calls;
    gatewayMethod.mockClear();

    expect(await sendRequest(name)).toEqual({ output: expect.anything() });
    expect(gatewayMethod).toHaveBeenCalledWith(...failedArguments);
  });

  // A removal is recorded first, so that the scheduled cleanup finishes it if no retry comes.
  if (methodName === 'remove') return;

  test('writes nothing', async () => {
    const { exportDocuments, initialDocuments } = await sendFailingRequest();

    expect(await exportDocuments()).toEqual(initialDocuments);
  });
});

test('verifyCode responds with "unavailable" if the token cannot be signed', async () => {
  const { context, sendRequest } = await createCallableFixture();
  jest.spyOn(context.auth, 'createCustomToken').mockRejectedValue(new Error('signBlob failed'));

  expect(await sendRequest('verifyCode')).toEqual({ errorCode: 'unavailable' });
});

describe('a malformed document', () => {
  async function searchWithMalformedListing() {
    const { context, sendRequest } = await createCallableFixture();
    const listing = (await context.firestore.doc('providerListings/provider').get()).data();
    await context.firestore.doc('providerListings/other').set({ ...listing, name: null });
    return sendRequest('searchProviders');
  }

  test('is omitted from a search', async () => {
    expect((await searchWithMalformedListing()).output.providers).toMatchObject([
      { id: 'provider' },
    ]);
  });

  test('is logged', async () => {
    await searchWithMalformedListing();

    expect(logger.error).toHaveBeenCalledWith('providerListings/other has invalid fields: name');
  });

  test('is omitted from matched contacts', async () => {
    const { context, sendRequest } = await createCallableFixture();
    await context.firestore.doc('users/other').update({ language: null });
    const phoneHashes = [PHONES.other, PHONES.provider].map(computeSha256);

    const { output } = await sendRequest('matchContacts', { input: { phoneHashes } });

    expect(output.matches).toMatchObject([{ profile: { userId: 'provider' } }]);
  });
});
