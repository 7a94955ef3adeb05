import { MAX_VOICE_CLIP_SECONDS } from '@atrium/domain/attachments/attachment';
// oxlint-disable-next-line import/default -- Node loads the CommonJS build, which has no named exports.
import wavefile from 'wavefile';

import type { AudioPeer } from './audio-peer.ts';

const SAMPLE_RATE = 8000;
const PACKETS_PER_SECOND = 50;
const BEEP_PACKET_COUNT = 15;
/** One period of a 1 kHz square wave, in µ-law. */
const BEEP_PERIOD = Buffer.from([0xb0, 0xb0, 0xb0, 0xb0, 0x30, 0x30, 0x30, 0x30]);

/** Beeps and records. The returned function gives the recording so far as a PCM WAV file. */
export function startRecording(audio: AudioPeer): () => Buffer {
  const packets: Buffer[] = [];

  audio.onSamples = (samples) => {
    if (packets.length < BEEP_PACKET_COUNT) audio.sendSamples(Buffer.alloc(samples.length, BEEP_PERIOD));
    if (packets.length < MAX_VOICE_CLIP_SECONDS * PACKETS_PER_SECOND) packets.push(samples);
  };

  return () => {
    const file = new wavefile.WaveFile();
    file.fromScratch(1, SAMPLE_RATE, '8m', Buffer.concat(packets));
    file.fromMuLaw();
    return Buffer.from(file.toBuffer());
  };
}
