import type { CallLog } from '@domain/call';
import { AppError } from '@domain/errors';
import { SECOND_MS } from '@domain/time';
import { observable, ObservableHint } from '@legendapp/state';

import { startListener } from '@/lib/backend/listener';
import { createAudioController } from '@/lib/calls/audio-controller';
import { type Call, type CallTarget, createInitialCall } from '@/lib/calls/call';
import { type CallSession, startCallSession } from '@/lib/calls/call-session';
import { startEndRequestQueue } from '@/lib/calls/end-request-queue';
import type { SessionScope } from '@/lib/session/session-scope';

import type { PreferencesStore } from '../preferences/preferences.store';

const ENDED_DISPLAY_MS = 2 * SECOND_MS;
const UNSUCCESSFUL_DISPLAY_MS = 15 * SECOND_MS;

/** The controls of CallSession apply to the current call, and do nothing without one. */
export interface CallsStore extends CallSession {
  /** An ended call stays for a few seconds, so that the user can read the reason. */
  getCall: () => Call | null;
  hasLiveCall: () => boolean;
  /** Requires the microphone permission. Does nothing during another call. */
  startCall: (target: CallTarget) => void;
  dismissEndedCall: () => void;
  /** Ends any call and waits briefly for the server, which accepts no request after sign-out. */
  endCallBeforeSignOut: () => Promise<void>;
}

/** Returns true if the call ended in a way that makes the user likely to call again. */
export function canRedial({ role, ending }: Call): boolean {
  if (ending === null) return false;
  if (ending.reason === 'failed') return ending.errorCode === 'unavailable';
  if (ending.reason === 'connection-lost') return true;
  return role === 'caller' && ['busy', 'declined', 'no-answer'].includes(ending.reason);
}

/** Holds this device's one call, rings for an incoming call and reports "busy" for a second one. */
export function createCallsStore(scope: SessionScope, { i18n }: PreferencesStore): CallsStore {
  const { userId, backend, device, tasks } = scope;
  const state$ = observable(ObservableHint.opaque({ call: null as Call | null }));
  const endRequests = startEndRequestQueue(scope);
  const audio = createAudioController(device.callAudio, () => ({
    title: i18n.t('calls.ongoingTitle'),
    body: i18n.t('calls.ongoingBody'),
  }));
  // A call stays in ringingCalls until the server has processed its answer or its end.
  const handledCallIds = new Set<string>();
  let ringingCalls: CallLog[] = [];
  let session: CallSession | null = null;
  let dismissTimer: ReturnType<typeof setTimeout> | undefined;

  function getLiveCall(): Call | null {
    const { call } = state$.get();
    return call?.phase === 'ended' ? null : call;
  }

  function dismissEndedCall(): void {
    if (getLiveCall() === null) state$.set(ObservableHint.opaque({ call: null }));
  }

  function publishCall(call: Call): void {
    handledCallIds.add(call.id);
    audio.applyPhase(call.phase);
    state$.set(ObservableHint.opaque({ call }));
    if (call.phase !== 'ended') return;
    const isUnsuccessful = canRedial(call) || call.ending?.reason === 'failed';
    const displayMs = isUnsuccessful ? UNSUCCESSFUL_DISPLAY_MS : ENDED_DISPLAY_MS;
    dismissTimer = setTimeout(dismissEndedCall, displayMs);
    ringingCalls.forEach(handleRingingCall);
  }

  function startSession(initialCall: Call): void {
    clearTimeout(dismissTimer);
    publishCall(initialCall);
    session = startCallSession(scope, { initialCall, endRequests, onChange: publishCall });
  }

  function handleRingingCall({ id, caller, providerId }: CallLog): void {
    if (caller === null || handledCallIds.has(id) || endRequests.isRequestQueued(id)) return;
    const liveCall = getLiveCall();
    // A call from the current peer is not a second call: startCall merges or replaces the two.
    if (liveCall?.membership.peer.userId === caller.peer.userId) return;

    if (liveCall) {
      handledCallIds.add(id);
      endRequests.enqueueRequest({ callId: id, reason: 'busy' });
    } else {
      const target = { ...caller, providerId };
      startSession(createInitialCall(userId, { id, role: 'callee', target }));
    }
  }

  function startCall(target: CallTarget): void {
    if (getLiveCall()) return;
    if (!device.connectivity.isOnline()) throw new AppError('unavailable', 'The device is offline');
    const id = device.cryptography.createUuid();
    startSession(createInitialCall(userId, { id, role: 'caller', target }));
  }

  async function endCallBeforeSignOut(): Promise<void> {
    session?.endCall();
    await endRequests.flushRequests();
  }

  startListener<CallLog[]>(tasks, {
    createSubscriber: () => (observer) => backend.calls.subscribeToRingingCalls(userId, observer),
    handleValue(calls) {
      ringingCalls = calls;
      ringingCalls.forEach(handleRingingCall);
    },
  });
  tasks.onDispose(() => {
    clearTimeout(dismissTimer);
    audio.applyPhase('ended');
  });

  return {
    getCall: () => state$.get().call,
    hasLiveCall: () => getLiveCall() !== null,
    startCall,
    dismissEndedCall,
    endCallBeforeSignOut,
    acceptCall: () => session?.acceptCall(),
    endCall: () => session?.endCall(),
    setMuted: (isMuted) => session?.setMuted(isMuted),
    setSpeakerOn: (isSpeakerOn) => session?.setSpeakerOn(isSpeakerOn),
  };
}
