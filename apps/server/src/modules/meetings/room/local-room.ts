import type { RoomEvent, Speakers } from '@atrium/domain/meetings/protocol';
import { listAdmitted, type Room, updateSpeakers } from '@atrium/domain/meetings/room';
import type { Meeting } from '@atrium/domain/meetings/rows';

import { loadCallers } from '#platform/auth/callers';
import { ThrottledTask } from '#platform/throttled-task';

import { LiveStream } from '../live/live-stream.ts';
import { isStillAuthorized, selectMeeting } from './access.ts';
import { isRenewalDue, renewLease } from './leases.ts';
import type { RoomNotice } from './notices.ts';
import type { RoomConnection } from './room-connection.ts';
import { type RoomContext, selectRoom, updateRoom } from './store.ts';
import { getBroadcastSources } from './subscriptions.ts';

/** The longest that a lost notice, or a participant's revoked access, goes unnoticed. */
const REFRESH_INTERVAL_MS = 1000;

/** This process's share of a room: its sockets, and the live stream if it was started here. */
export class LocalRoom {
  readonly connections = new Set<RoomConnection>();
  private readonly refreshTask = new ThrottledTask(() =>
    this.refreshRoom().catch((error: unknown) => this.logFailure(error)),
  );
  private readonly refreshTimer = setInterval(() => this.requestRefresh(), REFRESH_INTERVAL_MS);
  private speakers: Speakers = { speakingIds: [], activeSpeakerId: null };
  private liveStream: LiveStream | undefined;

  constructor(
    private readonly context: RoomContext,
    private readonly processId: string,
    private readonly onIdle: () => void,
  ) {}

  handleNotice(notice: RoomNotice): void {
    switch (notice.type) {
      case 'changed':
        return this.requestRefresh();
      case 'event':
        return this.sendEvent(notice.event, notice.recipientId);
      case 'speaking':
        this.speakers = updateSpeakers(this.speakers, notice.participantId, notice.isSpeaking);
        return this.sendEvent({ type: 'speakers', speakers: this.speakers });
    }
  }

  requestRefresh(): void {
    void this.refreshTask.requestRun();
  }

  async close(): Promise<void> {
    clearInterval(this.refreshTimer);
    await this.refreshTask.close();
    await this.liveStream?.stop();
  }

  private logFailure(error: unknown): void {
    const { platform, meetingId } = this.context;
    platform.logger.error({ err: error, meetingId }, 'Cannot refresh the meeting room');
  }

  private sendEvent(event: RoomEvent, recipientId?: string): void {
    for (const { isAdmitted, principal, transport } of this.connections) {
      const isRecipient = recipientId === undefined || recipientId === principal.participantId;
      if (isAdmitted && isRecipient) transport.sendEvent(event);
    }
  }

  private async refreshRoom(): Promise<void> {
    const { platform, workspaceId, meetingId } = this.context;
    // A connection that is added during the read may be missing from its snapshot.
    const connections = [...this.connections];
    if (connections.length === 0 && !this.liveStream) return this.onIdle();

    const identities = connections.flatMap(({ principal }) => principal.identity ?? []);
    const [room, meeting, getCaller] = await platform.database.readSnapshot(workspaceId, (snapshot) =>
      Promise.all([
        selectRoom(snapshot, meetingId),
        selectMeeting(snapshot, 'id', meetingId),
        loadCallers(platform, snapshot, identities),
      ]),
    );

    for (const connection of connections) {
      if (!room || !meeting) connection.transport.close('ended');
      else if (!isStillAuthorized(connection.principal, meeting, getCaller)) {
        connection.transport.close('removed');
      } else connection.applyRoom(room, meeting.row, this.speakers);
    }

    if (this.liveStream && this.liveStream.token !== room?.live?.token) {
      void this.liveStream.stop();
      this.liveStream = undefined;
    }
    if (room && meeting) await this.maintainRoom(room, meeting.row);
    else if (room) await updateRoom(this.context, () => undefined);
  }

  private async maintainRoom(room: Room, { hostId }: Meeting): Promise<void> {
    const { context, processId } = this;
    const { getCurrentTime } = context.platform.ports;

    if (room.live?.processId === processId) {
      const publishers = listAdmitted(room);
      this.liveStream ??= new LiveStream(context, { roomId: room.id, token: room.live.token, hostId });
      this.liveStream.setSources(getBroadcastSources(publishers, this.speakers.activeSpeakerId));
      if (publishers.some(({ id }) => id === hostId)) this.liveStream.confirmHostPresence();
    }

    if (isRenewalDue(room, processId, getCurrentTime())) {
      await updateRoom(context, (current) => current && renewLease(current, processId, getCurrentTime()));
    }
  }
}
