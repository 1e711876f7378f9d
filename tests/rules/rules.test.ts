import { readdirSync } from 'node:fs';

import { registerRulesHooks } from '@tests/support/rules';

registerRulesHooks();

// Jest loads the Firebase SDKs again for each test file, which takes longer than most suites do.
// This file therefore runs them all. To run one: npm run test:emulator -- rules -t messages.suite
const suiteFileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.suite.ts'));

describe.each(suiteFileNames)('%s', (fileName) => {
  jest.requireActual(`./${fileName}`);
});
