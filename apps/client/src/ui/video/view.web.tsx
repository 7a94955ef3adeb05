import { type ReactNode, useCallback } from 'react';

import type { VideoViewProps } from './types.ts';

export function VideoView({ track, fit, isMirrored }: VideoViewProps): ReactNode {
  const attachTrack = useCallback(
    (element: HTMLVideoElement | null) => {
      if (element) element.srcObject = new MediaStream([track]);
    },
    [track],
  );

  return (
    <video
      ref={attachTrack}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
