import { HOUR_MS } from '@domain/time';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onTaskDispatched } from 'firebase-functions/v2/tasks';

import { defineCallable } from '../shared/callable';
import { type BackendContext, type FunctionGroup, getDeployOptions } from '../shared/context';
import { dropMalformedEvents, getTriggerOptions } from '../shared/trigger';
import { answerCall } from './answer-call';
import { getCallRef, parseCall } from './call-logs';
import { endCall } from './end-call';
import { notifyCallee } from './notify-callee';
import {
  expireRingingCall,
  RING_TIMEOUT_FUNCTION_NAME,
  type RingTimeoutTask,
} from './ring-timeout';
import { startCall } from './start-call';

export function createCallFunctions(context: BackendContext): FunctionGroup {
  const { firestore } = context;

  return {
    ...defineCallable(context, {
      name: 'startCall',
      handler: startCall,
      rateLimit: { limit: 60, windowMs: HOUR_MS },
    }),
    ...defineCallable(context, { name: 'answerCall', handler: answerCall }),
    ...defineCallable(context, { name: 'endCall', handler: endCall }),
    ...defineCallable(context, {
      name: 'getIceServers',
      handler: async ({ gateways, getNowMs }, _input, { userId }) =>
        gateways.turn.createIceConfiguration(userId, getNowMs()),
      secretScopes: ['turn'],
    }),

    [RING_TIMEOUT_FUNCTION_NAME]: onTaskDispatched<RingTimeoutTask>(
      { ...getDeployOptions(context), retryConfig: { maxAttempts: 10, minBackoffSeconds: 2 } },
      ({ data }) => expireRingingCall(context, data.callId),
    ),

    // In startCall, a slow push gateway would delay the caller's offer.
    notifyCalleeOnCall: onDocumentCreated(
      { ...getTriggerOptions(context, ['push']), document: 'callLogs/{callId}' },
      dropMalformedEvents(({ params }) => notifyCallee(context, params.callId)),
    ),

    deleteSignalingOnCallEnd: onDocumentUpdated(
      { ...getTriggerOptions(context), document: 'callLogs/{callId}' },
      dropMalformedEvents(async ({ data, params }) => {
        if (!data || parseCall(data.after).endReason === null) return;
        const callRef = getCallRef(firestore, params.callId);
        await firestore.recursiveDelete(callRef.collection('signalingMessages'));
      }),
    ),
  };
}
