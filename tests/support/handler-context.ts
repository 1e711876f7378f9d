import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase-admin/app';

import { createEmulatorContext } from '../../dev/functions/emulator-context';

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** A context on an empty emulator project that has no triggers, with a clock that a test sets. */
export function createHandlerContext() {
  const context = createEmulatorContext(`demo-${randomUUID()}`);
  let nowMs = Date.now();
  return {
    ...context,
    gateways: { ...context.gateways },
    getNowMs: () => nowMs,
    setClock: (timeMs: number) => void (nowMs = timeMs),
    advanceClock: (durationMs: number) => void (nowMs += durationMs),
  };
}

export function countFulfilled(results: PromiseSettledResult<unknown>[]) {
  return results.filter(({ status }) => status === 'fulfilled').length;
}
