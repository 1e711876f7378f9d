export interface CrashReporter {
  /** `error` must not contain a phone number, a code or message text. */
  recordError: (error: unknown) => void;
}
