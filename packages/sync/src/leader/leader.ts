import { createId } from '@atrium/domain/engine/ids';
import type { ClientMessage, Frame, ServerMessage, SignalMessage } from '@atrium/domain/engine/protocol';

import type { ApiClient } from '../api/api-client.ts';
import type { ConnectionStatus } from '../status.ts';
import { dropCoverage, isOneOffQuery } from '../store/coverage.ts';
import type { FileStore } from '../store/file-store.ts';
import type { PageDemand } from '../store/live-query.ts';
import type { Replica } from '../store/replica.ts';
import { getPosition } from '../store/state.ts';
import { CommandSender } from './command-sender.ts';
import { Connection, type SocketFactory } from './connection.ts';
import { planFrameUpdate } from './frame-update.ts';
import { Pager } from './pager.ts';
import { planTrimUpdate } from './trim-update.ts';
import { Uploader } from './uploader.ts';

/** What any tab can ask of the one that leads. */
export type LeaderTask =
  | { readonly type: 'fetchPage' | 'prefetchPage'; readonly demand: PageDemand }
  | { readonly type: 'sendSignal'; readonly name: string; readonly payload: unknown }
  | { readonly type: 'cancelUpload'; readonly attachmentId: string }
  | { readonly type: 'reconnect' };

interface LeaderOptions {
  readonly replica: Replica;
  readonly api: ApiClient;
  readonly files: FileStore;
  readonly openSocket: SocketFactory;
  readonly onStatus: (status: ConnectionStatus) => void;
  readonly onSignal: (message: SignalMessage) => void;
}

/** The part of a device that talks to the server. Of several tabs, exactly one runs it. */
export class Leader {
  private readonly connection: Connection;
  private readonly pager: Pager;
  private readonly uploader: Uploader;
  private readonly unsubscribers: readonly (() => void)[];
  /** Exists from a connection's first frame to its end. */
  private sender: CommandSender | undefined;

  constructor(private readonly options: LeaderOptions) {
    const { replica, api, files, openSocket, onStatus } = options;
    const deviceId = replica.state.device.id ?? createId();
    const coverage = dropCoverage(
      replica.state,
      ({ kind, query }) => !replica.registry.hasKind(kind) || isOneOffQuery(query),
    );
    replica.commit({ patch: { device: { id: deviceId }, coverage } });

    this.pager = new Pager(replica);
    this.uploader = new Uploader({
      replica,
      api,
      files,
      onProgress: (uploadPercentages) => onStatus({ connection: 'online', uploadPercentages }),
      onUploaded: () => this.sender?.sendPending(),
    });
    this.connection = new Connection({
      api,
      openSocket,
      getDeviceState: () => {
        const { cursor, acknowledgedNumber } = getPosition(replica.state);
        return { deviceId, cursor, acknowledgedNumber, rights: replica.viewer.rights };
      },
      onMessage: (message) => this.handleMessage(message),
      onDisconnect: () => this.handleDisconnect({ connection: 'offline' }),
      onEnd: (endProblem) => this.handleDisconnect({ connection: 'offline', endProblem }),
    });

    this.unsubscribers = [
      replica.events.on('change', () => this.sender?.sendPending()),
      replica.events.on('change', () => this.uploader.handleStateChange()),
      replica.events.on('scopeLoaded', (scope, records) => {
        const update = planTrimUpdate(replica.registry, replica.state, scope, records);
        if (update) replica.commit(update);
      }),
    ];
    this.connection.reconnect();
  }

  runTask(task: LeaderTask): void {
    switch (task.type) {
      case 'fetchPage':
        return this.pager.addDemand(task.demand);
      case 'prefetchPage':
        return this.pager.addPrefetch(task.demand);
      case 'cancelUpload':
        return this.uploader.cancelUpload(task.attachmentId);
      case 'reconnect':
        return this.connection.reconnect();
      case 'sendSignal':
        if (this.sender) {
          this.connection.sendMessage({ type: 'signal', name: task.name, payload: task.payload });
        }
    }
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.connection.stop();
    this.sender?.stop();
    this.pager.stop();
    this.uploader.stop();
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'frame') this.handleFrame(message);
    else if (message.type === 'signal') this.options.onSignal(message);
    else if (message.type === 'commandError') this.sender?.handleCommandError(message.number);
    else if (message.type === 'response' && message.problem) {
      this.pager.handleProblem(message.id, message.problem);
    }
  }

  private handleFrame(frame: Frame): void {
    const { replica, onStatus } = this.options;
    const pageRequest = frame.page && this.pager.takeRequest(frame.page.id);
    replica.commit(planFrameUpdate(replica.registry, replica.state, frame, pageRequest));

    if (pageRequest) void this.pager.pauseUntilStored(pageRequest);
    if (this.sender) return this.pager.sendRequests();

    const sendMessage = (message: ClientMessage): void => this.connection.sendMessage(message);
    this.sender = new CommandSender(replica, sendMessage, this.uploader.isUploaded);
    this.sender.sendPending();
    this.pager.start(sendMessage);
    this.uploader.start();
    onStatus({ connection: 'online', connectionId: createId() });
  }

  private handleDisconnect(status: ConnectionStatus): void {
    this.sender?.stop();
    this.sender = undefined;
    this.pager.stop();
    this.uploader.stop();
    this.options.onStatus(status);
  }
}
