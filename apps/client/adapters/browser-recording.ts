import encodeWav from 'audiobuffer-to-wav';

import type { Recording } from '#ports/audio.ts';

const SAMPLE_RATE = 16_000;

/** No compressed format is both recorded by every browser and played by iOS. Five minutes of this take 9.6 MB. */
async function convertToWav(recordedBlob: Blob): Promise<Blob> {
  const context = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE });
  const decodedBuffer = await context.decodeAudioData(await recordedBlob.arrayBuffer());
  const monoBuffer = context.createBuffer(1, decodedBuffer.length, SAMPLE_RATE);
  monoBuffer.copyToChannel(decodedBuffer.getChannelData(0), 0);

  return new Blob([encodeWav(monoBuffer)], { type: 'audio/wav' });
}

export async function startBrowserRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream);
  const recordedBlob = new Promise<Blob>((resolve) => {
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data));
  });
  recorder.start();
  const startedAtMs = Date.now();

  function releaseMicrophone(): Promise<void> {
    recorder.stop();
    for (const track of stream.getTracks()) track.stop();
    return context.close();
  }

  return {
    getDurationSeconds: () => (Date.now() - startedAtMs) / 1000,

    getDecibels() {
      analyser.getFloatTimeDomainData(samples);
      return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
    },

    async finish() {
      await releaseMicrophone();
      const clip = await convertToWav(await recordedBlob);
      return { uri: URL.createObjectURL(clip), name: 'voice-clip.wav', mime: clip.type, size: clip.size };
    },

    discard: releaseMicrophone,
  };
}
