import { mediaDevices, permissions, RTCPeerConnection } from 'react-native-webrtc';

import type { Microphone, WebRtc } from './webrtc';

async function openMicrophone(peerConnection: RTCPeerConnection): Promise<Microphone> {
  const stream = await mediaDevices.getUserMedia({ audio: true });
  const tracks = stream.getTracks();
  const microphone: Microphone = {
    setMuted(isMuted) {
      for (const track of tracks) track.enabled = !isMuted;
    },
    release() {
      tracks.forEach((track) => track.stop());
      // stop() only disables a track. release() frees the native audio source.
      stream.release();
    },
  };
  microphone.setMuted(true);

  // On a failure, this library's replaceTrack() resolves and leaves sender.track unchanged.
  const [sender] = peerConnection.getSenders();
  await sender?.replaceTrack(tracks[0] ?? null);
  if (sender?.track) return microphone;
  microphone.release();
  throw new Error('No sender of peerConnection accepted the microphone track');
}

export const webRtc: WebRtc = {
  async requestMicrophonePermission() {
    return (await permissions.request({ name: 'microphone' })) === true;
  },

  // react-native-webrtc plays a received audio track without a view.
  createAudioConnection(configuration, { onCandidate, onStateChange }) {
    // The pool allocates the TURN relay while the call is ringing. The iOS module ignores it.
    const peerConnection = new RTCPeerConnection({ ...configuration, iceCandidatePoolSize: 1 });
    peerConnection.onicecandidate = ({ candidate }: { candidate: object | null }) => {
      if (candidate) onCandidate(candidate);
    };
    peerConnection.onconnectionstatechange = () => onStateChange(peerConnection.connectionState);
    return {
      peerConnection,
      openMicrophone: () => openMicrophone(peerConnection),
      close: () => peerConnection.close(),
    };
  },
};
