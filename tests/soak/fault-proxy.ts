import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '../../dev/endpoints';

/** A TCP proxy to a loopback port. `shouldDrop` decides for each request and for its response. */
export async function startFaultProxy(targetPort: number, shouldDrop: () => boolean) {
  const clientSockets = new Set<Socket>();
  const dropCounts = { request: 0, response: 0, open: 0 };

  function dropConnection(client: Socket, kind: keyof typeof dropCounts) {
    if (!client.destroyed) dropCounts[kind] += 1;
    client.destroy();
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    let shouldDropResponse = false;
    clientSockets.add(client);

    client.on('data', (chunk) => {
      shouldDropResponse = shouldDrop();
      if (shouldDrop()) dropConnection(client, 'request');
      else upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (shouldDropResponse) dropConnection(client, 'response');
      else client.write(chunk);
    });
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    upstream.on('close', () => client.end());
    client.on('close', () => {
      clientSockets.delete(client);
      upstream.destroy();
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: server.address().port as number,
    dropCounts,
    /** Unlike `shouldDrop`, this also cuts the streams of running listeners. */
    dropOpenConnections: () => clientSockets.forEach((client) => dropConnection(client, 'open')),
    close() {
      server.close();
      clientSockets.forEach((client) => client.destroy());
    },
  };
}
