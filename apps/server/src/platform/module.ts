import type { DomainModule } from '@atrium/domain/engine/registry';
import type { FastifyInstance } from 'fastify';

import type { RequestHandler } from './commands/requests.ts';
import type { CommandStep } from './commands/steps.ts';
import type { ConnectionHandler } from './connections/connection-handler.ts';
import type { Connection } from './db/connection.ts';
import type { Importer } from './imports/importer.ts';
import type { Job } from './jobs/job.ts';
import type { Platform, WorkspaceContext } from './platform.ts';
import type { Recurrence } from './search/recurrence.ts';

export type Stop = () => Promise<void>;

/** What a module does at the first start on a restored database. It runs again if that start is interrupted. */
interface Recovery {
  /** Jobs with an external effect, which may have run since the backup. */
  readonly discardedJobs?: readonly Job[];
  readonly recoverWorkspace?: (context: WorkspaceContext) => Promise<void>;
}

/** The manifest of a module, or of a part of the platform. */
export interface ServerModule {
  readonly domain?: DomainModule;
  /** A directory of `<timestamp>-<name>.sql` files. */
  readonly migrations?: URL;
  readonly steps?: readonly CommandStep[];
  readonly requests?: readonly RequestHandler[];
  readonly jobs?: readonly Job[];
  readonly recurrences?: readonly Recurrence[];
  readonly importers?: readonly Importer[];
  /** The external services that an administrator configures for this module. */
  readonly connections?: readonly ConnectionHandler[];
  /** For what commands and requests cannot express, such as streamed bodies. */
  readonly registerRoutes?: (app: FastifyInstance, platform: Platform) => void | Promise<void>;
  /** Runs hourly for each workspace, on one process. */
  readonly runMaintenance?: (context: WorkspaceContext) => Promise<void>;
  /** Like `runMaintenance`, for deleting what has expired from tables that hold no declared rows. */
  readonly pruneTables?: (connection: Connection, now: string) => Promise<void>;
  readonly afterRestore?: Recovery;
  /** Starts work that lasts as long as the process. */
  readonly start?: (platform: Platform) => Stop | Promise<Stop>;
}
