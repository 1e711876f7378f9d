export type StopAudio = () => void;

/** The translated text of the notification that Android shows for a foreground service. */
export interface OngoingCallNotification {
  title: string;
  body: string;
}

export interface CallAudio {
  /** Rings and vibrates, as far as the phone's silent mode allows. */
  startRingtone: () => StopAudio;
  /** Requires a voice session. */
  startRingback: () => StopAudio;
  /**
   * Routes audio to the earpiece or a headset, turns the screen off near the ear, and keeps the
   * microphone running while the screen is locked. Requires the microphone permission.
   */
  startVoiceSession: (notification: OngoingCallNotification) => StopAudio;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
}
