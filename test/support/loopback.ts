import { once } from 'node:events';

import { noop } from 'es-toolkit';

import { cleanups } from './cleanups.ts';
import { findFreePort } from './open-server.ts';

/** Runs a TCP or HTTP server on a free port until the file's last test has ended. */
export async function listenOnLoopback(server) {
  const port = await findFreePort();
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('error', noop).on('close', () => sockets.delete(socket));
  });

  const startListening = () => once(server.listen(port, '127.0.0.1'), 'listening');

  function cutConnections() {
    for (const socket of sockets) socket.destroy();
  }

  function stopListening() {
    server.close();
    cutConnections();
  }

  await startListening();
  cleanups.push(stopListening);
  return { port, sockets, cutConnections, startListening, stopListening };
}
