import type {
  CallAudio,
  OngoingCallNotification,
  StopAudio,
} from '@/platform/call-audio/call-audio';

import type { CallPhase } from './call';

type AudioEffect = 'ringtone' | 'voiceSession' | 'ringback';

/** In the order in which they start. */
const EFFECTS_BY_PHASE: Record<CallPhase, AudioEffect[]> = {
  calling: ['voiceSession'],
  ringing: ['voiceSession', 'ringback'],
  incoming: ['ringtone'],
  connecting: ['voiceSession'],
  active: ['voiceSession'],
  reconnecting: ['voiceSession'],
  ended: [],
};

export interface AudioController {
  /** Stops the effects that `phase` does not have, and then starts those that are missing. */
  applyPhase: (phase: CallPhase) => void;
}

export function createAudioController(
  callAudio: CallAudio,
  getNotification: () => OngoingCallNotification,
): AudioController {
  const runningEffects = new Map<AudioEffect, StopAudio>();
  const startFunctions: Record<AudioEffect, () => StopAudio> = {
    ringtone: () => callAudio.startRingtone(),
    voiceSession: () => callAudio.startVoiceSession(getNotification()),
    ringback: () => callAudio.startRingback(),
  };

  return {
    applyPhase(phase) {
      const effects = EFFECTS_BY_PHASE[phase];
      for (const [effect, stopEffect] of [...runningEffects].reverse()) {
        if (effects.includes(effect)) continue;
        runningEffects.delete(effect);
        stopEffect();
      }
      for (const effect of effects) {
        if (!runningEffects.has(effect)) runningEffects.set(effect, startFunctions[effect]());
      }
    },
  };
}
