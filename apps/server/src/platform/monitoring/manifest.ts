import { asyncNoop } from 'es-toolkit';
import { fastify } from 'fastify';
import { collectDefaultMetrics } from 'prom-client';

import type { ServerModule, Stop } from '../module.ts';
import type { Platform } from '../platform.ts';
import { ConfigurationError } from '../settings.ts';
import { measureDatabase } from './metrics.ts';
import { registerReadinessRoute } from './readiness.ts';

/** Metrics have a port of their own, so that no rule in the proxy is needed to keep them private. */
async function startMetricsServer(platform: Platform): Promise<Stop> {
  const { metrics, settings } = platform;
  if (settings.metricsPort === undefined) return asyncNoop;

  collectDefaultMetrics({ register: metrics });
  measureDatabase(platform);

  const app = fastify({ forceCloseConnections: true });
  app.get('/metrics', async (_request, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
  await app.listen({ port: settings.metricsPort, host: settings.metricsHost }).catch((error: unknown) => {
    throw new ConfigurationError(`Cannot listen on METRICS_PORT: ${String(error)}`);
  });
  return () => app.close();
}

export const monitoringModule: ServerModule = {
  registerRoutes: registerReadinessRoute,
  start: startMetricsServer,
};
