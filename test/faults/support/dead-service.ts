import { createServer } from 'node:net';

import { listenOnLoopback } from '../../support/loopback.ts';

/** A service that `refuses` connections, or accepts them and `hangs`. */
export async function startDeadService(mode) {
  const service = { connectionCount: 0 };
  const endpoint = await listenOnLoopback(
    createServer(() => {
      service.connectionCount += 1;
    }),
  );

  if (mode === 'refuses') endpoint.stopListening();
  return Object.assign(service, { port: endpoint.port });
}
