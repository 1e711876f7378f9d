import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

/**
 * With --inspect-functions, the emulator sends a function's name over IPC and then the request over
 * HTTP. This process can read a reused connection first, and so run the previous request's function.
 * It reads a new connection one event loop iteration later, when it has the name.
 */
export function disableKeepAlive(): void {
  subscribe('http.server.request.start', (message) => {
    (message as { response: ServerResponse }).response.setHeader('Connection', 'close');
  });
}
