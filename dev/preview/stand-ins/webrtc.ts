import type { Microphone, WebRtc } from '@/platform/webrtc/webrtc';

import { readPreviewSetting } from './preview-settings';

async function openMicrophone(peerConnection: RTCPeerConnection): Promise<Microphone> {
  const tracks = (await navigator.mediaDevices.getUserMedia({ audio: true })).getTracks();
  const microphone: Microphone = {
    setMuted(isMuted) {
      for (const track of tracks) track.enabled = !isMuted;
    },
    release: () => tracks.forEach((track) => track.stop()),
  };
  microphone.setMuted(true);
  // replaceTrack() never settles if the connection closes first, so it is not awaited.
  if (peerConnection.connectionState !== 'closed') {
    void peerConnection.getSenders()[0]?.replaceTrack(tracks[0] ?? null);
  }
  return microphone;
}

/** The browser's own WebRTC. Its permission prompt appears when the microphone opens. */
export const webRtc: WebRtc = {
  requestMicrophonePermission: async () =>
    readPreviewSetting<string>('microphone', 'granted') !== 'denied',

  createAudioConnection(configuration, { onCandidate, onStateChange }) {
    const peerConnection = new RTCPeerConnection({ ...configuration, iceCandidatePoolSize: 1 });
    const player = Object.assign(new Audio(), { autoplay: true });

    peerConnection.ontrack = ({ track }) => {
      player.srcObject = new MediaStream([track]);
    };
    peerConnection.onicecandidate = ({ candidate }) => {
      if (candidate) onCandidate(candidate);
    };
    peerConnection.onconnectionstatechange = () => onStateChange(peerConnection.connectionState);
    return {
      peerConnection,
      openMicrophone: () => openMicrophone(peerConnection),
      close() {
        peerConnection.close();
        player.srcObject = null;
      },
    };
  },
};
