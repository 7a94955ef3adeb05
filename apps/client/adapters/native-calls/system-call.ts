import * as Calls from 'expo-callkit-telecom';
import { createStore } from 'zustand';

import type { NativeCall, NativeCallState, NativeEndReason } from '#ports/native-calls.ts';

/** Each method changes the state first, so that the event which the library sends back changes nothing. */
export class SystemCall implements NativeCall {
  readonly store = createStore<NativeCallState>(() => ({ phase: 'ringing', isMuted: false, isHeld: false }));
  private isOutgoing = false;
  private isConnected = false;
  private answerRequestId: string | undefined;

  constructor(private readonly id: string) {}

  get isEnded(): boolean {
    return this.store.getState().phase === 'ended';
  }

  answer(): void {
    if (this.store.getState().phase !== 'ringing') return;

    this.markStarted();
    Calls.answerCall(this.id).catch(() => this.end('failed'));
  }

  reportConnected(): void {
    if (this.isConnected || this.isEnded) return;

    this.isConnected = true;
    if (this.isOutgoing) Calls.reportOutgoingCallConnected(this.id).catch(console.warn);
    else this.fulfillAnswerRequest();
  }

  reportVideo(hasVideo: boolean): void {
    if (!this.isEnded) Calls.reportVideo(this.id, hasVideo).catch(console.warn);
  }

  setMuted(isMuted: boolean): void {
    if (this.isEnded || this.store.getState().isMuted === isMuted) return;

    this.store.setState({ isMuted });
    Calls.setMuted(this.id, isMuted).catch(console.warn);
  }

  resume(): void {
    if (this.isEnded || !this.store.getState().isHeld) return;

    this.store.setState({ isHeld: false });
    Calls.setHeld(this.id, false).catch(console.warn);
  }

  end(reason: NativeEndReason): void {
    void this.reportEnd(reason);
  }

  /** Resolves once the system can take another call. */
  async reportEnd(reason: NativeEndReason): Promise<void> {
    if (this.isEnded) return;

    this.store.setState({ phase: 'ended' });
    await Calls.reportCallEnded(this.id, reason).catch(console.warn);
  }

  markOutgoing(): void {
    this.isOutgoing = true;
    this.markStarted();
  }

  handleAnswerRequest(requestId: string): void {
    this.answerRequestId = requestId;
    this.markStarted();
    this.fulfillAnswerRequest();
  }

  private markStarted(): void {
    if (!this.isEnded) this.store.setState({ phase: 'started' });
  }

  /** The system starts the audio only after this. The request and the connection come in either order. */
  private fulfillAnswerRequest(): void {
    if (!this.isConnected || this.answerRequestId === undefined) return;

    Calls.fulfillIncomingCallConnected(this.answerRequestId).catch(console.warn);
    this.answerRequestId = undefined;
  }
}
