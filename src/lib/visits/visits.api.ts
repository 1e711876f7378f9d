import { type VisitDocument, visitDocumentSchema } from '@domain/visit';
import { collection, type Firestore, query, where } from 'firebase/firestore';

import type { CrashReporter } from '@/platform/crash-reporter/crash-reporter';

import { createChangeSubscriber } from '../sync/changes.api';
import type { SubscribeToChanges } from '../sync/collection-sync';

export interface VisitsApi {
  subscribeToVisits: SubscribeToChanges<VisitDocument>;
}

export function createVisitsApi(firestore: Firestore, crashReporter: CrashReporter): VisitsApi {
  const visits = collection(firestore, 'visits');
  return {
    subscribeToVisits: createChangeSubscriber(
      (userId) => query(visits, where('memberIds', 'array-contains', userId)),
      visitDocumentSchema,
      crashReporter,
    ),
  };
}
