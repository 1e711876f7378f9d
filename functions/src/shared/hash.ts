import { createHash, createHmac } from 'node:crypto';

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function computeHmac(key: string, text: string): string {
  return createHmac('sha256', key).update(text).digest('hex');
}
