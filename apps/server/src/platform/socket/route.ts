import { SOCKET_PATH } from '@atrium/domain/engine/protocol';
import type { FastifyInstance } from 'fastify';

import type { Gateway } from '../commands/gateway.ts';
import { ClientSocket } from './client-socket.ts';
import { WriteScheduler } from './write-scheduler.ts';

const LIVENESS_INTERVAL_MS = 45_000;

export function registerSocketRoute(app: FastifyInstance, gateway: Gateway): void {
  const clients = new Set<ClientSocket>();
  const writeScheduler = new WriteScheduler();
  const livenessTimer = setInterval(() => {
    for (const client of clients) client.checkLiveness();
  }, LIVENESS_INTERVAL_MS).unref();

  app.addHook('onClose', () => clearInterval(livenessTimer));

  app.addSocketRoute(SOCKET_PATH, (socket, { stream }) => {
    const client = new ClientSocket(gateway, socket, () => writeScheduler.prepareWrite(stream));
    clients.add(client);
    socket.on('close', () => {
      clients.delete(client);
      void client.release();
    });
  });
}
