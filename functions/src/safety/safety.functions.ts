import { DAY_MS } from '@domain/time';

import { defineCallable } from '../shared/callable';
import type { BackendContext, FunctionGroup } from '../shared/context';
import { reportAbuse } from './report-abuse';

export function createSafetyFunctions(context: BackendContext): FunctionGroup {
  return defineCallable(context, {
    name: 'reportAbuse',
    handler: reportAbuse,
    rateLimit: { limit: 20, windowMs: DAY_MS },
  });
}
