import type { EpochMicros } from '@domain/time';
import { onSnapshot, orderBy, type Query, query, where } from 'firebase/firestore';
import type { z } from 'zod';

import type { CrashReporter } from '@/platform/crash-reporter/crash-reporter';

import { parseDocuments, toTimestamp } from '../backend/firestore.api';
import type { SubscribeToChanges } from './collection-sync';

/** `buildUserQuery` selects the documents that a user may read. It needs an index on updatedAt. */
export function createChangeSubscriber<Document extends { updatedAt: EpochMicros }>(
  buildUserQuery: (userId: string) => Query,
  schema: z.ZodType<Document>,
  crashReporter: CrashReporter,
): SubscribeToChanges<Document> {
  return (userId, updatedAfter, observer) =>
    onSnapshot(
      query(
        buildUserQuery(userId),
        where('updatedAt', '>', toTimestamp(updatedAfter)),
        orderBy('updatedAt'),
      ),
      { includeMetadataChanges: true },
      (snapshot) => {
        const changedDocuments = snapshot
          .docChanges()
          .filter((change) => change.type !== 'removed')
          .map((change) => change.doc);
        observer.next({
          documents: parseDocuments(changedDocuments, schema, crashReporter),
          isServerConsistent: !snapshot.metadata.fromCache,
        });
      },
      observer.error,
    );
}
