import { ProblemError } from '../engine/problem.ts';
import type { ParticipantStatus, ParticipantView, RoomView, Speakers, TrackSource } from './protocol.ts';
import type { Meeting } from './rows.ts';

/** The limit of the room, and separately of its lobby. */
export const MAX_PARTICIPANT_COUNT = 50;

/** The media server's ids of a participant's published tracks. */
export type TrackIds = Readonly<Partial<Record<TrackSource, string>>>;

export interface Participant extends ParticipantStatus {
  /** A member's user id, or an id derived from a guest's key. */
  readonly id: string;
  readonly connectionId: string;
  /** The server process that holds the connection. */
  readonly processId: string;
  readonly name: string;
  readonly isGuest: boolean;
  readonly isAdmitted: boolean;
  readonly trackIds: TrackIds;
}

/** One sitting of a meeting, from its first join until it ends or empties. */
export interface Room {
  readonly id: string;
  readonly startedAt: string | null;
  readonly participants: readonly Participant[];
  /** They passed the lobby, and skip it when they reconnect. */
  readonly admittedIds: readonly string[];
  /** They need the host's admission to return, even with an invitation. */
  readonly removedIds: readonly string[];
  readonly hasAdmittedGuest: boolean;
  /** The expiry time in epoch milliseconds, by process id. Running processes keep extending theirs. */
  readonly leases: Readonly<Record<string, number>>;
  readonly live: { readonly token: string; readonly processId: string } | null;
}

export function createRoom(id: string): Room {
  return {
    id,
    startedAt: null,
    participants: [],
    admittedIds: [],
    removedIds: [],
    hasAdmittedGuest: false,
    leases: {},
    live: null,
  };
}

export function listAdmitted(room: Room): Participant[] {
  return room.participants.filter((participant) => participant.isAdmitted);
}

function setParticipants(room: Room, participants: readonly Participant[]): Room {
  const admittedCount = participants.filter((participant) => participant.isAdmitted).length;
  if (Math.max(admittedCount, participants.length - admittedCount) > MAX_PARTICIPANT_COUNT) {
    throw new ProblemError('conflict', `The meeting is full. It holds ${MAX_PARTICIPANT_COUNT} people.`);
  }
  return { ...room, participants };
}

/** A second connection of the same participant replaces the first. */
export function addParticipant(
  room: Room,
  fields: Omit<Participant, 'isAdmitted' | 'trackIds'>,
  isInvited: boolean,
): Room {
  const isAdmitted =
    room.admittedIds.includes(fields.id) || (isInvited && !room.removedIds.includes(fields.id));
  const others = room.participants.filter(({ id }) => id !== fields.id);
  return setParticipants(room, [...others, { ...fields, isAdmitted, trackIds: {} }]);
}

export function updateConnection(room: Room, connectionId: string, fields: Partial<Participant>): Room {
  return setParticipants(
    room,
    room.participants.map((participant) =>
      participant.connectionId === connectionId ? { ...participant, ...fields } : participant,
    ),
  );
}

export function removeConnection(room: Room, connectionId: string): Room {
  return setParticipants(
    room,
    room.participants.filter((participant) => participant.connectionId !== connectionId),
  );
}

export function admitParticipant(room: Room, { id, connectionId, isGuest, isAdmitted }: Participant): Room {
  if (isAdmitted) return room;

  return {
    ...updateConnection(room, connectionId, { isAdmitted: true }),
    admittedIds: [...room.admittedIds, id],
    removedIds: room.removedIds.filter((removedId) => removedId !== id),
    hasAdmittedGuest: room.hasAdmittedGuest || isGuest,
  };
}

export function removeParticipant(room: Room, { id, connectionId }: Participant): Room {
  return {
    ...removeConnection(room, connectionId),
    admittedIds: room.admittedIds.filter((admittedId) => admittedId !== id),
    removedIds: [...room.removedIds, id],
  };
}

/** Drops the participants and the live stream of each process whose lease has expired. */
export function expireLeases(room: Room, nowMs: number): Room {
  const leases = Object.fromEntries(Object.entries(room.leases).filter(([, expiryMs]) => expiryMs > nowMs));

  return {
    ...room,
    leases,
    participants: room.participants.filter(({ processId }) => processId in leases),
    live: room.live && room.live.processId in leases ? room.live : null,
  };
}

/** Whoever has spoken the longest without a pause is active, so that an interjection does not take over. */
export function updateSpeakers(speakers: Speakers, participantId: string, isSpeaking: boolean): Speakers {
  const otherIds = speakers.speakingIds.filter((id) => id !== participantId);
  const speakingIds = isSpeaking ? [...otherIds, participantId] : otherIds;
  return { speakingIds, activeSpeakerId: speakingIds[0] ?? speakers.activeSpeakerId };
}

function toParticipantView(participant: Participant, hostId: string): ParticipantView {
  const { id, name, isGuest, isMuted, isCameraOn, isHandRaised, trackIds } = participant;
  const memberRole = id === hostId ? 'host' : 'member';
  const isSharing = trackIds.screen !== undefined;

  return { id, name, role: isGuest ? 'guest' : memberRole, isMuted, isCameraOn, isHandRaised, isSharing };
}

export function toRoomView(room: Room, meeting: Meeting, viewerId: string): RoomView {
  const { title, hostId, liveAudienceUrl } = meeting;
  const lobby = viewerId === hostId ? room.participants.filter(({ isAdmitted }) => !isAdmitted) : [];

  return {
    title,
    liveAudienceUrl,
    startedAt: room.startedAt,
    participants: listAdmitted(room).map((participant) => toParticipantView(participant, hostId)),
    lobby: lobby.map((participant) => toParticipantView(participant, hostId)),
  };
}
