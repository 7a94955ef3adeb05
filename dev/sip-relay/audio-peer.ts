import { MediaStreamTrack, RTCRtpCodecParameters, RTCPeerConnection, RtpHeader, RtpPacket } from 'werift';

import { LOOPBACK_ICE_OPTIONS } from '../loopback-ice.ts';

/** The relay's end of one device's WebRTC audio. It uses µ-law, in which one byte is one sample. */
export class AudioPeer {
  onSamples: ((samples: Buffer) => void) | undefined;
  private readonly track = new MediaStreamTrack({ kind: 'audio' });
  private readonly connection = new RTCPeerConnection({
    codecs: {
      audio: [
        new RTCRtpCodecParameters({ mimeType: 'audio/PCMU', clockRate: 8000, channels: 1, payloadType: 0 }),
      ],
      video: [],
    },
    ...LOOPBACK_ICE_OPTIONS,
    iceGatheringCompletion: 'blocking',
  });
  private sequenceNumber = 0;
  private timestamp = 0;

  constructor() {
    this.connection.onTrack.subscribe((track) => {
      track.onReceiveRtp.subscribe(({ payload }) => this.onSamples?.(payload));
    });
    this.connection.addTrack(this.track);
  }

  async createOffer(): Promise<string> {
    await this.connection.setLocalDescription(await this.connection.createOffer());
    return this.getLocalSdp();
  }

  async createAnswer(offer: string): Promise<string> {
    await this.connection.setRemoteDescription({ type: 'offer', sdp: offer });
    await this.connection.setLocalDescription(await this.connection.createAnswer());
    return this.getLocalSdp();
  }

  async acceptAnswer(sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'answer', sdp });
  }

  /** Answers an offer that changes only the direction, as hold and resume do. */
  answerDirection(offer: string): string {
    return this.getLocalSdp()
      .replace('a=setup:actpass', 'a=setup:passive')
      .replace('a=sendrecv', offer.includes('a=sendonly') ? 'a=recvonly' : 'a=sendrecv');
  }

  /** Numbers the packets itself, so that their source can change during a transfer. */
  sendSamples(samples: Buffer): void {
    this.sequenceNumber = (this.sequenceNumber + 1) % 2 ** 16;
    this.timestamp += samples.length;

    const header = new RtpHeader({ sequenceNumber: this.sequenceNumber, timestamp: this.timestamp });
    this.track.writeRtp(new RtpPacket(header, samples));
  }

  close(): void {
    this.onSamples = undefined;
    this.connection.close().catch(console.error);
  }

  private getLocalSdp(): string {
    return this.connection.localDescription?.sdp ?? '';
  }
}
