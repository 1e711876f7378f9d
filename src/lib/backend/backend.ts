import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { CrashReporter } from '@/platform/crash-reporter/crash-reporter';
import type { FirebaseClient } from '@/platform/firebase/firebase';

import { type AccountApi, createAccountApi } from '../account/account.api';
import { type AuthApi, createAuthApi } from '../auth/auth.api';
import { type BusinessApi, createBusinessApi } from '../business/business.api';
import { type CallsApi, createCallsApi } from '../calls/calls.api';
import { type ChatApi, createChatApi } from '../chat/chat.api';
import { type CategoriesApi, createCategoriesApi } from '../directory/categories.api';
import { createQuickRepliesApi, type QuickRepliesApi } from '../quick-replies/quick-replies.api';
import { type BlocksApi, createBlocksApi } from '../safety/blocks.api';
import { createSavedApi, type SavedApi } from '../saved/saved.api';
import { createVisitsApi, type VisitsApi } from '../visits/visits.api';
import { type CallFunction, createCallableClient } from './callable.api';

/** Every operation that the app performs on Firebase. Expected failures reject with AppError. */
export interface Backend {
  callFunction: CallFunction;
  /** Reconnects the listeners at once. The SDK's own backoff takes up to a minute. */
  reconnect: () => Promise<void>;
  account: AccountApi;
  auth: AuthApi;
  blocks: BlocksApi;
  calls: CallsApi;
  business: BusinessApi;
  categories: CategoriesApi;
  chat: ChatApi;
  quickReplies: QuickRepliesApi;
  saved: SavedApi;
  visits: VisitsApi;
}

export function createBackend(
  { auth, firestore, functions }: FirebaseClient,
  crashReporter: CrashReporter,
): Backend {
  return {
    callFunction: createCallableClient(functions),
    async reconnect() {
      // The SDK runs these in call order. Queueing both at once lets no read run between them.
      await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    },
    account: createAccountApi(firestore),
    auth: createAuthApi(auth),
    blocks: createBlocksApi(firestore, crashReporter),
    calls: createCallsApi(firestore, crashReporter),
    business: createBusinessApi(firestore, crashReporter),
    categories: createCategoriesApi(firestore, crashReporter),
    chat: createChatApi(firestore, crashReporter),
    quickReplies: createQuickRepliesApi(firestore, crashReporter),
    saved: createSavedApi(firestore),
    visits: createVisitsApi(firestore, crashReporter),
  };
}
