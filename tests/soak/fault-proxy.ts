import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '../../dev/endpoints';

/** A TCP proxy to a loopback port. It drops a chunk, and resets its connection, if `shouldCut`. */
export async function startFaultProxy(targetPort: number, shouldCut: () => boolean) {
  const sockets = new Set<Socket>();
  const cutCounts = { request: 0, response: 0 };

  function forwardData(source: Socket, destination: Socket, direction: 'request' | 'response') {
    sockets.add(source);
    source.on('data', (chunk) => {
      if (!shouldCut()) return void destination.write(chunk);
      cutCounts[direction] += 1;
      source.destroy();
      destination.destroy();
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    forwardData(client, upstream, 'request');
    forwardData(upstream, client, 'response');
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: server.address().port as number,
    cutCounts,
    close() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
