import { RTCView } from '@livekit/react-native-webrtc';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoViewProps } from './types.ts';
import { useStreamUrl } from './use-stream-url.ts';

export function VideoView({ track, fit, isMirrored, isTopmost }: VideoViewProps): ReactNode {
  const streamUrl = useStreamUrl(track);
  const ordinaryZOrder = isMirrored ? 1 : 0;
  // Without touch input, the screen would lock during a video.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <RTCView
      streamURL={streamUrl}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isTopmost ? 2 : ordinaryZOrder}
      style={StyleSheet.absoluteFill}
    />
  );
}
