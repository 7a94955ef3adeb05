import type { Problem } from '@atrium/domain/engine/problem';

/** From 0 to 100, by attachment id. */
export type UploadPercentages = Readonly<Record<string, number>>;

export interface ConnectionStatus {
  readonly connection: 'connecting' | 'online' | 'offline';
  readonly uploadPercentages?: UploadPercentages;
  /** Differs for each socket, so that a tab notices a new leader although it never went offline. */
  readonly connectionId?: string;
  /** Why the session is over. The client does not reconnect after it. */
  readonly endProblem?: Problem;
}

export interface SyncStatus extends ConnectionStatus {
  /** The last storage operation failed, as it does on a full disk. Writes are retried. */
  readonly hasStorageFailed: boolean;
}
