import type { VideoQuality } from '@atrium/domain/meetings/protocol';
import { difference, once } from 'es-toolkit';
import pLimit from 'p-limit';

import type { MediaSessionListener, Subscription } from '#ports/media-server';

import { ignoreJanusErrors, type JanusClient, type JanusMessage, type PluginReply } from './client.ts';
import { ERROR_CODES, formatTrackId, parseTrackId, VIDEO_ROOM_PLUGIN } from './rooms.ts';

const SUBSTREAMS: Record<VideoQuality, number> = { low: 0, medium: 1, high: 2 };
const RETRY_INTERVAL_MS = 500;

/** A publisher with a small camera or a slow link does not send every layer, so a switch may never be confirmed. */
const MAX_SWITCH_ATTEMPTS = 8;

interface Stream {
  readonly mid: string;
  isPaused?: boolean;
  requestedSubstream?: number;
  confirmedSubstream?: number;
  remainingAttempts: number;
}

/** One participant's receiving peer connection. It converges on the latest subscriptions, one offer at a time. */
export class JanusSubscriber {
  private readonly queue = pLimit(1);
  private readonly retryTimer = setInterval(() => this.requestUpdate(), RETRY_INTERVAL_MS);
  private readonly getHandle = once(() =>
    this.client.attachPlugin(VIDEO_ROOM_PLUGIN, (message) => this.handleEvent(message)),
  );
  private subscriptions: readonly Subscription[] = [];
  private streamsByTrackId = new Map<string, Stream>();
  private hasJoined = false;

  constructor(
    private readonly client: JanusClient,
    private readonly room: string,
    private readonly listener: MediaSessionListener,
  ) {}

  setSubscriptions(subscriptions: readonly Subscription[]): void {
    this.subscriptions = subscriptions;
    this.requestUpdate();
  }

  close(): void {
    clearInterval(this.retryTimer);
    this.queue.clearQueue();
  }

  private requestUpdate(): void {
    if (this.queue.pendingCount > 0) return;

    this.queue(async () => {
      await this.negotiateStreams();
      await this.configureStreams();
    }).catch((error: unknown) => this.listener.onFailure(error));
  }

  private handleEvent({ janus, reason, plugindata }: JanusMessage): void {
    if (janus === 'hangup') return this.listener.onFailure(new Error(`Janus closed a subscriber: ${reason}`));

    const { mid, substream } = plugindata?.data ?? {};
    const stream = [...this.streamsByTrackId.values()].find((candidate) => candidate.mid === mid);
    if (stream && substream !== undefined) stream.confirmedSubstream = substream;
  }

  private async negotiateStreams(): Promise<void> {
    const expectedIds = this.subscriptions.map(({ trackId }) => trackId);
    const currentIds = [...this.streamsByTrackId.keys()];
    const added = difference(expectedIds, currentIds).map(parseTrackId);
    const removedIds = difference(currentIds, expectedIds);
    const removed = removedIds.map(parseTrackId);
    if (added.length + removed.length === 0) return;

    // Janus refuses an empty list.
    const request = this.hasJoined
      ? {
          request: 'update',
          ...(added.length > 0 && { subscribe: added }),
          ...(removed.length > 0 && { unsubscribe: removed }),
        }
      : { request: 'join', ptype: 'subscriber', room: this.room, autoupdate: false, streams: added };
    const handle = await this.getHandle();
    // A publisher can leave before the roster says so. The next attempt uses the newer subscriptions.
    const reply = await handle.sendRequest(request).catch(ignoreJanusErrors(ERROR_CODES.noSuchFeed));
    if (!reply) return;

    this.hasJoined = true;
    for (const trackId of removedIds) this.streamsByTrackId.delete(trackId);
    // Removing only streams whose publisher has left gives neither an offer nor a list of streams.
    if (!reply.sdp) return;

    this.storeStreams(reply);
    const trackIdsByMid = new Map([...this.streamsByTrackId].map(([trackId, { mid }]) => [mid, trackId]));
    const sdp = await this.listener.onOffer(reply.sdp, trackIdsByMid);
    await handle.sendRequest({ request: 'start' }, { type: 'answer', sdp });
  }

  /** Janus reuses the mids of removed streams. */
  private storeStreams({ streams = [] }: PluginReply): void {
    const previousStreams = this.streamsByTrackId;
    this.streamsByTrackId = new Map();

    for (const { mid, active, feed_id: feed, feed_mid: feedMid } of streams) {
      if (active === false || feed === undefined || feedMid === undefined) continue;

      const trackId = formatTrackId(feed, feedMid);
      this.streamsByTrackId.set(trackId, previousStreams.get(trackId) ?? { mid, remainingAttempts: 0 });
    }
  }

  /** A layer switch needs a keyframe, and a keyframe request soon after another is ignored, so it is repeated. */
  private async configureStreams(): Promise<void> {
    const changes: object[] = [];

    for (const { trackId, quality, isPaused = false } of this.subscriptions) {
      const stream = this.streamsByTrackId.get(trackId);
      if (!stream) continue;

      const substream = quality && SUBSTREAMS[quality];
      if (substream !== stream.requestedSubstream) stream.remainingAttempts = MAX_SWITCH_ATTEMPTS;
      else if (substream === stream.confirmedSubstream) stream.remainingAttempts = 0;
      if (stream.remainingAttempts <= 0 && isPaused === stream.isPaused) continue;

      stream.remainingAttempts -= 1;
      stream.requestedSubstream = substream;
      stream.isPaused = isPaused;
      changes.push({ mid: stream.mid, send: !isPaused, substream });
    }

    if (changes.length > 0) {
      await (await this.getHandle()).sendRequest({ request: 'configure', streams: changes });
    }
  }
}
