import { HOUR_MS } from '@domain/time';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/v2/firestore';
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
import {
  removeAbandonedUploads,
  removeDeletedAttachment,
  removeReplacedPhotos,
} from './clean-up-media';
import { completeUpload } from './complete-upload';
import { createUpload } from './create-upload';
import { getDownloadUrls } from './get-download-urls';
import { removeUpload } from './remove-media';

export function createMediaFunctions(context: BackendContext): FunctionGroup {
  const secretScopes: SecretScope[] = ['objectStore'];
  const deployOptions = getDeployOptions(context, secretScopes);
  const triggerOptions = getTriggerOptions(context, secretScopes);

  return {
    ...defineCallable(context, { name: 'createUpload', handler: createUpload, secretScopes }),
    ...defineCallable(context, { name: 'completeUpload', handler: completeUpload, secretScopes }),
    ...defineCallable(context, { name: 'removeUpload', handler: removeUpload, secretScopes }),
    ...defineCallable(context, {
      name: 'getDownloadUrls',
      handler: getDownloadUrls,
      rateLimit: { limit: 3000, windowMs: HOUR_MS },
      secretScopes,
    }),

    removeDeletedAttachmentOnMessage: onDocumentUpdated(
      { ...triggerOptions, document: 'messages/{messageId}' },
      dropMalformedEvents(({ data }) => data && removeDeletedAttachment(context, data)),
    ),
    removeReplacedPhotosOnUser: onDocumentUpdated(
      { ...triggerOptions, document: 'users/{userId}' },
      dropMalformedEvents(
        ({ data }) => data && removeReplacedPhotos(context, 'profile-photo', data),
      ),
    ),
    removeReplacedPhotosOnProvider: onDocumentUpdated(
      { ...triggerOptions, document: 'providers/{ownerId}' },
      dropMalformedEvents(
        ({ data }) => data && removeReplacedPhotos(context, 'provider-photo', data),
      ),
    ),
    removeReplacedPhotosOnListing: onDocumentWritten(
      { ...triggerOptions, document: 'providerListings/{ownerId}' },
      dropMalformedEvents(
        ({ data }) => data && removeReplacedPhotos(context, 'provider-photo', data),
      ),
    ),

    removeAbandonedUploads: onSchedule(
      { ...deployOptions, schedule: 'every 1 hours', timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS },
      () => removeAbandonedUploads(context),
    ),
  };
}
