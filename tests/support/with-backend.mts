// Usage: npm run with-backend -- [command...]
// Runs the command against the test backend. Without a command, keeps the backend running, and
// later invocations reuse it.
import { once } from 'node:events';
import { rm } from 'node:fs/promises';

import { execa } from 'execa';

import { startBackend } from '../../dev/backend.mjs';
import { FAKES_URL } from '../../dev/endpoints';
import { runWithProcessGroup } from '../../dev/processes.mjs';

const DATA_DIRECTORY = '.build/test-data';

await runWithProcessGroup(async (group) => {
  const isBackendRunning = await fetch(FAKES_URL).then(Boolean, () => false);
  // An interruption before the command finishes must not look like a pass.
  process.exitCode = 1;
  if (!isBackendRunning) {
    await rm(DATA_DIRECTORY, { recursive: true, force: true });
    await startBackend(group, {
      dataDirectory: DATA_DIRECTORY,
      emulatorArguments: [],
      printLine: () => {},
    });
  }

  const [command, ...commandArguments] = process.argv.slice(2);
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
