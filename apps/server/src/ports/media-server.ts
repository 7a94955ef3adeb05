import type { MediaServerSettings } from '@atrium/domain/meetings/connection';
import type { VideoQuality, VideoSource } from '@atrium/domain/meetings/protocol';

export interface MediaRoom {
  readonly settings: MediaServerSettings;
  readonly roomId: string;
}

/** Track ids, which every session and broadcast of the room can use, on any process. */
export interface PublishedTracks {
  readonly audio?: string;
  readonly video?: string;
}

export interface Subscription {
  readonly trackId: string;
  /** Only cameras have simulcast layers to choose from. */
  readonly quality?: VideoQuality;
  /** A paused track stays negotiated and carries no packets, so it resumes without delay. */
  readonly isPaused?: boolean;
}

export interface MediaSessionListener {
  /** Reports the tracks of `source` that can be subscribed to, once its transport is connected. */
  onPublished(source: VideoSource, tracks: PublishedTracks): void;
  onSpeaking(isSpeaking: boolean): void;
  /** Resolves to the receiver's SDP answer. At most one offer is in flight. */
  onOffer(sdp: string, trackIdsByMid: ReadonlyMap<string, string>): Promise<string>;
  onFailure(error: unknown): void;
}

/** One participant's peer connections: one for each published source, and one for everything received. */
export interface MediaSession {
  /** Resolves to the SDP answer. The camera's offer also holds the microphone. */
  publish(source: VideoSource, offerSdp: string): Promise<string>;
  unpublish(source: VideoSource): Promise<void>;
  /** Replaces the set of received tracks. */
  setSubscriptions(subscriptions: readonly Subscription[]): void;
  close(): void;
}

export interface BroadcastSources {
  readonly audioTrackIds: readonly string[];
  /** Without it, the audience sees a blank picture. */
  readonly video: { readonly trackId: string; readonly source: VideoSource } | undefined;
}

export interface BroadcastListener {
  /** Calls do not overlap, and a segment comes before the playlist that names it. */
  writeFile(name: string, content: Buffer): Promise<void>;
  deleteFile(name: string): Promise<void>;
  onFailure(error: unknown): void;
}

/** Encodes a room as HLS, under the playlist `PLAYLIST_NAME`. */
export interface Broadcast {
  /** Call it about once a second, also without a change, so that it can retry. Calls must not overlap. */
  setSources(sources: BroadcastSources): Promise<void>;
  stop(): Promise<void>;
}

/** Forwards audio and video. It knows nothing of rosters or rights. */
export interface MediaServer {
  /** Resolves to a sentence for the administrator, or rejects with what is wrong. */
  checkHealth(settings: MediaServerSettings): Promise<string>;
  /** Creates the room if needed. */
  openSession(room: MediaRoom, listener: MediaSessionListener): Promise<MediaSession>;
  startBroadcast(room: MediaRoom, listener: BroadcastListener): Promise<Broadcast>;
  /** Succeeds if the room does not exist. */
  closeRoom(room: MediaRoom): Promise<void>;
}
