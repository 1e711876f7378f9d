import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Runs each *.suite.ts file of `directory` as a group of the calling test file. Jest loads the
 * Firebase SDKs again for each test file, which takes longer than most suites do.
 * To run one suite: npm run test:emulator -- handlers -t reviews.suite
 */
export function describeSuites(directory: string) {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.suite.ts'));
  describe.each(fileNames)('%s', (fileName) => {
    jest.requireActual(join(directory, fileName));
  });
}
