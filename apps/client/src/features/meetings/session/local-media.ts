import type { TrackSource } from '@atrium/domain/meetings/protocol';

import { showError } from '#platform/errors.ts';
import { requestTrack } from '#platform/media/capture.ts';
import type { LocalMedia } from '#ports/meetings.ts';
import type { Ports } from '#ports/ports.ts';

import type { SessionStore } from './state.ts';

/** Owns the device's captured tracks. The preview and the room use the same ones. */
export class LocalMediaController {
  private readonly pendingSources = new Set<TrackSource>();

  constructor(
    private readonly ports: Ports,
    private readonly store: SessionStore,
  ) {
    if (this.media.microphone) this.watchTrack('microphone', this.media.microphone);
  }

  private get media(): LocalMedia {
    return this.store.getState().media;
  }

  async setMuted(isMuted: boolean): Promise<void> {
    if (!isMuted) await this.startCapture('microphone');
    this.updateMedia({ isMuted: isMuted || !this.media.microphone });
  }

  toggleHand(): void {
    this.updateMedia({ isHandRaised: !this.media.isHandRaised });
  }

  toggleCapture(source: TrackSource): void {
    if (this.media[source]) this.stopCapture(source);
    else void this.startCapture(source);
  }

  /** Captures again from the preferred device, if the source is on. */
  async restartCapture(source: TrackSource): Promise<void> {
    if (!this.media[source]) return;

    this.stopCapture(source);
    await this.startCapture(source);
    if (!this.media.microphone) this.updateMedia({ isMuted: true });
  }

  async startCapture(source: TrackSource): Promise<void> {
    if (this.media[source] || this.pendingSources.has(source)) return;

    // iOS does not report a dismissed screen picker, so that request can be repeated.
    if (source !== 'screen') this.pendingSources.add(source);
    const request =
      source === 'screen' ? this.ports.meetings.captureScreen?.() : requestTrack(this.ports, source);
    const track = await request?.catch(showError);
    this.pendingSources.delete(source);

    if (!track) return;
    if (this.store.getState().outcome || this.media[source]) return this.ports.media.releaseTrack(track);
    this.watchTrack(source, track);
    this.updateMedia({ [source]: track });
  }

  stopCapture(source: TrackSource): void {
    const track = this.media[source];
    if (!track) return;

    this.updateMedia({ [source]: undefined });
    this.ports.media.releaseTrack(track);
  }

  close(): void {
    for (const source of ['microphone', 'camera', 'screen'] as const) this.stopCapture(source);
  }

  /** A track ends when its device is unplugged, or by the browser's own Stop sharing button. */
  private watchTrack(source: TrackSource, track: MediaStreamTrack): void {
    track.onended = () =>
      source === 'microphone' ? void this.restartCapture(source) : this.stopCapture(source);
  }

  private updateMedia(changes: Partial<LocalMedia>): void {
    const media = { ...this.media, ...changes };
    if (media.microphone) media.microphone.enabled = !media.isMuted;
    this.store.setState({ media });
  }
}
