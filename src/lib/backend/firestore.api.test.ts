import { z } from 'zod';

import { awaitRequest, parseDocuments } from './firestore.api';

const createFirestoreError = (code: string) => Object.assign(new Error(code), { code });

describe('awaitRequest', () => {
  test.each([
    ['permission-denied', 'permission-denied'],
    ['aborted', 'unavailable'],
    ['unknown', 'unavailable'],
  ])('maps Firestore code "%s" to "%s"', async (firestoreCode, expectedCode) => {
    const request = Promise.reject(createFirestoreError(firestoreCode));

    await expect(awaitRequest(request)).rejects.toMatchObject({
      name: 'AppError',
      code: expectedCode,
    });
  });

  test('does not report a missing index as an outage', async () => {
    const error = createFirestoreError('failed-precondition');

    await expect(awaitRequest(Promise.reject(error))).rejects.toBe(error);
  });
});

describe('parseDocuments with one malformed document', () => {
  const schema = z.object({ id: z.string(), count: z.number() });
  const documents = [
    { id: 'first', ref: { path: 'items/first' }, data: () => ({ count: 'Private text' }) },
    { id: 'second', ref: { path: 'items/second' }, data: () => ({ count: 2 }) },
  ];

  test('returns the other documents', () => {
    const values = parseDocuments(documents, schema, { recordError: jest.fn() });

    expect(values).toEqual([{ id: 'second', count: 2 }]);
  });

  test('reports its path and fields, without their values', () => {
    const recordError = jest.fn();

    parseDocuments(documents, schema, { recordError });

    expect(recordError.mock.calls).toEqual([[new Error('items/first has invalid fields: count')]]);
  });
});
