import { getElapsedSeconds } from '@domain/time';
import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/i18n/format-time';
import type { Call } from '@/lib/calls/call';

const TICK_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** "02:14" or "1:02:14". */
export function formatCallTimer(totalSeconds: number): string {
  return formatDuration(totalSeconds).padStart('00:00'.length, '0');
}

/** Returns the name of the call's phase, or the reason for which it ended. */
export function describeCallPhase(t: TFunction, { role, phase, ending }: Call): string {
  if (ending === null) return t(`calls.${phase}`);
  const { reason } = ending;
  if (reason === 'hang-up') return t('calls.ended');
  const isMissed = role === 'callee' && ['busy', 'cancelled', 'no-answer'].includes(reason);
  return isMissed ? t('calls.missedCall') : t(`calls.${reason}`);
}

/** Returns the running timer of an active call, and the description of any other phase. */
export function useCallStatus(call: Call): string {
  const { t } = useTranslation();
  const { phase, connectedAtMs } = call;
  const elapsedSeconds = useSyncExternalStore(subscribeToClock, () =>
    phase === 'active' && connectedAtMs !== null ? getElapsedSeconds(connectedAtMs) : null,
  );
  return elapsedSeconds === null ? describeCallPhase(t, call) : formatCallTimer(elapsedSeconds);
}
