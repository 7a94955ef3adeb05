import type { Registry } from '@atrium/domain/engine/registry';
import type { Logger } from 'pino';
import type { Registry as MetricsRegistry } from 'prom-client';

import type { Ports } from '#ports/ports';

import type { ViewerLoader } from './access/viewers.ts';
import type { Channels } from './db/channels.ts';
import type { Database } from './db/database.ts';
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
