import { randomUUID } from 'node:crypto';
import { EventEmitter, on } from 'node:events';
import { connect, type Socket } from 'node:net';
import { createInterface } from 'node:readline';

import type { PbxSettings } from '@atrium/domain/calls/connection';

const ACTION_TIMEOUT_MS = 15_000;

export type AmiMessage = Readonly<Partial<Record<string, string>>>;

export function serializeAction(fields: Readonly<Record<string, string>>): string {
  const lines = Object.entries(fields).map(([name, value]) => {
    if (/[\r\n]/.test(value)) throw new Error(`AMI field ${name} contains a line break`);
    return `${name}: ${value}\r\n`;
  });
  return `${lines.join('')}\r\n`;
}

/** One TCP connection to the Asterisk Manager Interface. */
export class AmiConnection {
  private readonly socket: Socket;
  private readonly closing = new AbortController();
  /** Emits each message under its `ActionID`. */
  private readonly replies = new EventEmitter().setMaxListeners(0);
  /** Aborts with the cause when the connection ends. */
  readonly closeSignal = this.closing.signal;

  constructor(
    private readonly settings: PbxSettings,
    handleEvent?: (event: AmiMessage) => void,
  ) {
    this.socket = connect({ host: new URL(settings.ariUrl).hostname, port: settings.amiPort, noDelay: true });
    this.socket.on('close', () => this.close(new Error('The AMI connection closed')));

    let message: Record<string, string> = {};
    createInterface({ input: this.socket, crlfDelay: Infinity })
      .on('error', (error) => this.close(error))
      .on('line', (line) => {
        const [, name, value = ''] = /^([^:]+): ?(.*)$/.exec(line) ?? [];
        if (name) message[name] = value;
        if (line !== '') return;

        if (message.ActionID) this.replies.emit(message.ActionID, message);
        if (message.Event) handleEvent?.(message);
        message = {};
      });
  }

  async logIn(): Promise<void> {
    await this.sendAction('Login', { Username: this.settings.username, Secret: this.settings.password });
  }

  /** Resolves to the items of a list action, and to none for any other. Rejects on an error response. */
  async sendAction(action: string, fields: Readonly<Record<string, string>> = {}): Promise<AmiMessage[]> {
    this.closeSignal.throwIfAborted();
    const request = { Action: action, ActionID: randomUUID(), ...fields };
    this.socket.write(serializeAction(request));

    const timer = setTimeout(
      () => this.close(new Error(`AMI action ${action} timed out`)),
      ACTION_TIMEOUT_MS,
    );
    const items: AmiMessage[] = [];
    try {
      for await (const [reply] of on(this.replies, request.ActionID) as AsyncIterable<[AmiMessage]>) {
        if (reply.Response === 'Error') throw new Error(`AMI action ${action} failed: ${reply.Message}`);
        if (reply.EventList === 'start') continue;
        if (reply.Response || reply.EventList === 'Complete') break;
        items.push(reply);
      }
      return items;
    } finally {
      clearTimeout(timer);
    }
  }

  /** Rejects the pending actions with `cause`. */
  close(cause: unknown = new Error('The AMI connection was closed by the client')): void {
    this.closing.abort(cause);
    this.socket.destroy();
    if (this.replies.listenerCount('error') > 0) this.replies.emit('error', cause);
  }
}
