import type { RemoteInfo } from 'node:dgram';

import type { BroadcastSources } from '#ports/media-server';

import { VP8_PAYLOAD_TYPE } from './encoder.ts';
import type { RtpForwarders, StopForwarding } from './forwarders.ts';
import type { VideoSwitcher } from './video-switcher.ts';
import { isKeyframeStart, RTP_HEADER_BYTES } from './vp8.ts';

const BLANK_FRAME_INTERVAL_MS = 200;

/** Janus requests no keyframe for a forwarder, which needs one to start, to change layer and after a loss. */
const KEYFRAME_INTERVAL_MS = 4000;

/** The RTCP packet of RFC 4585, section 6.3.1. Janus ignores its SSRCs. */
const PICTURE_LOSS_INDICATION = Buffer.of(0x81, 206, 0, 2, 0, 0, 0, 0, 0, 0, 0, 0);

interface Forwarding {
  readonly trackId: string;
  readonly requestKeyframeIfDue: () => void;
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
    if (video?.trackId === this.forwarding?.trackId) return this.forwarding?.requestKeyframeIfDue();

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
    let lastKeyframeTime = -Infinity;
    let rtcpSource: RemoteInfo | undefined;

    const socket = await this.forwarders.openSocket((packet, source) => {
      // Janus announces the forwarder's RTCP port by sending empty packets from it.
      if (!rtcpSource && packet.length === RTP_HEADER_BYTES) {
        rtcpSource = source;
        return requestKeyframeIfDue();
      }

      if (isKeyframeStart(packet)) lastKeyframeTime = performance.now();
      if (source.port !== rtcpSource?.port) sendPacket(packet);
    });

    function requestKeyframeIfDue(): void {
      if (rtcpSource && performance.now() - lastKeyframeTime > KEYFRAME_INTERVAL_MS) {
        socket.send(PICTURE_LOSS_INDICATION, rtcpSource.port, rtcpSource.address);
      }
    }

    const options = { pt: VP8_PAYLOAD_TYPE, simulcast, rtcp_port: socket.address().port };
    return {
      trackId,
      requestKeyframeIfDue,
      stop: await this.forwarders.forwardTrack(trackId, socket, options),
    };
  }
}
