import { isKeyframeStart, RTP_HEADER_BYTES } from './vp8.ts';

const FIELD_OFFSETS = { sequenceNumber: 2, timestamp: 4, ssrc: 8 };
const OUTPUT_SSRC = 1;
const TICKS_PER_MS = 90;

interface ActiveInput {
  readonly id: symbol;
  readonly sequenceOffset: number;
  readonly timestampOffset: number;
}

/** Joins successive VP8 inputs into one continuous RTP stream. An input takes over at its first keyframe. */
export class VideoSwitcher {
  private activeInput: ActiveInput | undefined;
  private lastSequenceNumber = 0;

  constructor(private readonly sendPacket: (packet: Buffer) => void) {}

  /** Returns the function that takes the new input's packets. */
  createInput(): (packet: Buffer) => void {
    const id = Symbol('input');
    return (packet) => this.forwardPacket(id, packet);
  }

  private forwardPacket(id: symbol, packet: Buffer): void {
    if (packet.length < RTP_HEADER_BYTES) return;

    const sequenceNumber = packet.readUInt16BE(FIELD_OFFSETS.sequenceNumber);
    const timestamp = packet.readUInt32BE(FIELD_OFFSETS.timestamp);

    if (this.activeInput?.id !== id) {
      if (!isKeyframeStart(packet)) return;

      this.activeInput = {
        id,
        sequenceOffset: this.lastSequenceNumber + 1 - sequenceNumber,
        timestampOffset: Math.round(performance.now() * TICKS_PER_MS) - timestamp,
      };
    }

    const output = Buffer.from(packet);
    this.lastSequenceNumber = (sequenceNumber + this.activeInput.sequenceOffset) & 0xffff;
    output.writeUInt16BE(this.lastSequenceNumber, FIELD_OFFSETS.sequenceNumber);
    output.writeUInt32BE((timestamp + this.activeInput.timestampOffset) >>> 0, FIELD_OFFSETS.timestamp);
    output.writeUInt32BE(OUTPUT_SSRC, FIELD_OFFSETS.ssrc);
    this.sendPacket(output);
  }
}
