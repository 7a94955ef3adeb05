import { useEffect, useRef } from 'react';

import { showError } from '#platform/errors.ts';

import { t } from '../../translations.ts';
import type { HlsPlayerComponent } from './types.ts';

const RESTART_DELAY_MS = 2000;

async function playStream(video: HTMLVideoElement, playlistUrl: string, signal: AbortSignal): Promise<void> {
  const { default: Hls } = await import('hls.js');
  if (signal.aborted) return;

  // Older iPhones lack Media Source Extensions, and play HLS themselves.
  if (!Hls.isSupported()) {
    video.src = playlistUrl;
    return;
  }

  // The content security policy allows no worker from a blob.
  const hls = new Hls({ enableWorker: false, backBufferLength: 30 });
  const destroyPlayer = (): void => hls.destroy();
  signal.addEventListener('abort', destroyPlayer);

  hls.on(Hls.Events.ERROR, (_event, { fatal }) => {
    if (!fatal) return;

    signal.removeEventListener('abort', destroyPlayer);
    destroyPlayer();
    setTimeout(() => void playStream(video, playlistUrl, signal), RESTART_DELAY_MS);
  });
  hls.loadSource(playlistUrl);
  hls.attachMedia(video);
}

export const HlsPlayer: HlsPlayerComponent = ({ playlistUrl }) => {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const playback = new AbortController();
    if (videoRef.current) playStream(videoRef.current, playlistUrl, playback.signal).catch(showError);
    return () => playback.abort();
  }, [playlistUrl]);

  return (
    <video
      ref={videoRef}
      aria-label={t('liveStream')}
      autoPlay
      controls
      playsInline
      style={{ width: '100%', height: '100%' }}
    />
  );
};
