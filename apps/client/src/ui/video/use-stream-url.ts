import { MediaStream, type MediaStreamTrack as NativeTrack } from '@livekit/react-native-webrtc';
import { useEffect, useMemo } from 'react';

/** The `streamURL` by which a native video view finds `track`. */
export function useStreamUrl(track: MediaStreamTrack | undefined): string | undefined {
  const stream = useMemo(() => track && new MediaStream([track as unknown as NativeTrack]), [track]);
  // With `false`, the track stays alive for its owner.
  useEffect(() => () => stream?.release(false), [stream]);

  return stream?.toURL();
}
