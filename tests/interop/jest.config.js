// These suites start real servers. They need `weed` on PATH or in WEED_PATH.
const { createNodeProject } = require('../support/jest-projects');

module.exports = {
  ...createNodeProject(),
  rootDir: '../..',
  roots: ['<rootDir>/tests/interop'],
  testTimeout: 120_000,
};
