import { getCallEntryId } from '@domain/call-state';
import type { Language } from '@domain/language';

import { notifyUser } from '../notifications/notify-user';
import type { BackendContext } from '../shared/context';
import { getCallRef, parseCall } from './call-logs';

const INCOMING_CALL_TEXT: Record<Language, string> = {
  en: 'Incoming voice call',
  ms: 'Panggilan suara masuk',
  zh: '语音来电',
  id: 'Panggilan suara masuk',
};

/** Safe to repeat. Does nothing if it runs after the call has stopped ringing. */
export async function notifyCallee(context: BackendContext, callId: string): Promise<void> {
  const call = parseCall(await getCallRef(context.firestore, callId).get());
  const { caller, conversationId } = call;
  if (call.state !== 'ringing' || caller === null) return;
  await notifyUser(context, call.calleeId, {
    // The missed call's notification has this id too, and so replaces this one.
    id: getCallEntryId(call.id),
    category: 'incoming-call',
    conversationId,
    route: `/call?conversationId=${conversationId}`,
    createText: (language) => ({
      title: caller.business?.name ?? caller.peer.displayName,
      body: INCOMING_CALL_TEXT[language],
    }),
  });
}
