import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/v2/https';

import { createFunctions } from '../../functions/src/create-functions';
import { FUNCTIONS_REGION, PROJECT_ID } from '../endpoints';
import { DEV_BACKEND_OPTIONS } from './backend-options';

// Without serviceAccountId, the Admin SDK asks the cloud metadata server for it.
initializeApp({
  projectId: PROJECT_ID,
  serviceAccountId: `functions@${PROJECT_ID}.iam.gserviceaccount.com`,
});

module.exports = {
  ...createFunctions(DEV_BACKEND_OPTIONS),
  // The emulator registers functions in order, so this one responds once every trigger is active.
  checkHealth: onRequest({ region: FUNCTIONS_REGION }, (_request, response) => {
    response.sendStatus(200);
  }),
};
