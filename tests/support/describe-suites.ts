import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Runs each suite file under `directory` that `isIncluded` accepts, as a group of the calling test
 * file. Jest loads every module again for each test file, which takes longer than most suites do.
 */
export function describeSuites(directory: string, isIncluded = (_suitePath: string) => true) {
  const suitePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.suite\.tsx?$/.test(filePath) && isIncluded(filePath))
    .sort();
  describe.each(suitePaths)('%s', (suitePath) => {
    jest.requireActual(join(directory, suitePath));
  });
}
