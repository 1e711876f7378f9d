import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Repeats `assertion` until it passes, and rethrows its last failure after the timeout. */
export async function waitUntil<Result>(
  assertion: () => Result | Promise<Result>,
  timeoutMs = 60_000,
) {
  const deadline = process.uptime() + timeoutMs / 1_000;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (process.uptime() > deadline) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
