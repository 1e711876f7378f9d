import { HOUR_MS } from '@domain/time';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { defineCallable } from '../shared/callable';
import { type BackendContext, type FunctionGroup, getDeployOptions } from '../shared/context';
import { deleteAccount, finishDeletion, finishPendingDeletions } from './delete-account';

const DELETION_TIMEOUT_SECONDS = 540;

export function createAccountFunctions(context: BackendContext): FunctionGroup {
  const deletionOptions = {
    ...getDeployOptions(context, ['codeHash', 'objectStore']),
    timeoutSeconds: DELETION_TIMEOUT_SECONDS,
  };

  return {
    ...defineCallable(context, {
      name: 'deleteAccount',
      handler: deleteAccount,
      rateLimit: { limit: 10, windowMs: HOUR_MS },
      secretScopes: ['codeHash'],
      acceptsInactiveAccount: true,
    }),

    finishDeletionOnUser: onDocumentUpdated(
      { ...deletionOptions, retry: true, document: 'users/{userId}' },
      async ({ data, params }) => {
        const isNewRequest =
          data?.after.get('isDeletionPending') && !data.before.get('isDeletionPending');
        if (isNewRequest) await finishDeletion(context, params.userId);
      },
    ),

    finishPendingDeletions: onSchedule({ ...deletionOptions, schedule: 'every 24 hours' }, () =>
      finishPendingDeletions(context),
    ),
  };
}
