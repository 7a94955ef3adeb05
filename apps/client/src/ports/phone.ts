import type { SipAccount } from '@atrium/domain/calls/requests';
import type { StoreApi } from 'zustand';

export type EndReason =
  | 'hungUp'
  | 'answeredElsewhere'
  | 'transferred'
  | 'busy'
  | 'forbidden'
  | 'unknownNumber'
  | 'unanswered'
  | 'connectionLost'
  | 'failed';

export interface CallState {
  /** In `earlyMedia`, the network plays its own ringback or an announcement. */
  readonly phase:
    | 'incoming'
    | 'calling'
    | 'ringing'
    | 'earlyMedia'
    | 'connecting'
    | 'active'
    | 'reconnecting'
    | 'ended';
  /** Empty if withheld. It changes when the other side transfers the call. */
  readonly remoteNumber: string;
  readonly answeredAtMs?: number;
  readonly isMuted: boolean;
  readonly isHeld: boolean;
  readonly localVideo?: MediaStreamTrack;
  readonly remoteVideo?: MediaStreamTrack;
  readonly endReason?: EndReason;
  /** The PBX's own words for a failure. */
  readonly endDetail?: string;
}

/** It outlives a network drop. It owns the tracks that it is given, and releases them. */
export interface PhoneCall {
  readonly store: StoreApi<CallState>;
  /** Identifies an incoming call, and equals the `serverCallId` of its push, if it had one. */
  readonly wakeKey: string | undefined;
  answer(microphone: MediaStreamTrack): void;
  /** Also declines and cancels. */
  hangUp(): void;
  setMuted(isMuted: boolean): void;
  setHeld(isHeld: boolean): void;
  setMicrophone(microphone: MediaStreamTrack): void;
  setCamera(camera: MediaStreamTrack | undefined): void;
  sendDtmf(digit: string): void;
  /** Joins the remote parties of this call and of `target`, which rings or is answered, and ends both here. */
  transferTo(target: PhoneCall): Promise<void>;
}

export type TransferMode = 'direct' | 'attended';

export type RegistrationStatus = 'connecting' | 'registered' | 'unreachable';

export interface LineListeners {
  readonly onStatusChange: (status: RegistrationStatus) => void;
  readonly onIncomingCall: (call: PhoneCall) => void;
}

/** Stays registered until `close`. */
export interface Line {
  /** With a `transferMode`, a busy target refuses the call and does not send it to voicemail. */
  placeCall(number: string, microphone: MediaStreamTrack, transferMode?: TransferMode): PhoneCall;
  setAccount(account: SipAccount): void;
  /** Registers on a new socket, as a phone must after a push. */
  reconnect(): void;
  /** Also hangs up. */
  close(): void;
}

export interface Phone {
  openLine(account: SipAccount, listeners: LineListeners): Promise<Line>;
}
