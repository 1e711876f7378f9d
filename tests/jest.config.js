// These suites need the emulators. `npm run test:emulator` starts them.
const { nodeProject } = require('./support/jest-projects');

module.exports = {
  ...nodeProject,
  rootDir: '..',
  roots: ['<rootDir>/tests/rules', '<rootDir>/tests/functions', '<rootDir>/tests/integration'],
  maxWorkers: 2,
  testTimeout: 90_000,
};
