import { type Attachment, MAX_WAVEFORM_LEVEL, WAVEFORM_LENGTH } from '@atrium/domain/attachments/attachment';

import { storeAttachment } from '#platform/blobs/attachments';
import type { WorkspaceContext } from '#platform/platform';

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;
const SAMPLE_RATE = 8000;
const MIN_DURATION_SECONDS = 1;

function computeWaveform(samples: Buffer): number[] {
  const peaks = Array.from({ length: WAVEFORM_LENGTH }, () => 0);
  for (let offset = 0; offset + SAMPLE_BYTES <= samples.length; offset += SAMPLE_BYTES) {
    const index = Math.floor((offset / samples.length) * WAVEFORM_LENGTH);
    peaks[index] = Math.max(peaks[index] ?? 0, Math.abs(samples.readInt16LE(offset)));
  }

  const maxPeak = Math.max(1, ...peaks);
  return peaks.map((peak) => Math.round((peak / maxPeak) * MAX_WAVEFORM_LEVEL));
}

/** Returns `undefined` for a caller who hung up at the tone. */
export async function storeVoicemail(
  { platform, workspaceId }: WorkspaceContext,
  recording: Buffer,
): Promise<Attachment | undefined> {
  const samples = recording.subarray(HEADER_BYTES);
  const durationSeconds = samples.length / SAMPLE_BYTES / SAMPLE_RATE;
  if (durationSeconds < MIN_DURATION_SECONDS) return undefined;

  return storeAttachment(
    platform,
    { workspaceId },
    {
      kind: 'voice',
      name: 'voicemail.wav',
      mime: 'audio/wav',
      durationSec: Math.round(durationSeconds),
      waveform: computeWaveform(samples),
    },
    [recording],
  );
}
