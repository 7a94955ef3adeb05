import type { BroadcastSources } from '#ports/media-server';

import { VP8_PAYLOAD_TYPE } from './encoder.ts';
import type { RtpForwarders, StopForwarding } from './forwarders.ts';
import type { VideoSwitcher } from './video-switcher.ts';
import { isKeyframeStart } from './vp8.ts';

const BLANK_FRAME_INTERVAL_MS = 200;

/** Janus requests a keyframe for each new forwarder, but drops requests that follow another too closely. */
const KEYFRAME_TIMEOUT_MS = 900;

interface Forwarding {
  readonly trackId: string;
  readonly isStalled: () => boolean;
  readonly stop: StopForwarding;
}

/** Feeds the switcher with the selected track, or with blank frames while there is none. */
export class VideoInput {
  private readonly blankFrameTimer = setInterval(() => this.sendBlankFrame(), BLANK_FRAME_INTERVAL_MS);
  private forwarding: Forwarding | undefined;

  constructor(
    private readonly forwarders: RtpForwarders,
    private readonly switcher: VideoSwitcher,
    private readonly blankKeyframe: Buffer,
  ) {}

  async selectTrack(video: BroadcastSources['video']): Promise<void> {
    if (video?.trackId === this.forwarding?.trackId && !this.forwarding?.isStalled()) return;

    await this.forwarding?.stop();
    this.forwarding = video && (await this.startForwarding(video.trackId, video.source === 'camera'));
  }

  async close(): Promise<void> {
    clearInterval(this.blankFrameTimer);
    await this.forwarding?.stop();
  }

  private sendBlankFrame(): void {
    if (this.forwarding) return;

    // As an input of its own, each copy gets the next sequence number and the current time.
    const sendPacket = this.switcher.createInput();
    sendPacket(this.blankKeyframe);
  }

  private async startForwarding(trackId: string, simulcast: boolean): Promise<Forwarding> {
    const sendPacket = this.switcher.createInput();
    const deadline = performance.now() + KEYFRAME_TIMEOUT_MS;
    let hasKeyframe = false;

    const socket = await this.forwarders.openSocket((packet) => {
      hasKeyframe ||= isKeyframeStart(packet);
      sendPacket(packet);
    });

    return {
      trackId,
      isStalled: () => !hasKeyframe && performance.now() > deadline,
      stop: await this.forwarders.forwardTrack(trackId, socket, { pt: VP8_PAYLOAD_TYPE, simulcast }),
    };
  }
}
