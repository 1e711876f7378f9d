import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit/function';

import type { PeerConnection, SessionDescription } from '@/platform/webrtc/webrtc';

import type { CallRole } from './call';
import type { Signal, SignalingChannel } from './signaling-channel';

interface NegotiationOptions {
  role: CallRole;
  channel: SignalingChannel;
  /** Until it resolves, the callee only prepares its answer, which sends no packet. */
  acceptance: Promise<unknown>;
  /** Runs as each offer or answer is sent. The audio transceiver exists by then. */
  ensureMicrophone: () => Promise<void>;
  onError: (error: unknown) => void;
}

export interface Negotiation {
  restartIce: () => void;
}

/** Exchanges descriptions and candidates. Only the caller makes offers, so none can collide. */
export function startNegotiation(
  peerConnection: PeerConnection,
  { role, channel, acceptance, ensureMicrophone, onError }: NegotiationOptions,
): Negotiation {
  const mutex = new Mutex();
  let hasLocalDescription = false;
  let isAwaitingAnswer = false;
  let isRestartPending = false;

  function enqueueOperation(operation: () => Promise<void>): void {
    mutex.runExclusive(operation).catch(onError);
  }

  // Setting the description starts the gathering of candidates, which must be sent after it.
  async function publishDescription({ type, sdp }: SessionDescription): Promise<void> {
    channel.sendSignal({ type, payload: sdp });
    hasLocalDescription = true;
    // The description starts playback, which would compete with the opening of the microphone.
    await ensureMicrophone();
    // The connection runs operations in call order, so later ones need not wait for this one.
    peerConnection.setLocalDescription({ type, sdp }).catch(onError);
  }

  async function sendOffer(options: { iceRestart: boolean }): Promise<void> {
    isAwaitingAnswer = true;
    const { sdp = '' } = await peerConnection.createOffer(options);
    await publishDescription({ type: 'offer', sdp });
  }

  async function sendInitialOffer(): Promise<void> {
    peerConnection.addTransceiver('audio', { direction: 'sendrecv' });
    await sendOffer({ iceRestart: false });
  }

  async function answerOffer(offerSdp: string): Promise<void> {
    await peerConnection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    // A transceiver that an offer creates is "recvonly", because it has no track yet.
    for (const transceiver of peerConnection.getTransceivers()) transceiver.direction = 'sendrecv';
    const { sdp = '' } = await peerConnection.createAnswer();
    // The mutex stays locked, so the caller's candidates are not applied before acceptance either.
    await acceptance;
    await publishDescription({ type: 'answer', sdp });
  }

  /** Waits for the answer to an earlier offer, which would otherwise be taken for this one's. */
  async function sendRestartOffer(): Promise<void> {
    isRestartPending = isAwaitingAnswer;
    if (!isRestartPending) await sendOffer({ iceRestart: true });
  }

  async function applySignal({ type, payload }: Signal): Promise<void> {
    if (type === 'candidate') {
      // A candidate from before an ICE restart is rejected, and the others can still connect.
      peerConnection.addIceCandidate(JSON.parse(payload) as object).catch(noop);
    } else if (type === 'offer' && role === 'callee') {
      await answerOffer(payload);
    } else if (type === 'answer' && isAwaitingAnswer) {
      await peerConnection.setRemoteDescription({ type, sdp: payload });
      isAwaitingAnswer = false;
      if (isRestartPending) await sendRestartOffer();
    } else if (type === 'restart-request' && role === 'caller') {
      await sendRestartOffer();
    }
  }

  if (role === 'caller') enqueueOperation(sendInitialOffer);
  channel.setListener((signal) => enqueueOperation(() => applySignal(signal)));

  return {
    restartIce() {
      if (!hasLocalDescription) return;
      if (role === 'caller') enqueueOperation(sendRestartOffer);
      else channel.sendSignal({ type: 'restart-request', payload: '' });
    },
  };
}
