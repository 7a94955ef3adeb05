import { listAddedAttachments } from '@atrium/domain/attachments/changes';
import type { Viewer } from '@atrium/domain/engine/access';
import { type ChangeSet, mergeChange, planChanges, type RowChange } from '@atrium/domain/engine/change-set';
import type { Coroutine } from '@atrium/domain/engine/coroutine';
import { executeCommand, type Invocation } from '@atrium/domain/engine/execute';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { Registry } from '@atrium/domain/engine/registry';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import type { RaisedEvent, Write } from '@atrium/domain/engine/writes';

import type { AccessChange } from '../access/access-changes.ts';
import { assertAttachable } from '../blobs/access.ts';
import { buildBlobReferenceStatements } from '../blobs/references.ts';
import type { Connection, Statement } from '../db/connection.ts';
import type { WorkspaceConnection } from '../db/database.ts';
import type { DeviceAcknowledgement } from '../feed/delta.ts';
import type { JobDefinition, JobOptions, QueuedJob } from '../jobs/definition.ts';
import { buildSearchStatements } from '../search/index-rows.ts';
import { runInSlices } from '../time-slices.ts';
import { RecordCache } from './record-cache.ts';
import { buildRowStatements, chunkChanges } from './store-rows.ts';

/** The one way to write declared rows. Each write is stored with its audience, search text and log entry. */
export interface Transaction extends WorkspaceConnection {
  readonly now: string;
  /** `select` must be pure. It sees this transaction's earlier writes. */
  read<TResult>(select: (rows: RowReader) => TResult): Promise<TResult>;
  write(writes: readonly Write[]): Promise<void>;
  /** Runs a command with its access checks. `input` must already be parsed. */
  runCommand(invocation: Omit<Invocation, 'now'>): Promise<void>;
  /** Sends the writes so far to the database, so that `query` sees them. Committing does it too. */
  flush(): Promise<void>;
  enqueueJob<TPayload>(job: JobDefinition<TPayload>, payload: TPayload, options?: JobOptions): void;
  /** Makes the sockets of `subject`, a user key or the workspace key, check their session and access again. */
  markAccessChanged(subject: string): void;
}

/** Collects a transaction's effects in memory until they are flushed or committed. */
export class StagedTransaction implements Transaction {
  readonly workspaceId: string;
  readonly query: Connection['query'];
  readonly cache: RecordCache;
  readonly changes = new Map<string, RowChange>();
  readonly events: RaisedEvent[] = [];
  readonly jobs: QueuedJob[] = [];
  readonly accessChanges: AccessChange[] = [];
  readonly acknowledgements: DeviceAcknowledgement[] = [];
  /** Set during a request, so that the attachments that it writes are checked as a command's are. */
  caller: Viewer | undefined;
  private readonly unflushedChanges = new Map<string, RowChange>();

  constructor(
    connection: WorkspaceConnection,
    private readonly registry: Registry,
    readonly now: string,
  ) {
    this.workspaceId = connection.workspaceId;
    this.query = (statement, options) => connection.query(statement, options);
    this.cache = new RecordCache(connection, registry);
  }

  read<TResult>(select: (rows: RowReader) => TResult): Promise<TResult> {
    return this.cache.read(select);
  }

  async write(writes: readonly Write[]): Promise<void> {
    const changeSet = await this.cache.evaluate((source) =>
      runInSlices(planChanges(this.registry, source, writes)),
    );
    if (this.caller) await this.assertAttachments(changeSet, this.caller);
    await runInSlices(this.stageChanges(changeSet));
  }

  async runCommand(invocation: Omit<Invocation, 'now'>): Promise<void> {
    const timedInvocation = { ...invocation, now: this.now };
    const changeSet = await this.cache.evaluate((source) =>
      runInSlices(executeCommand(this.registry, source, timedInvocation)),
    );
    await this.assertAttachments(changeSet, invocation.viewer);
    await runInSlices(this.stageChanges(changeSet));
  }

  async flush(): Promise<void> {
    await this.runStatements(await this.flushExceptLastChunk());
  }

  /** Returns the statements of the last chunk, which can share a round trip with the commit. */
  async flushExceptLastChunk(): Promise<Statement[]> {
    const chunks = chunkChanges([...this.unflushedChanges.values()]);
    const lastChunk = chunks.pop() ?? [];
    this.unflushedChanges.clear();

    for (const changes of chunks) await this.runStatements(this.buildStatements(changes));
    return this.buildStatements(lastChunk);
  }

  enqueueJob<TPayload>(job: JobDefinition<TPayload>, payload: TPayload, options: JobOptions = {}): void {
    this.jobs.push({ ...options, job, payload });
  }

  markAccessChanged(subject: string): void {
    this.accessChanges.push({ subject });
  }

  private async runStatements(statements: readonly Statement[]): Promise<void> {
    await Promise.all(statements.map((statement) => this.query(statement)));
  }

  private buildStatements(changes: readonly RowChange[]): Statement[] {
    return [
      ...buildRowStatements(changes),
      ...buildSearchStatements(changes),
      ...buildBlobReferenceStatements(changes, this.now),
    ];
  }

  private async assertAttachments({ changes }: ChangeSet, viewer: Viewer): Promise<void> {
    for (const attachment of changes.flatMap(listAddedAttachments)) {
      await assertAttachable(this, this.registry, viewer, attachment);
    }
  }

  private *stageChanges({ changes, events }: ChangeSet): Coroutine {
    // The primary key catches other duplicates, but here the insert would be merged into an update.
    if (changes.some(({ kind, id, previous }) => !previous && this.cache.hasLoadedRecord(kind.name, id))) {
      throw new ProblemError('conflict', 'An item with this id already exists.');
    }

    for (const change of changes) {
      this.cache.applyChange(change);
      mergeChange(this.changes, change);
      mergeChange(this.unflushedChanges, change);
      yield;
    }
    for (const event of events) this.events.push(event);
  }
}
