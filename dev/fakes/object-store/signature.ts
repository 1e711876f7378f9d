import { computeHmac } from '../../../functions/src/shared/hash';

const SIGNING_KEY = 'development-object-store-key';

interface SignedFields {
  method: string;
  key: string;
  expiresAtMs: number;
  headers?: { 'content-type'?: string; 'content-length'?: string };
}

export function computeSignature({ method, key, expiresAtMs, headers = {} }: SignedFields): string {
  const bodyFields = method === 'PUT' ? [headers['content-type'], headers['content-length']] : [];
  return computeHmac(SIGNING_KEY, JSON.stringify([method, key, expiresAtMs, ...bodyFields]));
}
