import type { IceConfiguration } from '@domain/call';
import { once } from 'es-toolkit/function';

import type { ConnectionState, Microphone } from '@/platform/webrtc/webrtc';

import type { SessionScope } from '../session/session-scope';
import type { CallRole } from './call';
import { startNegotiation } from './negotiation';
import type { SignalingChannel } from './signaling-channel';

interface CallTransportOptions {
  role: CallRole;
  channel: SignalingChannel;
  iceConfiguration: IceConfiguration;
  /** Resolves when the callee accepts on this device. */
  acceptance: Promise<unknown>;
  /** Can be called again with an unchanged value. */
  onConnectionChange: (isConnected: boolean) => void;
  onError: (error: unknown) => void;
}

export interface CallTransport {
  setMuted: (isMuted: boolean) => void;
}

/**
 * Connects to the peer and restarts ICE after a network drop. The microphone opens while the offer
 * or the answer is in transit. Disposing `scope.tasks` releases it, even if it is still opening.
 */
export function openCallTransport(
  { backend, device, tasks }: SessionScope,
  options: CallTransportOptions,
): CallTransport {
  const { channel, iceConfiguration, onConnectionChange } = options;
  const { connectivity, webRtc } = device;
  let connectionState: ConnectionState = 'new';
  let microphone: Microphone | null = null;
  let isMuted = false;

  async function openMicrophone(): Promise<void> {
    if (tasks.isDisposed()) return;
    microphone = await connection.openMicrophone();
    microphone.setMuted(isMuted);
    tasks.onDispose(microphone.release);
  }

  function handleStateChange(state: ConnectionState): void {
    connectionState = state;
    onConnectionChange(connectivity.isOnline() && state === 'connected');
    if (connectivity.isOnline() && (state === 'disconnected' || state === 'failed')) {
      // A change from Wi-Fi to mobile data also breaks the socket that carries the signaling.
      tasks.run(backend.reconnect);
      negotiation.restartIce();
    }
  }

  // The system reports an outage several seconds before ICE detects it.
  function handleConnectivityChange(isOnline: boolean): void {
    onConnectionChange(isOnline && connectionState === 'connected');
    if (isOnline) negotiation.restartIce();
  }

  const connection = webRtc.createAudioConnection(iceConfiguration, {
    onCandidate: (candidate) =>
      channel.sendSignal({ type: 'candidate', payload: JSON.stringify(candidate) }),
    onStateChange: handleStateChange,
  });
  tasks.onDispose(connection.close);
  const negotiation = startNegotiation(connection.peerConnection, {
    ...options,
    ensureMicrophone: once(openMicrophone),
  });
  tasks.onDispose(connectivity.subscribe(handleConnectivityChange));

  return {
    setMuted(nextIsMuted) {
      isMuted = nextIsMuted;
      microphone?.setMuted(isMuted);
    },
  };
}
