import type { VoipToken } from '@atrium/domain/calls/requests';
import type { StoreApi } from 'zustand';

export type AudioRoute = 'earpiece' | 'speaker' | 'bluetooth' | 'other';

export type NativeEndReason =
  | 'remoteEnded'
  | 'unanswered'
  | 'answeredElsewhere'
  | 'declinedElsewhere'
  | 'failed';

export interface NativeCallState {
  /** An incoming call is `started` once the person has answered, which can be before it has media. */
  readonly phase: 'ringing' | 'started' | 'ended';
  readonly isMuted: boolean;
  /** The system holds a call while the person takes one in another app. */
  readonly isHeld: boolean;
}

/** A call or meeting as the operating system knows it. Its methods do nothing once it has ended. */
export interface NativeCall {
  readonly store: StoreApi<NativeCallState>;
  /** Also ends the app's other native call. */
  answer(): void;
  reportConnected(): void;
  reportVideo(hasVideo: boolean): void;
  setMuted(isMuted: boolean): void;
  resume(): void;
  end(reason: NativeEndReason): void;
}

export interface NativeCallParty {
  /** What `onCallRequest` receives when the person taps this call in the system's history. */
  readonly id: string;
  readonly displayName: string;
}

/** CallKit on iOS and Telecom on Android, which own the audio session and allow the app one call at a time. */
export interface NativeCalls {
  readonly audioRoute: StoreApi<AudioRoute>;
  hasCall(): boolean;
  /** Android discards the push for a call that arrives during a meeting. */
  isIgnoringPushes(): boolean;
  /** Ends the app's other native call first. Rejects if the system refuses, as during a cellular call. */
  startCall(party: NativeCallParty, options: { hasVideo: boolean }): Promise<NativeCall>;
  /** Rings for a call whose push has not arrived. The result goes to `onIncomingCall`. */
  reportIncomingCall(party: NativeCallParty, wakeKey: string): Promise<void>;
  /** Off selects a headset if there is one, and otherwise the earpiece. */
  setSpeaker(isOn: boolean): void;
  /** Also reports a call that began to ring before JavaScript started. */
  onIncomingCall(listener: (call: NativeCall, wakeKey: string) => void): () => void;
  onCallRequest(listener: (partyId: string) => void): () => void;
  /** Reports the current token, if any, and each later one. */
  onVoipToken(listener: (token: VoipToken) => void): () => void;
}
