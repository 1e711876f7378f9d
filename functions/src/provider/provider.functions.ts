import { HOUR_MS } from '@domain/time';

import { defineCallable } from '../shared/callable';
import type { BackendContext, FunctionGroup } from '../shared/context';
import { publishProvider } from './publish-provider';

export function createProviderFunctions(context: BackendContext): FunctionGroup {
  return defineCallable(context, {
    name: 'publishProvider',
    handler: publishProvider,
    rateLimit: { limit: 30, windowMs: HOUR_MS },
  });
}
