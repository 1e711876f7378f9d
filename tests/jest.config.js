// These suites need the emulators. `npm run test:emulator` starts them.
const path = require('node:path');

const { createNodeProject } = require('./support/jest-projects');

const rootDir = path.dirname(__dirname);

module.exports = {
  // Each worker waits for the emulators half of the time.
  maxWorkers: 3,
  testTimeout: 90_000,
  projects: [
    {
      ...createNodeProject(),
      displayName: 'server',
      rootDir,
      roots: ['<rootDir>/tests/rules', '<rootDir>/tests/functions'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/stack-trace-setup.ts'],
    },
    {
      ...createNodeProject(['@firebase/firestore']),
      displayName: 'integration',
      rootDir,
      roots: ['<rootDir>/tests/integration'],
      resolver: '<rootDir>/tests/support/phone-firestore-resolver.js',
      setupFilesAfterEnv: ['<rootDir>/tests/support/phone-firestore-setup.ts'],
    },
  ],
};
