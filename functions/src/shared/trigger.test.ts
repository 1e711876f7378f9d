import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { dropMalformedEvents } from './trigger';

jest.mock('firebase-functions/logger');

const EVENT = { subject: 'documents/messages/message-1' };

test('logs the path of a dropped event', async () => {
  await dropMalformedEvents(() => z.string().parse(null))(EVENT);

  expect(logger.error.mock.lastCall[0]).toContain(EVENT.subject);
});

test('rethrows any other error, so that the event is retried', async () => {
  const handleEvent = dropMalformedEvents(() => Promise.reject(new Error('Timeout')));

  await expect(handleEvent(EVENT)).rejects.toThrow('Timeout');
});
