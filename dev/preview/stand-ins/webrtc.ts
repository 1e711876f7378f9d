import type { WebRtc } from '@/platform/webrtc/webrtc';

import { readPreviewSetting } from './preview-settings';

/** The browser's own WebRTC. Its permission prompt appears when the microphone opens. */
export const webRtc: WebRtc = {
  requestMicrophonePermission: async () =>
    readPreviewSetting<string>('microphone', 'granted') !== 'denied',

  async openAudioConnection(configuration, { onCandidate, onStateChange }) {
    const peerConnection = new RTCPeerConnection(configuration);
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const tracks = stream.getTracks();
    const player = Object.assign(new Audio(), { autoplay: true });

    tracks.forEach((track) => peerConnection.addTrack(track, stream));
    peerConnection.ontrack = ({ track }) => {
      player.srcObject = new MediaStream([track]);
    };
    peerConnection.onicecandidate = ({ candidate }) => {
      if (candidate) onCandidate(candidate);
    };
    peerConnection.onconnectionstatechange = () => onStateChange(peerConnection.connectionState);
    return {
      peerConnection,
      setMuted(isMuted) {
        for (const track of tracks) track.enabled = !isMuted;
      },
      close() {
        peerConnection.close();
        tracks.forEach((track) => track.stop());
        player.srcObject = null;
      },
    };
  },
};
