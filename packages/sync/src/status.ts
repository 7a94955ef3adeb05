import type { Problem } from '@atrium/domain/engine/problem';

export interface ConnectionStatus {
  readonly connection: 'connecting' | 'online' | 'offline';
  /** Why the session is over. The client does not reconnect after it. */
  readonly endProblem?: Problem;
}

export interface SyncStatus extends ConnectionStatus {
  /** The last storage operation failed, as it does on a full disk. Writes are retried. */
  readonly hasStorageFailed: boolean;
}
