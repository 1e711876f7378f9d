import { json, Router } from 'express';

import type { Sms } from '../../../functions/src/gateways/sms.gateway';
import type { FakesOptions } from '../server';
import type { ReceivedSms } from './sms.gateway';

/** POST stores and prints an SMS. GET lists all of them, oldest first. */
export function createSmsRouter({ printLine }: FakesOptions): Router {
  const inbox: ReceivedSms[] = [];
  return Router()
    .post('/', json(), (request, response) => {
      const sms = request.body as Sms;
      inbox.push({ ...sms, receivedAtMs: Date.now() });
      printLine(`SMS to ${sms.to}: ${sms.text}`);
      response.sendStatus(204);
    })
    .get('/', (_request, response) => {
      response.json(inbox);
    });
}
