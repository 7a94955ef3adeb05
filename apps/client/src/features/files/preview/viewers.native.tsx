import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { PreviewProps } from './types.ts';

export { SystemPdfViewer as PdfPreview } from './system-pdf-viewer.tsx';

/** The system's player, which also plays audio files. */
export function MediaPreview({ attachment, uri, onError }: PreviewProps): ReactNode {
  const player = useVideoPlayer(uri);

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') onError();
    });
    return () => subscription.remove();
  }, [player, onError]);

  return <VideoView aria-label={attachment.name} player={player} nativeControls style={styles.player} />;
}

const styles = StyleSheet.create({ player: { flex: 1 } });
