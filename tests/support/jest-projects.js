const ESM_ONLY_PACKAGES = ['nanoevents', 'p-timeout', 'sql-template-tag', 'supercluster', 'kdbush'];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

/** `esmPackages` are transformed in addition to ESM_ONLY_PACKAGES. */
function createNodeProject(esmPackages = []) {
  const transformedPackages = [...ESM_ONLY_PACKAGES, ...esmPackages];
  return {
    testEnvironment: 'node',
    moduleNameMapper,
    transform: { '\\.[jt]s$': ['@swc/jest', { sourceMaps: true, jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
  };
}

module.exports = { createNodeProject, ESM_ONLY_PACKAGES, moduleNameMapper };
