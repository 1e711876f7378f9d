import { createHandlerContext } from '@tests/support/handler-context';

// Every handler test relies on these rejections to find a query that production would reject.
test.each([
  [
    'a missing composite index',
    (firestore) => firestore.collection('reviews').where('authorId', '==', 'a').orderBy('stars'),
  ],
  [
    'a composite index of the other direction',
    (firestore) =>
      firestore.collection('reviews').where('providerId', '==', 'a').orderBy('updatedAtMs'),
  ],
  [
    'an exempt field',
    (firestore) => firestore.collection('messages').where('body', '==', 'a').count(),
  ],
  ['a collection group', (firestore) => firestore.collectionGroup('offerings').orderBy('title')],
])('rejects a query on %s', async (_description, createQuery) => {
  const query = createQuery(createHandlerContext().firestore);

  await expect(query.get()).rejects.toThrow('has no index');
});
