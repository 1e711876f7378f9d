import { once } from 'node:events';

import { execa } from 'execa';

const SHUTDOWN_TIMEOUT_MS = 60_000;

/** Child processes that stop together: on a signal, or when one of them exits. */
export interface ProcessGroup {
  startProcess: (command: string, commandArguments: string[]) => void;
  signal: AbortSignal;
  /** Resolves when every process has exited. */
  stopProcesses: () => Promise<void>;
}

/** The Functions SDK logs a line for every callable request, which would hide the sign-in codes. */
function* omitDebugLines(line: unknown): Generator<unknown, void> {
  if (!String(line).includes('"severity":"DEBUG"')) yield line;
}

function createProcessGroup(): ProcessGroup {
  const controller = new AbortController();
  const exits: Promise<void>[] = [];
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }

  async function runProcess(command: string, commandArguments: string[]): Promise<void> {
    const result = await execa(command, commandArguments, {
      // A detached child does not receive the terminal's Ctrl-C, so it gets exactly one SIGINT.
      // On a second one, the Firebase CLI would exit without exporting its data.
      detached: true,
      cancelSignal: controller.signal,
      killSignal: 'SIGINT',
      forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
      // The Firebase CLI runs `npm show` at start-up, which waits 10 seconds without a network.
      env: { npm_config_offline: 'true' },
      preferLocal: true,
      reject: false,
      stdio: ['ignore', [omitDebugLines, 'inherit'], 'inherit'],
    });
    if (controller.signal.aborted) return;
    console.error(result.shortMessage ?? `${command} exited unexpectedly`);
    process.exitCode = 1;
    controller.abort();
  }

  return {
    startProcess: (command, commandArguments) => exits.push(runProcess(command, commandArguments)),
    signal: controller.signal,
    async stopProcesses() {
      controller.abort();
      await Promise.all(exits);
    },
  };
}

/** Runs `main`, then stops the group and exits. A stopped group also ends `main` early. */
export async function runWithProcessGroup(
  main: (group: ProcessGroup) => Promise<void>,
): Promise<never> {
  const group = createProcessGroup();
  try {
    await Promise.race([main(group), once(group.signal, 'abort')]);
  } finally {
    await group.stopProcesses();
  }
  process.exit();
}
