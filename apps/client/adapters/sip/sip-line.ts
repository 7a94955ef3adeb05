import type { SipAccount } from '@atrium/domain/calls/requests';
import { createId } from '@atrium/domain/engine/ids';
import { UA, WebSocketInterface } from 'jssip';
import type { RTCSessionEvent } from 'jssip/lib/UA';

import type { Media } from '#ports/media.ts';
import type { Line, LineListeners, PhoneCall, TransferMode } from '#ports/phone.ts';

import { abandonAgent, sendProbe } from './jssip-internals.ts';
import { SipCall } from './sip-call.ts';

const RESPONSE_TIMEOUT_MS = 10_000;
/** During a call, new attempts follow quickly, since TCP's own retries would use up the time to reconnect. */
const IN_CALL_CONNECT_TIMEOUT_MS = 5000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
/** Shorter than the idle timeout of common proxies. */
const PROBE_INTERVAL_MS = 30_000;
/** Longer than the PBX lets a call ring. */
const NO_ANSWER_TIMEOUT_SECONDS = 130;

export class SipLine implements Line {
  private readonly calls = new Set<SipCall>();
  private readonly probeTimer = setInterval(() => this.probeConnection(), PROBE_INTERVAL_MS);
  private agent: UA;
  /** Runs while a registration or a probe is unanswered, and between attempts. */
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private account: SipAccount,
    private readonly media: Media,
    private readonly listeners: LineListeners,
  ) {
    listeners.onStatusChange('connecting');
    this.agent = this.startAgent();
  }

  placeCall(number: string, microphone: MediaStreamTrack, transferMode?: TransferMode): PhoneCall {
    const call = this.createCall();
    call.dial(this.agent, number, microphone, transferMode ? [`X-Atrium-Transfer: ${transferMode}`] : []);
    return call;
  }

  setAccount(account: SipAccount): void {
    const { webSocketUrl, password } = this.account;
    this.account = account;

    const isChanged = account.webSocketUrl !== webSocketUrl || account.password !== password;
    if (isChanged || (this.failureCount > 0 && this.calls.size === 0)) this.reconnect();
  }

  reconnect(): void {
    if (this.failureCount === 0) this.listeners.onStatusChange('connecting');
    this.restartAgent(0);
  }

  /** A half-open socket emits no event, so this sends OPTIONS and reconnects after a timeout. */
  probeConnection(): void {
    if (!this.agent.isRegistered() || this.reconnectTimer !== undefined) return;

    const { agent } = this;
    this.startReconnectTimer(() => this.reconnect(), RESPONSE_TIMEOUT_MS);
    sendProbe(
      agent,
      this.account.uri,
      () => agent === this.agent && agent.isRegistered() && this.stopReconnectTimer(),
    );
  }

  hangUpCalls(): void {
    for (const call of this.calls) call.hangUp();
  }

  close(): void {
    clearInterval(this.probeTimer);
    this.stopReconnectTimer();
    this.hangUpCalls();
    // The PBX drops a registration when its socket closes.
    abandonAgent(this.agent);
  }

  private createCall(): SipCall {
    const call = new SipCall({
      media: this.media,
      iceServers: this.account.iceServers,
      onMediaLost: () => this.reconnect(),
      onEnd: () => this.calls.delete(call),
    });
    this.calls.add(call);
    return call;
  }

  private startAgent(): UA {
    const { webSocketUrl, uri, password } = this.account;
    const agent = new UA({
      sockets: [new WebSocketInterface(webSocketUrl)],
      uri,
      password,
      user_agent: 'Atrium',
      no_answer_timeout: NO_ANSWER_TIMEOUT_SECONDS,
    });

    agent.on('registered', () => {
      this.stopReconnectTimer();
      this.failureCount = 0;
      for (const call of this.calls) call.resume(agent);
      this.listeners.onStatusChange('registered');
    });
    agent.on('newRTCSession', ({ originator, session, request }: RTCSessionEvent) => {
      if ((originator as string) !== 'remote') return;

      const call = this.createCall();
      call.receive(session, request.getHeader('X-Atrium-Wake-Key') ?? createId());
      this.listeners.onIncomingCall(call);
    });
    agent.on('registrationFailed', () => this.handleFailure());
    agent.on('disconnected', () => this.handleFailure());

    const timeoutMs = this.calls.size > 0 ? IN_CALL_CONNECT_TIMEOUT_MS : RESPONSE_TIMEOUT_MS;
    this.startReconnectTimer(() => this.handleFailure(), timeoutMs);
    agent.start();
    return agent;
  }

  private handleFailure(): void {
    const backoffMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.listeners.onStatusChange('unreachable');
    this.restartAgent(this.calls.size > 0 ? MIN_RETRY_DELAY_MS : backoffMs);
  }

  private restartAgent(delayMs: number): void {
    for (const call of this.calls) call.suspend();
    abandonAgent(this.agent);
    this.startReconnectTimer(() => (this.agent = this.startAgent()), delayMs);
  }

  private startReconnectTimer(handleTimeout: () => void, delayMs: number): void {
    this.stopReconnectTimer();
    this.reconnectTimer = setTimeout(handleTimeout, delayMs);
  }

  private stopReconnectTimer(): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = undefined;
  }
}
