import { AppError, type ErrorCode, getErrorCode } from '@domain/errors';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/ui/haptics';
import { describeError } from '@/i18n/describe-error';
import { useApplication } from '@/state/application/application.context';

export interface Action<Arguments extends unknown[] = []> {
  /** Does nothing while an earlier run is in progress. */
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
  errorCode: ErrorCode | null;
  /** The translated failure of the last run. */
  errorMessage: string | null;
  clearError: () => void;
}

/** Runs what a user asked for. A failure appears as a toast unless the screen shows it inline. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...actionArguments: Arguments) => Promise<unknown>,
  errorDisplay: 'toast' | 'inline' = 'toast',
): Action<Arguments> {
  const { t } = useTranslation();
  const { device, toasts } = useApplication();
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  // State changes only on the next render, which is too late to stop a second quick tap.
  const isRunningRef = useRef(false);

  function handleFailure(error: unknown): void {
    if (!(error instanceof AppError)) device.crashReporter.recordError(error);
    playHaptic('error');
    setFailure({ error });
    if (errorDisplay === 'toast') toasts.showToast(describeError(t, error));
  }

  function run(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    void performAction(...actionArguments)
      .catch(handleFailure)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return {
    run,
    isRunning,
    errorCode: failure && getErrorCode(failure.error),
    errorMessage: failure && describeError(t, failure.error),
    clearError: () => setFailure(null),
  };
}
