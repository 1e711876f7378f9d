import { HOUR_MS } from '@domain/time';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { defineCallable } from '../shared/callable';
import {
  type BackendContext,
  type FunctionGroup,
  getDeployOptions,
  type SecretScope,
} from '../shared/context';
import {
  BACKGROUND_TIMEOUT_SECONDS,
  dropMalformedEvents,
  getTriggerOptions,
} from '../shared/trigger';
import { deleteAccount, finishDeletion, finishPendingDeletions } from './delete-account';

export function createAccountFunctions(context: BackendContext): FunctionGroup {
  const secretScopes: SecretScope[] = ['codeHash', 'objectStore'];

  return {
    ...defineCallable(context, {
      name: 'deleteAccount',
      handler: deleteAccount,
      rateLimit: { limit: 10, windowMs: HOUR_MS },
      secretScopes: ['codeHash'],
      acceptsInactiveAccount: true,
    }),

    finishDeletionOnUser: onDocumentUpdated(
      { ...getTriggerOptions(context, secretScopes), document: 'users/{userId}' },
      dropMalformedEvents(async ({ data, params }) => {
        const isNewRequest =
          data?.after.get('isDeletionPending') && !data.before.get('isDeletionPending');
        if (isNewRequest) await finishDeletion(context, params.userId);
      }),
    ),

    finishPendingDeletions: onSchedule(
      {
        ...getDeployOptions(context, secretScopes),
        schedule: 'every 24 hours',
        timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS,
      },
      () => finishPendingDeletions(context),
    ),
  };
}
