import type {
  ChatMessage,
  CloseReason,
  ParticipantView,
  TrackSource,
  VideoSource,
} from '@atrium/domain/meetings/protocol';
import { createStore, type StoreApi } from 'zustand';

import type { LocalMedia, RoomState } from '#ports/meetings.ts';

export type Panel = 'people' | 'chat';

export interface SessionState extends RoomState {
  readonly isPreview: boolean;
  /** Set once the session is over. */
  readonly outcome: { readonly reason: CloseReason; readonly detail?: string } | undefined;
  readonly media: LocalMedia;
  readonly messages: readonly ChatMessage[];
  readonly chatDraft: string;
  readonly unreadCount: number;
  readonly panel: Panel | undefined;
  readonly isMinimised: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export interface VideoReference {
  readonly participantId: string;
  readonly source: VideoSource;
}

export function createSessionStore(microphone: MediaStreamTrack | undefined): SessionStore {
  return createStore<SessionState>(() => ({
    isPreview: true,
    outcome: undefined,
    media: { microphone, isMuted: !microphone, isHandRaised: false },
    connection: 'connecting',
    selfId: undefined,
    room: undefined,
    speakers: { speakingIds: [], activeSpeakerId: null },
    remoteTracks: [],
    messages: [],
    chatDraft: '',
    unreadCount: 0,
    panel: undefined,
    isMinimised: false,
  }));
}

export function selectIsHost({ room, selfId }: SessionState): boolean {
  return room?.participants.some(({ id, role }) => id === selfId && role === 'host') ?? false;
}

export function selectTrack(
  state: SessionState,
  participantId: string,
  source: TrackSource,
): MediaStreamTrack | undefined {
  if (participantId === state.selfId) return state.media[source];
  return state.remoteTracks.find(
    (remote) => remote.participantId === participantId && remote.source === source,
  )?.track;
}

/** Another participant who shares a screen. */
export function selectPresenter({ room, selfId }: SessionState): ParticipantView | undefined {
  return room?.participants.find(({ id, isSharing }) => isSharing && id !== selfId);
}

/** Whom a view of a single tile shows: the presenter, the active speaker, or anyone on camera. */
export function selectFeaturedParticipant(state: SessionState): ParticipantView | undefined {
  const participants = state.room?.participants ?? [];
  const others = participants.filter(({ id }) => id !== state.selfId);
  const onCamera = others.filter(({ isCameraOn }) => isCameraOn);
  const candidates = onCamera.length > 0 ? onCamera : others;
  const speaker = candidates.find(({ id }) => id === state.speakers.activeSpeakerId);

  return selectPresenter(state) ?? speaker ?? candidates[0] ?? participants[0];
}

export function selectFeaturedVideo(state: SessionState): VideoReference | undefined {
  const presenter = selectPresenter(state);
  if (presenter) return { participantId: presenter.id, source: 'screen' };

  const participant = selectFeaturedParticipant(state);
  return participant?.isCameraOn ? { participantId: participant.id, source: 'camera' } : undefined;
}

export function selectFeaturedTrack(state: SessionState): MediaStreamTrack | undefined {
  const video = selectFeaturedVideo(state);
  return video && selectTrack(state, video.participantId, video.source);
}
