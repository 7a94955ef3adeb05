import type { Audio as AudioPort } from '#ports/audio.ts';

import { startBrowserRecording } from './browser-recording.ts';

export const browserAudio: AudioPort = {
  startPlayback({ uri, startSeconds, onProgress, onEnd, onError }) {
    const player = new Audio(uri);
    const controller = new AbortController();
    const { signal } = controller;

    player.addEventListener('timeupdate', () => onProgress(player.currentTime), { signal });
    player.addEventListener('ended', onEnd, { signal });
    player.addEventListener('error', onError, { signal });
    player.currentTime = startSeconds;
    player.play().catch(() => {
      if (!signal.aborted) onError();
    });

    return () => {
      controller.abort();
      player.pause();
    };
  },

  startRecording: startBrowserRecording,
};
