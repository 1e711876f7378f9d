import type { IceConfiguration } from '@domain/call';

import type { ConnectionState } from '@/platform/webrtc/webrtc';

import type { SessionScope } from '../session/session-scope';
import type { CallRole } from './call';
import { type Negotiation, startNegotiation } from './negotiation';
import type { SignalingChannel } from './signaling-channel';

interface CallTransportOptions {
  role: CallRole;
  channel: SignalingChannel;
  iceConfiguration: IceConfiguration;
  /** Can be called again with an unchanged value. */
  onConnectionChange: (isConnected: boolean) => void;
  onError: (error: unknown) => void;
}

export interface CallTransport {
  setMuted: (isMuted: boolean) => void;
}

/**
 * Opens the microphone, connects it to the peer and restarts ICE after a network drop. Disposing
 * `scope.tasks` releases the microphone, even if it is still opening.
 */
export async function openCallTransport(
  { backend, device, tasks }: SessionScope,
  options: CallTransportOptions,
): Promise<CallTransport> {
  const { channel, iceConfiguration, onConnectionChange } = options;
  const { connectivity, webRtc } = device;
  let connectionState: ConnectionState = 'new';
  let negotiation: Negotiation | null = null;

  function handleStateChange(state: ConnectionState): void {
    connectionState = state;
    onConnectionChange(connectivity.isOnline() && state === 'connected');
    if (connectivity.isOnline() && (state === 'disconnected' || state === 'failed')) {
      // A change from Wi-Fi to mobile data also breaks the socket that carries the signaling.
      tasks.run(backend.reconnect);
      negotiation?.restartIce();
    }
  }

  // The system reports an outage several seconds before ICE detects it.
  function handleConnectivityChange(isOnline: boolean): void {
    onConnectionChange(isOnline && connectionState === 'connected');
    if (isOnline) negotiation?.restartIce();
  }

  const connection = await webRtc.openAudioConnection(iceConfiguration, {
    onCandidate: (candidate) =>
      channel.sendSignal({ type: 'candidate', payload: JSON.stringify(candidate) }),
    onStateChange: handleStateChange,
  });
  tasks.onDispose(connection.close);
  tasks.onDispose(connectivity.subscribe(handleConnectivityChange));
  if (!tasks.isDisposed()) negotiation = startNegotiation(connection.peerConnection, options);

  return { setMuted: connection.setMuted };
}
