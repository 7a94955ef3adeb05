import { type Problem, type ProblemCode, toProblem } from '@atrium/domain/engine/problem';
import {
  type ClientMessage,
  type Hello,
  PROTOCOL_VERSION,
  type ServerMessage,
  SOCKET_PATH,
} from '@atrium/domain/engine/protocol';

import type { ApiClient } from '../api/api-client.ts';

const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 10_000;
const PING_INTERVAL_MS = 25_000;
const REPLY_TIMEOUT_MS = 30_000;

/** After these, connecting again cannot help. */
const FINAL_PROBLEM_CODES = new Set<ProblemCode>([
  'session_expired',
  'session_revoked',
  'account_disabled',
  'client_outdated',
]);

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type SocketFactory = (url: string, listener: SocketListener) => Socket;

interface ConnectionOptions {
  readonly api: ApiClient;
  readonly openSocket: SocketFactory;
  readonly getDeviceState: () => Omit<Hello, 'type' | 'protocolVersion' | 'accessToken'>;
  readonly onMessage: (message: ServerMessage) => void;
  readonly onDisconnect: () => void;
  readonly onEnd: (problem: Problem) => void;
}

/** Keeps one authenticated socket open: reconnects with backoff, and detects a silently dead network. */
export class Connection {
  private socket: Socket | undefined;
  /** Identifies the current attempt, so that callbacks of an abandoned one do nothing. */
  private attemptId = 0;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly options: ConnectionOptions) {}

  /** Drops the current socket, if any, and connects without waiting. */
  reconnect(): void {
    if (this.isStopped) return;

    if (this.socket) this.options.onDisconnect();
    this.abandonAttempt();
    this.failureCount = 0;
    void this.connect();
  }

  sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  stop(): void {
    this.isStopped = true;
    this.abandonAttempt();
  }

  private async connect(): Promise<void> {
    const { api, openSocket, getDeviceState } = this.options;
    const { attemptId } = this;
    const runIfCurrent = (action: () => void): void => {
      if (attemptId === this.attemptId) action();
    };
    this.setTimer(() => this.handleFailure(), REPLY_TIMEOUT_MS);

    try {
      const accessToken = await api.getAccessToken();
      runIfCurrent(() => {
        this.socket = openSocket(`${api.serverUrl.replace(/^http/, 'ws')}${SOCKET_PATH}`, {
          onOpen: () =>
            runIfCurrent(() =>
              this.sendMessage({
                type: 'hello',
                protocolVersion: PROTOCOL_VERSION,
                accessToken,
                ...getDeviceState(),
              }),
            ),
          onMessage: (text) => runIfCurrent(() => this.handleMessage(JSON.parse(text) as ServerMessage)),
          onClose: () => runIfCurrent(() => this.handleFailure()),
        });
      });
    } catch (error) {
      runIfCurrent(() => this.handleFailure(toProblem(error)));
    }
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'closing') return this.handleFailure(message.problem);

    this.failureCount = 0;
    this.setTimer(() => {
      this.sendMessage({ type: 'ping' });
      this.setTimer(() => this.handleFailure(), REPLY_TIMEOUT_MS);
    }, PING_INTERVAL_MS);
    this.options.onMessage(message);
  }

  private handleFailure(problem?: Problem): void {
    this.abandonAttempt();
    if (problem?.code === 'token_invalid') this.options.api.discardAccessToken();

    if (problem && FINAL_PROBLEM_CODES.has(problem.code)) {
      this.stop();
      return this.options.onEnd(problem);
    }

    // The jitter spreads the reconnects of a whole office after a server restart.
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    const requestedDelayMs = (problem?.retryAfterSeconds ?? 0) * 1000;
    this.setTimer(() => void this.connect(), requestedDelayMs + delayMs * (0.5 + Math.random()));
    this.options.onDisconnect();
  }

  private abandonAttempt(): void {
    this.attemptId += 1;
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = undefined;
  }

  private setTimer(action: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMs);
  }
}
