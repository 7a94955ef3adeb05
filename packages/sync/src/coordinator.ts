import type { SignalMessage } from '@atrium/domain/engine/protocol';
import { createNanoEvents } from 'nanoevents';

import type { ApiClient } from './api/api-client.ts';
import type { SocketFactory } from './leader/connection.ts';
import { Leader, type LeaderTask } from './leader/leader.ts';
import type { ConnectionStatus, SyncStatus } from './status.ts';
import type { FileStore } from './store/file-store.ts';
import type { Replica } from './store/replica.ts';
import { getPosition, type Update } from './store/state.ts';
import type { TabGroup, TabMessage } from './tabs.ts';

export interface CoordinatorOptions {
  readonly api: ApiClient;
  readonly files: FileStore;
  readonly openSocket: SocketFactory;
  readonly tabs: TabGroup;
}

interface CoordinatorEvents {
  status: () => void;
  signal: (message: SignalMessage) => void;
}

/** Makes a tab work the same whether it leads or follows. */
export class Coordinator {
  readonly events = createNanoEvents<CoordinatorEvents>();
  status: SyncStatus = { connection: 'connecting', hasStorageFailed: false };
  private leader: Leader | undefined;
  private holdsLeadership = false;
  private isStopped = false;

  constructor(
    private readonly replica: Replica,
    private readonly options: CoordinatorOptions,
  ) {
    options.tabs.onMessage((message) => this.handleTabMessage(message));
    replica.events.on('storageError', () => this.updateStatus({ hasStorageFailed: true }));
    replica.events.on('stored', (updates) => {
      if (this.status.hasStorageFailed) this.updateStatus({ hasStorageFailed: false });
      options.tabs.postMessage(
        this.holdsLeadership ? { type: 'leaderUpdates', updates } : { type: 'stateChanged' },
      );
    });
  }

  async start(): Promise<void> {
    await this.replica.restore();
    this.options.tabs.postMessage({ type: 'stateChanged' });
    void this.options.tabs.waitForLeadership().then(() => this.takeLeadership());
  }

  runOnLeader(task: LeaderTask): void {
    if (this.leader) this.leader.runTask(task);
    else if (!this.isStopped) this.options.tabs.postMessage({ type: 'task', task });
  }

  broadcastStatus(status: ConnectionStatus): void {
    this.options.tabs.postMessage({ type: 'status', status });
    this.updateStatus(status);
  }

  stop(): void {
    this.isStopped = true;
    this.leader?.stop();
    this.leader = undefined;
  }

  private async takeLeadership(): Promise<void> {
    this.holdsLeadership = true;
    // The previous leader may have stored an update and closed before it told anyone.
    await this.restoreReplica();
    if (this.isStopped) return;

    this.leader = new Leader({
      ...this.options,
      replica: this.replica,
      onStatus: (status) => this.broadcastStatus(status),
      onSignal: (message) => {
        this.options.tabs.postMessage(message);
        this.events.emit('signal', message);
      },
    });
  }

  private handleTabMessage(message: TabMessage): void {
    if (this.isStopped) return;

    switch (message.type) {
      case 'leaderUpdates':
        return this.followUpdates(message.updates);
      case 'stateChanged':
        if (this.leader) this.options.tabs.postMessage({ type: 'status', status: this.status });
        return void this.restoreReplica();
      case 'status':
        return this.holdsLeadership && !message.status.endProblem
          ? undefined
          : this.updateStatus(message.status);
      case 'task':
        return this.leader?.runTask(message.task);
      case 'signal':
        return this.events.emit('signal', message);
    }
  }

  private followUpdates(updates: readonly Update[]): void {
    if (this.holdsLeadership) return;

    for (const update of updates) {
      const revision = update.patch.device?.position?.revision;
      const isInSequence =
        revision === undefined || revision === getPosition(this.replica.state).revision + 1;
      if (!isInSequence) return void this.restoreReplica();

      this.replica.applyStored(update);
    }
  }

  private async restoreReplica(): Promise<void> {
    await this.replica.restore().catch(() => this.updateStatus({ hasStorageFailed: true }));
  }

  private updateStatus(status: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...status };
    this.events.emit('status');
  }
}
