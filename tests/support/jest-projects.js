const ESM_ONLY_PACKAGES = ['nanoevents', 'p-timeout', 'sql-template-tag', 'supercluster', 'kdbush'];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper,
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
};

module.exports = { ESM_ONLY_PACKAGES, moduleNameMapper, nodeProject };
