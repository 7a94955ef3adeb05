import { pbxConnection } from '@atrium/domain/calls/connection';
import { openLine } from '@atrium/domain/calls/requests';
import { saveConnection } from '@atrium/domain/connections/requests';
import { updateUser } from '@atrium/domain/organisation/commands';
import { fetchJson } from '@atrium/sync/api/http';
import { waitFor } from '@testing-library/react-native';
import getPort from 'get-port';

import { phoneMedia } from '../../../apps/client/adapters/phone-media.ts';
import { SipLine } from '../../../apps/client/adapters/sip/sip-line.ts';
import { createWorkspace, onTestFinished } from './app.tsx';
import { phoneSystem } from './callkit.ts';

const SIP_TIMER_H_MS = 32_000;
const startTimer = globalThis.setTimeout;

// JsSIP never cancels Timer H of a declined call, not even after the ACK, so it would keep the worker alive.
globalThis.setTimeout = (callback, delayMs, ...parameters) => {
  const timer = startTimer(callback, delayMs, ...parameters);
  return delayMs === SIP_TIMER_H_MS ? timer.unref() : timer;
};

/** A workspace on the development relay, in which Maya is 201 and Jonas is 202. */
export async function createWorkspaceWithPbx() {
  const workspace = await createWorkspace();
  const { api } = workspace.administrator;
  const webSocketUrl = `ws://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const settings = { webSocketUrl, ariUrl: 'http://127.0.0.1', password: 'unused', ringSeconds: 120 };

  await api.sendCommand(updateUser, { id: workspace.maya.id, phoneExtension: '201' });
  await api.sendCommand(updateUser, { id: workspace.jonas.id, phoneExtension: '202' });
  await api.sendRequest(saveConnection, { name: pbxConnection.name, settings });
  return workspace;
}

/** A SIP phone of `person` beside the app under test. */
export async function openOtherPhone({ api }) {
  const { account } = await api.sendRequest(openLine, {});
  const listeners = { onStatusChange: jest.fn(), onIncomingCall: jest.fn() };
  const line = new SipLine(account, phoneMedia, listeners);
  onTestFinished(() => line.close());
  await waitFor(() => expect(listeners.onStatusChange).toHaveBeenLastCalledWith('registered'));

  return {
    placeCall: async (number) => line.placeCall(number, await phoneMedia.captureTrack('microphone')),
    async answerCall() {
      await waitFor(() => expect(listeners.onIncomingCall).toHaveBeenCalled());
      const [call] = listeners.onIncomingCall.mock.lastCall;
      call.answer(await phoneMedia.captureTrack('microphone'));
      return call;
    },
  };
}

function fetchVoipState(token) {
  return fetchJson(`${process.env.EXPO_PUBLIC_SERVER_URL}/api/test/voip-tokens/${token}`, {});
}

/** Gives the phone a VoIP token, and returns it once the PBX knows that the phone is woken by push. */
export async function enableVoipPush({ workspaceId }) {
  const token = phoneSystem.issueVoipToken();
  const url = `${process.env.EXPO_PUBLIC_SERVER_URL}/api/test/pbx-accounts/${workspaceId}`;
  await waitFor(async () =>
    expect(await fetchJson(url, {})).toContainEqual(expect.objectContaining({ isWokenByPush: true })),
  );
  return token;
}

/** Waits for the server's push to `token`, and hands it to the system. */
export async function deliverVoipPush(token) {
  await waitFor(async () => expect(await fetchVoipState(token)).toHaveProperty('push'));
  phoneSystem.receivePush((await fetchVoipState(token)).push);
}

export function expectSystemCalls(expectedCalls) {
  return waitFor(() => expect(phoneSystem.calls).toMatchObject(expectedCalls));
}

export function expectPhase(call, expectedPhase) {
  return waitFor(() => expect(call.store.getState().phase).toBe(expectedPhase));
}
