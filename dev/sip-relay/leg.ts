import { randomUUID } from 'node:crypto';

import type { WebSocket } from 'ws';

import { AudioPeer } from './audio-peer.ts';
import {
  addTag,
  buildResponse,
  RELAY_HOST,
  serializeMessage,
  type SipHeaders,
  type SipMessage,
} from './sip-message.ts';

export interface Device {
  readonly socket: WebSocket;
  readonly accountName: string;
  readonly userId: string;
  /** By Call-ID. */
  readonly legs: Map<string, Leg>;
}

/** One SIP dialog between the relay and a device. */
export class Leg {
  readonly audio = new AudioPeer();
  onAnswer: (() => void) | undefined;
  /** Called when the device ends the leg, and not after `hangUp`. */
  onEnd: (() => void) | undefined;
  private isAnswered = false;
  private sequenceNumber = 0;
  private readonly dialog: { readonly 'Call-ID': string; readonly From: string; To: string };

  /** `origin` is the device's INVITE, or the caller's number for a leg that rings the device. */
  constructor(
    readonly device: Device,
    private readonly origin: SipMessage | string,
  ) {
    this.dialog =
      typeof origin === 'string'
        ? {
            'Call-ID': randomUUID(),
            From: addTag(`<sip:${origin}@${RELAY_HOST}>`),
            To: `<${this.getDeviceUri()}>`,
          }
        : {
            'Call-ID': origin.getHeader('Call-ID'),
            From: addTag(origin.getHeader('To')),
            To: origin.getHeader('From'),
          };
    device.legs.set(this.dialog['Call-ID'], this);
  }

  get isOpen(): boolean {
    return this.device.legs.has(this.dialog['Call-ID']);
  }

  async ringDevice(headers: SipHeaders): Promise<void> {
    const offer = await this.audio.createOffer();
    if (this.isOpen) this.sendRequest('INVITE', headers, offer);
  }

  /** Responds to the device's INVITE, unless it is already answered. */
  sendResponse(status: string, body?: string): void {
    if (typeof this.origin === 'string' || this.isAnswered) return;
    this.device.socket.send(buildResponse(this.origin, status, {}, body));
  }

  async answerDevice(): Promise<void> {
    if (typeof this.origin === 'string' || this.isAnswered) return;

    this.sendResponse('200 OK', await this.audio.createAnswer(this.origin.body));
    this.isAnswered = true;
  }

  sendRequest(method: string, headers: SipHeaders = {}, body?: string): void {
    // These two belong to the transaction of their INVITE.
    if (method !== 'ACK' && method !== 'CANCEL') this.sequenceNumber += 1;

    const requestHeaders = {
      Via: `SIP/2.0/WS ${RELAY_HOST};branch=z9hG4bK${this.dialog['Call-ID']}.${this.sequenceNumber}`,
      CSeq: `${this.sequenceNumber} ${method}`,
      ...this.dialog,
      ...headers,
    };
    this.device.socket.send(
      serializeMessage(`${method} ${this.getDeviceUri()} SIP/2.0`, requestHeaders, body),
    );
  }

  hangUp(refusalStatus = '480 Temporarily Unavailable', cancelHeaders: SipHeaders = {}): void {
    if (!this.isOpen) return;

    if (this.isAnswered) this.sendRequest('BYE');
    else if (typeof this.origin === 'string') this.sendRequest('CANCEL', cancelHeaders);
    else this.sendResponse(refusalStatus);
    this.close();
  }

  async handleMessage(message: SipMessage): Promise<void> {
    const { method, statusCode, body } = message;
    if (statusCode !== undefined) {
      return method === 'INVITE' ? this.handleInviteResponse(statusCode, message) : undefined;
    }
    if (method === 'ACK') return;

    this.device.socket.send(
      buildResponse(message, '200 OK', {}, method === 'INVITE' ? this.audio.answerDirection(body) : ''),
    );
    if (method === 'CANCEL') this.sendResponse('487 Request Terminated');
    if (method === 'CANCEL' || method === 'BYE') this.handleEnd();
  }

  handleEnd(): void {
    this.close();
    this.onEnd?.();
  }

  private async handleInviteResponse(statusCode: number, response: SipMessage): Promise<void> {
    if (statusCode < 200) return;

    this.dialog.To = response.getHeader('To');
    this.sendRequest('ACK');
    if (statusCode >= 300) return this.handleEnd();
    if (this.isAnswered) return;

    this.isAnswered = true;
    this.onAnswer?.();
    await this.audio.acceptAnswer(response.body);
  }

  private getDeviceUri(): string {
    return `sip:${this.device.accountName}@${RELAY_HOST}`;
  }

  private close(): void {
    this.device.legs.delete(this.dialog['Call-ID']);
    this.audio.close();
  }
}
