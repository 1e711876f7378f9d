import { mediaDevices, permissions, RTCPeerConnection } from 'react-native-webrtc';

import type { WebRtc } from './webrtc';

export const webRtc: WebRtc = {
  async requestMicrophonePermission() {
    return (await permissions.request({ name: 'microphone' })) === true;
  },

  // react-native-webrtc plays a received audio track without a view.
  async openAudioConnection(configuration, { onCandidate, onStateChange }) {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    const tracks = stream.getTracks();

    function releaseMicrophone(): void {
      tracks.forEach((track) => track.stop());
      // stop() only disables a track. release() frees the native audio source.
      stream.release();
    }

    try {
      const peerConnection = new RTCPeerConnection(configuration);
      tracks.forEach((track) => peerConnection.addTrack(track, stream));
      peerConnection.onicecandidate = ({ candidate }: { candidate: object | null }) => {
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
          releaseMicrophone();
        },
      };
    } catch (error) {
      releaseMicrophone();
      throw error;
    }
  },
};
