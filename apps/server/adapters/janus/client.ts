import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { IncomingMessage } from 'node:http';

import type { MediaServerSettings } from '@atrium/domain/meetings/connection';
import { noop } from 'es-toolkit';
import { WebSocket } from 'ws';

const REQUEST_TIMEOUT_MS = 10_000;
const KEEPALIVE_INTERVAL_MS = 10_000;

interface Jsep {
  readonly type: 'offer' | 'answer';
  readonly sdp: string;
}

/** The fields of VideoRoom and AudioBridge messages that the adapter reads. */
export interface PluginData {
  readonly videoroom?: string;
  readonly id?: string;
  readonly mid?: string;
  readonly substream?: number;
  readonly streams?: readonly {
    type: string;
    mid: string;
    active?: boolean;
    feed_id?: string;
    feed_mid?: string;
  }[];
  readonly forwarders?: readonly { stream_id: number }[];
  readonly rtp?: { port: number };
  readonly error?: string;
  readonly error_code?: number;
}

export interface JanusMessage {
  readonly janus: string;
  readonly transaction?: string;
  readonly sender?: number;
  readonly reason?: string;
  readonly data?: { id: number };
  readonly error?: { code: number; reason: string };
  readonly plugindata?: { data: PluginData };
  readonly jsep?: Jsep;
  readonly version_string?: string;
}

export interface PluginReply extends PluginData {
  readonly sdp: string | undefined;
}

export interface JanusHandle {
  sendRequest(body: object, jsep?: Jsep): Promise<PluginReply>;
  detach(): Promise<void>;
}

export class JanusError extends Error {
  constructor(
    readonly code: number,
    reason: string,
  ) {
    super(`Janus error ${code}: ${reason}`);
  }
}

/** Returns a rejection handler that swallows only the given Janus errors. */
export function ignoreJanusErrors(...codes: number[]): (error: unknown) => undefined {
  return (error) => {
    if (!(error instanceof JanusError && codes.includes(error.code))) throw error;
  };
}

/** One WebSocket with one Janus session. Janus frees the session's handles when the socket closes. */
export class JanusClient {
  /** The two ends of the socket. RTP for a broadcast travels between the same addresses. */
  localAddress = '';
  remoteAddress = '';

  private readonly socket: WebSocket;
  private readonly replies = new EventEmitter().setMaxListeners(0).on('error', noop);
  private readonly eventHandlers = new Map<number | undefined, (message: JanusMessage) => void>();
  private sessionId: number | undefined;
  private keepaliveTimer: NodeJS.Timeout | undefined;
  private onFailure: (error: unknown) => void = noop;

  private constructor(private readonly settings: MediaServerSettings) {
    this.socket = new WebSocket(settings.url, 'janus-protocol', {
      handshakeTimeout: REQUEST_TIMEOUT_MS,
      family: 4,
    });
    this.socket.on('upgrade', ({ socket }: IncomingMessage) => {
      this.localAddress = socket.localAddress ?? '';
      this.remoteAddress = socket.remoteAddress ?? '';
    });
    this.socket.on('message', (data: Buffer) => {
      try {
        this.dispatchMessage(JSON.parse(data.toString()) as JanusMessage);
      } catch (error) {
        this.reportFailure(error);
      }
    });
    this.socket.on('error', (error) => this.reportFailure(error));
    this.socket.on('close', () => this.reportFailure(new Error('The connection to Janus closed')));
  }

  static async connect(
    settings: MediaServerSettings,
    onFailure: (error: unknown) => void = noop,
  ): Promise<JanusClient> {
    const client = new JanusClient(settings);

    try {
      await once(client.socket, 'open');
      client.sessionId = (await client.sendMessage({ janus: 'create' })).data?.id;
    } catch (error) {
      client.close();
      throw error;
    }

    client.onFailure = onFailure;
    client.keepaliveTimer = setInterval(() => {
      client
        .sendMessage({ janus: 'keepalive' }, 'ack')
        .catch((error: unknown) => client.reportFailure(error));
    }, KEEPALIVE_INTERVAL_MS);
    return client;
  }

  async getVersion(): Promise<string> {
    return (await this.sendMessage({ janus: 'info', session_id: undefined })).version_string ?? '';
  }

  async attachPlugin(plugin: string, onEvent: (message: JanusMessage) => void = noop): Promise<JanusHandle> {
    const handleId = (await this.sendMessage({ janus: 'attach', plugin })).data?.id;
    this.eventHandlers.set(handleId, onEvent);

    return {
      sendRequest: async (body, jsep) => {
        const reply = await this.sendMessage({ janus: 'message', handle_id: handleId, body, jsep });
        const data = reply.plugindata?.data ?? {};
        if (data.error_code) throw new JanusError(data.error_code, data.error ?? '');
        return { ...data, sdp: reply.jsep?.sdp };
      },
      detach: async () => {
        this.eventHandlers.delete(handleId);
        await this.sendMessage({ janus: 'detach', handle_id: handleId });
      },
    };
  }

  close(): void {
    this.onFailure = noop;
    this.eventHandlers.clear();
    clearInterval(this.keepaliveTimer);
    this.socket.terminate();
  }

  /** An asynchronous request gets both an `ack` and a result, in either order. */
  private async sendMessage(fields: object, replyType: 'ack' | 'result' = 'result'): Promise<JanusMessage> {
    if (this.socket.readyState !== WebSocket.OPEN) throw new Error('The connection to Janus is not open');

    const transaction = randomUUID();
    this.socket.send(
      JSON.stringify({
        transaction,
        apisecret: this.settings.apiSecret,
        session_id: this.sessionId,
        ...fields,
      }),
    );

    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const [reply] = (await once(this.replies, `${replyType}/${transaction}`, { signal })) as [JanusMessage];
    if (reply.error) throw new JanusError(reply.error.code, reply.error.reason);
    return reply;
  }

  private dispatchMessage(message: JanusMessage): void {
    const replyType = message.janus === 'ack' ? 'ack' : 'result';

    if (message.transaction) this.replies.emit(`${replyType}/${message.transaction}`, message);
    else this.eventHandlers.get(message.sender)?.(message);
  }

  private reportFailure(error: unknown): void {
    const { onFailure } = this;
    this.close();
    // Rejects the pending requests.
    this.replies.emit('error', error);
    onFailure(error);
  }
}
