import { communicationLogged } from '@atrium/domain/contacts/events';
import { idField } from '@atrium/domain/engine/fields';
import { raiseEvent, updateRow, type Write } from '@atrium/domain/engine/writes';
import { mediaServerConnection } from '@atrium/domain/meetings/connection';
import { expireLeases, listAdmitted, type Room } from '@atrium/domain/meetings/room';
import { type Meeting, meetingKind, MEETINGS } from '@atrium/domain/meetings/rows';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { readConnection } from '#platform/connections/store';
import { type Connection, queryBuilder } from '#platform/db/connection';
import { defineJob, type Job } from '#platform/jobs/job';
import type { WorkspaceContext } from '#platform/platform';
import type { Transaction } from '#platform/rows/transaction';

import { publishNotice } from './notices.ts';

declare module '#platform/db/tables' {
  interface Tables {
    meetingRooms: WorkspaceColumn & { meetingId: string; state: Room };
  }
}

/** How long a room that everyone dropped out of waits for them to reconnect. */
const ABANDONED_ROOM_TIMEOUT_MS = 90_000;

export interface RoomContext extends WorkspaceContext {
  readonly meetingId: string;
}

/** Returning `undefined` closes the room. */
type RoomUpdate = (room: Room | undefined, meeting: Meeting) => Room | undefined;

export async function selectRoom(connection: Connection, meetingId: string): Promise<Room | undefined> {
  const [row] = await connection.query(
    queryBuilder.selectFrom('meetingRooms').select('state').where('meetingId', '=', meetingId),
  );
  return row?.state;
}

const closeMediaRoomJob = defineJob({
  name: 'meetings.closeMediaRoom',
  service: 'mediaServer',
  payload: z.object({ roomId: idField }),
  maxAttempts: 8,
  async run({ platform, workspaceId }, { roomId }) {
    const settings = await readConnection(platform, workspaceId, mediaServerConnection);
    if (settings) await platform.ports.mediaServer.closeRoom({ settings, roomId });
  },
});

/** Each update of a room, lease renewals included, postpones this job. It runs once no process serves the room. */
const closeAbandonedRoomJob: Job<{ meetingId: string }> = defineJob({
  name: 'meetings.closeAbandonedRoom',
  payload: z.object({ meetingId: idField }),
  async run(context, { meetingId }) {
    await updateRoom({ ...context, meetingId }, (room) => (room?.participants.length ? room : undefined));
  },
});

export const roomJobs = [closeMediaRoomJob, closeAbandonedRoomJob];

async function saveRoom(transaction: Transaction, meetingId: string, state: Room): Promise<void> {
  const runAt = new Date(Date.parse(transaction.now) + ABANDONED_ROOM_TIMEOUT_MS);
  transaction.enqueueJob(closeAbandonedRoomJob, { meetingId }, { key: meetingId, runAt });

  await transaction.query(
    queryBuilder
      .insertInto('meetingRooms')
      .values({ meetingId, state })
      .onConflict((conflict) => conflict.column('meetingId').doUpdateSet({ state })),
  );
}

async function deleteRoom(transaction: Transaction, meetingId: string, room: Room): Promise<void> {
  transaction.enqueueJob(closeMediaRoomJob, { roomId: room.id });
  await transaction.query(queryBuilder.deleteFrom('meetingRooms').where('meetingId', '=', meetingId));
}

/** Copies to the meeting's row what the people outside its room see. */
function planMeetingUpdate(
  context: RoomContext,
  meeting: Meeting,
  room: Room | undefined,
  now: string,
): Write[] {
  const { platform, workspaceId } = context;
  const isInProgress = room !== undefined && listAdmitted(room).length > 0;
  const liveAudienceUrl = room?.live
    ? `${platform.settings.publicUrl}/live/${workspaceId}/${room.live.token}`
    : null;
  if (isInProgress === meeting.isInProgress && liveAudienceUrl === meeting.liveAudienceUrl) return [];

  const endedAt = isInProgress ? null : now;
  return [
    updateRow(meetingKind, meeting.id, {
      isInProgress,
      endedAt,
      liveAudienceUrl,
      live: liveAudienceUrl !== null,
    }),
  ];
}

function planContactEvents({ guestEmails, hostId }: Meeting, at: string): Write[] {
  return guestEmails.map((address) =>
    raiseEvent(communicationLogged, { address, channel: 'meeting', userId: hostId, at }),
  );
}

/** The one way to change a room. The module's lock orders the updates of all processes. */
export function updateRoom(context: RoomContext, update: RoomUpdate): Promise<Room | undefined> {
  const { platform, workspaceId, meetingId } = context;

  return platform.runTransaction({ workspaceId, module: MEETINGS }, async (transaction) => {
    const { now } = transaction;
    const [storedRoom, meeting] = await Promise.all([
      selectRoom(transaction, meetingId),
      transaction.read((rows) => rows.find(meetingKind, meetingId)),
    ]);

    let room = meeting && update(storedRoom && expireLeases(storedRoom, Date.parse(now)), meeting);
    if (room?.startedAt === null && listAdmitted(room).length > 0) room = { ...room, startedAt: now };
    if (isEqual(room, storedRoom)) return room;

    if (room) await saveRoom(transaction, meetingId, room);
    else if (storedRoom) await deleteRoom(transaction, meetingId, storedRoom);

    if (meeting) {
      const isFirstGuest = room?.hasAdmittedGuest && !storedRoom?.hasAdmittedGuest;
      await transaction.write([
        ...planMeetingUpdate(context, meeting, room, now),
        ...(isFirstGuest ? planContactEvents(meeting, now) : []),
      ]);
    }
    await publishNotice(transaction, { meetingId, type: 'changed' });
    return room;
  });
}
