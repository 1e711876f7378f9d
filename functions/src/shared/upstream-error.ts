/** A failed request to a service other than Firestore. A callable reports it as "unavailable". */
export class UpstreamError extends Error {
  override name = 'UpstreamError';
}

/** Rejects with an UpstreamError if `request` fails. */
export async function awaitUpstream<Result>(
  operationName: string,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (cause) {
    throw new UpstreamError(`${operationName} failed`, { cause });
  }
}
