import { once } from 'node:events';

import { parseInput } from '@atrium/domain/engine/input';
import { ProblemError } from '@atrium/domain/engine/problem';
import {
  type CloseReason,
  IDLE_TIMEOUT_MS,
  PING_INTERVAL_MS,
  type RoomEvent,
  type RoomRequest,
  roomRequestSchema,
} from '@atrium/domain/meetings/protocol';
import { attempt } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { WebSocket } from 'ws';

import { reportError } from '#platform/http/problems';

import type { RoomAccess } from './access.ts';
import type { RoomConnection, RoomTransport } from './room-connection.ts';
import type { RoomRegistry } from './room-registry.ts';

export const MAX_REQUESTS_PER_PING = 200;

interface RoomServices {
  readonly access: RoomAccess;
  readonly registry: RoomRegistry;
  readonly logger: Logger;
}

function createTransport(socket: WebSocket, logger: Logger, onClose: () => void): RoomTransport {
  const isOpen = (): boolean => socket.readyState === socket.OPEN;

  function sendEvent(event: RoomEvent): void {
    if (isOpen()) socket.send(JSON.stringify(event));
  }

  function close(reason?: CloseReason, detail?: string): void {
    if (reason) sendEvent({ type: 'closed', reason, detail });
    socket.close();
    // The peer can delay the closing handshake, and must not receive media meanwhile.
    onClose();
  }

  function closeWithError(error: unknown): void {
    const { status, detail } = reportError(logger, error);
    close(status >= 500 ? 'unavailable' : 'refused', detail);
  }

  socket.on('close', onClose);
  return { isOpen, sendEvent, close, closeWithError };
}

function parseRequest(data: Buffer): RoomRequest {
  const [, json] = attempt((): unknown => JSON.parse(data.toString()));
  return parseInput(roomRequestSchema, json);
}

/** Handles the socket's requests in order. Resolves once it has closed and its participant has left the room. */
export async function serveRoomSocket(
  { access, registry, logger }: RoomServices,
  socket: WebSocket,
  clientAddress: string,
): Promise<void> {
  const closing = new AbortController();
  const transport = createTransport(socket, logger, () => closing.abort());
  const enqueue = pLimit(1);
  let connection: RoomConnection | undefined;
  let requestCount = 0;

  const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);
  const pingTimer = setInterval(() => {
    requestCount = 0;
    transport.sendEvent({ type: 'ping' });
  }, PING_INTERVAL_MS);

  async function handleMessage(data: Buffer): Promise<void> {
    if (!connection && !transport.isOpen()) return;

    const request = parseRequest(data);
    // A client closes its socket right after `end` and `leave`, so queued requests outlast the socket.
    if (connection) {
      await connection.handleRequest(request).catch((error: unknown) => {
        if (!(error instanceof ProblemError)) throw error;
        transport.sendEvent({ type: 'problem', detail: error.problem.detail });
      });
    } else if (request.type === 'join') {
      connection = await registry.addConnection(
        await access.authenticateJoin(request, clientAddress),
        request,
        transport,
      );
    } else {
      throw new ProblemError('invalid_input', 'The first message must be a join.');
    }
  }

  socket.on('message', (data: Buffer) => {
    if (!transport.isOpen()) return;

    idleTimer.refresh();
    requestCount += 1;
    if (requestCount > MAX_REQUESTS_PER_PING) {
      transport.closeWithError(new ProblemError('rate_limited', 'This device sent too many messages.'));
    } else {
      void enqueue(() => handleMessage(data).catch(transport.closeWithError));
    }
  });

  await once(closing.signal, 'abort');
  clearTimeout(idleTimer);
  clearInterval(pingTimer);
  await enqueue(() => connection && registry.removeConnection(connection));
}
