import { toValidationError } from '@atrium/domain/engine/input';
import { ProblemError } from '@atrium/domain/engine/problem';
import {
  type ClientMessage,
  clientMessageSchema,
  type Hello,
  type ServerMessage,
} from '@atrium/domain/engine/protocol';
import { attempt } from 'es-toolkit';
import type { WebSocket } from 'ws';

import type { Gateway } from '../commands/gateway.ts';
import type { Transport } from '../feed/subscription.ts';
import { reportError } from '../http/problems.ts';
import { assertProtocolVersion } from './protocol-version.ts';
import { authenticateSocket, SocketSession } from './socket-session.ts';

const HELLO_TIMEOUT_MS = 10_000;
const MAX_SEND_BUFFER_BYTES = 8 * 1024 * 1024;

/** Close codes are 4000 plus the HTTP status of the problem. */
const CLOSE_CODE_BASE = 4000;

function parseMessage(data: Buffer): ClientMessage {
  const [syntaxError, json] = attempt((): unknown => JSON.parse(data.toString()));
  if (syntaxError) throw new ProblemError('invalid_input', 'The message is not valid JSON.');

  assertProtocolVersion(json);

  const result = clientMessageSchema.safeParse(json);
  if (!result.success) throw toValidationError(result.error);
  return result.data;
}

/** One WebSocket: its framing, its limits and its life cycle. */
export class ClientSocket implements Transport {
  private session: Promise<SocketSession | undefined> | undefined;
  private helloTimer: NodeJS.Timeout | undefined;
  private hasAnsweredPing = true;

  constructor(
    private readonly gateway: Gateway,
    private readonly socket: WebSocket,
    private readonly prepareWrite: () => void,
  ) {
    this.helloTimer = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS);

    socket.on('message', (data: Buffer) => {
      this.receiveMessage(data).catch((error: unknown) => this.closeWithError(error));
    });
    socket.on('pong', () => {
      this.hasAnsweredPing = true;
    });
  }

  sendText(text: string): void {
    // A slow reader is dropped. It reconnects and catches up from its cursor.
    if (this.socket.bufferedAmount > MAX_SEND_BUFFER_BYTES) this.socket.terminate();
    if (!this.isOpen()) return;

    this.prepareWrite();
    this.socket.send(text);
  }

  sendAndDrain(text: string): Promise<void> {
    return new Promise((resolve) => this.socket.send(text, () => resolve()));
  }

  closeWithError(error: unknown): void {
    if (!this.isOpen()) return;

    const problem = reportError(this.gateway.platform.logger, error);
    this.sendText(JSON.stringify({ type: 'closing', problem } satisfies ServerMessage));
    this.socket.close(CLOSE_CODE_BASE + problem.status, problem.code);
  }

  /** Ends the socket if it has not answered since the previous call. */
  checkLiveness(): void {
    if (!this.hasAnsweredPing) return this.socket.terminate();

    this.hasAnsweredPing = false;
    this.socket.ping();
  }

  async release(): Promise<void> {
    clearTimeout(this.helloTimer);
    (await this.session)?.close();
  }

  private isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private async receiveMessage(data: Buffer): Promise<void> {
    if (!this.isOpen()) return;

    const message = parseMessage(data);
    if (message.type === 'hello' && !this.session) {
      this.session = this.openSession(message);
    } else if (message.type !== 'hello' && this.session) {
      await (await this.session)?.handleMessage(message);
    } else {
      throw new ProblemError('invalid_input', 'The first message, and only the first, must be a hello.');
    }
  }

  private async openSession(hello: Hello): Promise<SocketSession | undefined> {
    clearTimeout(this.helloTimer);
    this.helloTimer = undefined;

    try {
      return new SocketSession(this.gateway, await authenticateSocket(this.gateway, this, hello), hello);
    } catch (error) {
      this.closeWithError(error);
      return undefined;
    }
  }
}
