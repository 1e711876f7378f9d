const {
  nodeProject,
  moduleNameMapper,
  ESM_ONLY_PACKAGES,
} = require('./tests/support/jest-projects');

const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
];

/** Screens and phone adapters run under the preset of each platform. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    roots: ['<rootDir>/src'],
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone-setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!(${[...REACT_NATIVE_PACKAGES, ...ESM_ONLY_PACKAGES].join('|')}))`,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      roots: ['domain', 'functions/src', 'src', 'dev', 'tests/config', 'tests/model'].map(
        (root) => `<rootDir>/${root}`,
      ),
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
