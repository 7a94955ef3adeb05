import { fileURLToPath } from 'node:url';

import { type FileMetadata, WAVEFORM_LENGTH } from '@atrium/domain/attachments/attachment';
import sharp from 'sharp';
// oxlint-disable-next-line import/default -- Node loads the CommonJS build, which has no named exports.
import wavefile from 'wavefile';

import { createPdf } from '../pdf.ts';

const SAMPLE_RATE = 8000;
const TONE_FREQUENCY_HZ = 220;
const AMPLITUDE_PER_LEVEL = 20;

export type SampleFile = Omit<FileMetadata, 'size'> & { readonly content: Buffer };

export function createPdfFile(name: string, ...lines: string[]): SampleFile {
  const text = [name, '', ...lines, '', 'This document is fictional.'].join('\n');
  return { name: `${name}.pdf`, mime: 'application/pdf', content: createPdf(text) };
}

export function createCsvFile(name: string, ...lines: string[]): SampleFile {
  return { name: `${name}.csv`, mime: 'text/csv', content: Buffer.from(lines.join('\n')) };
}

/** A quiet tone whose volume follows the clip's waveform. */
export function createVoiceClip(durationSec: number): SampleFile {
  const waveform = Array.from({ length: WAVEFORM_LENGTH }, (_, index) =>
    Math.round(20 + 80 * Math.abs(Math.sin(index * 1.7) * Math.cos(index * 0.4 + durationSec))),
  );
  const sampleCount = durationSec * SAMPLE_RATE;
  const samples = Int16Array.from({ length: sampleCount }, (_, index) => {
    const level = waveform[Math.floor((index / sampleCount) * WAVEFORM_LENGTH)] ?? 0;
    return AMPLITUDE_PER_LEVEL * level * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE);
  });

  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  const content = Buffer.from(file.toBuffer());
  return { kind: 'voice', name: 'voice-message.wav', mime: 'audio/wav', durationSec, waveform, content };
}

export async function createDepotLayout(): Promise<SampleFile> {
  const { data, info } = await sharp(fileURLToPath(new URL('depot-layout.svg', import.meta.url)))
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    name: 'East depot layout.png',
    mime: 'image/png',
    width: info.width,
    height: info.height,
    content: data,
  };
}

export function createProposal(depotCount: number): SampleFile {
  return createPdfFile(
    'Northwind proposal',
    'Scanners, door sensors, installation and training.',
    `Depots: ${depotCount}`,
    `Total: $${depotCount * 16},000`,
  );
}
