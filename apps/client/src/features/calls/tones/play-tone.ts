import type { Audio } from '#ports/audio.ts';

import { loadAssetUri } from './load-asset';

const TONE_ASSETS = {
  ringback: require('./ringback.wav') as number,
  ringtone: require('./ringtone.wav') as number,
};

/** Repeats the tone until the returned function is called. A call goes on without a tone that cannot play. */
export function playTone(audio: Audio, name: keyof typeof TONE_ASSETS): () => void {
  let isStopped = false;
  let stopPlayback: (() => void) | undefined;

  function startPlayback(uri: string): void {
    if (isStopped) return;

    stopPlayback?.();
    stopPlayback = audio.startPlayback({
      uri,
      startSeconds: 0,
      onProgress: () => undefined,
      onEnd: () => startPlayback(uri),
      onError: () => console.warn(`Cannot play the tone "${name}"`),
    });
  }

  loadAssetUri(TONE_ASSETS[name]).then(startPlayback).catch(console.warn);

  return () => {
    isStopped = true;
    stopPlayback?.();
  };
}
