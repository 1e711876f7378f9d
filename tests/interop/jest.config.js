// These suites start real servers. They need `weed` on PATH or in WEED_PATH.
const { nodeProject } = require('../support/jest-projects');

module.exports = {
  ...nodeProject,
  rootDir: '../..',
  roots: ['<rootDir>/tests/interop'],
  testTimeout: 120_000,
};
