import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../../functions/src/create-functions';
import { PROJECT_ID } from '../endpoints';
import { DEV_BACKEND_OPTIONS } from './backend-options';
import { disableKeepAlive } from './disable-keep-alive';

disableKeepAlive();

// Without serviceAccountId, the Admin SDK asks the cloud metadata server for it.
initializeApp({
  projectId: PROJECT_ID,
  serviceAccountId: `functions@${PROJECT_ID}.iam.gserviceaccount.com`,
});

module.exports = createFunctions(DEV_BACKEND_OPTIONS);
