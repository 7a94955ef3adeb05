import { RTCPIPView } from '@livekit/react-native-webrtc';
import { useEvent } from 'expo';
import ExpoPip from 'expo-pip';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PictureInPictureViewProps } from '#ports/meetings.ts';
import { useStreamUrl } from '#ui/video/use-stream-url.ts';

import { callSupport } from '../call-support.ts';

const WINDOW_SIZE = { width: 640, height: 480 };

/** iOS moves this view's video into its own window, and does not report when it does. */
export function IosPictureInPictureView({ track, receiveVideo }: PictureInPictureViewProps): ReactNode {
  const streamUrl = useStreamUrl(track);
  useEffect(() => receiveVideo(), [receiveVideo]);

  return (
    <RTCPIPView
      streamURL={streamUrl}
      objectFit="contain"
      iosPIP={{ startAutomatically: track !== undefined, preferredSize: WINDOW_SIZE }}
      style={styles.source}
    />
  );
}

/** Android shrinks the whole activity, so this covers the app while it is small. */
export function AndroidPictureInPictureView({
  receiveVideo,
  children,
}: PictureInPictureViewProps): ReactNode {
  const { isActive } = useEvent(callSupport, 'onPictureInPictureChange', { isActive: false });
  useEffect(() => (isActive ? receiveVideo() : undefined), [isActive, receiveVideo]);

  useEffect(() => {
    ExpoPip.setPictureInPictureParams({ ...WINDOW_SIZE, autoEnterEnabled: true });
    return () => ExpoPip.setPictureInPictureParams({ autoEnterEnabled: false });
  }, []);

  return isActive && <View style={[StyleSheet.absoluteFill, styles.cover]}>{children}</View>;
}

const styles = StyleSheet.create({
  // It must be on screen, and only sets where the window's animation starts.
  source: { position: 'absolute', top: '50%', start: '50%', width: 1, height: 1, pointerEvents: 'none' },
  cover: { zIndex: 2 },
});
