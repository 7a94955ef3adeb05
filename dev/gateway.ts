import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';

import { explainListenError } from '@atrium/server/process';
import { createProxyServer } from 'httpxy';

export interface UpstreamPorts {
  readonly server: number;
  readonly app: number;
  readonly console: number;
}

/** Puts the three development servers behind one origin, as they are in production. */
export async function startGateway(host: string, port: number, upstreamPorts: UpstreamPorts): Promise<void> {
  const proxy = createProxyServer({ xfwd: true });

  function getTarget({ url = '' }: IncomingMessage): { target: string } {
    if (/^\/(api|healthz)\b/.test(url)) return { target: `http://127.0.0.1:${upstreamPorts.server}` };
    return {
      target: `http://127.0.0.1:${/^\/admin\b/.test(url) ? upstreamPorts.console : upstreamPorts.app}`,
    };
  }

  const gateway = createServer((request, response) => {
    if (request.url === '/admin') request.url = '/admin/';
    proxy.web(request, response, getTarget(request)).catch(() => response.destroy());
  });
  gateway.on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, getTarget(request), head).catch(() => socket.destroy());
  });

  await once(gateway.listen(port, host), 'listening').catch((error: unknown) => {
    throw explainListenError(error, port);
  });
}
