import { difference, sum } from 'es-toolkit';
import type { Worker, WorkerEvents } from 'graphile-worker';

/** How many workers of a process may wait for each external service. */
const WORKER_LIMITS = { push: 4, mailbox: 3, mailer: 2, mediaServer: 1, pbx: 1 };

export type ExternalService = keyof typeof WORKER_LIMITS;

const SERVICES = Object.keys(WORKER_LIMITS) as ExternalService[];

export const EXTERNAL_WORKER_COUNT = sum(Object.values(WORKER_LIMITS));

/** A job carries its service as a flag, and workers skip the flags of the services that are at their limit. */
export class ServiceLimits {
  /** The service of a worker's job, or while it fetches one, every service that the job could have. */
  private readonly servicesByWorker = new Map<Worker, readonly string[]>();

  /** All workers of a new runner ask for the flags before the first of them is counted. */
  readonly plugin: GraphileConfig.Plugin = {
    name: 'ServiceLimits',
    worker: {
      hooks: {
        startWorker(_context, event) {
          event.flagsToSkip = SERVICES;
        },
      },
    },
  };

  readonly listSaturatedServices = (): ExternalService[] => {
    const reservations = [...this.servicesByWorker.values()];
    return SERVICES.filter(
      (service) =>
        reservations.filter((services) => services.includes(service)).length >= WORKER_LIMITS[service],
    );
  };

  trackWorkers(events: WorkerEvents): void {
    events.on('worker:getJob:start', ({ worker }) =>
      this.servicesByWorker.set(worker, difference(SERVICES, this.listSaturatedServices())),
    );
    events.on('job:start', ({ worker, job }) =>
      this.servicesByWorker.set(worker, Object.keys(job.flags ?? {})),
    );
    for (const name of ['worker:getJob:empty', 'worker:getJob:error', 'job:complete'] as const) {
      events.on(name, ({ worker }) => this.servicesByWorker.delete(worker));
    }
  }
}
