import { randomUUID } from 'node:crypto';

import { getOrCreate } from '@atrium/domain/engine/collections';
import type { JoinRequest } from '@atrium/domain/meetings/protocol';
import { addParticipant, createRoom } from '@atrium/domain/meetings/room';

import type { Platform } from '#platform/platform';

import { loadMediaSettings } from '../media-settings.ts';
import type { Principal } from './access.ts';
import { renewLease } from './leases.ts';
import { LocalRoom } from './local-room.ts';
import { ROOM_TOPIC, type RoomNotice } from './notices.ts';
import { RoomConnection, type RoomTransport } from './room-connection.ts';
import { type RoomContext, updateRoom } from './store.ts';

/** The rooms in which this process has participants. */
export class RoomRegistry {
  private readonly processId = randomUUID();
  private readonly localRooms = new Map<string, LocalRoom>();

  constructor(private readonly platform: Platform) {
    platform.channels.subscribe(ROOM_TOPIC, (message) => {
      const notice = message as RoomNotice;
      this.localRooms.get(notice.meetingId)?.handleNotice(notice);
    });
  }

  /** Closes `transport` and returns `undefined` if the room ended, or removed them, while they were disconnected. */
  async addConnection(
    principal: Principal,
    request: JoinRequest,
    transport: RoomTransport,
  ): Promise<RoomConnection | undefined> {
    const { platform, processId } = this;
    const { workspaceId, meetingId, participantId, name, identity, isInvited } = principal;
    const context = { platform, workspaceId, meetingId };
    const settings = await loadMediaSettings(platform, workspaceId);
    const connectionId = randomUUID();

    const room = await updateRoom(context, (current) => {
      const canResume = current?.id === request.roomId && !current.removedIds.includes(participantId);
      if (request.roomId !== null && !canResume) return current;

      const leasedRoom = renewLease(
        current ?? createRoom(randomUUID()),
        processId,
        platform.ports.getCurrentTime(),
      );
      const fields = {
        ...request.status,
        id: participantId,
        connectionId,
        processId,
        name,
        isGuest: !identity,
      };
      return addParticipant(leasedRoom, fields, isInvited);
    });

    const participant = room?.participants.find((candidate) => candidate.connectionId === connectionId);
    if (!room || !participant) {
      transport.close(room?.id === request.roomId ? 'removed' : 'ended');
      return undefined;
    }
    if (!participant.isAdmitted) transport.sendEvent({ type: 'waiting', roomId: room.id });

    const connection = new RoomConnection(context, principal, transport, {
      connectionId,
      roomId: room.id,
      settings,
    });
    const localRoom = getOrCreate(this.localRooms, meetingId, () => this.createLocalRoom(context));
    localRoom.connections.add(connection);
    localRoom.requestRefresh();
    return connection;
  }

  removeConnection(connection: RoomConnection): Promise<void> {
    this.localRooms.get(connection.principal.meetingId)?.connections.delete(connection);
    return connection.release();
  }

  async close(): Promise<void> {
    const localRooms = [...this.localRooms.values()];
    this.localRooms.clear();
    await Promise.all(localRooms.map((localRoom) => localRoom.close()));
  }

  private createLocalRoom(context: RoomContext): LocalRoom {
    const localRoom = new LocalRoom(context, this.processId, () => {
      if (this.localRooms.get(context.meetingId) === localRoom) this.localRooms.delete(context.meetingId);
      void localRoom.close();
    });
    return localRoom;
  }
}
