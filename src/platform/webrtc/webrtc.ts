import type { IceConfiguration } from '@domain/call';

export type ConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

/** The part of the W3C RTCPeerConnection that negotiation uses. */
export interface PeerConnection {
  addTransceiver: (kind: 'audio', options: { direction: 'sendrecv' }) => unknown;
  getTransceivers: () => { direction: string }[];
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

export interface Microphone {
  setMuted: (isMuted: boolean) => void;
  release: () => void;
}

/** A peer connection that plays the audio that it receives. */
export interface AudioConnection {
  peerConnection: PeerConnection;
  /**
   * Attaches the microphone, muted, to the transceiver that `peerConnection` must already have.
   * Leaves the microphone released if it rejects.
   */
  openMicrophone: () => Promise<Microphone>;
  close: () => void;
}

export interface WebRtc {
  /** Shows the system prompt if the system still allows one. Resolves to true if granted. */
  requestMicrophonePermission: () => Promise<boolean>;
  /** The connection sends no packet to the peer until it has a local description. */
  createAudioConnection: (
    configuration: IceConfiguration,
    observer: AudioConnectionObserver,
  ) => AudioConnection;
}
