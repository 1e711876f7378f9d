import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';

import { AwsClient } from 'aws4fetch';
import { retry } from 'es-toolkit';
import express from 'express';
import which from 'which';

import { LOOPBACK_HOST } from '../../dev/endpoints';
import { createFakeObjectStore } from '../../dev/fakes/object-store/object-store.gateway';
import { createObjectStoreRouter } from '../../dev/fakes/object-store/object-store.router';
import {
  createS3ObjectStore,
  type ObjectStore,
} from '../../functions/src/gateways/object-store.gateway';

const ACCESS_KEY_ID = 'interop-access-key';
const SECRET_ACCESS_KEY = 'interop-secret-key';
const REGION = 'us-east-1';
const SEAWEEDFS_PORT_OPTIONS = ['s3', 'master', 'volume', 'filer'].flatMap((service) => [
  `-${service}.port`,
  `-${service}.port.grpc`,
]);

export interface ObjectStoreServer {
  store: ObjectStore;
  stopServer: () => Promise<void>;
}

export async function startFakeServer(dataDirectory: string): Promise<ObjectStoreServer> {
  const server = express().use(createObjectStoreRouter({ dataDirectory })).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    store: createFakeObjectStore(`http://${LOOPBACK_HOST}:${server.address().port}`),
    stopServer: async () => server.close().closeAllConnections(),
  };
}

async function findFreePorts(portCount: number) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, LOOPBACK_HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function createBucket(bucketUrl: string) {
  const client = new AwsClient({
    accessKeyId: ACCESS_KEY_ID,
    secretAccessKey: SECRET_ACCESS_KEY,
    region: REGION,
    service: 's3',
  });
  const { ok, status } = await client.fetch(bucketUrl, { method: 'PUT' });
  if (!ok) throw new Error(`Creation of ${bucketUrl} failed with status ${status}`);
}

export async function startSeaweedFs(dataDirectory: string): Promise<ObjectStoreServer> {
  const executablePath = which.sync(process.env.WEED_PATH ?? 'weed', { nothrow: true });
  if (executablePath === null)
    throw new Error('SeaweedFS\'s "weed" is not on PATH or in WEED_PATH');

  const configPath = join(dataDirectory, 's3.json');
  const credentials = [{ accessKey: ACCESS_KEY_ID, secretKey: SECRET_ACCESS_KEY }];
  const identities = [{ name: 'interop', credentials, actions: ['Admin'] }];
  await writeFile(configPath, JSON.stringify({ identities }));

  const ports = await findFreePorts(SEAWEEDFS_PORT_OPTIONS.length);
  const serverArguments = [
    'server',
    `-dir=${dataDirectory}`,
    `-ip=${LOOPBACK_HOST}`,
    `-ip.bind=${LOOPBACK_HOST}`,
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=16',
    '-s3',
    `-s3.config=${configPath}`,
    `-s3.ip.bind=${LOOPBACK_HOST}`,
    '-s3.port.iceberg=0',
    ...SEAWEEDFS_PORT_OPTIONS.map((option, index) => `${option}=${ports[index]}`),
  ];
  const serverProcess = spawn(executablePath, serverArguments, {
    cwd: dataDirectory,
    stdio: 'ignore',
  });
  const exit = once(serverProcess, 'exit');

  async function stopServer() {
    serverProcess.kill('SIGKILL');
    await exit;
  }

  const bucketUrl = `http://${LOOPBACK_HOST}:${ports[0]}/media`;
  try {
    await retry(() => createBucket(bucketUrl), { retries: 180, delay: 500 });
  } catch (error) {
    await stopServer();
    throw error;
  }
  const store = createS3ObjectStore({
    bucketUrl: { name: 'S3_BUCKET_URL', value: () => bucketUrl },
    region: { name: 'S3_REGION', value: () => REGION },
    accessKeyId: { name: 'S3_ACCESS_KEY_ID', value: () => ACCESS_KEY_ID },
    secretAccessKey: { name: 'S3_SECRET_ACCESS_KEY', value: () => SECRET_ACCESS_KEY },
  });
  return { store, stopServer };
}
