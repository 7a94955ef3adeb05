import {
  type CloseReason,
  type HostAction,
  type IceServer,
  IDLE_TIMEOUT_MS,
  type ParticipantStatus,
  ROOM_SOCKET_PATH,
  type RoomEvent,
  type RoomRequest,
  type TileRequest,
} from '@atrium/domain/meetings/protocol';
import type { Socket } from '@atrium/sync/leader/connection';

import type { JoinedRoom, LocalMedia, RoomListener, RoomTarget } from '#ports/meetings.ts';

import { openWebSocket } from '../web-socket.ts';
import { RoomPeers } from './room-peers.ts';

const RECONNECT_DELAY_MS = 1000;
const RECONNECT_TIMEOUT_MS = 60_000;

/** One socket with its peer connections. A reconnection starts a new attempt from nothing. */
interface Attempt {
  readonly socket: Socket;
  hasSentJoin?: boolean;
  peers?: RoomPeers;
}

function getStatus({ isMuted, isHandRaised, camera }: LocalMedia): ParticipantStatus {
  return { isMuted, isHandRaised, isCameraOn: camera !== undefined };
}

/** Plain WebRTC, signalled over a socket to the Atrium server. */
export class WebRtcRoom implements JoinedRoom {
  private attempt: Attempt | undefined;
  /** Detects a silent socket during an attempt, and starts the next attempt after it. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private tiles: TileRequest[] = [];
  private roomId: string | null = null;
  private hasConnectedMedia = false;
  private reconnectDeadline: number | undefined;

  constructor(
    private readonly target: RoomTarget,
    private media: LocalMedia,
    private readonly listener: RoomListener,
  ) {
    this.startAttempt();
  }

  setLocalMedia(media: LocalMedia): void {
    this.media = media;
    this.sendRequest({ type: 'status', status: getStatus(media) });
    this.runInAttempt(this.attempt, ({ peers }) => peers?.publishMedia(media));
  }

  setVisibleTiles(tiles: TileRequest[]): void {
    this.tiles = tiles;
    this.sendRequest({ type: 'view', tiles });
  }

  sendChat(text: string): void {
    this.sendRequest({ type: 'chat', text });
  }

  runHostAction(action: HostAction): void {
    this.sendRequest({ type: 'hostAction', action });
  }

  leave(): void {
    this.sendRequest({ type: 'leave' });
    this.close('left');
  }

  private sendRequest(request: RoomRequest): void {
    if (this.attempt?.hasSentJoin) this.attempt.socket.send(JSON.stringify(request));
  }

  /** Skips `work` if `attempt` has ended, and reconnects if it fails. */
  private runInAttempt(attempt: Attempt | undefined, work: (attempt: Attempt) => Promise<void> | void): void {
    if (!attempt || attempt !== this.attempt) return;

    Promise.resolve(work(attempt)).catch((error: unknown) => {
      if (attempt !== this.attempt) return;
      console.warn('Meeting connection failed', error);
      this.reconnect();
    });
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private startAttempt(): void {
    const attempt: Attempt = {
      socket: openWebSocket(`${this.target.serverUrl.replace(/^http/, 'ws')}${ROOM_SOCKET_PATH}`, {
        onOpen: () => this.runInAttempt(attempt, () => this.sendJoin(attempt)),
        onMessage: (text) =>
          this.runInAttempt(attempt, () => this.handleEvent(attempt, JSON.parse(text) as RoomEvent)),
        onClose: () => this.runInAttempt(attempt, () => this.reconnect()),
      }),
    };
    this.attempt = attempt;
    this.setTimer(() => this.reconnect(), IDLE_TIMEOUT_MS);
  }

  private endAttempt(): void {
    const { attempt } = this;
    this.attempt = undefined;
    clearTimeout(this.timer);
    attempt?.socket.close();
    attempt?.peers?.close();
  }

  private async sendJoin(attempt: Attempt): Promise<void> {
    const { workspaceId, code, getCredentials } = this.target;
    const credentials = await getCredentials();

    this.runInAttempt(attempt, () => {
      attempt.hasSentJoin = true;
      this.sendRequest({
        type: 'join',
        workspaceId,
        code,
        credentials,
        roomId: this.roomId,
        status: getStatus(this.media),
      });
    });
  }

  private async handleEvent(attempt: Attempt, event: RoomEvent): Promise<void> {
    const { listener } = this;
    this.setTimer(() => this.reconnect(), IDLE_TIMEOUT_MS);

    switch (event.type) {
      case 'ping':
        return this.sendRequest({ type: 'pong' });
      case 'waiting':
        this.roomId = event.roomId;
        this.reconnectDeadline = undefined;
        return listener.onChange({ connection: 'waiting', room: undefined });
      case 'admitted':
        this.roomId = event.roomId;
        listener.onChange({ selfId: event.participantId });
        return this.openPeers(attempt, event.iceServers);
      case 'room':
        return listener.onChange({ room: event.room });
      case 'speakers':
        return listener.onChange({ speakers: event.speakers });
      case 'answer':
        return attempt.peers?.acceptAnswer(event.source, event.sdp);
      case 'offer': {
        const remoteTracks = (await attempt.peers?.acceptOffer(event.sdp, event.tracks)) ?? [];
        return this.runInAttempt(attempt, () => listener.onChange({ remoteTracks }));
      }
      case 'chat':
        return listener.onChat(event.message);
      case 'muted':
        return listener.onMutedByHost();
      case 'problem':
        return listener.onProblem(event.detail);
      case 'closed':
        // A media server that worked a moment ago may be restarting.
        if (event.reason === 'unavailable' && this.hasConnectedMedia) return this.reconnect();
        return this.close(event.reason, event.detail);
    }
  }

  private openPeers(attempt: Attempt, iceServers: IceServer[]): Promise<void> {
    attempt.peers = new RoomPeers({
      iceServers,
      sendRequest: (request) => this.runInAttempt(attempt, () => this.sendRequest(request)),
      onConnected: () => this.runInAttempt(attempt, () => this.confirmConnection()),
      onFailure: () => this.runInAttempt(attempt, () => this.reconnect()),
    });
    this.sendRequest({ type: 'view', tiles: this.tiles });
    return attempt.peers.publishMedia(this.media);
  }

  private confirmConnection(): void {
    this.hasConnectedMedia = true;
    this.reconnectDeadline = undefined;
    this.listener.onChange({ connection: 'joined' });
  }

  private reconnect(): void {
    this.reconnectDeadline ??= Date.now() + RECONNECT_TIMEOUT_MS;
    if (this.roomId === null || Date.now() > this.reconnectDeadline) return this.close('unavailable');

    this.endAttempt();
    this.listener.onChange({ connection: 'reconnecting', remoteTracks: [] });
    this.setTimer(() => this.startAttempt(), RECONNECT_DELAY_MS);
  }

  private close(reason: CloseReason, detail?: string): void {
    this.endAttempt();
    this.listener.onClose(reason, detail);
  }
}
