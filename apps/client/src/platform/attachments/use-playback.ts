import { useEffect, useId, useState } from 'react';
import { create } from 'zustand';

import { showToast } from '#ui/toast.tsx';

import { useAppServices } from '../app.ts';
import { useClient } from '../data/client.ts';
import { resolveAttachmentUri } from './download-urls.ts';
import { t } from './translations.ts';

interface PlaybackRequest {
  readonly playerId: string;
  readonly startSeconds: number;
}

interface PlaybackControls {
  readonly isPlaying: boolean;
  readonly positionSeconds: number;
  readonly togglePlayback: () => void;
  readonly seekTo: (positionSeconds: number) => void;
}

/** One request for the whole app, so that starting a clip pauses any other. */
const usePlaybackStore = create<{ request?: PlaybackRequest }>(() => ({}));

export function pausePlayback(): void {
  usePlaybackStore.setState({ request: undefined });
}

function reportPlaybackError(): void {
  pausePlayback();
  showToast({ message: t('playbackFailed') });
}

/** Each start resolves the URI again, so a signed URL cannot expire during a pause. */
export function usePlayback(attachmentId: string): PlaybackControls {
  const client = useClient();
  const { audio } = useAppServices().ports;
  const playerId = useId();
  const request = usePlaybackStore((state) =>
    state.request?.playerId === playerId ? state.request : undefined,
  );
  const [positionSeconds, setPositionSeconds] = useState(0);

  useEffect(() => {
    if (!request) return undefined;

    let isCurrent = true;
    let stopPlayback: (() => void) | undefined;

    function resetPlayback(): void {
      pausePlayback();
      setPositionSeconds(0);
    }

    const { startSeconds } = request;
    const listeners = { onProgress: setPositionSeconds, onEnd: resetPlayback, onError: reportPlaybackError };
    resolveAttachmentUri(client, attachmentId)
      .then((uri) => {
        if (isCurrent) stopPlayback = audio.startPlayback({ uri, startSeconds, ...listeners });
      })
      .catch(() => isCurrent && reportPlaybackError());

    return () => {
      isCurrent = false;
      stopPlayback?.();
    };
  }, [audio, client, attachmentId, request]);

  const playFrom = (startSeconds: number): void =>
    usePlaybackStore.setState({ request: { playerId, startSeconds } });

  return {
    isPlaying: request !== undefined,
    positionSeconds,
    togglePlayback: () => (request ? pausePlayback() : playFrom(positionSeconds)),

    seekTo(seconds) {
      setPositionSeconds(seconds);
      if (request) playFrom(seconds);
    },
  };
}
