import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import type { PeerConnection, SessionDescription } from '@/platform/webrtc/webrtc';

import type { CallRole } from './call';
import type { Signal, SignalingChannel } from './signaling-channel';

interface NegotiationOptions {
  role: CallRole;
  channel: SignalingChannel;
  onError: (error: unknown) => void;
}

export interface Negotiation {
  restartIce: () => void;
}

/** Exchanges descriptions and candidates. Only the caller makes offers, so none can collide. */
export function startNegotiation(
  peerConnection: PeerConnection,
  { role, channel, onError }: NegotiationOptions,
): Negotiation {
  const mutex = new Mutex();
  let isAwaitingAnswer = false;
  let isRestartPending = false;

  function enqueueOperation(operation: () => Promise<void>): void {
    mutex.runExclusive(operation).catch(onError);
  }

  // Setting the description starts the gathering of candidates, which must be sent after it.
  async function publishDescription({ type, sdp }: SessionDescription): Promise<void> {
    channel.sendSignal({ type, payload: sdp });
    await peerConnection.setLocalDescription({ type, sdp });
  }

  async function sendOffer(options: { iceRestart: boolean }): Promise<void> {
    isAwaitingAnswer = true;
    const { sdp = '' } = await peerConnection.createOffer(options);
    await publishDescription({ type: 'offer', sdp });
  }

  /** Waits for the answer to an earlier offer, which would otherwise be taken for this one's. */
  async function sendRestartOffer(): Promise<void> {
    isRestartPending = isAwaitingAnswer;
    if (!isRestartPending) await sendOffer({ iceRestart: true });
  }

  async function applySignal({ type, payload }: Signal): Promise<void> {
    if (type === 'candidate') {
      // A candidate from before an ICE restart is rejected, and the others can still connect.
      await peerConnection.addIceCandidate(JSON.parse(payload) as object).catch(noop);
    } else if (type === 'offer' && role === 'callee') {
      await peerConnection.setRemoteDescription({ type, sdp: payload });
      const { sdp = '' } = await peerConnection.createAnswer();
      await publishDescription({ type: 'answer', sdp });
    } else if (type === 'answer' && isAwaitingAnswer) {
      await peerConnection.setRemoteDescription({ type, sdp: payload });
      isAwaitingAnswer = false;
      if (isRestartPending) await sendRestartOffer();
    } else if (type === 'restart-request' && role === 'caller') {
      await sendRestartOffer();
    }
  }

  if (role === 'caller') enqueueOperation(() => sendOffer({ iceRestart: false }));
  channel.setListener((signal) => enqueueOperation(() => applySignal(signal)));

  return {
    restartIce() {
      if (role === 'caller') enqueueOperation(sendRestartOffer);
      else channel.sendSignal({ type: 'restart-request', payload: '' });
    },
  };
}
