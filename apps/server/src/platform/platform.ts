import type { TokenService } from './auth/tokens.ts';
import type { ConnectionHandler } from './connections/connection-handler.ts';
import type { Feed } from './feed/feed.ts';
import type { Foundation } from './foundation.ts';
import type { EventOutbox } from './jobs/event-outbox.ts';
import type { ActivityTracker } from './presence/activity-tracker.ts';
import type { TransactionRunner } from './rows/transaction-runner.ts';
import type { Recurrence } from './search/recurrence.ts';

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

/** For work in a workspace that has no caller, such as a job. */
export interface WorkspaceContext {
  readonly platform: Platform;
  readonly workspaceId: string;
}
