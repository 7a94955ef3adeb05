import { z } from 'zod';

import { createRequiredTextField, idField } from '../engine/fields.ts';
import { API_PATH } from '../engine/protocol.ts';

export const ROOM_SOCKET_PATH = `${API_PATH}/meeting-rooms/socket`;
export const ROOM_LOOKUP_PATH = `${API_PATH}/meeting-rooms/lookup`;
export const LIVE_PATH = `${API_PATH}/live`;
export const PLAYLIST_NAME = 'index.m3u8';

export const PING_INTERVAL_MS = 5000;
/** Either side drops a socket that has been silent for this long. */
export const IDLE_TIMEOUT_MS = 15_000;
export const MAX_CHAT_LENGTH = 1000;

export const guestNameField = createRequiredTextField(100, 'Enter your name.');
export const roomAddressSchema = z.object({ workspaceId: idField, code: z.string().max(500) });

const sdpField = z.string().max(500_000);
const videoSourceField = z.enum(['camera', 'screen']);
const statusSchema = z.object({ isMuted: z.boolean(), isCameraOn: z.boolean(), isHandRaised: z.boolean() });

const tileRequestSchema = z.object({
  participantId: idField,
  source: videoSourceField,
  quality: z.enum(['low', 'medium', 'high']),
});

const credentialsSchema = z.union([
  z.object({ accessToken: z.string().max(2000) }),
  // The guest's browser chooses the secret `guestKey`, and presents it again when it reconnects.
  z.object({ guestKey: z.string().min(32).max(100), name: guestNameField }),
]);

const joinSchema = roomAddressSchema.extend({
  type: z.literal('join'),
  credentials: credentialsSchema,
  status: statusSchema,
  /** Set when reconnecting, so that a reconnection cannot reopen a room that has ended. */
  roomId: idField.nullable(),
});

const hostActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['admit', 'remove', 'mute']), participantId: idField }),
  z.object({ type: z.enum(['end', 'startLive', 'stopLive']) }),
]);

export const roomRequestSchema = z.discriminatedUnion('type', [
  joinSchema,
  z.object({ type: z.literal('publish'), source: videoSourceField, sdp: sdpField }),
  z.object({ type: z.literal('stopSharing') }),
  z.object({ type: z.literal('answer'), sdp: sdpField }),
  z.object({ type: z.literal('view'), tiles: z.array(tileRequestSchema).max(100) }),
  z.object({ type: z.literal('status'), status: statusSchema }),
  z.object({ type: z.literal('chat'), text: createRequiredTextField(MAX_CHAT_LENGTH, 'Enter a message.') }),
  z.object({ type: z.literal('hostAction'), action: hostActionSchema }),
  z.object({ type: z.literal('leave') }),
  z.object({ type: z.literal('pong') }),
]);

export type RoomAddress = z.infer<typeof roomAddressSchema>;
export type RoomCredentials = z.infer<typeof credentialsSchema>;
export type VideoSource = z.infer<typeof videoSourceField>;
export type TrackSource = VideoSource | 'microphone';
export type ParticipantStatus = z.infer<typeof statusSchema>;
export type TileRequest = z.infer<typeof tileRequestSchema>;
export type VideoQuality = TileRequest['quality'];
export type HostAction = z.infer<typeof hostActionSchema>;
export type JoinRequest = z.infer<typeof joinSchema>;
export type RoomRequest = z.infer<typeof roomRequestSchema>;

export interface ParticipantView extends ParticipantStatus {
  readonly id: string;
  readonly name: string;
  readonly role: 'host' | 'member' | 'guest';
  readonly isSharing: boolean;
}

export interface RoomView {
  readonly title: string;
  readonly startedAt: string | null;
  readonly participants: readonly ParticipantView[];
  /** Empty for everyone but the host. */
  readonly lobby: readonly ParticipantView[];
  readonly liveAudienceUrl: string | null;
}

export interface Speakers {
  readonly speakingIds: readonly string[];
  /** Keeps its value through silence. */
  readonly activeSpeakerId: string | null;
}

export interface ChatMessage {
  readonly id: string;
  readonly name: string;
  readonly isGuest: boolean;
  readonly text: string;
  readonly sentAt: string;
}

export interface IceServer {
  readonly urls: string[];
  readonly username: string;
  readonly credential: string;
}

export interface OfferedTrack {
  readonly mid: string;
  readonly participantId: string;
  readonly source: TrackSource;
}

export type CloseReason = 'left' | 'ended' | 'removed' | 'denied' | 'replaced' | 'refused' | 'unavailable';

export type RoomEvent =
  | { readonly type: 'waiting'; readonly roomId: string }
  | {
      readonly type: 'admitted';
      readonly roomId: string;
      readonly participantId: string;
      readonly iceServers: IceServer[];
    }
  | { readonly type: 'room'; readonly room: RoomView }
  | { readonly type: 'speakers'; readonly speakers: Speakers }
  | { readonly type: 'answer'; readonly source: VideoSource; readonly sdp: string }
  | { readonly type: 'offer'; readonly sdp: string; readonly tracks: readonly OfferedTrack[] }
  | { readonly type: 'chat'; readonly message: ChatMessage }
  | { readonly type: 'muted' }
  /** A request failed, and the socket stays open. */
  | { readonly type: 'problem'; readonly detail: string }
  | { readonly type: 'closed'; readonly reason: CloseReason; readonly detail?: string }
  | { readonly type: 'ping' };
