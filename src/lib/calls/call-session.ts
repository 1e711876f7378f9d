import { type CallLog, type EndReason, RECONNECT_TIMEOUT_MS, RING_TIMEOUT_MS } from '@domain/call';
import { getErrorCode } from '@domain/errors';
import { getElapsedSeconds, SECOND_MS } from '@domain/time';
import { observable, when } from '@legendapp/state';
import { once } from 'es-toolkit/function';

import { startListener } from '../backend/listener';
import type { SessionScope } from '../session/session-scope';
import { createChildScope } from '../tasks/task-scope';
import type { Call, CallEnding, CallPhase } from './call';
import { type CallTransport, openCallTransport } from './call-transport';
import type { EndRequestQueue } from './end-request-queue';
import { retryRequest } from './retry-request';
import { openSignalingChannel } from './signaling-channel';

export const CONNECT_TIMEOUT_MS = 20 * SECOND_MS;
export const ANSWER_REQUEST_DELAY_MS = 200;

// The server ends an unanswered call. The ring timeouts here cover a device that is offline.
const PHASE_TIMEOUTS: Partial<Record<CallPhase, { timeoutMs: number; reason: EndReason }>> = {
  ringing: { timeoutMs: RING_TIMEOUT_MS, reason: 'no-answer' },
  incoming: { timeoutMs: RING_TIMEOUT_MS, reason: 'no-answer' },
  connecting: { timeoutMs: CONNECT_TIMEOUT_MS, reason: 'connection-lost' },
  reconnecting: { timeoutMs: RECONNECT_TIMEOUT_MS, reason: 'connection-lost' },
};

const USER_END_REASONS: Partial<Record<CallPhase, EndReason>> = {
  calling: 'cancelled',
  ringing: 'cancelled',
  incoming: 'declined',
};

export interface CallSession {
  acceptCall: () => void;
  /** Cancels, declines or hangs up, depending on the phase. */
  endCall: () => void;
  setMuted: (isMuted: boolean) => void;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
}

interface CallSessionOptions {
  initialCall: Call;
  endRequests: EndRequestQueue;
  onChange: (call: Call) => void;
}

/** Runs one call on this device, from its first phase to "ended". */
export function startCallSession(
  userScope: SessionScope,
  { initialCall, endRequests, onChange }: CallSessionOptions,
): CallSession {
  const { backend, device } = userScope;
  const { peer, providerId } = initialCall.membership;
  const tasks = createChildScope(userScope.tasks);
  const scope = { ...userScope, tasks };
  let call = initialCall;
  let transport: CallTransport | null = null;
  let phaseTimer: ReturnType<typeof setTimeout> | undefined;
  /** Resolves after any startCall request, to false if the server cannot have the call. */
  let mayExistOnServer = Promise.resolve(call.role === 'callee');
  let answerId: string | null = null;
  const isAccepted$ = observable(false);

  const ensureSignalingChannel = once(() => openSignalingChannel(scope, call.id, peer.userId));
  const ensureIceConfiguration = once(() =>
    retryRequest(tasks, () => backend.callFunction('getIceServers', {})),
  );

  function updateCall(changes: Partial<Call>): void {
    if (tasks.isDisposed()) return;
    const previousPhase = call.phase;
    call = { ...call, ...changes };
    if (call.phase === 'ended') tasks.dispose();
    else if (call.phase !== previousPhase) restartPhaseTimer();
    onChange(call);
  }

  function restartPhaseTimer(): void {
    clearTimeout(phaseTimer);
    const timeout = PHASE_TIMEOUTS[call.phase];
    if (timeout) phaseTimer = setTimeout(() => leaveCall(timeout.reason), timeout.timeoutMs);
  }

  function markEnded(ending: CallEnding): void {
    const { connectedAtMs } = call;
    const durationSeconds = connectedAtMs === null ? null : getElapsedSeconds(connectedAtMs);
    updateCall({ phase: 'ended', ending, durationSeconds });
  }

  /** Ends the call on this device at once, and on the server when the network allows. */
  function leaveCall(reason: EndReason, ending: CallEnding = { reason }): void {
    if (tasks.isDisposed()) return;
    markEnded(ending);
    const request = { callId: call.id, reason, durationSeconds: call.durationSeconds, answerId };
    endRequests.enqueueRequest(request, mayExistOnServer);
  }

  function failCall(error: unknown): void {
    if (tasks.isDisposed()) return;
    tasks.reportUnexpectedError(error);
    leaveCall('connection-lost', { reason: 'failed', errorCode: getErrorCode(error) });
  }

  function runStep(step: () => Promise<unknown>): void {
    tasks.run(() => step().catch(failCall));
  }

  function handleServerEnd(reason: EndReason | 'answered-elsewhere'): void {
    endRequests.removeRequest(call.id);
    markEnded({ reason });
  }

  function handleCallLog({ state, endReason }: CallLog): void {
    if (endReason !== null) handleServerEnd(endReason);
    if (state !== 'active') return;
    if (call.phase === 'ringing') updateCall({ phase: 'connecting' });
    if (call.phase === 'incoming') markEnded({ reason: 'answered-elsewhere' });
  }

  function handleConnectionChange(isConnected: boolean): void {
    if (isConnected) {
      // On iOS, WebRTC configures the audio session as it connects, which resets the route.
      if (call.isSpeakerOn) device.callAudio.setSpeakerOn(true);
      updateCall({ phase: 'active', connectedAtMs: call.connectedAtMs ?? Date.now() });
    } else if (call.phase === 'active') {
      updateCall({ phase: 'reconnecting' });
    }
  }

  /** The callee runs this while ringing, so its answer is ready before the user accepts. */
  function startSignaling(): void {
    ensureSignalingChannel();
    startListener<CallLog>(tasks, {
      createSubscriber: () => (observer) => backend.calls.subscribeToCall(call.id, observer),
      handleValue: handleCallLog,
    });
    runStep(openTransport);
  }

  async function openTransport(): Promise<void> {
    const iceConfiguration = await ensureIceConfiguration();
    if (tasks.isDisposed()) return;
    transport = openCallTransport(scope, {
      role: call.role,
      channel: ensureSignalingChannel(),
      iceConfiguration,
      acceptance: when(isAccepted$),
      onConnectionChange: handleConnectionChange,
      onError: failCall,
    });
    transport.setMuted(call.isMuted);
  }

  async function placeCall(): Promise<void> {
    // startCall would close the previous call as abandoned, without its talk time.
    await endRequests.flushRequests();
    if (tasks.isDisposed()) return;

    endRequests.storeFallbackRequest({ callId: call.id });
    const input = { callId: call.id, peerId: peer.userId, providerId };
    const startRequest = backend.callFunction('startCall', input);
    mayExistOnServer = startRequest.then(
      () => true,
      (error) => getErrorCode(error) === 'unavailable',
    );
    const { callId } = await startRequest;
    if (tasks.isDisposed()) return;

    if (callId === call.id) {
      updateCall({ phase: 'ringing' });
    } else {
      // Both users called at once, and the peer's call reached the server first.
      endRequests.removeRequest(call.id);
      updateCall({ id: callId, role: 'callee' });
      answerCall();
    }
    startSignaling();
  }

  /** Audio does not wait for the request, so that a slow function does not delay it. */
  function answerCall(): void {
    answerId = device.cryptography.createUuid();
    const input = { callId: call.id, answerId };
    endRequests.storeFallbackRequest(input);
    isAccepted$.set(true);
    updateCall({ phase: 'connecting' });
    runStep(async () => {
      // The function locks the call log, which the rules read for each signaling message.
      await tasks.delay(ANSWER_REQUEST_DELAY_MS);
      if (tasks.isDisposed()) return;
      const { endReason } = await retryRequest(tasks, () =>
        backend.callFunction('answerCall', input),
      );
      if (endReason !== null) handleServerEnd(endReason);
    });
  }

  tasks.onDispose(() => clearTimeout(phaseTimer));
  restartPhaseTimer();
  if (call.role === 'caller') runStep(placeCall);
  else startSignaling();
  // The caller fetches the configuration in parallel with startCall.
  runStep(ensureIceConfiguration);

  return {
    acceptCall() {
      if (call.phase === 'incoming') answerCall();
    },
    endCall: () => leaveCall(USER_END_REASONS[call.phase] ?? 'hang-up'),
    setMuted(isMuted) {
      if (tasks.isDisposed()) return;
      transport?.setMuted(isMuted);
      updateCall({ isMuted });
    },
    setSpeakerOn(isSpeakerOn) {
      if (tasks.isDisposed()) return;
      device.callAudio.setSpeakerOn(isSpeakerOn);
      updateCall({ isSpeakerOn });
    },
  };
}
