import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { CallState } from '#ports/phone.ts';
import { COLORS, RADIUS } from '#ui/tokens.ts';
import { VideoView } from '#ui/video-view.ts';

import { t } from '../translations.ts';

export function hasVideo({ localVideo, remoteVideo }: CallState): boolean {
  return localVideo !== undefined || remoteVideo !== undefined;
}

export function CallVideo({ state, style }: { state: CallState; style: StyleProp<ViewStyle> }): ReactNode {
  const { localVideo, remoteVideo } = state;

  return (
    <View style={[styles.frame, style]}>
      {remoteVideo && (
        <View role="img" aria-label={t('remoteVideo')} style={StyleSheet.absoluteFill}>
          <VideoView track={remoteVideo} fit="contain" />
        </View>
      )}
      {localVideo && (
        <View
          role="img"
          aria-label={t('localVideo')}
          style={remoteVideo ? styles.inset : StyleSheet.absoluteFill}
        >
          <VideoView track={localVideo} fit="cover" isMirrored />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: COLORS.dark.raised },
  inset: {
    position: 'absolute',
    end: 8,
    bottom: 8,
    width: 112,
    height: 84,
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
});
