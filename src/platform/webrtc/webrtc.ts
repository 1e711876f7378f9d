import type { IceConfiguration } from '@domain/call';

export type ConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

/** The part of the W3C RTCPeerConnection that negotiation uses. */
export interface PeerConnection {
  createOffer: (options: { iceRestart: boolean }) => Promise<{ sdp?: string }>;
  createAnswer: () => Promise<{ sdp?: string }>;
  setLocalDescription: (description: SessionDescription) => Promise<void>;
  setRemoteDescription: (description: SessionDescription) => Promise<void>;
  addIceCandidate: (candidate: object) => Promise<void>;
}

export interface AudioConnectionObserver {
  /** `candidate` serializes to the JSON that the peer's `addIceCandidate` takes. */
  onCandidate: (candidate: object) => void;
  onStateChange: (state: ConnectionState) => void;
}

/** A peer connection that sends the microphone and plays the audio that it receives. */
export interface AudioConnection {
  peerConnection: PeerConnection;
  setMuted: (isMuted: boolean) => void;
  /** Also releases the microphone. */
  close: () => void;
}

export interface WebRtc {
  /** Shows the system prompt if the system still allows one. Resolves to true if granted. */
  requestMicrophonePermission: () => Promise<boolean>;
  /** Leaves the microphone released if it rejects. */
  openAudioConnection: (
    configuration: IceConfiguration,
    observer: AudioConnectionObserver,
  ) => Promise<AudioConnection>;
}
