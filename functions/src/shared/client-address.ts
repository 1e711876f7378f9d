import ipaddr from 'ipaddr.js';

/**
 * Returns the address that rate limits count a request under. Google's front end appends the peer
 * address to X-Forwarded-For, and the client controls all earlier entries. An IPv6 subscriber
 * holds a whole /64, so only that prefix counts.
 */
export function getClientAddress(forwardedFor: string | undefined): string {
  const lastEntry = forwardedFor?.split(',').at(-1)?.trim() ?? '';
  if (!ipaddr.isValid(lastEntry)) return 'unknown';
  return ipaddr.process(lastEntry).toByteArray().slice(0, 8).join('.');
}
