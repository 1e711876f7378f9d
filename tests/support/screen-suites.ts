// These modules register their cleanup hooks on import, which must happen outside every group.
import './fake-client';
import './render-app';

import { resolve } from 'node:path';

import { describeSuites } from './describe-suites';

const PROVIDER_SUITE_PATTERN = /^(business|directory|filters|reviews|saved|visits)\b/;

/** The screen suites are in two groups, so that two workers can run them. */
export function describeScreenSuites(group: 'messenger' | 'providers') {
  afterEach(() => jest.clearAllMocks());
  describeSuites(
    resolve('src/screens'),
    (suitePath) => PROVIDER_SUITE_PATTERN.test(suitePath) === (group === 'providers'),
  );
}
