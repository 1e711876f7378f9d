import { AppError } from '@domain/errors';
import type { TFunction } from 'i18next';

import { formatDuration } from './format-time';

/** Returns the sentence that a user sees for `error`. */
export function describeError(t: TFunction, error: unknown): string {
  if (!(error instanceof AppError)) return t('errors.unknown');
  const { remainingAttempts, retryAfterSeconds } = error.details;
  if (remainingAttempts !== undefined)
    return t('errors.wrongCodeAttempts', { count: remainingAttempts });
  if (error.code === 'rate-limited' && retryAfterSeconds !== undefined) {
    return t('errors.rateLimitedUntil', { time: formatDuration(retryAfterSeconds) });
  }
  return t(`errors.${error.code}`);
}
