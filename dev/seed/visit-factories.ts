// The seed and the tests create visits and reviews with these functions, through the real handlers.
import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@domain/time';
import type { TimeWindow, Visit, VisitDetails } from '@domain/visit';

import type { AuthenticatedUser } from '../../functions/src/shared/callable';
import type { BackendContext } from '../../functions/src/shared/context';
import { changeVisit } from '../../functions/src/visits/change-visit';
import { requestVisit } from '../../functions/src/visits/request-visit';
import { createConversation } from './factories';

export interface VisitSeed extends Partial<Omit<VisitDetails, 'timeWindow'>> {
  customer: AuthenticatedUser;
  /** The owner of a published profile. */
  provider: AuthenticatedUser;
  /** May be in the past. The default is a day from now. */
  startMs?: number;
}

export function createTimeWindow(startMs: number): TimeWindow {
  return { startMs, endMs: startMs + 2 * HOUR_MS };
}

/** Returns `context` with a clock that is before `startMs`, as the handlers require. */
function setClockBefore(context: BackendContext, startMs: number): BackendContext {
  return { ...context, getNowMs: () => startMs - DAY_MS };
}

/** Creates a visit that the customer has requested and that has no answer yet. */
export async function createRequestedVisit(
  context: BackendContext,
  { customer, provider, startMs = context.getNowMs() + DAY_MS, ...fields }: VisitSeed,
): Promise<Visit> {
  const conversationId = await createConversation(context, {
    user: customer,
    peer: provider,
    isEnquiry: true,
  });
  const details: VisitDetails = {
    job: 'Fix the leak under the sink',
    timeWindow: createTimeWindow(startMs),
    address: 'B-12-3, Jalan SS 2/24',
    point: null,
    priceText: '',
    ...fields,
  };
  const input = { visitId: randomUUID(), conversationId, details };
  return requestVisit(setClockBefore(context, startMs), input, customer);
}

export async function createConfirmedVisit(
  context: BackendContext,
  { priceText, ...seed }: VisitSeed,
): Promise<Visit> {
  const { id, version, timeWindow } = await createRequestedVisit(context, seed);
  return changeVisit(
    setClockBefore(context, timeWindow.startMs),
    { visitId: id, expectedVersion: version, change: { action: 'confirm', priceText } },
    seed.provider,
  );
}
