import { hasLevel } from '@atrium/domain/engine/access';
import { parseInput } from '@atrium/domain/engine/input';
import {
  type ClientMessage,
  type Hello,
  pageRequestSchema,
  type ServerMessage,
} from '@atrium/domain/engine/protocol';
import { activitySignal } from '@atrium/domain/presence/signals';

import { verifyAccessToken } from '../auth/tokens.ts';
import { getScopedDeviceId, registerDevice } from '../commands/devices.ts';
import type { Gateway } from '../commands/gateway.ts';
import { runRequest } from '../commands/requests.ts';
import { createEmptyFrame } from '../feed/catch-up.ts';
import { type Subscriber, Subscription, type Transport } from '../feed/subscription.ts';
import { reportError } from '../http/problems.ts';
import { CommandQueue } from './command-queue.ts';

/** Checks a socket's first message, and registers its device. */
export async function authenticateSocket(
  { platform, userRateLimit }: Gateway,
  transport: Transport,
  hello: Hello,
): Promise<Subscriber> {
  const identity = await verifyAccessToken(platform.tokens, hello.accessToken);
  await userRateLimit.consume(identity.userId);

  const deviceId = getScopedDeviceId(identity.userId, hello.deviceId);
  await platform.database.writeTables(identity.workspaceId, (connection) =>
    registerDevice(connection, deviceId, hello.acknowledgedNumber),
  );
  return { identity, deviceId, transport };
}

/** Handles the messages of an authenticated socket. */
export class SocketSession {
  private readonly subscription: Subscription;
  private readonly commandQueue: CommandQueue;
  private lastReportedSequence: number | undefined;
  private isClosed = false;

  constructor(
    private readonly gateway: Gateway,
    private readonly subscriber: Subscriber,
    hello: Hello,
  ) {
    this.subscription = new Subscription(gateway.platform, subscriber, {
      cursor: hello.cursor,
      rights: hello.rights,
    });
    this.commandQueue = new CommandQueue(gateway, subscriber);
  }

  /** Rejects when the socket must close. */
  async handleMessage(message: Exclude<ClientMessage, Hello>): Promise<void> {
    await this.gateway.userRateLimit.consume(this.subscriber.identity.userId);

    switch (message.type) {
      case 'command':
        return this.commandQueue.enqueue(message);
      case 'page':
        return this.handlePage(message.id, message.request);
      case 'request':
        return this.handleRequest(message.id, message.name, message.input);
      case 'signal':
        return message.name === activitySignal.name
          ? this.reportActivity(message.payload)
          : this.relaySignal(message.name, message.payload);
      case 'ping':
        return this.handlePing();
    }
  }

  close(): void {
    this.isClosed = true;
    this.subscription.close();
    this.gateway.platform.activity.removeSocket(this.subscriber);
  }

  private async handlePage(id: number, request: unknown): Promise<void> {
    try {
      await this.subscription.sendPage(id, parseInput(pageRequestSchema, request));
    } catch (error) {
      this.sendProblem(id, error);
    }
  }

  private async handleRequest(id: number, name: string, input: unknown): Promise<void> {
    const { platform, getRequestHandler } = this.gateway;

    try {
      const handler = getRequestHandler(name);
      const result = await runRequest(
        platform,
        handler,
        this.subscriber.identity,
        parseInput(handler.request.input, input),
      );
      this.sendMessage({ type: 'response', id, result });
    } catch (error) {
      this.sendProblem(id, error);
    }
  }

  private reportActivity(payload: unknown): void {
    const activity = parseInput(activitySignal.payload, payload);

    // The first catch-up checks the session.
    this.subscription.runWhenCurrent(() => {
      if (!this.isClosed) this.gateway.platform.activity.reportActivity(this.subscriber, activity);
    });
  }

  /** A signal without access is dropped silently, since it can cross the removal of that access. */
  private async relaySignal(name: string, rawPayload: unknown): Promise<void> {
    const { registry, feed } = this.gateway.platform;
    const signal = registry.getSignal(name);
    const payload = parseInput(signal.payload, rawPayload);
    const key = signal.getRelayKey?.(payload);

    await new Promise<void>((resolve) => this.subscription.runWhenCurrent(resolve));
    const { viewer } = this.subscription;
    const canSend = hasLevel(viewer, signal.module, signal.relayLevel ?? 'write');
    if (key === undefined || !viewer.keys.has(key) || !canSend) return;

    await feed.sendSignal({ workspaceId: viewer.workspaceId, key, senderId: viewer.userId }, signal, payload);
  }

  /** Also moves the cursor of a device that no recent change concerned, so that it does not age out of the log. */
  private handlePing(): void {
    const cursor = this.subscription.getCurrentCursor();

    if (cursor && !this.subscription.isPaused && cursor.sequence !== this.lastReportedSequence) {
      this.lastReportedSequence = cursor.sequence;
      this.sendMessage(createEmptyFrame(cursor));
    }
    this.sendMessage({ type: 'pong' });
  }

  private sendProblem(id: number, error: unknown): void {
    this.sendMessage({ type: 'response', id, problem: reportError(this.gateway.platform.logger, error) });
  }

  private sendMessage(message: ServerMessage): void {
    this.subscriber.transport.sendText(JSON.stringify(message));
  }
}
