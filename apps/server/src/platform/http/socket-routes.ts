import type { Duplex } from 'node:stream';

import { MAX_SOCKET_MESSAGE_BYTES } from '@atrium/domain/engine/limits';
import proxyAddr from '@fastify/proxy-addr';
import type { FastifyInstance } from 'fastify';
import { type WebSocket, WebSocketServer } from 'ws';

import type { Settings } from '../settings.ts';

interface SocketOrigin {
  /** The TCP connection beneath the WebSocket. */
  readonly stream: Duplex;
  readonly clientAddress: string;
}

type SocketHandler = (socket: WebSocket, origin: SocketOrigin) => void;

declare module 'fastify' {
  interface FastifyInstance {
    addSocketRoute: (path: string, handleSocket: SocketHandler) => void;
    openSockets: ReadonlySet<WebSocket>;
  }
}

/** A peer's protocol violation is not a fault of ours to log. */
function terminateSocket(this: WebSocket): void {
  this.terminate();
}

/** Upgrades bypass Fastify's router, whose request and reply would stay in memory as long as each socket. */
export function configureSocketRoutes(app: FastifyInstance, { trustedProxies }: Settings): void {
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTES });
  const handlersByPath = new Map<string | undefined, SocketHandler>();
  const isTrustedProxy = proxyAddr.compile(trustedProxies);

  app.decorate('addSocketRoute', (path, handleSocket) => void handlersByPath.set(path, handleSocket));
  app.decorate('openSockets', server.clients);

  app.server.on('upgrade', (request, stream, head) => {
    const handleSocket = handlersByPath.get(request.url?.split('?')[0]);
    if (!handleSocket) {
      const destroyStream = (): void => void stream.destroy();
      stream.on('error', destroyStream).end('HTTP/1.1 400 Bad Request\r\n\r\n', destroyStream);
      return;
    }

    server.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', terminateSocket);
      handleSocket(socket, { stream, clientAddress: proxyAddr(request, isTrustedProxy) });
    });
  });

  // A closing handshake can take 30 seconds, and clients lose nothing without one.
  app.addHook('preClose', (done) => {
    server.close();
    for (const socket of server.clients) socket.terminate();
    done();
  });
}
