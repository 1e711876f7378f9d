import { assertQuerySupported } from '@tests/support/firestore-indexes';
import * as sdk from 'firebase/firestore';

import { createBackend } from '@/lib/backend/backend';

jest.mock('firebase/auth');
jest.mock('firebase/firestore');

const KIND_BY_OPERATOR = {
  '==': 'equality',
  in: 'equality',
  'array-contains': 'array',
  'array-contains-any': 'array',
};
const CURSOR = { createdAt: 0, id: 'message' };

// With these implementations, a query is the QueryShape that describes it.
sdk.collection.mockImplementation((_parent, ...segments) => ({
  collectionGroup: segments.at(-1),
  queryScope: 'COLLECTION',
  filters: [],
  orders: [],
}));
sdk.documentId.mockReturnValue('__name__');
sdk.where.mockImplementation((fieldPath, operator, value) => ({
  filters: [
    { fieldPath, kind: KIND_BY_OPERATOR[operator] ?? 'range', valueCount: [value].flat().length },
  ],
}));
sdk.orderBy.mockImplementation((fieldPath, direction) => ({
  orders: [{ fieldPath, order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING' }],
}));
sdk.query.mockImplementation((...parts) => ({
  ...parts[0],
  filters: parts.flatMap((part) => part?.filters ?? []),
  orders: parts.flatMap((part) => part?.orders ?? []),
}));

/** Calls each `fetch…` and `subscribe…` method of the app's APIs, and lists the queries that they send. */
async function listClientQueries() {
  const readMethods = Object.values(createBackend({}, {}))
    .flatMap((api) => Object.entries(api))
    .filter(([name]) => /^(fetch|subscribe)/.test(name))
    .map(([, method]) => method);
  // A fetch rejects after it has sent its query, because the mock returns no snapshot.
  await Promise.allSettled(
    readMethods.map((method) => method('user', { before: CURSOR, after: CURSOR }, {})),
  );
  const requests = [...sdk.onSnapshot.mock.calls, ...sdk.getDocsFromServer.mock.calls];
  return requests.flatMap(([query]) => query ?? []);
}

test('every query of the app has an index', async () => {
  const queries = await listClientQueries();

  expect(queries.length).toBeGreaterThanOrEqual(12);
  for (const query of queries) assertQuerySupported(query);
});
