// Builds the production functions bundle, and fails if it contains development code or does not
// load from an install of functions/ alone.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { assertProductionSources } from './production-sources.mjs';

const runCommand = execa({ preferLocal: true, stdio: 'inherit' });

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
