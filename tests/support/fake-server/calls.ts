import type { CallLog, SignalingMessage } from '@domain/call';
import {
  type CallEvent,
  createCallEntry,
  getCallEntryId,
  getCallTransition,
} from '@domain/call-state';
import { getMemberIds } from '@domain/conversation';
import { AppError } from '@domain/errors';
import { toPublicProfile } from '@domain/user';

import type { CallsApi } from '@/lib/calls/calls.api';

import type { createFakeChatService } from './chat';
import { createCollection } from './collection';
import type { FakeConnection } from './connection';
import type { FakeServerCore } from './core';

/** The call functions and rules, on the real state machine. It has no ring-timeout task. */
export function createFakeCallService(
  { accounts }: FakeServerCore,
  chat: ReturnType<typeof createFakeChatService>,
) {
  const callLogs = createCollection<CallLog>();
  const signalingMessages = createCollection<SignalingMessage & { callId: string }>();
  const answerIdsByCallId: Record<string, string> = {};
  const getNowMicros = () => Date.now() * 1_000;

  function applyEvent(callId: string, event: CallEvent) {
    const call = callLogs.getDocument(callId);
    if (!call) throw new AppError('not-found', `No call has callId ${callId}`);
    const transition = getCallTransition(call, event, Date.now());
    if (!transition) return call;

    const { state, endReason } = transition;
    const timeField = state === 'active' ? 'answeredAt' : 'endedAt';
    callLogs.updateDocument(callId, { state, endReason, [timeField]: getNowMicros() });
    if (transition.state !== 'active') {
      chat.commitMessage({
        id: getCallEntryId(callId),
        conversationId: call.conversationId,
        senderId: call.callerId,
        memberIds: call.memberIds,
        content: createCallEntry(transition),
      });
    }
    return transition;
  }

  const callables = {
    startCall({ callId, peerId, providerId }, userId: string) {
      const peerCall = callLogs
        .listDocuments()
        .find(
          (call) =>
            call.state === 'ringing' && call.callerId === peerId && call.calleeId === userId,
        );
      if (peerCall) return { callId: peerCall.id };
      callLogs.setDocument(callId, {
        id: callId,
        conversationId: chat.openConversation(userId, peerId),
        providerId,
        memberIds: getMemberIds(userId, peerId),
        callerId: userId,
        calleeId: peerId,
        caller: { peer: toPublicProfile(userId, accounts.getDocument(userId)!), business: null },
        state: 'ringing',
        endReason: null,
        startedAt: getNowMicros(),
        answeredAt: null,
        endedAt: null,
      });
      return { callId };
    },
    answerCall({ callId, answerId }) {
      answerIdsByCallId[callId] ??= answerId;
      if (answerIdsByCallId[callId] !== answerId) return { endReason: 'answered-elsewhere' };
      return { endReason: applyEvent(callId, { type: 'answer' }).endReason };
    },
    endCall({ callId, reason, durationSeconds = null, answerId = null }, userId: string) {
      if (answerId !== null && answerId !== (answerIdsByCallId[callId] ?? answerId)) return {};
      applyEvent(callId, { type: 'end', userId, reason, durationSeconds });
      return {};
    },
    getIceServers: () => ({ iceServers: [], iceTransportPolicy: 'all' }),
  };

  function createApi({ sendRequest, openListener }: FakeConnection): CallsApi {
    return {
      subscribeToRingingCalls: (calleeId, observer) =>
        openListener(observer.next, (emitValue) => {
          const isRinging = (call: CallLog) =>
            call.calleeId === calleeId && call.state === 'ringing';
          const emitCalls = () => emitValue(callLogs.listDocuments().filter(isRinging));
          emitCalls();
          return callLogs.subscribe(emitCalls);
        }),
      subscribeToCall: (callId, observer) =>
        openListener(observer.next, (emitValue) => {
          emitValue(callLogs.getDocument(callId)!);
          return callLogs.subscribe((id) => id === callId && emitValue(callLogs.getDocument(id)!));
        }),
      subscribeToSignalingMessages: ({ callId, senderId }, observer) =>
        openListener(observer.next, (emitValue) => {
          const isMatch = (message) => message.callId === callId && message.senderId === senderId;
          emitValue(signalingMessages.listDocuments().filter(isMatch));
          return signalingMessages.subscribe((id) =>
            emitValue([signalingMessages.getDocument(id)!].filter(isMatch)),
          );
        }),
      createSignalingMessage: (callId, message) =>
        sendRequest('createSignalingMessage', message, () => {
          const id = `${callId}/${message.senderId}_${message.sequenceNumber}`;
          if (
            signalingMessages.getDocument(id) ||
            callLogs.getDocument(callId)?.endReason !== null
          ) {
            throw new AppError('permission-denied', `The rules deny signaling message ${id}`);
          }
          signalingMessages.setDocument(id, { ...message, callId });
        }),
    };
  }

  return { callLogs, callables, applyEvent, createApi };
}
