import { listUserNumbers } from '@atrium/domain/calls/numbers';
import { openLine, type SipAccount } from '@atrium/domain/calls/requests';
import { CALLS } from '@atrium/domain/calls/rows';
import { callDeclinedSignal, inviteSettledSignal, pbxChangedSignal } from '@atrium/domain/calls/signals';
import { hasLevel } from '@atrium/domain/engine/access';
import { userKind } from '@atrium/domain/organisation/rows';
import type { SyncClient } from '@atrium/sync/client';

import type { Ports } from '#ports/ports.ts';

import { type CallServices, receiveCall } from './call-actions.ts';
import { reportInvite } from './conference.ts';
import { type LineStatus, useLineStore } from './line-store.ts';
import { findNativeCall } from './native-call.ts';
import { startNativeCalls } from './start-native-calls.ts';

const RETRY_DELAY_MS = 15_000;

function closeLine(status: LineStatus): void {
  useLineStore.getState().line?.close();
  useLineStore.setState({ status }, true);
}

async function applyAccount(services: CallServices, account: SipAccount | null): Promise<void> {
  if (!account) return closeLine('notConfigured');

  const { line: currentLine } = useLineStore.getState();
  currentLine?.setAccount(account);
  const line =
    currentLine ??
    (await services.ports.phone.openLine(account, {
      onStatusChange: (status) => useLineStore.setState({ status }),
      onIncomingCall: (call) => receiveCall(services, call),
    }));
  useLineStore.setState({ line, isVideoEnabled: account.isVideoEnabled });
}

function stopRinging(): void {
  const { call } = useLineStore.getState();
  if (call?.store.getState().phase !== 'incoming') return;

  findNativeCall(call)?.end('declinedElsewhere');
  call.hangUp();
}

/** Keeps the device registered. An open line does not depend on the server, so a call survives its restart. */
export function startLine(client: SyncClient, ports: Ports): () => void {
  const userQuery = client.createQuery(userKind, { where: { id: client.replica.viewer.userId } });
  let hasNumber: boolean | undefined;
  let isStopped = false;
  let lastRefresh = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function refreshLine(): Promise<void> {
    if (isStopped || hasNumber === undefined) return;
    if (!hasNumber) return closeLine('unassigned');

    const { account } = await client.api.sendRequest(openLine, {});
    if (isStopped) return;

    await applyAccount({ client, ports }, account);
    if (isStopped) closeLine('connecting');
  }

  function scheduleRefresh(): void {
    lastRefresh = lastRefresh.then(refreshLine).catch(() => {
      if (isStopped) return;

      if (!useLineStore.getState().line) useLineStore.setState({ status: 'unreachable' });
      clearTimeout(retryTimer);
      retryTimer = setTimeout(scheduleRefresh, RETRY_DELAY_MS);
    });
  }

  function checkNumber(): void {
    const [user] = userQuery.getResult().rows;
    const previous = hasNumber;
    if (user) hasNumber = hasLevel(client.replica.viewer, CALLS, 'read') && listUserNumbers(user).length > 0;
    if (hasNumber !== previous) scheduleRefresh();
  }

  ports.guardExit?.(() => useLineStore.getState().call !== undefined);

  const stops = [
    ...startNativeCalls({ client, ports }),
    userQuery.subscribe(checkNumber),
    client.subscribe(checkNumber),
    client.onConnectionChange((isOnline) => isOnline && scheduleRefresh()),
    client.onSignal(pbxChangedSignal, scheduleRefresh),
    client.onSignal(callDeclinedSignal, stopRinging),
    client.onSignal(inviteSettledSignal, ({ number, outcome }) => reportInvite(client, number, outcome)),
  ];

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const stop of stops) stop();
    closeLine('connecting');
  };
}
