import { EventEmitter, once } from 'node:events';

import { execa } from 'execa';

const SHUTDOWN_TIMEOUT_MS = 60_000;

/** Expected output that would hide the sign-in codes and real warnings. */
const OMITTED_LINE_PATTERNS = [
  // The Functions SDK logs every callable request.
  /"severity":"DEBUG"/,
  // `runtime` names the production version, and the emulator uses the installed Node.
  /Your requested "node" version/,
  // These restate the project's own options: --inspect-functions, and no Emulator UI.
  /Functions emulator in debug mode|Emulator UI is not starting/,
  /Debugger listening on|For help, see: .*inspector|^Serving at port/,
];

/** Child processes that stop together: on a signal, or when one of them exits. */
export interface ProcessGroup {
  startProcess: (command: string, commandArguments: string[]) => void;
  /** Resolves when a process prints a line that contains `text`. */
  waitForOutput: (text: string) => Promise<void>;
  signal: AbortSignal;
  /** Resolves when every process has exited. */
  stopProcesses: () => Promise<void>;
}

function createProcessGroup(): ProcessGroup {
  const controller = new AbortController();
  const exits: Promise<void>[] = [];
  const output = new EventEmitter<{ line: [string] }>();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }

  function* processLine(line: unknown): Generator<unknown, void> {
    output.emit('line', String(line));
    if (!OMITTED_LINE_PATTERNS.some((pattern) => pattern.test(String(line)))) yield line;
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
      stdio: ['ignore', [processLine, 'inherit'], 'inherit'],
    });
    if (controller.signal.aborted) return;
    console.error(result.shortMessage ?? `${command} exited unexpectedly`);
    process.exitCode = 1;
    controller.abort();
  }

  return {
    startProcess: (command, commandArguments) => exits.push(runProcess(command, commandArguments)),
    waitForOutput: (text) =>
      new Promise((resolve) => output.on('line', (line) => line.includes(text) && resolve())),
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
