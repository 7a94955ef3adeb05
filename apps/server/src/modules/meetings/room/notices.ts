import type { RoomEvent } from '@atrium/domain/meetings/protocol';

import { buildPublishStatement } from '#platform/db/channels';
import type { Connection } from '#platform/db/connection';

export const ROOM_TOPIC = 'meetingRoom';

/** What the processes that share a room tell each other. */
export type RoomNotice = { readonly meetingId: string } & (
  | { readonly type: 'changed' }
  | { readonly type: 'speaking'; readonly participantId: string; readonly isSpeaking: boolean }
  /** Without a `recipientId`, the event goes to every admitted participant. */
  | { readonly type: 'event'; readonly event: RoomEvent; readonly recipientId?: string }
);

export async function publishNotice(connection: Connection, notice: RoomNotice): Promise<void> {
  await connection.query(buildPublishStatement(ROOM_TOPIC, notice));
}
