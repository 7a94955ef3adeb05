import { LIVE_PATH, PLAYLIST_NAME } from '@atrium/domain/meetings/protocol';
import Radio from '@lucide/icons/icons/radio';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useAppServices } from '#platform/app.ts';
import { EmptyState, LoadingState } from '#ui/empty-state.tsx';
import { Column } from '#ui/stack.tsx';
import { ThemeProvider } from '#ui/theme.tsx';
import { COLORS } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import { HlsPlayer } from './player/hls-player';

const POLL_INTERVAL_MS = 3000;

type StreamStatus = 'playing' | 'starting' | 'ended' | 'unreachable';

const STATUS_BY_HTTP_CODE: Readonly<Record<number, StreamStatus>> = {
  200: 'playing',
  400: 'ended',
  404: 'ended',
  503: 'starting',
};

function useStreamStatus(playlistUrl: string): StreamStatus | undefined {
  const [status, setStatus] = useState<StreamStatus>();
  const hasEnded = status === 'ended';

  useEffect(() => {
    if (hasEnded) return undefined;

    async function pollStatus(): Promise<void> {
      const response = await fetch(playlistUrl, { method: 'HEAD' }).catch(() => undefined);
      setStatus(STATUS_BY_HTTP_CODE[response?.status ?? 0] ?? 'unreachable');
    }

    void pollStatus();
    const timer = setInterval(() => void pollStatus(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [playlistUrl, hasEnded]);

  return status;
}

function LiveStream({ playlistUrl }: { playlistUrl: string }): ReactNode {
  const status = useStreamStatus(playlistUrl);

  if (!status) return <LoadingState />;
  if (status === 'playing') return <HlsPlayer playlistUrl={playlistUrl} />;
  return <EmptyState icon={Radio} title={t(`${status}StreamTitle`)} message={t(`${status}StreamMessage`)} />;
}

/** The audience's page. It needs no account. */
export function LiveScreen(): ReactNode {
  const { workspaceId, token } = useLocalSearchParams<{ workspaceId: string; token: string }>();
  const serverUrl = useAppServices().ports.defaultServerUrl ?? '';
  const path = [workspaceId, token, PLAYLIST_NAME].map(encodeURIComponent).join('/');

  return (
    <ThemeProvider scheme="dark">
      <Column isFlexible role="main" style={{ backgroundColor: COLORS.dark.panel }}>
        <LiveStream key={path} playlistUrl={`${serverUrl}${LIVE_PATH}/${path}`} />
      </Column>
    </ThemeProvider>
  );
}
