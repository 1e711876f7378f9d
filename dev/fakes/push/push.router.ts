import { SECOND_MS } from '@domain/time';
import { remove } from 'es-toolkit';
import { json, Router } from 'express';

import type { PushPayload } from '../../../functions/src/gateways/push.gateway';

/** Queues a notification for each of its tokens until the device collects it, as APNs and FCM do. */
export function createPushRouter(): Router {
  const queue: { token: string; payload: PushPayload; expiresAtMs: number }[] = [];
  return Router()
    .post('/', json(), (request, response) => {
      const payload = request.body as PushPayload;
      const expiresAtMs = Date.now() + payload.ttlSeconds * SECOND_MS;
      queue.push(...payload.deviceTokens.map(({ token }) => ({ token, payload, expiresAtMs })));
      response.sendStatus(204);
    })
    .post('/:token/dequeue', (request, response) => {
      remove(queue, ({ expiresAtMs }) => expiresAtMs < Date.now());
      const entries = remove(queue, ({ token }) => token === request.params.token);
      response.json(entries.map(({ payload }) => payload));
    });
}
