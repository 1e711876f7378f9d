import { useValue } from '@legendapp/state/react';

import { useSession } from '@/state/session/session.context';

/** On iOS, a video switches the audio session to playback, which would stop a call's microphone. */
export function useCanPlayVideo(): boolean {
  return !useValue(useSession().calls.hasLiveCall);
}
