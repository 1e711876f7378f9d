import type { CallableInput, CallableName, CallableOutput } from '@domain/callables';
import { AppError, serializedErrorSchema } from '@domain/errors';
import { SECOND_MS } from '@domain/time';
import { type Functions, type FunctionsError, httpsCallable } from 'firebase/functions';

const CALLABLE_TIMEOUT_MS = 20 * SECOND_MS;

export type CallFunction = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
) => Promise<CallableOutput<Name>>;

export function createCallableClient(functions: Functions): CallFunction {
  return async <Name extends CallableName>(name: Name, input: CallableInput<Name>) => {
    const callable = httpsCallable<CallableInput<Name>, CallableOutput<Name>>(functions, name, {
      timeout: CALLABLE_TIMEOUT_MS,
    });
    try {
      return (await callable(input)).data;
    } catch (error) {
      throw toAppError(name, error as FunctionsError);
    }
  };
}

function toAppError(name: CallableName, error: FunctionsError): AppError {
  const serializedError = serializedErrorSchema.safeParse(error.details).data;
  // The SDK reports a network failure and a server crash alike, and both are retryable.
  if (!serializedError) return new AppError('unavailable', `${name} failed with ${error.code}`);
  const { code, ...details } = serializedError;
  return new AppError(code, error.message, details);
}
