import { randomInt } from 'node:crypto';
import { once } from 'node:events';

import { noop } from 'es-toolkit';
import getPort from 'get-port';

import { cleanups } from './cleanups.ts';

/** Runs a TCP or HTTP server on a free port until the file's last test has ended. */
export async function listenOnLoopback(server) {
  const port = await findFreePort();
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('error', noop).on('close', () => sockets.delete(socket));
  });

  const startListening = () => once(server.listen(port, '127.0.0.1'), 'listening');

  function destroyConnections() {
    for (const socket of sockets) socket.destroy();
  }

  function stopListening() {
    server.close();
    destroyConnections();
  }

  await startListening();
  cleanups.push(stopListening);
  return { port, sockets, destroyConnections, startListening, stopListening };
}

/** Below the range of outgoing connections, one of which could take the port before the server listens. */
export function findFreePort() {
  return getPort({ host: '127.0.0.1', port: Array.from({ length: 20 }, () => randomInt(12_000, 32_000)) });
}
