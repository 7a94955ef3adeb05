import type { PbxSettings } from '@atrium/domain/calls/connection';
import { pbxChangedSignal } from '@atrium/domain/calls/signals';
import { WORKSPACE_KEY } from '@atrium/domain/engine/access';
import { sql } from 'kysely';
import pLimit from 'p-limit';

import type { WorkspaceContext } from '#platform/platform';
import { ThrottledTask } from '#platform/throttled-task';
import type { PbxClient, WakeRequest } from '#ports/pbx';

import { importCallEvents } from './call-log.ts';
import { selectDirectory } from './directory.ts';
import { wakePhone } from './wake-phone.ts';

const RETRY_DELAY_MS = 10_000;

/** A write holds a connection of the pool while it waits for the PBX. The limit is for all workspaces together. */
const limitDirectoryWrites = pLimit(2);

export function signalPbxChange({ platform, workspaceId }: WorkspaceContext): Promise<void> {
  return platform.feed.sendSignal({ workspaceId, key: WORKSPACE_KEY }, pbxChangedSignal, {});
}

/** Keeps one workspace and its PBX in step. Every process has one, so all of its work is idempotent. */
export class PbxLink {
  readonly client: PbxClient;
  isConnected = false;
  /** The accounts of the last directory that this process wrote. */
  accountNames: ReadonlySet<string> = new Set();
  private readonly directorySync = new ThrottledTask(() => limitDirectoryWrites(() => this.writeDirectory()));
  private readonly eventImport = new ThrottledTask(() => importCallEvents(this.context, this.client));
  private readonly backgroundTasks = new Set<Promise<void>>();
  private retryTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly context: WorkspaceContext,
    readonly settings: PbxSettings,
  ) {
    const { platform, workspaceId } = context;

    this.client = platform.ports.pbx.connect(workspaceId, settings, {
      onConnect: () => {
        this.isConnected = true;
        this.trackTask(this.catchUp().then(() => signalPbxChange(context)));
      },
      onDisconnect: (error) => {
        this.isConnected = false;
        platform.logger.warn({ err: error, workspaceId }, 'PBX connection lost');
      },
      onCallEvent: () => this.trackTask(this.eventImport.requestRun()),
      onWakeRequest: (request) => this.trackTask(this.handleWakeRequest(request)),
    });
  }

  syncDirectory(): Promise<void> {
    return this.directorySync.requestRun();
  }

  /** Logs a failure of `task`, and then catches up with whatever it left undone. */
  trackTask(task: Promise<void>): void {
    const trackedTask = task
      .catch((error: unknown) => {
        if (!this.isConnected) return;

        this.context.platform.logger.warn(
          { err: error, workspaceId: this.context.workspaceId },
          'PBX task failed',
        );
        clearTimeout(this.retryTimer);
        this.retryTimer = setTimeout(() => this.trackTask(this.catchUp()), RETRY_DELAY_MS);
      })
      .finally(() => this.backgroundTasks.delete(trackedTask));
    this.backgroundTasks.add(trackedTask);
  }

  async close(): Promise<void> {
    this.isConnected = false;
    clearTimeout(this.retryTimer);
    this.client.close();
    await Promise.all(this.backgroundTasks);
  }

  private async catchUp(): Promise<void> {
    await this.syncDirectory();
    await this.eventImport.requestRun();
  }

  private writeDirectory(): Promise<void> {
    const { platform, workspaceId } = this.context;

    return platform.database.writeTables(workspaceId, async (connection) => {
      // Otherwise another process could overwrite this directory with an older one.
      await connection.query(sql`select pg_advisory_xact_lock(hashtextextended(${`${workspaceId}/pbx`}, 0))`);
      const directory = await selectDirectory(platform, connection, this.settings);

      await this.client.writeDirectory(directory);
      this.accountNames = new Set(directory.users.flatMap((user) => user.accounts.map(({ name }) => name)));
    });
  }

  private async handleWakeRequest(request: WakeRequest): Promise<void> {
    const result = await wakePhone(this.context, request);
    // The app may be open, and can then ring without a push.
    if (result === 'failed') await this.client.resumeRinging(request.accountName, request.wakeKey);
  }
}
