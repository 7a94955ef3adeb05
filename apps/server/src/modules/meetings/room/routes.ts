import {
  ROOM_LOOKUP_PATH,
  ROOM_SOCKET_PATH,
  type RoomAddress,
  roomAddressSchema,
} from '@atrium/domain/meetings/protocol';
import type { FastifyInstance } from 'fastify';

import type { Platform } from '#platform/platform';

import { createRoomAccess } from './access.ts';
import { RoomRegistry } from './room-registry.ts';
import { serveRoomSocket } from './room-socket.ts';

/** These routes need no session: they are all that a guest can reach. */
export function registerRoomRoutes(app: FastifyInstance, platform: Platform): void {
  const { logger } = platform;
  const access = createRoomAccess(platform);
  const registry = new RoomRegistry(platform);
  const socketTasks = new Set<Promise<unknown>>();

  app.post<{ Body: RoomAddress }>(
    ROOM_LOOKUP_PATH,
    { schema: { hide: true, body: roomAddressSchema } },
    async (request) => {
      const { row } = await access.findMeeting(request.body, request.ip);
      return { title: row.title };
    },
  );

  app.addSocketRoute(ROOM_SOCKET_PATH, (socket, { clientAddress }) => {
    const task = serveRoomSocket({ access, registry, logger }, socket, clientAddress)
      .catch((error: unknown) => logger.error({ err: error }, 'Cannot release a meeting connection'))
      .finally(() => socketTasks.delete(task));
    socketTasks.add(task);
  });

  app.addHook('onClose', async () => {
    await Promise.all(socketTasks);
    await registry.close();
  });
}
