import type {
  ChatMessage,
  CloseReason,
  HostAction,
  RoomAddress,
  RoomCredentials,
  RoomView,
  Speakers,
  TileRequest,
  TrackSource,
} from '@atrium/domain/meetings/protocol';
import type { ComponentType, ReactNode } from 'react';

/** What this device sends. A missing track is a source that is switched off. */
export interface LocalMedia extends Readonly<Partial<Record<TrackSource, MediaStreamTrack>>> {
  readonly isMuted: boolean;
  readonly isHandRaised: boolean;
}

export interface RemoteTrack {
  readonly participantId: string;
  readonly source: TrackSource;
  readonly track: MediaStreamTrack;
}

export interface RoomState {
  readonly connection: 'connecting' | 'waiting' | 'joined' | 'reconnecting';
  readonly selfId: string | undefined;
  readonly room: RoomView | undefined;
  readonly speakers: Speakers;
  readonly remoteTracks: readonly RemoteTrack[];
}

export interface RoomListener {
  onChange(changes: Partial<RoomState>): void;
  onChat(message: ChatMessage): void;
  onMutedByHost(): void;
  /** An action was refused, and the meeting goes on. */
  onProblem(detail: string): void;
  /** The last call. */
  onClose(reason: CloseReason, detail?: string): void;
}

export interface RoomTarget extends RoomAddress {
  readonly serverUrl: string;
  /** Called for each connection attempt. */
  readonly getCredentials: () => Promise<RoomCredentials>;
}

/** A person's part in a meeting. It reconnects by itself after a network drop. */
export interface JoinedRoom {
  /** Mute, camera, screen share and raised hand. */
  setLocalMedia(media: LocalMedia): void;
  /** Only these videos are received. */
  setVisibleTiles(tiles: TileRequest[]): void;
  sendChat(text: string): void;
  /** Admit, mute, remove, end and Go live. */
  runHostAction(action: HostAction): void;
  leave(): void;
}

export interface PictureInPictureWindow {
  setTrack(track: MediaStreamTrack | undefined): void;
  close(): void;
}

export interface PictureInPicture {
  open(track: MediaStreamTrack, onClose: () => void): Promise<PictureInPictureWindow>;
  /** The platform calls `handler` when the person leaves the app and `open` is allowed. */
  setAutoOpenHandler(handler: (() => void) | null): void;
}

export interface PictureInPictureViewProps {
  /** For a system that draws the video itself. */
  readonly track: MediaStreamTrack | undefined;
  /** For a system that shows the app's own views. */
  readonly children: ReactNode;
  /** The video is received, also in the background, until the returned function is called. */
  readonly receiveVideo: () => () => void;
}

export interface Meetings {
  joinRoom(target: RoomTarget, media: LocalMedia, listener: RoomListener): Promise<JoinedRoom>;
  /** Only where a screen can be shared. Resolves to `undefined` if the person cancels. */
  readonly captureScreen?: () => Promise<MediaStreamTrack | undefined>;
  /** Only in browsers. */
  readonly pictureInPicture?: PictureInPicture;
  /** Only on phones. While it is mounted, leaving the app starts picture-in-picture. */
  readonly PictureInPictureView?: ComponentType<PictureInPictureViewProps>;
}
