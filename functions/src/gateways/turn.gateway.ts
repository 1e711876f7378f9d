import { createHmac } from 'node:crypto';

import type { IceConfiguration } from '@domain/call';
import { HOUR_MS, SECOND_MS } from '@domain/time';

import { type Parameter, readParameter } from '../shared/parameters';

/** An ICE restart reuses the credential from the start of the call. */
export const TURN_CREDENTIAL_LIFETIME_MS = 6 * HOUR_MS;

export interface TurnGateway {
  createIceConfiguration: (userId: string, nowMs: number) => IceConfiguration;
}

interface TurnParameters {
  /** Comma-separated `turn:` and `turns:` URLs. */
  urls: Parameter;
  /** The secret that the server shares: `static-auth-secret` in coturn. */
  secret: Parameter;
}

/** Issues TURN REST credentials. Calls are relay-only, so no party learns the other's address. */
export function createTurnRestGateway(parameters: TurnParameters): TurnGateway {
  return {
    createIceConfiguration(userId, nowMs) {
      const expirySeconds = Math.floor((nowMs + TURN_CREDENTIAL_LIFETIME_MS) / SECOND_MS);
      const username = `${expirySeconds}:${userId}`;
      const credential = createHmac('sha1', readParameter(parameters.secret))
        .update(username)
        .digest('base64');
      return {
        iceServers: [{ urls: readTurnUrls(parameters.urls), username, credential }],
        iceTransportPolicy: 'relay',
      };
    },
  };
}

function readTurnUrls(parameter: Parameter): string[] {
  const urls = readParameter(parameter)
    .split(',')
    .map((url) => url.trim());
  const invalidUrl = urls.find((url) => !/^turns?:[^\s/]+$/.test(url));
  if (invalidUrl !== undefined) {
    throw new Error(`${parameter.name} must list turn: or turns: URLs, received "${invalidUrl}"`);
  }
  return urls;
}
