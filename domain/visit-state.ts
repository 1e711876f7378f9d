import { isEqual } from 'es-toolkit/predicate';

import {
  type TimeWindow,
  type Visit,
  VISIT_LIMITS,
  type VisitAction,
  type VisitChange,
} from './visit';
import type { VisitContent, VisitStatus } from './visit-content';

/** The status combined with the time. No write is needed for a visit to start or to expire. */
export type VisitPhase = 'pending' | 'expired' | 'confirmed' | 'started' | 'declined' | 'cancelled';

const STATUS_BY_ACTION: Record<VisitAction, VisitStatus> = {
  confirm: 'confirmed',
  reschedule: 'rescheduled',
  decline: 'declined',
  cancel: 'cancelled',
};

export function getVisitPhase({ status, timeWindow }: Visit, nowMs: number): VisitPhase {
  if (status === 'declined' || status === 'cancelled') return status;
  const hasStartPassed = nowMs >= timeWindow.startMs;
  if (status === 'confirmed') return hasStartPassed ? 'started' : 'confirmed';
  return hasStartPassed ? 'expired' : 'pending';
}

/** A visit that has started stays upcoming until its window ends. */
export function isUpcoming(visit: Visit, nowMs: number): boolean {
  const phase = getVisitPhase(visit, nowMs);
  if (phase === 'started') return nowMs < visit.timeWindow.endMs;
  return phase === 'pending' || phase === 'confirmed';
}

export function listAllowedActions(visit: Visit, userId: string, nowMs: number): VisitAction[] {
  switch (getVisitPhase(visit, nowMs)) {
    case 'pending':
      return visit.changedBy === userId
        ? ['reschedule', 'cancel']
        : ['confirm', 'reschedule', 'decline', 'cancel'];
    case 'confirmed':
      return ['reschedule', 'cancel'];
    case 'expired':
      return ['reschedule'];
    default:
      return [];
  }
}

export function canReviewVisit(visit: Visit, userId: string, nowMs: number): boolean {
  return visit.customerId === userId && getVisitPhase(visit, nowMs) === 'started';
}

export function isSchedulable({ startMs }: TimeWindow, nowMs: number): boolean {
  return startMs > nowMs && startMs - nowMs <= VISIT_LIMITS.maxLeadTimeMs;
}

/** Returns the next version of `visit`. The caller checks that `change` is allowed. */
export function applyVisitChange(visit: Visit, change: VisitChange, userId: string): Visit {
  const priceText = 'priceText' in change ? change.priceText : null;
  return {
    ...visit,
    timeWindow: change.action === 'reschedule' ? change.timeWindow : visit.timeWindow,
    priceText: priceText ?? visit.priceText,
    status: STATUS_BY_ACTION[change.action],
    changedBy: userId,
    version: visit.version + 1,
  };
}

/** True if `visit` is the result of applying `change` to its version `expectedVersion`. */
export function isChangeApplied(
  visit: Visit,
  { change, expectedVersion }: { change: VisitChange; expectedVersion: number },
  userId: string,
): boolean {
  return isEqual(applyVisitChange({ ...visit, version: expectedVersion }, change, userId), visit);
}

export function getVisitEntryId({ id, version }: Visit): string {
  return `visit-${id}-${version}`;
}

export function createVisitEntry({ id, job, version, status }: Visit): VisitContent {
  return { kind: 'visit', body: job, visitId: id, version, status };
}
