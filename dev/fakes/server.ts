import { once } from 'node:events';
import type { Server } from 'node:http';

import cors from 'cors';
import express from 'express';

import { LOOPBACK_HOST, PORTS } from '../endpoints';
import { createObjectStoreRouter } from './object-store/object-store.router';
import { createPushRouter } from './push/push.router';
import { createSmsRouter } from './sms/sms.router';

export interface FakesOptions {
  dataDirectory: string;
  printLine: (line: string) => void;
}

/** Serves what the operator's own servers provide in production. */
export async function startFakesServer(options: FakesOptions): Promise<Server> {
  const server = express()
    .use(cors())
    .get('/health', (_request, response) => response.sendStatus(200))
    .use('/push', createPushRouter())
    .use('/objects', createObjectStoreRouter(options))
    .use('/sms', createSmsRouter(options))
    .listen(PORTS.fakes, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
