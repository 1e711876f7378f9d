const { availableParallelism } = require('node:os');

const {
  createNodeProject,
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

// Android renders every route, and repeats the flows whose code depends on the platform.
const SCREEN_TESTS = {
  ios: '!(android-*)',
  android: '{android-*,routes,message-actions,ProviderScreen}',
};

/** Babel, the preset's transformer, takes 100 seconds for each platform with an empty cache. */
function createSwcTransform(platform, parser) {
  const transform = {
    react: { runtime: 'automatic' },
    // Expo's modules expect process.env.EXPO_OS to be inlined.
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };
  return ['@swc/jest', { sourceMaps: true, jsc: { target: 'es2022', parser, transform } }];
}

/** Screens and phone adapters run under the preset of each platform. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      `<rootDir>/src/**/${SCREEN_TESTS[platform]}.test.tsx`,
      '<rootDir>/src/platform/**/*.test.{ts,tsx}',
    ],
    roots: ['<rootDir>/src'],
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone-setup.ts'],
    transform: {
      '\\.ts$': createSwcTransform(platform, { syntax: 'typescript' }),
      '\\.tsx$': createSwcTransform(platform, { syntax: 'typescript', tsx: true }),
      '\\.jsx?$': createSwcTransform(platform, {
        syntax: 'flow',
        jsx: true,
        enums: true,
        components: true,
      }),
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${[...REACT_NATIVE_PACKAGES, ...ESM_ONLY_PACKAGES].join('|')}))`,
    ],
  };
}

module.exports = {
  // The default leaves one core unused. A worker that renders screens takes about 2 GB.
  maxWorkers: Math.min(availableParallelism(), 4),
  testSequencer: './tests/support/jest-sequencer.js',
  testTimeout: 60_000,
  projects: [
    {
      ...createNodeProject(),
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
