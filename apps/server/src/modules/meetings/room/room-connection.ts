import { createId } from '@atrium/domain/engine/ids';
import type { MediaServerSettings } from '@atrium/domain/meetings/connection';
import type {
  CloseReason,
  RoomEvent,
  RoomRequest,
  RoomView,
  Speakers,
} from '@atrium/domain/meetings/protocol';
import {
  listAdmitted,
  type Participant,
  removeConnection,
  type Room,
  toRoomView,
  updateConnection,
} from '@atrium/domain/meetings/room';
import type { Meeting } from '@atrium/domain/meetings/rows';
import { isEqual } from 'es-toolkit';

import { createIceServers } from '../media-settings.ts';
import type { Principal } from './access.ts';
import { runHostAction } from './host-actions.ts';
import { publishNotice } from './notices.ts';
import { ParticipantMedia } from './participant-media.ts';
import { type RoomContext, updateRoom } from './store.ts';

export interface RoomTransport {
  readonly isOpen: () => boolean;
  readonly sendEvent: (event: RoomEvent) => void;
  /** Without a `reason`, the client reconnects. */
  readonly close: (reason?: CloseReason) => void;
  readonly closeWithError: (error: unknown) => void;
}

interface RoomConnectionOptions {
  readonly connectionId: string;
  readonly roomId: string;
  readonly settings: MediaServerSettings;
}

/** One socket's part in a room, from its join until its release. */
export class RoomConnection {
  /** Set on admission. In the lobby there is no media session. */
  private media: ParticipantMedia | undefined;
  private sentView: RoomView | undefined;
  private hasLeft = false;

  constructor(
    private readonly context: RoomContext,
    readonly principal: Principal,
    readonly transport: RoomTransport,
    private readonly options: RoomConnectionOptions,
  ) {}

  get isAdmitted(): boolean {
    return this.media !== undefined;
  }

  /** Brings the socket and its media session up to date with the stored room. */
  applyRoom(room: Room, meeting: Meeting, speakers: Speakers): void {
    const { participantId } = this.principal;
    const participant = room.participants.find(({ id }) => id === participantId);

    if (room.id !== this.options.roomId) return this.transport.close('ended');
    if (!participant && room.removedIds.includes(participantId)) {
      return this.transport.close(this.isAdmitted ? 'removed' : 'denied');
    }
    if (!participant) return this.transport.close();
    if (participant.connectionId !== this.options.connectionId) return this.transport.close('replaced');
    if (!participant.isAdmitted || !this.transport.isOpen()) return;

    if (!this.media) {
      this.media = this.openMedia();
      this.transport.sendEvent({ type: 'speakers', speakers });
    }
    this.media.setPublishers(listAdmitted(room).filter(({ id }) => id !== participantId));

    const view = toRoomView(room, meeting, participantId);
    if (!isEqual(view, this.sentView)) this.transport.sendEvent({ type: 'room', room: view });
    this.sentView = view;
  }

  async handleRequest(request: RoomRequest): Promise<void> {
    switch (request.type) {
      case 'publish':
        return this.media?.publish(request.source, request.sdp);
      case 'stopSharing':
        return this.media?.stopSharing();
      case 'answer':
        return this.media?.acceptAnswer(request.sdp);
      case 'view':
        return this.media?.setTiles(request.tiles);
      case 'status':
        return this.updateParticipant(request.status);
      case 'chat':
        return this.sendChat(request.text);
      case 'hostAction':
        return runHostAction(this.context, this.options.connectionId, request.action);
      case 'leave':
        this.hasLeft = true;
        return this.transport.close('left');
      case 'join':
      case 'pong':
        return;
    }
  }

  /** After a dropped connection, the room and its live stream stay open for the reconnection. */
  async release(): Promise<void> {
    this.media?.close();

    await updateRoom(this.context, (room, { hostId }) => {
      if (room?.id !== this.options.roomId) return room;

      const nextRoom = removeConnection(room, this.options.connectionId);
      if (!this.hasLeft) return nextRoom;
      if (nextRoom.participants.length === 0) return undefined;
      // No one else could stop the stream.
      return hostId === this.principal.participantId ? { ...nextRoom, live: null } : nextRoom;
    });
    await this.publishSpeaking(false);
  }

  private openMedia(): ParticipantMedia {
    const { ports, logger } = this.context.platform;
    const { roomId, settings } = this.options;
    const { participantId } = this.principal;
    const { isOpen, sendEvent, close, closeWithError } = this.transport;

    const iceServers = createIceServers(settings, participantId, ports.getCurrentTime());
    sendEvent({ type: 'admitted', roomId, participantId, iceServers });

    return new ParticipantMedia({
      mediaServer: ports.mediaServer,
      settings,
      roomId,
      sendEvent,
      onTracksChange: (trackIds) => void this.updateParticipant({ trackIds }).catch(closeWithError),
      onSpeaking: (isSpeaking) => void this.publishSpeaking(isSpeaking).catch(closeWithError),
      onFailure(error) {
        if (isOpen()) logger.warn({ err: error, roomId }, 'Media session failed');
        close('unavailable');
      },
    });
  }

  private async updateParticipant(fields: Partial<Participant>): Promise<void> {
    await updateRoom(
      this.context,
      (room) => room && updateConnection(room, this.options.connectionId, fields),
    );
  }

  private publishSpeaking(isSpeaking: boolean): Promise<void> {
    const { meetingId, participantId } = this.principal;
    return publishNotice(this.context.platform.database, {
      meetingId,
      type: 'speaking',
      participantId,
      isSpeaking,
    });
  }

  private async sendChat(text: string): Promise<void> {
    if (!this.isAdmitted) return;

    const { database, ports } = this.context.platform;
    const { meetingId, name, identity } = this.principal;
    const message = {
      id: createId(),
      name,
      isGuest: !identity,
      text,
      sentAt: ports.getCurrentTime().toISOString(),
    };
    await publishNotice(database, { meetingId, type: 'event', event: { type: 'chat', message } });
  }
}
