import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST } from './endpoints';

/** Makes loopback `ports` reachable at `host`, an address of this computer on the local network. */
export function forwardPorts(host: string, ports: number[]): void {
  for (const port of ports) {
    createServer((client) => {
      pipeline(client, connect(port, LOOPBACK_HOST), client, () => client.destroy());
    }).listen(port, host);
  }
}
