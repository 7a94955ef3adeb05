import { reportAwake } from '@atrium/domain/calls/requests';
import type { SyncClient } from '@atrium/sync/client';

import type { PhoneCall } from '#ports/phone.ts';

import { useLineStore } from './line-store.ts';

/** The PBX waits 15 s for a pushed phone to register. */
const WAKE_TIMEOUT_MS = 20_000;
const RINGING_CHECK_INTERVAL_MS = 1500;

/** Resolves when `isDone` holds after a change of the line, or after `timeoutMs`. */
function waitForLine(isDone: () => boolean, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    function finishWaiting(): void {
      unsubscribe();
      clearTimeout(timer);
      resolve();
    }

    const unsubscribe = useLineStore.subscribe(() => isDone() && finishWaiting());
    const timer = setTimeout(finishWaiting, timeoutMs);
    if (isDone()) finishWaiting();
  });
}

export function waitForRegistration(): Promise<void> {
  return waitForLine(() => useLineStore.getState().status === 'registered', WAKE_TIMEOUT_MS);
}

/** Resolves to whether the call may still ring. Without the server, the PBX rings the phone after its wait. */
export async function requestInvite(client: SyncClient, wakeKey: string): Promise<boolean> {
  const result = await client.api.sendRequest(reportAwake, { wakeKey }).catch(() => undefined);
  return result?.isRinging ?? true;
}

/** Returns the call that a push announced, or `undefined` if it is over or does not arrive. */
export async function wakeLine(client: SyncClient, wakeKey: string): Promise<PhoneCall | undefined> {
  const deadlineMs = Date.now() + WAKE_TIMEOUT_MS;
  const hasInvite = (): boolean => useLineStore.getState().call?.wakeKey === wakeKey;

  // The sockets of a suspended app are disconnected, although their state is still open.
  if (!useLineStore.getState().call) {
    client.reconnect();
    useLineStore.getState().line?.reconnect();
  }

  await waitForRegistration();
  while (!hasInvite() && Date.now() < deadlineMs && (await requestInvite(client, wakeKey))) {
    await waitForLine(hasInvite, RINGING_CHECK_INTERVAL_MS);
  }
  return hasInvite() ? useLineStore.getState().call : undefined;
}
