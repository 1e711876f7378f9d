import type { CrashReporter } from './crash-reporter';

/** Writes to the device log. */
export const consoleCrashReporter: CrashReporter = {
  recordError: (error) => console.error(error),
};
