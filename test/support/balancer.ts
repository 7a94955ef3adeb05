import { Agent, createServer } from 'node:http';

import { createProxyServer } from 'httpxy';

import { listenOnLoopback } from './loopback.ts';

/** Sends each request and each WebSocket to the next of `upstreamUrls`. It has no health check and never retries. */
export async function startBalancer(upstreamUrls) {
  // The default agent would queue the requests of a flood.
  const proxy = createProxyServer({ xfwd: true, agent: new Agent() });
  let requestCount = 0;

  function selectUpstream() {
    requestCount += 1;
    return { target: upstreamUrls[requestCount % upstreamUrls.length] };
  }

  const server = createServer((request, response) => {
    proxy.web(request, response, selectUpstream()).catch(() => response.destroy());
  });
  server.on('upgrade', (request, socket, head) => {
    proxy.ws(request, socket, selectUpstream(), head).catch(() => socket.destroy());
  });
  // A client that reuses a connection just as it times out would fail its request.
  server.keepAliveTimeout = 0;

  const { port } = await listenOnLoopback(server);
  return `http://127.0.0.1:${port}`;
}
