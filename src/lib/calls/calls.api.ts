import {
  type CallLog,
  callLogSchema,
  type SignalingMessage,
  signalingMessageSchema,
} from '@domain/call';
import { collection, doc, type Firestore, onSnapshot, query, where } from 'firebase/firestore';

import type { CrashReporter } from '@/platform/crash-reporter/crash-reporter';
import type { Unsubscribe } from '@/platform/subscription';

import { commitWrites, parseDocuments, subscribeToDocuments } from '../backend/firestore.api';
import type { Observer } from '../backend/listener';

export interface CallsApi {
  /** Emits all calls that are ringing for `calleeId`, whenever the server changes the set. */
  subscribeToRingingCalls: (calleeId: string, observer: Observer<CallLog[]>) => Unsubscribe;
  subscribeToCall: (callId: string, observer: Observer<CallLog>) => Unsubscribe;
  /** Emits the messages of `senderId` that are new to this subscription, in no defined order. */
  subscribeToSignalingMessages: (
    source: { callId: string; senderId: string },
    observer: Observer<SignalingMessage[]>,
  ) => Unsubscribe;
  /** The rules deny a second write of a sequence number, and any write after the call's end. */
  createSignalingMessage: (callId: string, message: SignalingMessage) => Promise<void>;
}

export function createCallsApi(firestore: Firestore, crashReporter: CrashReporter): CallsApi {
  const callLogs = collection(firestore, 'callLogs');

  return {
    subscribeToRingingCalls: (calleeId, observer) =>
      subscribeToDocuments(
        query(callLogs, where('calleeId', '==', calleeId), where('state', '==', 'ringing')),
        callLogSchema,
        crashReporter,
        observer,
      ),

    subscribeToCall: (callId, observer) =>
      onSnapshot(
        doc(callLogs, callId),
        (snapshot) => {
          if (!snapshot.exists()) return;
          const [call] = parseDocuments([snapshot], callLogSchema, crashReporter);
          if (call) observer.next(call);
        },
        observer.error,
      ),

    subscribeToSignalingMessages: ({ callId, senderId }, observer) =>
      onSnapshot(
        query(collection(callLogs, callId, 'signalingMessages'), where('senderId', '==', senderId)),
        (snapshot) => {
          const addedDocuments = snapshot
            .docChanges()
            .filter((change) => change.type === 'added')
            .map((change) => change.doc);
          observer.next(parseDocuments(addedDocuments, signalingMessageSchema, crashReporter));
        },
        observer.error,
      ),

    createSignalingMessage(callId, message) {
      const messageId = `${message.senderId}_${message.sequenceNumber}`;
      return commitWrites(firestore, (writes) =>
        writes.set(doc(callLogs, callId, 'signalingMessages', messageId), message),
      );
    },
  };
}
