import { readdirSync } from 'node:fs';

import { registerHandlerHooks } from '@tests/support/handler-context';

jest.mock('firebase-functions/logger');

registerHandlerHooks();

// Jest loads the Firebase SDKs again for each test file, which takes longer than most suites do.
// This file therefore runs them all. To run one: npm run test:emulator -- handlers -t reviews.suite
const suiteFileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.suite.ts'));

describe.each(suiteFileNames)('%s', (fileName) => {
  jest.requireActual(`./${fileName}`);
});
