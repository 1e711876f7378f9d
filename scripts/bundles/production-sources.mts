import { readFile } from 'node:fs/promises';

const DEVELOPMENT_PATH_PATTERN = /^(\.\.\/|\/)*(dev|tests|e2e|bench)\//;

/** `expectedSource` proves that the source map lists the project's files. */
export async function assertProductionSources(
  sourceMapPath: string,
  expectedSource: string,
): Promise<void> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => source.endsWith(expectedSource))) {
    throw new Error(`${sourceMapPath} does not list ${expectedSource}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${sourceMapPath}: ${sources.length} sources, none from dev/`);
}
