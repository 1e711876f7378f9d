import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { formatPhoneNumber } from '@domain/phone';
import waitOn from 'wait-on';

import { startBackend } from './backend.mjs';
import { DEV_HOST, LOOPBACK_HOST, PORTS } from './endpoints';
import { createEmulatorContext } from './functions/emulator-context';
import { forwardPorts } from './lan-forwarding';
import { runWithProcessGroup } from './processes.mjs';
import { restoreSignIns } from './restore-sign-ins';
import { TEST_LOGINS } from './seed/people';
import { seedEmulators } from './seed/seed';

const DATA_DIRECTORY = '.dev-data';

function printInstructions(): void {
  const logins = TEST_LOGINS.map(
    ({ phone, displayName, description }) =>
      `  ${formatPhoneNumber(phone).padEnd(20)}${displayName}, ${description}`,
  );
  console.log(`
Dekat is ready.

  Preview in a browser      http://localhost:${PORTS.preview}  (a second user needs a private window)
  Phone development build   http://${DEV_HOST}:${PORTS.phoneMetro}

Sign in with any valid number, or with a test login. The code appears here and in the app.

${logins.join('\n')}

Ctrl-C stops everything and saves the data. \`npm run dev:reset\` starts again from the seed.
`);
}

const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
if (values.reset) await rm(DATA_DIRECTORY, { recursive: true, force: true });
await mkdir(DATA_DIRECTORY, { recursive: true });

await runWithProcessGroup(async (group) => {
  const isLan = DEV_HOST !== LOOPBACK_HOST;
  if (isLan) forwardPorts(DEV_HOST, [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.fakes]);

  const phoneHostOption = isLan ? '--lan' : '--localhost';
  group.startProcess('expo', [
    'start',
    'dev/phone',
    '--dev-client',
    phoneHostOption,
    `--port=${PORTS.phoneMetro}`,
  ]);
  group.startProcess('expo', ['start', 'dev/preview', '--localhost', `--port=${PORTS.preview}`]);
  await startBackend(group, {
    dataDirectory: DATA_DIRECTORY,
    emulatorArguments: [`--import=${DATA_DIRECTORY}/emulators`, '--export-on-exit'],
    printLine: console.log,
  });
  const context = createEmulatorContext();
  await restoreSignIns(context.auth);
  await seedEmulators(context);
  await waitOn({ resources: [`tcp:localhost:${PORTS.preview}`] });
  printInstructions();
  await once(group.signal, 'abort');
});
