import type { SignalMessage } from '@atrium/domain/engine/protocol';

import type { LeaderTask } from './leader/leader.ts';
import type { ConnectionStatus } from './status.ts';
import type { Update } from './store/state.ts';

export type TabMessage =
  /** From the leader, once they are stored. */
  | { readonly type: 'leaderUpdates'; readonly updates: readonly Update[] }
  /** From a follower that stored an outbox entry or a local value, or that just opened. */
  | { readonly type: 'stateChanged' }
  | { readonly type: 'status'; readonly status: ConnectionStatus }
  | { readonly type: 'task'; readonly task: LeaderTask }
  | SignalMessage;

/** The tabs of one account, which share its storage. */
export interface TabGroup {
  /** Resolves when this tab becomes the leader. It leads until `close`. */
  waitForLeadership(): Promise<void>;
  /** Reaches every other tab, in order. */
  postMessage(message: TabMessage): void;
  onMessage(handleMessage: (message: TabMessage) => void): void;
  close(): void;
}

/** The group of an app that runs only once per device. */
export const singleTabGroup: TabGroup = {
  waitForLeadership: () => Promise.resolve(),
  postMessage: () => {},
  onMessage: () => {},
  close: () => {},
};
