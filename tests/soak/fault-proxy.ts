import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '../../dev/endpoints';

/** A TCP proxy to a loopback port. `shouldCut` decides for each request and for its response. */
export async function startFaultProxy(targetPort: number, shouldCut: () => boolean) {
  const clientSockets = new Set<Socket>();
  const cutCounts = { request: 0, response: 0, open: 0 };

  function cutConnection(client: Socket, kind: keyof typeof cutCounts) {
    if (!client.destroyed) cutCounts[kind] += 1;
    client.destroy();
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    let shouldCutResponse = false;
    clientSockets.add(client);

    client.on('data', (chunk) => {
      shouldCutResponse = shouldCut();
      if (shouldCut()) cutConnection(client, 'request');
      else upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (shouldCutResponse) cutConnection(client, 'response');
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
    cutCounts,
    /** Unlike `shouldCut`, this also cuts the streams of running listeners. */
    cutOpenConnections: () => clientSockets.forEach((client) => cutConnection(client, 'open')),
    close() {
      server.close();
      clientSockets.forEach((client) => client.destroy());
    },
  };
}
