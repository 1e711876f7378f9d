import {
  type CallableName,
  type CallableOutput,
  callables,
  type ParsedCallableInput,
} from '@domain/callables';
import { AppError, type ErrorCode } from '@domain/errors';
import { HOUR_MS } from '@domain/time';
import type { Account } from '@domain/user';
import { cloneDeepWith } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/v2/https';

import { assertAccountActive, getAccount } from './accounts';
import { getClientAddress } from './client-address';
import {
  type BackendContext,
  type FunctionGroup,
  getDeployOptions,
  type SecretScope,
} from './context';
import { computeHmac } from './hash';
import { consumeRateLimit, type RateLimit } from './rate-limit';
import { isTransientError } from './transient-error';
import { UpstreamError } from './upstream-error';

const DEFAULT_RATE_LIMIT: RateLimit = { limit: 600, windowMs: HOUR_MS };

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  'invalid-input': 'invalid-argument',
  'invalid-phone': 'invalid-argument',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'account-inactive': 'permission-denied',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  unavailable: 'unavailable',
  'sms-failed': 'unavailable',
};

export interface AuthenticatedUser {
  userId: string;
  account: Account;
}

interface CallableDefinition<Name extends CallableName, ExtraArguments extends unknown[]> {
  name: Name;
  handler: (
    context: BackendContext,
    input: ParsedCallableInput<Name>,
    ...extraArguments: ExtraArguments
  ) => Promise<CallableOutput<Name>>;
  rateLimit?: RateLimit;
  secretScopes?: SecretScope[];
}

interface AccountRequirements {
  /** Also admits a suspended or deleted account. Only for a handler that removes the caller's data. */
  acceptsInactiveAccount?: boolean;
}

/** Defines a callable for active accounts, with a rate limit per account. */
export function defineCallable<Name extends CallableName>(
  context: BackendContext,
  definition: CallableDefinition<Name, [user: AuthenticatedUser]> & AccountRequirements,
): FunctionGroup {
  const { name, handler, rateLimit = DEFAULT_RATE_LIMIT, secretScopes = [] } = definition;
  return defineEndpoint(context, name, secretScopes, async (request) => {
    const userId = request.auth?.uid;
    if (userId === undefined) throw new AppError('unauthenticated', `${name} requires an ID token`);
    const input = parseInput(name, request.data);
    const [account] = await Promise.all([
      getAccount(context.firestore, userId),
      consumeRateLimit(context, `${userId}_${name}`, rateLimit),
    ]);
    if (account === null) throw new AppError('account-inactive', `userId ${userId} has no account`);
    if (!definition.acceptsInactiveAccount) assertAccountActive(account);
    return handler(context, input, { userId, account });
  });
}

/** Defines a callable for signed-out users, with a rate limit per client address. */
export function definePublicCallable<Name extends CallableName>(
  context: BackendContext,
  definition: CallableDefinition<Name, []>,
): FunctionGroup {
  const { name, handler, rateLimit = DEFAULT_RATE_LIMIT, secretScopes = [] } = definition;
  return defineEndpoint(context, name, ['codeHash', ...secretScopes], async (request) => {
    const input = parseInput(name, request.data);
    const address = getClientAddress(request.rawRequest.get('x-forwarded-for'));
    const addressHash = computeHmac(context.secrets.getCodeHashKey(), address);
    await consumeRateLimit(context, `${addressHash}_${name}`, rateLimit);
    return handler(context, input);
  });
}

function defineEndpoint(
  context: BackendContext,
  name: CallableName,
  secretScopes: SecretScope[],
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
): FunctionGroup {
  const endpoint = onCall(getDeployOptions(context, secretScopes), async (request) => {
    try {
      // Parsing strips every field that the contract does not declare.
      return callables[name].output.parse(await handleRequest(request));
    } catch (error) {
      if (error instanceof AppError) throw toHttpsError(error);
      // The runtime logs any other error and responds with "internal", which marks a defect.
      if (!(error instanceof UpstreamError || isTransientError(error))) throw error;
      logger.error(`${name} responds with "unavailable"`, error);
      throw toHttpsError(new AppError('unavailable', `${name} failed and can be repeated`));
    }
  });
  return { [name]: endpoint };
}

function toHttpsError({ code, message, details }: AppError): HttpsError {
  const status = STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition';
  return new HttpsError(status, message, { code, ...details });
}

function parseInput<Name extends CallableName>(
  name: Name,
  data: unknown,
): ParsedCallableInput<Name> {
  const result = callables[name].input.safeParse(data);
  if (result.success) return replaceLoneSurrogates(result.data) as ParsedCallableInput<Name>;
  const [issue] = result.error.issues;
  throw new AppError(
    'invalid-input',
    `Invalid ${name} input at "${issue?.path.join('.')}": ${issue?.message}`,
  );
}

/** A length limit can cut an emoji in half, and Firestore rejects the remaining surrogate. */
function replaceLoneSurrogates(input: unknown): unknown {
  return cloneDeepWith(input, (value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : undefined,
  );
}
