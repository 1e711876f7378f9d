import { createCallableFixture, createEmptyFixture } from '@tests/support/callable-fixture';
import {
  CALLABLE_NAMES,
  createValidRequest,
  listVariants,
  PHONES,
  PRIVATE_IDS,
} from '@tests/support/callable-requests';
import { createHandlerContext } from '@tests/support/handler-context';
import { once } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { computeSha256 } from '../../functions/src/shared/hash';

jest.mock('firebase-functions/logger');

const PARALLEL_REQUEST_COUNT = 3;
const SIGNED_OUT_CALLABLES = ['requestCode', 'verifyCode', 'unregisterDeviceToken'];

/** These treat another user's upload as a missing one. */
const OTHER_USER_OUTPUTS = { getDownloadUrls: { urlsByPath: {} }, removeUpload: {} };

/** A request that reaches a read or a write fails here with an untyped error. */
const fixtureWithoutDatabase = createEmptyFixture({ ...createHandlerContext(), firestore: null });

/** For the tests that assert that nothing is written. */
const getSharedFixture = once(createCallableFixture);

function listMalformedValues() {
  return [{ unknownField: true }, [[true]]];
}

function listOversizeValues(value: unknown) {
  if (typeof value === 'string') return [value.padEnd(1_000_000, 'a')];
  return Array.isArray(value) ? [Array(10_000).fill(value[0])] : [];
}

/** Values of the right type that Firestore rejects in a path or a query. */
function listBoundaryValues(value: unknown) {
  if (typeof value === 'string') return ['', 'a/b', '__name__'];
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
  ['malformed', listMalformedValues],
  ['oversize', listOversizeValues],
])('a %s value in any field', (_description, listReplacements) => {
  test.each(CALLABLE_NAMES)('is rejected by %s without a write', async (name) => {
    const results = await sendVariants(fixtureWithoutDatabase, name, listReplacements);

    expect(results).toEqual(results.map(() => ({ errorCode: 'invalid-input' })));
  });
});

test.each(CALLABLE_NAMES.filter((name) => !SIGNED_OUT_CALLABLES.includes(name)))(
  '%s rejects an unauthenticated request without a write',
  async (name) => {
    const result = await fixtureWithoutDatabase.sendRequest(name, { userId: null });

    expect(result).toEqual({ errorCode: 'unauthenticated' });
  },
);

test.each(CALLABLE_NAMES.filter(hasPrivateId))(
  "%s gives no access to another user's document",
  async (name) => {
    const { sendRequest, exportDocuments, initialDocuments } = await getSharedFixture();
    const output = OTHER_USER_OUTPUTS[name];

    expect(await sendRequest(name, { userId: 'other' })).toEqual(
      output ? { output } : { errorCode: expect.stringMatching(/not-found|permission-denied/) },
    );
    expect(await exportDocuments()).toEqual(initialDocuments);
  },
);

test.concurrent.each(CALLABLE_NAMES)(
  '%s does not fail with "internal" on a boundary value in any field',
  async (name) => {
    const results = sendVariants(await createCallableFixture(), name, listBoundaryValues);

    await expect(results).resolves.toBeDefined();
  },
);

test.concurrent.each(CALLABLE_NAMES)(
  'parallel %s requests and a retry write what one request writes',
  async (name) => {
    const single = await createCallableFixture();
    expect(await single.sendRequest(name)).toEqual({ output: expect.anything() });
    const parallel = await createCallableFixture();

    await Promise.all(
      Array.from({ length: PARALLEL_REQUEST_COUNT }, () => parallel.sendRequest(name)),
    );
    await parallel.sendRequest(name);

    expect(omitVolatileValues(await parallel.exportDocuments())).toEqual(
      omitVolatileValues(await single.exportDocuments()),
    );
  },
);

test.concurrent.each(CALLABLE_NAMES)(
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
