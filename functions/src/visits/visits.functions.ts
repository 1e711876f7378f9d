import { HOUR_MS } from '@domain/time';

import { defineCallable } from '../shared/callable';
import type { BackendContext, FunctionGroup } from '../shared/context';
import { changeVisit } from './change-visit';
import { requestVisit } from './request-visit';

export function createVisitFunctions(context: BackendContext): FunctionGroup {
  return {
    ...defineCallable(context, {
      name: 'requestVisit',
      handler: requestVisit,
      rateLimit: { limit: 30, windowMs: HOUR_MS },
    }),
    ...defineCallable(context, {
      name: 'changeVisit',
      handler: changeVisit,
      rateLimit: { limit: 120, windowMs: HOUR_MS },
    }),
  };
}
