import type { Registry } from '@atrium/domain/engine/registry';
import type { Logger } from 'pino';
import type { Registry as MetricsRegistry } from 'prom-client';

import type { Ports } from '#ports/ports';

import type { ViewerLoader } from './access/viewers.ts';
import type { TokenService } from './auth/tokens.ts';
import type { ConnectionHandler } from './connections/handler.ts';
import type { Channels } from './db/channels.ts';
import type { Database } from './db/database.ts';
import type { Feed } from './feed/feed.ts';
import type { EventOutbox } from './jobs/event-outbox.ts';
import type { ActivityTracker } from './presence/activity-tracker.ts';
import type { TransactionRunner } from './rows/transaction-runner.ts';
import type { Recurrence } from './search/recurrence.ts';
import type { Settings } from './settings.ts';

/** What reading rows needs. The feed and the transaction runner are built on it. */
export interface Foundation {
  readonly settings: Settings;
  readonly ports: Ports;
  readonly logger: Logger;
  readonly metrics: MetricsRegistry;
  readonly registry: Registry;
  readonly database: Database;
  readonly channels: Channels;
  readonly loadViewers: ViewerLoader;
}

/** Everything that a module's handlers, jobs and routes can use. */
export interface Platform extends Foundation {
  readonly recurrences: readonly Recurrence[];
  readonly feed: Feed;
  readonly eventOutbox: EventOutbox;
  readonly activity: ActivityTracker;
  readonly tokens: TokenService;
  readonly getConnectionHandler: (name: string) => ConnectionHandler;
  readonly runTransaction: TransactionRunner;
}
