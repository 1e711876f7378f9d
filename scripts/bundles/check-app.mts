// Exports the Android and iOS production bundles, and fails if one contains development code.
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { assertProductionSources } from './production-sources.mjs';

const APP_OUTPUT_DIRECTORY = '.build/app';
const runCommand = execa({ preferLocal: true, stdio: 'inherit' });

async function checkAppBundles(): Promise<void> {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runCommand`expo export --platform android --platform ios --source-maps ${bytecodeOptions} --output-dir ${APP_OUTPUT_DIRECTORY}`;
  for (const platform of ['android', 'ios']) {
    const bundleDirectory = path.join(APP_OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
    if (sourceMapName === undefined) throw new Error(`${bundleDirectory} has no source map`);
    await assertProductionSources(
      path.join(bundleDirectory, sourceMapName),
      'src/register-app.tsx',
    );
  }
}

await checkAppBundles();
