import { type ErrorCode, getErrorCode } from '@domain/errors';
import { useEffect, useState } from 'react';

export type RequestResult<Value> =
  | { status: 'loading' }
  | { status: 'ready'; value: Value }
  | { status: 'error'; errorCode: ErrorCode };

/**
 * Calls `fetchValue(key)` on mount and when `key` changes, and ignores outdated responses.
 * `fetchValue` must keep its identity between renders, as the methods of a store do.
 */
export function useRequest<Value>(
  fetchValue: (key: string) => Promise<Value>,
  key: string,
): RequestResult<Value> & { retry: () => void } {
  const [retryCount, setRetryCount] = useState(0);
  const [response, setResponse] = useState<{ requestId: string; result: RequestResult<Value> }>();
  // A link that repeats a query parameter makes it an array with a new identity in each render.
  const keyText = String(key);
  const requestId = `${retryCount}:${keyText}`;

  useEffect(() => {
    let isCurrent = true;
    function storeResult(result: RequestResult<Value>): void {
      if (isCurrent) setResponse({ requestId, result });
    }
    fetchValue(keyText).then(
      (value) => storeResult({ status: 'ready', value }),
      (error: unknown) => storeResult({ status: 'error', errorCode: getErrorCode(error) }),
    );
    return () => {
      isCurrent = false;
      // The key can return to this value, and must then wait for a new response.
      setResponse(undefined);
    };
  }, [fetchValue, keyText, requestId]);

  const result: RequestResult<Value> =
    response?.requestId === requestId ? response.result : { status: 'loading' };
  return { ...result, retry: () => setRetryCount(retryCount + 1) };
}
