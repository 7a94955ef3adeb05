import { MAX_SOCKET_MESSAGE_BYTES } from '@atrium/domain/engine/limits';
import { SOCKET_PATH } from '@atrium/domain/engine/protocol';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

import type { Gateway } from '../commands/gateway.ts';
import { ClientSocket } from './client-socket.ts';
import { WriteScheduler } from './write-scheduler.ts';

const LIVENESS_INTERVAL_MS = 45_000;

export async function registerSocketRoute(app: FastifyInstance, gateway: Gateway): Promise<void> {
  const clients = new Set<ClientSocket>();
  const writeScheduler = new WriteScheduler();
  const livenessTimer = setInterval(() => {
    for (const client of clients) client.checkLiveness();
  }, LIVENESS_INTERVAL_MS).unref();

  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    // A peer's protocol violation is not a fault of ours to log.
    errorHandler: (_error, socket) => socket.terminate(),
    // The default waits 30 seconds for each peer's closing handshake. Clients lose nothing by a cut.
    preClose: (done) => {
      clearInterval(livenessTimer);
      for (const socket of app.websocketServer.clients) socket.terminate();
      done();
    },
  });

  app.get(
    SOCKET_PATH,
    { websocket: true, helmet: false, schema: { hide: true } },
    (socket, { socket: stream }) => {
      const client = new ClientSocket(gateway, socket, () => writeScheduler.prepareWrite(stream));
      clients.add(client);
      socket.on('close', () => {
        clients.delete(client);
        void client.release();
      });
    },
  );
}
