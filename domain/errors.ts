import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid-input',
  'unauthenticated',
  'permission-denied',
  'not-found',
  'rate-limited',
  'unavailable',
  'account-inactive',
  'recipient-unavailable',
  'message-to-self',
  'message-too-long',
  'file-unreadable',
  'no-viewer',
  'invalid-phone',
  'sms-failed',
  'wrong-code',
  'code-expired',
  'too-many-attempts',
  'saved-list-full',
  'profile-incomplete',
  'visit-changed',
  'visit-closed',
  'visit-time-invalid',
  'review-not-allowed',
  'unknown',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

const errorDetailsSchema = z.object({
  retryAfterSeconds: z.number().optional(),
  remainingAttempts: z.number().optional(),
  hasUsableCode: z.boolean().optional(),
  invalidFields: z.array(z.string()).optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** The form in which an AppError travels in the `details` of a callable's error response. */
export const serializedErrorSchema = errorDetailsSchema.extend({ code: errorCodeSchema });

/** An expected failure. `message` is for programmers; the app translates `code` for users. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof AppError ? error.details : {};
}
