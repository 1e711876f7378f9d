import type { IceConfiguration } from '@domain/call';

import type { AudioConnectionObserver, ConnectionState } from '@/platform/webrtc/webrtc';

/**
 * An SDP here is the number of its ICE generation. A connection needs both descriptions and a
 * remote candidate of one generation, so after a drop only a complete ICE restart connects it.
 */
function createFakeAudioConnection({ onCandidate, onStateChange }: AudioConnectionObserver) {
  const generations = { local: 0, remote: 0, candidate: 0, dropped: 0 };
  const transceiver = { direction: 'recvonly' };
  let state: ConnectionState = 'new';

  function setState(nextState: ConnectionState) {
    if (connection.isClosed || nextState === state) return;
    state = nextState;
    onStateChange(state);
  }

  function updateGenerations(changes: Partial<typeof generations>) {
    const { local, remote, candidate, dropped } = Object.assign(generations, changes);
    if (local > dropped && local === remote && local === candidate) setState('connected');
  }

  const connection = {
    generations,
    transceiver,
    isMicrophoneOpen: false,
    isMuted: true,
    isClosed: false,
    peerConnection: {
      addTransceiver: (_kind, options) => Object.assign(transceiver, options),
      getTransceivers: () => [transceiver],
      createOffer: async ({ iceRestart }) => ({
        sdp: String(iceRestart ? generations.local + 1 : 1),
      }),
      createAnswer: async () => ({ sdp: String(generations.remote) }),
      async setLocalDescription({ sdp }) {
        onCandidate({ generation: Number(sdp) });
        updateGenerations({ local: Number(sdp) });
      },
      setRemoteDescription: async ({ sdp }) => updateGenerations({ remote: Number(sdp) }),
      async addIceCandidate({ generation }) {
        if (generation !== generations.remote) {
          throw new Error(`No remote description has generation ${generation}`);
        }
        updateGenerations({ candidate: generation });
      },
    },
    async openMicrophone() {
      connection.isMicrophoneOpen = true;
      return {
        setMuted: (isMuted: boolean) => void (connection.isMuted = isMuted),
        release: () => void (connection.isMicrophoneOpen = false),
      };
    },
    close: () => void (connection.isClosed = true),
    /** Breaks the route that the current ICE generation uses. */
    dropRoute() {
      generations.dropped = generations.candidate;
      setState('disconnected');
    },
  };
  return connection;
}

export function createFakeWebRtc() {
  const connections: ReturnType<typeof createFakeAudioConnection>[] = [];
  const webRtc = {
    connections,
    hasMicrophonePermission: true,
    isMicrophoneOpen: () => connections.some(({ isMicrophoneOpen }) => isMicrophoneOpen),
    requestMicrophonePermission: async () => webRtc.hasMicrophonePermission,
    createAudioConnection(_configuration: IceConfiguration, observer: AudioConnectionObserver) {
      const connection = createFakeAudioConnection(observer);
      connections.push(connection);
      return connection;
    },
  };
  return webRtc;
}
