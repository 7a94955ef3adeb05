import { callKind } from '@atrium/domain/calls/rows';
import { createId } from '@atrium/domain/engine/ids';
import { insertRow } from '@atrium/domain/engine/writes';
import { updateUser, updateWorkspace } from '@atrium/domain/organisation/commands';

export const MAYA_NUMBER = '+12025550100';

export const SCRIPTED_PBX_SETTINGS = {
  webSocketUrl: 'wss://pbx.example/ws',
  ariUrl: 'http://pbx.example',
  password: 'secret',
};

/** Maya is 201 and has a business number, Jonas is 202 and Priya is 203. */
export async function assignNumbers({ administrator, maya, jonas, priya }) {
  await administrator.sendCommand(updateWorkspace, { country: 'US' });
  await administrator.sendCommand(updateUser, {
    id: maya.id,
    phoneExtension: '201',
    businessNumber: MAYA_NUMBER,
  });
  await administrator.sendCommand(updateUser, { id: jonas.id, phoneExtension: '202' });
  await administrator.sendCommand(updateUser, { id: priya.id, phoneExtension: '203' });
}

/** Newest first. */
export function listCalls(person) {
  return person.listRows(callKind, { userId: person.id });
}

/** A PBX without calls, whose events a test supplies. `stateByWorkspace` holds what each workspace's server wrote. */
export function createScriptedPbx() {
  const stateByWorkspace = new Map();

  return {
    stateByWorkspace,
    connect(workspaceId, _settings, listeners) {
      const state = { listeners, events: new Set(), recordings: new Map(), resumedKeys: [] };
      stateByWorkspace.set(workspaceId, state);
      queueMicrotask(listeners.onConnect);

      return {
        writeDirectory: async (directory) => void (state.directory = directory),
        listCallEvents: async () => [...state.events],
        deleteCallEvents: async (events) => events.forEach((event) => state.events.delete(event)),
        findRecording: async (callId) => state.recordings.get(callId),
        resumeRinging: async (_accountName, wakeKey) => state.resumedKeys.push(wakeKey) > 0,
        inviteParticipant: async ({ onOutcome }) => onOutcome('joined'),
        close() {},
      };
    },
  };
}

/** Stores a missed call, and returns its id. */
export async function insertCall(workspace, person, fields) {
  const call = {
    id: createId(),
    userId: person.id,
    direction: 'in',
    from: '202',
    to: '201',
    status: 'missed',
    startedAt: new Date().toISOString(),
    answeredAt: null,
    durationSec: 0,
    forwardedTo: null,
    voicemail: null,
    heard: false,
    ...fields,
  };
  await workspace.runTransaction(callKind.module, (transaction) =>
    transaction.write([insertRow(callKind, call)]),
  );
  return call.id;
}
