import type { PbxSettings } from '@atrium/domain/calls/connection';
import type { ForwardRule } from '@atrium/domain/calls/rows';
import type { InviteOutcome } from '@atrium/domain/calls/signals';
import type { User } from '@atrium/domain/organisation/rows';

export interface PbxAccount {
  readonly name: string;
  readonly password: string;
  readonly isWokenByPush: boolean;
}

export interface PbxUser extends Pick<User, 'id' | 'phoneExtension' | 'businessNumber'> {
  readonly canCallOutside: boolean;
  readonly forwardRule: Pick<ForwardRule, 'mode' | 'target'> | undefined;
  /** On do-not-disturb, the only numbers that ring. */
  readonly allowedCallers: readonly string[] | undefined;
  readonly accounts: readonly PbxAccount[];
}

/** All that the PBX needs to route calls without the server. */
export interface PbxDirectory {
  readonly users: readonly PbxUser[];
  readonly emergencyNumbers: readonly string[];
}

/** In the order in which they can happen. */
export const CALL_EVENT_TYPES = [
  'placed',
  'received',
  'answered',
  'forwarded',
  'voicemail',
  'missed',
  'ended',
] as const;

/** What happened to one user in one call. */
export interface CallEvent {
  readonly id: string;
  readonly type: (typeof CALL_EVENT_TYPES)[number];
  readonly callId: string;
  readonly userId: string;
  readonly at: string;
  /** For `placed` and `received`. */
  readonly from: string;
  /** The dialled number, or for `forwarded` and `missed` the forwarding target, if any. */
  readonly to: string;
}

export interface WakeRequest {
  /** Identifies the waiting call leg. */
  readonly wakeKey: string;
  readonly accountName: string;
  readonly from: string;
}

export interface PbxListeners {
  readonly onConnect: () => void;
  readonly onDisconnect: (error: unknown) => void;
  /** `listCallEvents` has new entries. */
  readonly onCallEvent: () => void;
  readonly onWakeRequest: (request: WakeRequest) => void;
}

export interface ParticipantInvite {
  readonly accountName: string;
  readonly userId: string;
  readonly number: string;
  readonly onOutcome: (outcome: InviteOutcome) => void;
}

/** Reconnects by itself until `close`. Its methods reject while the PBX is unreachable. */
export interface PbxClient {
  /** Replaces the previous directory. Removed accounts lose their calls. */
  writeDirectory(directory: PbxDirectory): Promise<void>;
  /** The PBX keeps each event, and its recording, until `deleteCallEvents`. */
  listCallEvents(): Promise<CallEvent[]>;
  deleteCallEvents(events: readonly CallEvent[]): Promise<void>;
  /** A WAV file of 16-bit mono PCM at 8 kHz. */
  findRecording(callId: string): Promise<Buffer | undefined>;
  /** Resolves once the number is being called. */
  inviteParticipant(invite: ParticipantInvite): Promise<void>;
  /** Resolves to false if the call no longer rings. */
  resumeRinging(accountName: string, wakeKey: string): Promise<boolean>;
  close(): void;
}

export interface Pbx {
  /** Resolves to a sentence for the administrator, or rejects with one that names what is missing. */
  testSettings(workspaceId: string, settings: PbxSettings): Promise<string>;
  connect(workspaceId: string, settings: PbxSettings, listeners: PbxListeners): PbxClient;
}
