import { MediaStream, type MediaStreamTrack, RTCView } from '@livekit/react-native-webrtc';
import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoViewProps } from './types.ts';

export function VideoView({ track, fit, isMirrored }: VideoViewProps): ReactNode {
  const stream = useMemo(() => new MediaStream([track as unknown as MediaStreamTrack]), [track]);
  // With `false`, the track stays alive for its owner.
  useEffect(() => () => stream.release(false), [stream]);

  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isMirrored ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
