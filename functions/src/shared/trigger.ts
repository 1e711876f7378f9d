import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import {
  type BackendContext,
  type DeployOptions,
  getDeployOptions,
  type SecretScope,
} from './context';

/** The longest timeout of a trigger. One profile change can update thousands of memberships. */
export const BACKGROUND_TIMEOUT_SECONDS = 540;

/** A failed event is retried for 24 hours, so a handler can run late, twice and out of order. */
export function getTriggerOptions(
  context: BackendContext,
  secretScopes: SecretScope[] = [],
): DeployOptions & { retry: boolean; timeoutSeconds: number } {
  return {
    ...getDeployOptions(context, secretScopes),
    retry: true,
    timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS,
  };
}

/** Logs and drops an event on which `handler` finds a malformed document, as no retry can succeed. */
export function dropMalformedEvents<Event extends { subject?: string }>(
  handler: (event: Event) => unknown,
): (event: Event) => Promise<void> {
  return async (event) => {
    try {
      await handler(event);
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
      logger.error(`Dropped the event of ${event.subject}: a document is malformed`, error);
    }
  };
}
