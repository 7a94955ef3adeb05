import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops listening, and gives the requests in progress `timeoutMs` to finish. */
export async function drainHttpApp(app: FastifyInstance, timeoutMs = DRAIN_TIMEOUT_MS): Promise<void> {
  // Node closes only the connections that are idle at the start. The others would wait out their keep-alive.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), timeoutMs);

  try {
    await app.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }
}
