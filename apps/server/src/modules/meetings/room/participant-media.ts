import type { MediaServerSettings } from '@atrium/domain/meetings/connection';
import type { RoomEvent, TileRequest, VideoSource } from '@atrium/domain/meetings/protocol';
import type { Participant, TrackIds } from '@atrium/domain/meetings/room';
import { noop } from 'es-toolkit';

import type { MediaServer, MediaSession, PublishedTracks } from '#ports/media-server';

import { describeOfferedTracks, listSubscriptions } from './subscriptions.ts';

interface ParticipantMediaOptions {
  readonly mediaServer: MediaServer;
  readonly settings: MediaServerSettings;
  readonly roomId: string;
  readonly sendEvent: (event: RoomEvent) => void;
  readonly onTracksChange: (trackIds: TrackIds) => void;
  readonly onSpeaking: (isSpeaking: boolean) => void;
  readonly onFailure: (error: unknown) => void;
}

/** Relays the negotiation between one admitted participant and the media server. */
export class ParticipantMedia {
  private readonly session: Promise<MediaSession>;
  private publishers: readonly Participant[] = [];
  private tiles: readonly TileRequest[] = [];
  private trackIds: TrackIds = {};
  private resolveAnswer: (sdp: string) => void = noop;

  constructor(private readonly options: ParticipantMediaOptions) {
    this.session = options.mediaServer.openSession(options, {
      onPublished: (source, tracks) => this.setTracks(source, tracks),
      onOffer: (sdp, trackIdsByMid) => this.sendOffer(sdp, trackIdsByMid),
      onSpeaking: options.onSpeaking,
      onFailure: options.onFailure,
    });
    this.session.catch(options.onFailure);
  }

  publish(source: VideoSource, offerSdp: string): Promise<void> {
    return this.runInSession(async (session) => {
      await session.unpublish(source);
      this.options.sendEvent({ type: 'answer', source, sdp: await session.publish(source, offerSdp) });
    });
  }

  async stopSharing(): Promise<void> {
    await this.runInSession((session) => session.unpublish('screen'));
    this.setTracks('screen', {});
  }

  acceptAnswer(sdp: string): void {
    this.resolveAnswer(sdp);
  }

  setPublishers(publishers: readonly Participant[]): void {
    this.publishers = publishers;
    this.updateSubscriptions();
  }

  setTiles(tiles: readonly TileRequest[]): void {
    this.tiles = tiles;
    this.updateSubscriptions();
  }

  close(): void {
    this.session.then((session) => session.close(), noop);
  }

  private runInSession(work: (session: MediaSession) => Promise<void> | void): Promise<void> {
    return this.session.then(work).catch(this.options.onFailure);
  }

  private updateSubscriptions(): void {
    void this.runInSession((session) =>
      session.setSubscriptions(listSubscriptions(this.publishers, this.tiles)),
    );
  }

  private setTracks(source: VideoSource, { audio, video }: PublishedTracks): void {
    this.trackIds = { ...this.trackIds, [source]: video, ...(source === 'camera' && { microphone: audio }) };
    this.options.onTracksChange(this.trackIds);
  }

  private sendOffer(sdp: string, trackIdsByMid: ReadonlyMap<string, string>): Promise<string> {
    this.options.sendEvent({
      type: 'offer',
      sdp,
      tracks: describeOfferedTracks(this.publishers, trackIdsByMid),
    });
    return new Promise((resolve) => {
      this.resolveAnswer = resolve;
    });
  }
}
