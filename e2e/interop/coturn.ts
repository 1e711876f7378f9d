import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import waitOn from 'wait-on';
import which from 'which';

import { LOOPBACK_HOST } from '../../dev/endpoints';

const TURN_PORT = 13478;
const STARTUP_TIMEOUT_MS = 30_000;

export type Coturn = Awaited<ReturnType<typeof startCoturn>>;

/** Starts a coturn that listens on loopback and relays only to loopback. */
export async function startCoturn() {
  const secret = randomUUID();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'dekat-coturn-'));
  const server = spawn(
    await which('turnserver'),
    [
      // Without -n, coturn reads the system's configuration file.
      '-n',
      `--listening-ip=${LOOPBACK_HOST}`,
      `--listening-port=${TURN_PORT}`,
      `--relay-ip=${LOOPBACK_HOST}`,
      '--allow-loopback-peers',
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      `--allowed-peer-ip=${LOOPBACK_HOST}`,
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=dekat.test',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      `--db=${join(dataDirectory, 'turndb')}`,
      `--pidfile=${join(dataDirectory, 'turnserver.pid')}`,
      '--log-file=stdout',
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const exit = once(server, 'exit');
  process.once('exit', () => server.kill());
  await waitOn({ resources: [`tcp:${LOOPBACK_HOST}:${TURN_PORT}`], timeout: STARTUP_TIMEOUT_MS });

  return {
    url: `turn:${LOOPBACK_HOST}:${TURN_PORT}`,
    secret,
    async stopServer() {
      server.kill('SIGKILL');
      await exit;
      await rm(dataDirectory, { recursive: true });
    },
  };
}
