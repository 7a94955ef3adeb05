import { randomUUID } from 'node:crypto';

import { pbxConnection, type PbxSettings } from '@atrium/domain/calls/connection';
import { listUserNumbers } from '@atrium/domain/calls/numbers';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { Platform } from '@atrium/server/platform/platform';
import type { CallEvent, Pbx, PbxClient, PbxListeners, PbxUser } from '@atrium/server/ports/pbx';
import { type WebSocket, WebSocketServer } from 'ws';

import { storeConnection } from '../connections.ts';
import { type Device, Leg } from './leg.ts';
import { RelayCall, type RelayContext } from './relay-call.ts';
import { buildResponse, getUriUser, parseMessage, type SipMessage } from './sip-message.ts';

const TRANSFER_DONE_HEADERS = {
  Event: 'refer',
  'Subscription-State': 'terminated',
  'Content-Type': 'message/sipfrag',
};

function handleRefer({ calls }: RelayContext, leg: Leg, request: SipMessage): void {
  const targetCallId = /Replaces=([^;]+)/.exec(decodeURIComponent(request.getHeader('Refer-To')))?.[1] ?? '';
  const call = [...calls].find((candidate) => candidate.hasLeg(leg));
  const consultation = [...calls].find((candidate) => candidate.hasLeg(leg.device.legs.get(targetCallId)));
  const isTransferred = consultation && call?.transferPeer(leg, consultation);

  leg.device.socket.send(buildResponse(request, isTransferred ? '202 Accepted' : '603 Decline'));
  if (isTransferred) leg.sendRequest('NOTIFY', TRANSFER_DONE_HEADERS, 'SIP/2.0 200 OK');
}

function findHeldNumber({ calls }: RelayContext, device: Device): string | undefined {
  const [heldLeg] = device.legs.values();
  return [...calls].find((call) => call.hasLeg(heldLeg))?.findPeer(heldLeg)?.number;
}

function handleCallMessage(context: RelayContext, device: Device, message: SipMessage): void {
  const { method, statusCode, getHeader } = message;
  const leg = device.legs.get(getHeader('Call-ID'));

  if (leg && method === 'REFER') return handleRefer(context, leg, message);
  if (leg) return void leg.handleMessage(message).catch(console.error);
  if (statusCode !== undefined || method === 'ACK') return;

  const isNewCall = method === 'INVITE' && !getHeader('Replaces') && !getHeader('To').includes(';tag=');
  if (!isNewCall) return device.socket.send(buildResponse(message, '481 Call Does Not Exist'));

  const [from = ''] = context
    .listUsers()
    .filter(({ id }) => id === device.userId)
    .flatMap(listUserNumbers);
  const transferMode = getHeader('X-Atrium-Transfer');
  const heldNumber = transferMode === 'direct' ? findHeldNumber(context, device) : undefined;
  const call = new RelayCall(context, new Leg(device, message), from, transferMode !== '', heldNumber);
  call.dialNumber(getUriUser(getHeader('To')));
}

/** Starts the relay at the settings' WebSocket address, on loopback. It checks account names and no passwords. */
function connect(_workspaceId: string, settings: PbxSettings, listeners: PbxListeners): PbxClient {
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: Number(new URL(settings.webSocketUrl).port),
  });
  const devices = new Map<WebSocket, Device>();
  const events = new Set<CallEvent>();
  let users: readonly PbxUser[] = [];

  const context: RelayContext = {
    ringSeconds: settings.ringSeconds,
    calls: new Set(),
    recordings: new Map(),
    wakeHandlers: new Map(),
    requestWake: listeners.onWakeRequest,
    listUsers: () => users,
    listDevices: (userId) => [...devices.values()].filter((device) => device.userId === userId),
    logEvent(event) {
      events.add({ ...event, id: randomUUID(), at: new Date().toISOString() });
      listeners.onCallEvent();
    },
  };

  function findAccountOwner(accountName: string): PbxUser | undefined {
    return users.find((user) => user.accounts.some(({ name }) => name === accountName));
  }

  function registerDevice(socket: WebSocket, request: SipMessage): void {
    const accountName = getUriUser(request.getHeader('To'));
    const user = findAccountOwner(accountName);

    if (user && !devices.has(socket)) {
      devices.set(socket, { socket, accountName, userId: user.id, legs: new Map() });
    }
    socket.send(
      buildResponse(request, user ? '200 OK' : '403 Forbidden', { Contact: request.getHeader('Contact') }),
    );
  }

  server.on('listening', listeners.onConnect);
  server.on('error', listeners.onDisconnect);
  server.on('connection', (socket) => {
    socket.on('message', (data: Buffer) => {
      const message = parseMessage(data.toString());
      const device = devices.get(socket);

      if (message.method === 'REGISTER') registerDevice(socket, message);
      else if (device) handleCallMessage(context, device, message);
    });
    socket.on('close', () => {
      for (const leg of devices.get(socket)?.legs.values() ?? []) leg.handleEnd();
      devices.delete(socket);
    });
  });

  return {
    async writeDirectory(directory) {
      users = directory.users;
      for (const { socket, accountName } of devices.values()) {
        if (!findAccountOwner(accountName)) socket.close();
      }
    },
    listCallEvents: async () => [...events],
    async deleteCallEvents(loggedEvents) {
      for (const event of loggedEvents) {
        events.delete(event);
        if (event.type === 'voicemail') context.recordings.delete(event.callId);
      }
    },
    findRecording: async (callId) => context.recordings.get(callId),
    inviteParticipant: () =>
      Promise.reject(
        new ProblemError('conflict', 'The development relay has no conferences. They need Asterisk.'),
      ),
    async resumeRinging(_accountName, wakeKey) {
      context.wakeHandlers.get(wakeKey)?.();
      return context.wakeHandlers.has(wakeKey);
    },
    close() {
      for (const socket of server.clients) socket.terminate();
      server.close();
    },
  };
}

export const relayPbx: Pbx = {
  connect,
  testSettings: async () =>
    'Development uses its own relay. It reads only the WebSocket port and the ring time.',
};

export async function configureRelay(platform: Platform, workspaceId: string, port: number): Promise<void> {
  await storeConnection(platform, workspaceId, pbxConnection, {
    webSocketUrl: `ws://127.0.0.1:${port}`,
    ariUrl: 'http://127.0.0.1',
    password: 'unused',
    isVideoEnabled: false,
  });
}
