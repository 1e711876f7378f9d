import { listReadSecretScopes } from '@tests/support/function-sources';
import { z } from 'zod';

import firebaseConfig from '../../firebase.json';

jest.mock('firebase-functions/logger');

const SECRET_NAMES_BY_SCOPE = {
  codeHash: ['CODE_HASH_KEY'],
  objectStore: ['S3_SECRET_ACCESS_KEY'],
  push: ['PUSH_WEBHOOK_SECRET'],
  sms: ['SMS_WEBHOOK_SECRET'],
  taskQueue: [],
  turn: ['TURN_SECRET'],
};

process.env.GCLOUD_PROJECT = 'demo-dekat-config';

// The emulator enforces none of these options. `__endpoint` is what the Firebase CLI deploys.
const endpoints = Object.entries(jest.requireActual('../../functions/src')).map(
  ([name, cloudFunction]) => ({ name, run: cloudFunction.run, ...cloudFunction.__endpoint }),
);

test.each(endpoints.filter(({ eventTrigger }) => eventTrigger))(
  '$name retries a failed event',
  ({ eventTrigger }) => {
    expect(eventTrigger.retry).toBe(true);
  },
);

test.each(endpoints.filter(({ eventTrigger }) => eventTrigger))(
  '$name does not retry an event that fails to parse',
  async ({ run }) => {
    const malformedProperty = { get: () => z.never().parse(null) };
    const event = Object.create(null, { data: malformedProperty, params: malformedProperty });

    await expect(run(event)).resolves.toBeUndefined();
  },
);

test.each(endpoints.filter(({ taskQueueTrigger }) => taskQueueTrigger))(
  '$name retries a failed task',
  ({ taskQueueTrigger }) => {
    expect(taskQueueTrigger.retryConfig.maxAttempts).toBeGreaterThan(1);
  },
);

test.each(endpoints)('$name runs in FUNCTIONS_REGION', ({ region }) => {
  expect([region].flat()).toMatchObject([{ name: 'FUNCTIONS_REGION' }]);
});

test('the default FUNCTIONS_REGION is the location of the database', () => {
  const [region] = [endpoints[0].region].flat();

  expect(region.options.default).toBe(firebaseConfig.firestore.location);
});

test.each(endpoints)('$name is limited to FUNCTIONS_MAX_INSTANCES', ({ maxInstances }) => {
  expect(maxInstances).toMatchObject({ name: 'FUNCTIONS_MAX_INSTANCES' });
});

test.each(endpoints)(
  '$name declares exactly the secrets that it reads',
  ({ name, secretEnvironmentVariables }) => {
    const expectedNames = listReadSecretScopes(name).flatMap(
      (scope) => SECRET_NAMES_BY_SCOPE[scope],
    );

    expect(new Set(secretEnvironmentVariables.map(({ key }) => key))).toEqual(
      new Set(expectedNames),
    );
  },
);
