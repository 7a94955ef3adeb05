import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { PbxSettings } from '@atrium/domain/calls/connection';
import { ProblemError } from '@atrium/domain/engine/problem';

import type { ParticipantInvite, Pbx, PbxClient, PbxListeners } from '#ports/pbx';

import { AmiConnection, type AmiMessage } from './ami.ts';
import { requestAri } from './ari.ts';
import { claimPbx } from './astdb.ts';
import { deleteCallEvents, getRecordingPath, listCallEvents } from './call-events.ts';
import { getInviteOutcome, originateInvite } from './conference.ts';
import { writeDirectory } from './directory.ts';
import { testSettings } from './test-settings.ts';

const RECONNECT_DELAY_MS = 2000;
const PING_INTERVAL_MS = 15_000;

function connect(workspaceId: string, settings: PbxSettings, listeners: PbxListeners): PbxClient {
  const pendingInvites = new Map<string, ParticipantInvite>();
  let connection: AmiConnection;
  let isLoggedIn = false;
  let isClosed = false;

  function handleEvent(event: AmiMessage): void {
    const { ActionID = '', Uniqueid = '', Account = '', From = '' } = event;

    if (event.UserEvent === 'AtriumCall') listeners.onCallEvent();
    if (event.UserEvent === 'AtriumWake') {
      listeners.onWakeRequest({ wakeKey: Uniqueid, accountName: Account, from: From });
    }
    if (event.Event === 'OriginateResponse') {
      pendingInvites.get(ActionID)?.onOutcome(getInviteOutcome(event));
      pendingInvites.delete(ActionID);
    }
  }

  /** Rejects when the connection ends. */
  async function runConnection(): Promise<never> {
    connection = new AmiConnection(settings, handleEvent);
    await connection.logIn();
    await claimPbx(connection, workspaceId);
    isLoggedIn = true;
    listeners.onConnect();

    for (;;) {
      await setTimeout(PING_INTERVAL_MS, undefined, { signal: connection.closeSignal });
      await connection.sendAction('Ping');
    }
  }

  async function maintainConnection(): Promise<void> {
    for (let isFirstAttempt = true; !isClosed; isFirstAttempt = false) {
      const error = await runConnection().catch((cause: unknown) => cause);
      if (!isClosed && (isLoggedIn || isFirstAttempt)) listeners.onDisconnect(error);

      isLoggedIn = false;
      connection.close();
      pendingInvites.clear();
      await setTimeout(RECONNECT_DELAY_MS, undefined, { ref: false });
    }
  }

  function getAmi(): AmiConnection {
    if (!isLoggedIn) throw new ProblemError('unavailable', "Can't reach the phone system.");
    return connection;
  }

  void maintainConnection();

  return {
    writeDirectory: async (directory) => writeDirectory(getAmi(), settings, directory),
    listCallEvents: async () => listCallEvents(getAmi()),
    deleteCallEvents: async (events) => deleteCallEvents(getAmi(), settings, events),
    findRecording: (callId) => requestAri(settings, 'GET', `${getRecordingPath(callId)}/file`),

    async inviteParticipant(invite) {
      const inviteId = randomUUID();
      pendingInvites.set(inviteId, invite);
      try {
        await originateInvite(getAmi(), inviteId, invite);
      } catch (error) {
        pendingInvites.delete(inviteId);
        throw error;
      }
    },

    async resumeRinging(accountName, wakeKey) {
      const channels = await getAmi().sendAction('CoreShowChannels');
      const channelName = channels.find((channel) => channel.Uniqueid === wakeKey)?.Channel;
      if (!channelName?.startsWith(`Local/${accountName}@`)) return false;

      await getAmi().sendAction('Setvar', { Channel: wakeKey, Variable: 'ATRIUM_AWAKE', Value: '1' });
      return true;
    },

    close() {
      isClosed = true;
      connection.close();
    },
  };
}

export const asteriskPbx: Pbx = { connect, testSettings };
