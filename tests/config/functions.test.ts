import { listReadSecretScopes } from '@tests/support/function-sources';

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
  ([name, cloudFunction]) => ({ name, ...cloudFunction.__endpoint }),
);

test.each(endpoints.filter(({ eventTrigger }) => eventTrigger))(
  '$name retries a failed event',
  ({ eventTrigger }) => {
    expect(eventTrigger.retry).toBe(true);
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
