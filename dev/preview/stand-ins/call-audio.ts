import { noop } from 'es-toolkit';

import type { CallAudio } from '@/platform/call-audio/call-audio';

/** A browser has no ringer, earpiece or proximity sensor. */
export const callAudio: CallAudio = {
  startRingtone: () => noop,
  startRingback: () => noop,
  startVoiceSession: () => noop,
  setSpeakerOn: noop,
};
