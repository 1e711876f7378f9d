const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const TEST_FILES = ['**/*.{test,suite}.{ts,tsx}', 'tests/**', 'e2e/**', 'bench/**'];
const SHIPPED_FILES = ['index.ts', 'unistyles.ts', 'domain/**', 'src/**', 'functions/src/**'];

// Imports run one way: app → screens → state → lib → platform interfaces → domain.
const ALLOWED_IMPORTS = {
  domain: [],
  'functions/src': ['domain'],
  'src/constants': [],
  'src/i18n': ['domain'],
  'src/hooks': ['domain'],
  'src/platform': ['domain', 'src/constants'],
  'src/lib': ['domain', 'src/platform'],
  'src/components': ['domain', 'src/constants', 'src/hooks', 'src/i18n'],
  'src/state': ['domain', 'src/i18n', 'src/lib', 'src/platform', 'src/components'],
  'src/screens': [
    'domain',
    'src/components',
    'src/constants',
    'src/hooks',
    'src/i18n',
    'src/lib',
    'src/platform',
    'src/state',
  ],
  'src/app': ['src/screens'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedLayers]) => ({
  target,
  from: Object.keys(ALLOWED_IMPORTS).filter((layer) => ![target, ...allowedLayers].includes(layer)),
}));

const ADAPTER_IMPORTS = {
  group: ['**/*.adapter', '**/phone-services'],
  message: 'Only an entry imports an adapter. Use the interface from AppServices.',
};
const FIREBASE_IMPORTS = {
  regex: '^firebase/',
  message: 'Only *.api.ts files and the platform layer import Firebase.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function allowOnlyTypes(...group) {
  return { group, allowTypeImports: true, message: 'This layer may import only types from there.' };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    '.build',
    '.dev-data',
    'android',
    'ios',
    'test-results',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'simple-import-sort/imports': 'error',
      // These parse every imported package, and tsc reports the same mistakes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [require('typescript-eslint').configs.base],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-undef': 'off',
      'no-unused-vars': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: '.', from: ['dev', 'tests', 'e2e', 'bench'] }] },
      ],
    },
  },
  { files: ['app.config.ts'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  restrictImports(
    ['src/{lib,components,hooks,i18n}/**/*.{ts,tsx}'],
    ADAPTER_IMPORTS,
    FIREBASE_IMPORTS,
  ),
  restrictImports(['src/lib/**/*.api.ts', 'src/lib/backend/backend.ts'], ADAPTER_IMPORTS),
  restrictImports(
    ['src/state/**/*.{ts,tsx}'],
    ADAPTER_IMPORTS,
    FIREBASE_IMPORTS,
    allowOnlyTypes('@/components/*', '@/lib/database/sql'),
  ),
  restrictImports(
    ['src/screens/**/*.{ts,tsx}'],
    FIREBASE_IMPORTS,
    allowOnlyTypes('@/lib/*', '@/platform/*'),
  ),
]);
