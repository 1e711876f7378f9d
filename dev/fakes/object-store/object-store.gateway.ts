import { SECOND_MS } from '@domain/time';

import {
  createSignedUrlObjectStore,
  type ObjectStore,
} from '../../../functions/src/gateways/object-store.gateway';
import { FAKES_URL } from '../../endpoints';
import { computeSignature } from './signature';

/** Signs URLs for the router that is mounted at `baseUrl`. */
export function createFakeObjectStore(baseUrl = `${FAKES_URL}/objects`): ObjectStore {
  return createSignedUrlObjectStore(async ({ method, key, ttlSeconds, headers }) => {
    const expiresAtMs = Date.now() + ttlSeconds * SECOND_MS;
    const signature = computeSignature({ method, key, expiresAtMs, headers });
    return `${baseUrl}/${key}?expiresAtMs=${expiresAtMs}&signature=${signature}`;
  });
}
