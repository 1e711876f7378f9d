// Usage: npm run with-backend -- [--preview] [command...]
// Runs the command against the test backend. Without a command, keeps the backend running, and
// later invocations reuse it. --preview builds the browser preview while the backend starts.
import { once } from 'node:events';
import { rm } from 'node:fs/promises';

import { execa } from 'execa';

import { startBackend } from '../../dev/backend.mjs';
import { FAKES_URL } from '../../dev/endpoints';
import { type ProcessGroup, runWithProcessGroup } from '../../dev/processes.mjs';

const DATA_DIRECTORY = '.build/test-data';

async function ensureBackend(group: ProcessGroup) {
  const isRunning = await fetch(FAKES_URL).then(Boolean, () => false);
  if (isRunning) return;
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await startBackend(group, {
    dataDirectory: DATA_DIRECTORY,
    emulatorArguments: [],
    printLine: () => {},
  });
}

const needsPreview = process.argv[2] === '--preview';
const [command, ...commandArguments] = process.argv.slice(needsPreview ? 3 : 2);

await runWithProcessGroup(async (group) => {
  // An interruption before the command finishes must not look like a pass.
  process.exitCode = 1;
  await Promise.all([
    ensureBackend(group),
    needsPreview && execa('npm', ['run', 'build:preview'], { stdio: 'inherit' }),
  ]);

  if (command === undefined) {
    console.log('The test backend is ready.');
    await once(group.signal, 'abort');
    return;
  }
  const result = await execa(command, commandArguments, {
    preferLocal: true,
    reject: false,
    stdio: 'inherit',
  });
  process.exitCode = result.exitCode ?? 1;
});
