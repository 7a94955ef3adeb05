import type { RaisedEvent } from '@atrium/domain/engine/writes';
import { sql } from 'kysely';

import { BatchQueue } from '../batch-queue.ts';
import type { Statement } from '../db/connection.ts';
import type { Foundation } from '../foundation.ts';
import type { JobDefinition } from './definition.ts';
import { buildJobStatements, listListenerJobs } from './enqueue.ts';

/** Covers the events of a process that ended, or lost its connection, right after a commit. */
const SWEEP_INTERVAL_MS = 5000;

/**
 * Events are stored with their commit, and become listener jobs right after it.
 * Under load, one job then serves many commits, where a job per commit would cost more than the commit.
 */
export class EventOutbox {
  private readonly listenedEventNames: ReadonlySet<string | undefined>;
  private readonly dispatchQueue: BatchQueue;
  private readonly sweepTimer: NodeJS.Timeout;

  constructor(
    private readonly foundation: Foundation,
    private readonly jobs: readonly JobDefinition[],
  ) {
    const { logger } = foundation;
    this.listenedEventNames = new Set(jobs.map((job) => job.eventName));
    this.dispatchQueue = new BatchQueue(logger, (workspaceId) => this.dispatchEvents(workspaceId));
    this.sweepTimer = setInterval(() => {
      this.dispatchAllEvents().catch((error: unknown) => {
        logger.error({ err: error }, 'Dispatching events failed; the next sweep retries');
      });
    }, SWEEP_INTERVAL_MS);
  }

  /** Leaves out the events that have no listener. */
  buildInsertStatements(events: readonly RaisedEvent[]): Statement[] {
    const listenedEvents = events.filter((event) => this.listenedEventNames.has(event.name));
    if (listenedEvents.length === 0) return [];

    return [sql`insert into event_outbox (events) values (${JSON.stringify(listenedEvents)})`];
  }

  requestDispatch(workspaceId: string): void {
    this.dispatchQueue.addItem(workspaceId);
  }

  async dispatchAllEvents(): Promise<void> {
    const tenants = await this.foundation.database.query(
      sql<{ tenantId: string }>`select distinct tenant_id from event_outbox`,
    );
    for (const { tenantId } of tenants) await this.dispatchEvents(tenantId);
  }

  close(): Promise<void> {
    clearInterval(this.sweepTimer);
    return this.dispatchQueue.close();
  }

  private async dispatchEvents(workspaceId: string): Promise<void> {
    await this.foundation.database.writeTables(workspaceId, async (connection) => {
      const entries = await connection.query(sql<{ events: RaisedEvent[] }>`
        with deleted as (delete from event_outbox where tenant_id = ${workspaceId} returning id, events)
        select events from deleted order by id`);
      const listenerJobs = listListenerJobs(
        this.jobs,
        entries.flatMap((entry) => entry.events),
      );

      await Promise.all(
        buildJobStatements(workspaceId, listenerJobs).map((statement) => connection.query(statement)),
      );
    });
  }
}
