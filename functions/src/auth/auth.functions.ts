import { HOUR_MS } from '@domain/time';

import { definePublicCallable } from '../shared/callable';
import type { BackendContext, FunctionGroup } from '../shared/context';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

// Carrier-grade NAT puts thousands of subscribers behind one IPv4 address.
const CODE_REQUESTS_PER_ADDRESS = { limit: 300, windowMs: HOUR_MS };
const CODE_ATTEMPTS_PER_ADDRESS = { limit: 900, windowMs: HOUR_MS };

export function createAuthFunctions(context: BackendContext): FunctionGroup {
  return {
    ...definePublicCallable(context, {
      name: 'requestCode',
      handler: requestCode,
      rateLimit: CODE_REQUESTS_PER_ADDRESS,
      secretScopes: ['sms'],
    }),
    ...definePublicCallable(context, {
      name: 'verifyCode',
      handler: verifyCode,
      rateLimit: CODE_ATTEMPTS_PER_ADDRESS,
    }),
  };
}
