import { serverMessageSchema } from '@domain/message';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import { defineCallable, definePublicCallable } from '../shared/callable';
import type { BackendContext, FunctionGroup } from '../shared/context';
import { dropMalformedEvents, getTriggerOptions } from '../shared/trigger';
import { registerDeviceToken, unregisterDeviceToken } from './device-tokens';
import { notifyRecipient } from './notify-recipient';

export function createNotificationsFunctions(context: BackendContext): FunctionGroup {
  return {
    ...defineCallable(context, { name: 'registerDeviceToken', handler: registerDeviceToken }),
    ...definePublicCallable(context, {
      name: 'unregisterDeviceToken',
      handler: unregisterDeviceToken,
    }),

    notifyRecipientOnMessage: onDocumentCreated(
      { ...getTriggerOptions(context, ['push']), document: 'messages/{messageId}' },
      dropMalformedEvents(async ({ data }) => {
        if (!data) return;
        await notifyRecipient(context, serverMessageSchema.parse({ ...data.data(), id: data.id }));
      }),
    ),
  };
}
