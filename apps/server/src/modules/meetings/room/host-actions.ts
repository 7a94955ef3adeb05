import { randomBytes } from 'node:crypto';

import { ProblemError } from '@atrium/domain/engine/problem';
import type { HostAction } from '@atrium/domain/meetings/protocol';
import {
  admitParticipant,
  type Participant,
  removeParticipant,
  type Room,
  updateConnection,
} from '@atrium/domain/meetings/room';

import { publishNotice } from './notices.ts';
import { type RoomContext, updateRoom } from './store.ts';

const LIVE_TOKEN_BYTES = 18;

function applyHostAction(room: Room, host: Participant, action: HostAction): Room | undefined {
  const targetId = 'participantId' in action ? action.participantId : undefined;
  const target = room.participants.find(({ id }) => id === targetId && id !== host.id);

  switch (action.type) {
    case 'admit':
      return target ? admitParticipant(room, target) : room;
    case 'remove':
      return target ? removeParticipant(room, target) : room;
    case 'mute':
      return target ? updateConnection(room, target.connectionId, { isMuted: true }) : room;
    case 'startLive': {
      const token = randomBytes(LIVE_TOKEN_BYTES).toString('base64url');
      return { ...room, live: room.live ?? { token, processId: host.processId } };
    }
    case 'stopLive':
      return { ...room, live: null };
    case 'end':
      return undefined;
  }
}

export async function runHostAction(
  context: RoomContext,
  connectionId: string,
  action: HostAction,
): Promise<void> {
  await updateRoom(context, (room, { hostId }) => {
    const actor = room?.participants.find((participant) => participant.connectionId === connectionId);
    if (!room || actor?.id !== hostId) throw new ProblemError('no_access', 'Only the host can do this.');
    return applyHostAction(room, actor, action);
  });

  if (action.type === 'mute') {
    await publishNotice(context.platform.database, {
      meetingId: context.meetingId,
      type: 'event',
      event: { type: 'muted' },
      recipientId: action.participantId,
    });
  }
}
