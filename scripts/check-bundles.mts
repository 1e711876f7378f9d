// Builds the three production bundles, and fails if one contains development code or if the
// functions bundle does not load from an install of functions/ alone.
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

const APP_OUTPUT_DIRECTORY = '.build/app';
const DEVELOPMENT_PATH_PATTERN = /^(\.\.\/|\/)*(dev|tests|e2e|bench)\//;
const runCommand = execa({ preferLocal: true, stdio: 'inherit' });

async function assertProductionSources(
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

async function checkFunctionsBundle(): Promise<void> {
  await runCommand`npm run build:functions`;
  await assertProductionSources('functions/dist/index.js.map', 'src/create-functions.ts');

  const installDirectory = await mkdtemp(path.join(tmpdir(), 'dekat-functions-'));
  try {
    await cp('functions/package.json', path.join(installDirectory, 'package.json'));
    await cp('functions/dist', path.join(installDirectory, 'dist'), { recursive: true });
    const runInInstall = runCommand({
      cwd: installDirectory,
      env: { GCLOUD_PROJECT: 'demo-dekat' },
    });
    await runInInstall`npm install --omit=dev --no-audit --no-fund --loglevel=error`;
    const loadScript = `const functions = require('.');
      require('node:assert').equal(typeof functions.requestCode, 'function');
      console.log('The functions bundle defines', Object.keys(functions).length, 'functions');`;
    await runInInstall`node --eval ${loadScript}`;
  } finally {
    await rm(installDirectory, { recursive: true });
  }
}

await checkFunctionsBundle();
await checkAppBundles();
