import type { TabGroup, TabMessage } from '@atrium/sync/tabs';
import { BroadcastChannel, createLeaderElection } from 'broadcast-channel';

/** The library elects by Web Lock, and by messages on plain-HTTP origins, where browsers withhold locks. */
export function openBrowserTabGroup(name: string): TabGroup {
  const channel = new BroadcastChannel<TabMessage>(name, { type: 'native' });
  const election = createLeaderElection(channel);

  return {
    waitForLeadership: () => election.awaitLeadership(),
    onMessage: (handleMessage) => channel.addEventListener('message', handleMessage),
    postMessage(message) {
      if (!channel.isClosed) void channel.postMessage(message);
    },
    close: () => void channel.close(),
  };
}
