import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccountFunctions } from './account/account.functions';
import { createAuthFunctions } from './auth/auth.functions';
import { createCallFunctions } from './calls/calls.functions';
import { createChatFunctions } from './chat/chat.functions';
import { createContactsFunctions } from './contacts/contacts.functions';
import { createDirectoryFunctions } from './directory/directory.functions';
import { createMediaFunctions } from './media/media.functions';
import { createNotificationsFunctions } from './notifications/notifications.functions';
import { createProviderFunctions } from './provider/provider.functions';
import { createReviewFunctions } from './reviews/reviews.functions';
import { createSafetyFunctions } from './safety/safety.functions';
import type { BackendContext, BackendOptions, FunctionGroup } from './shared/context';
import { createVisitFunctions } from './visits/visits.functions';

/** Defines every function of the backend. The entry initializes the Admin SDK first. */
export function createFunctions(options: BackendOptions): FunctionGroup {
  return defineFunctions({
    ...options,
    firestore: getFirestore(),
    auth: getAuth(),
    getNowMs: Date.now,
  });
}

export function defineFunctions(context: BackendContext): FunctionGroup {
  return {
    ...createAccountFunctions(context),
    ...createAuthFunctions(context),
    ...createCallFunctions(context),
    ...createChatFunctions(context),
    ...createContactsFunctions(context),
    ...createDirectoryFunctions(context),
    ...createNotificationsFunctions(context),
    ...createMediaFunctions(context),
    ...createProviderFunctions(context),
    ...createReviewFunctions(context),
    ...createSafetyFunctions(context),
    ...createVisitFunctions(context),
  };
}
