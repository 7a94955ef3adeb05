import { markCallHeard, setForwardRule } from '@atrium/domain/calls/commands';
import { pbxConnection } from '@atrium/domain/calls/connection';
import { openLine, registerVoipToken } from '@atrium/domain/calls/requests';
import { saveConnection } from '@atrium/domain/connections/requests';
import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { setContactFavourite } from '@atrium/domain/contacts/favourite-commands';
import { companyKind } from '@atrium/domain/contacts/rows';
import { createId } from '@atrium/domain/engine/ids';
import { registerPushToken } from '@atrium/domain/notifications/requests';
import { disableUser, setModuleEnabled } from '@atrium/domain/organisation/commands';
import { setPresence } from '@atrium/domain/presence/commands';
import {
  assignNumbers,
  createScriptedPbx,
  insertCall,
  listCalls,
  MAYA_NUMBER,
  SCRIPTED_PBX_SETTINGS,
} from '@atrium/test/calls';
import { waitForJobs } from '@atrium/test/jobs';
import { openTestServer } from '@atrium/test/open-server';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

const OUTSIDE_NUMBER = '+12025550142';
const START_MS = Date.parse('2026-03-02T10:00:00.000Z');

const pbx = createScriptedPbx();
const sendVoipPush = vi.fn();
const sendMessages = vi.fn(
  async (messages) => new Map(messages.map((message) => [message, { status: 'accepted' }])),
);
const push = { configuration: { isExpoEnabled: true, vapidPublicKey: null }, sendMessages };
const ports = { pbx, push, voipPush: { apns: sendVoipPush } };
const server = await startTestServer({ ports });

let workspace;
let maya;
let pbxState;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  maya = workspace.maya;
  await assignNumbers(workspace);
  await workspace.administrator.sendRequest(saveConnection, {
    name: pbxConnection.name,
    settings: SCRIPTED_PBX_SETTINGS,
  });
  await waitUntil(() => pbx.stateByWorkspace.get(workspace.id)?.directory);
  pbxState = pbx.stateByWorkspace.get(workspace.id);
});

/** Reports the `[type, second]` events of one outside call to Maya. */
async function reportEvents(...events) {
  for (const [type, second] of events) {
    const at = new Date(START_MS + second * 1000).toISOString();
    const to = type === 'received' ? MAYA_NUMBER : '';
    pbxState.events.add({ id: createId(), callId: '1', userId: maya.id, from: OUTSIDE_NUMBER, to, type, at });
  }
  pbxState.listeners.onCallEvent();
  await waitUntil(() => pbxState.events.size === 0);
  await waitForJobs(server);
}

describe('the call log', () => {
  const ANSWERED_CALL = [
    ['received', 0],
    ['answered', 5],
    ['missed', 65],
    ['ended', 65],
  ];

  test('events in any order give one record', async () => {
    await reportEvents(...ANSWERED_CALL.toReversed());

    expect(await listCalls(maya)).toMatchObject([{ direction: 'in', status: 'ended', durationSec: 60 }]);
  });

  test('a repeated event leaves a seen call as it is', async () => {
    await reportEvents(['received', 0], ['missed', 9]);
    await maya.sendCommand(markCallHeard, { id: (await listCalls(maya))[0].id });

    await reportEvents(['received', 0], ['missed', 9]);

    expect(await listCalls(maya)).toMatchObject([{ status: 'missed', heard: true }]);
  });

  test('an answered call counts as contact with the company', async () => {
    const phones = [{ label: 'work', value: '(202) 555-0142' }];
    const id = await maya.createRow(companyCommands.create, { name: 'Northwind', phones });

    await reportEvents(...ANSWERED_CALL);

    expect((await maya.getRow(companyKind, id)).lastContactAt).toBe(new Date(START_MS).toISOString());
  });

  test.each([
    [3, 'voicemail', 'New voicemail'],
    [0.2, 'missed', 'Missed call'],
  ])('a recording of %d s is logged as %s, with one notification', async (seconds, status, text) => {
    await maya.sendRequest(registerPushToken, {
      token: { service: 'expo', address: 'ExponentPushToken[maya]' },
    });
    sendMessages.mockClear();
    pbxState.recordings.set('1', Buffer.alloc(44 + seconds * 16_000));

    await reportEvents(['received', 0], ['voicemail', 30], ['missed', 30]);

    expect(await listCalls(maya)).toMatchObject([{ status, heard: false }]);
    expect(sendMessages.mock.calls).toMatchObject([
      [[{ payload: { alert: { title: '(202) 555-0142', text } } }]],
    ]);
  });

  test('a call can be marked as heard', async () => {
    const id = await insertCall(workspace, maya);

    await verifyCommand(server, { sender: maya, outsider: workspace.jonas }, markCallHeard, { id });

    expect(await listCalls(maya)).toMatchObject([{ heard: true }]);
  });
});

describe('routing', () => {
  const RULE = { enabled: true, mode: 'busy', target: OUTSIDE_NUMBER };
  const findPbxUser = ({ id }) => pbxState.directory.users.find((user) => user.id === id);

  test('a forward rule reaches the PBX', async () => {
    await verifyCommand(server, { sender: maya, outsider: workspace.jonas }, setForwardRule, RULE);

    expect(findPbxUser(maya).forwardRule).toMatchObject(RULE);
  });

  test('forwarding to oneself is refused', async () => {
    await expectRefusal(maya.sendCommand(setForwardRule, { ...RULE, target: MAYA_NUMBER }), 'invalid_input');
  });

  test('forwarding to an outside number needs the write level', async () => {
    const person = await workspace.addPersonWithRights('Sam Whitlock', { calls: 'read' });

    await expectRefusal(person.sendCommand(setForwardRule, RULE), 'no_access');
  });

  test('on do-not-disturb, only the numbers of favourite contacts may ring', async () => {
    const id = await maya.createRow(contactCommands.create, { name: 'Dana Reyes', phone: '(202) 555-0142' });
    await maya.createRow(contactCommands.create, { name: 'Owen Park', phone: '(202) 555-0143' });
    await maya.sendCommand(setContactFavourite, { id, isFavourite: true });

    await maya.sendCommand(setPresence, { presence: 'doNotDisturb' });
    await waitForJobs(server);

    expect(findPbxUser(maya).allowedCallers).toEqual([OUTSIDE_NUMBER]);
  });

  test('a disabled person leaves the PBX', async () => {
    await workspace.administrator.sendCommand(disableUser, { id: maya.id });
    await waitForJobs(server);

    expect(findPbxUser(maya)).toBeUndefined();
  });

  test('switching the module off empties the PBX', async () => {
    await workspace.administrator.sendCommand(setModuleEnabled, { module: 'calls', isEnabled: false });
    await waitForJobs(server);

    expect(pbxState.directory.users).toEqual([]);
  });

  test('a device gets an account that the PBX already knows, and no default STUN server', async () => {
    const { account } = await maya.sendRequest(openLine, {});

    expect(account).toMatchObject({ password: findPbxUser(maya).accounts[0].password, iceServers: [] });
  });

  test('a person without a number has no line', async () => {
    expect(await workspace.administrator.sendRequest(openLine, {})).toEqual({ account: null });
  });
});

describe('with two processes', () => {
  let secondServer, secondState;

  beforeEach(async () => {
    const secondPbx = createScriptedPbx();
    secondServer = await openTestServer({
      databaseUrl: server.databaseUrl,
      ports: { ...ports, pbx: secondPbx },
    });
    onTestFinished(secondServer.close);
    secondState = secondPbx.stateByWorkspace.get(workspace.id);
    secondState.events = pbxState.events;
  });

  test('an event that reaches both is logged once', async () => {
    const at = new Date(START_MS).toISOString();
    pbxState.events.add({
      id: createId(),
      callId: '1',
      userId: maya.id,
      from: OUTSIDE_NUMBER,
      to: MAYA_NUMBER,
      type: 'received',
      at,
    });

    for (const { listeners } of [pbxState, secondState]) listeners.onCallEvent();
    await secondServer.close();

    expect(await listCalls(maya)).toMatchObject([{ from: OUTSIDE_NUMBER }]);
  });

  test('a wake request that reaches both sends one push', async () => {
    await maya.sendRequest(registerVoipToken, { service: 'apns', address: 'a1b2' });
    const [account] = pbxState.directory.users.flatMap((user) => user.accounts);
    const wakeRequest = { wakeKey: '7', accountName: account.name, from: '202' };
    sendVoipPush.mockReset().mockResolvedValue({ status: 'accepted' });
    pbxState.listeners.onWakeRequest(wakeRequest);
    await expect.poll(() => sendVoipPush).toHaveBeenCalled();

    secondState.listeners.onWakeRequest(wakeRequest);
    // Stopping waits for the request's handler.
    await secondServer.close();

    expect(sendVoipPush).toHaveBeenCalledOnce();
  });
});

describe('waking a phone', () => {
  let wakeRequest;

  beforeEach(async () => {
    await maya.sendRequest(registerVoipToken, { service: 'apns', address: 'a1b2' });
    const [account] = pbxState.directory.users.flatMap((user) => user.accounts);
    wakeRequest = { wakeKey: '7', accountName: account.name, from: '202' };
    sendVoipPush.mockReset();
  });

  test('the push names the caller', async () => {
    sendVoipPush.mockResolvedValue({ status: 'accepted' });

    pbxState.listeners.onWakeRequest(wakeRequest);

    await expect
      .poll(() => sendVoipPush.mock.calls)
      .toMatchObject([['a1b2', { serverCallId: '7', caller: { displayName: 'Jonas Lind' } }]]);
  });

  test('a dead token is dropped, and the call rings without waiting', async () => {
    sendVoipPush.mockResolvedValue({ status: 'unregistered' });

    for (const wakeKey of ['7', '8']) {
      pbxState.listeners.onWakeRequest({ ...wakeRequest, wakeKey });
      await waitUntil(() => pbxState.resumedKeys.includes(wakeKey));
    }

    expect(sendVoipPush).toHaveBeenCalledOnce();
  });
});
