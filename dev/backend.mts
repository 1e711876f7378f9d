import { withTimeout } from 'es-toolkit';
import { context as createBuildContext, stop as stopBuildService } from 'esbuild';

import { FIREBASE_CONFIG_FILE, PORTS, PROJECT_ID } from './endpoints';
import { type FakesOptions, startFakesServer } from './fakes/server';
import type { ProcessGroup } from './processes.mjs';

const STARTUP_TIMEOUT_MS = 180_000;

interface BackendOptions extends FakesOptions {
  emulatorArguments: string[];
}

/** Starts the fakes and the emulators, and rebuilds the functions when their source changes. */
export async function startBackend(group: ProcessGroup, options: BackendOptions): Promise<void> {
  await startFakesServer(options);

  // In watch mode, esbuild's process can outlive this one.
  process.once('exit', () => void stopBuildService());
  const functionsBuild = await createBuildContext({
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/dist/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await functionsBuild.rebuild();
  await functionsBuild.watch();

  group.startProcess('firebase', [
    'emulators:start',
    '--only=auth,firestore,functions',
    '--log-verbosity=QUIET',
    // This runs all functions in one process. Otherwise each one's first call takes seconds.
    `--inspect-functions=${PORTS.functionsInspector}`,
    `--config=${FIREBASE_CONFIG_FILE}`,
    `--project=${PROJECT_ID}`,
    ...options.emulatorArguments,
  ]);
  // An earlier request would make the Functions emulator start a second runtime.
  await withTimeout(() => group.waitForOutput('All emulators ready'), STARTUP_TIMEOUT_MS);
}
