import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { PhoneCall } from '#ports/phone.ts';
import { AboveOverlays } from '#ui/overlay.tsx';
import { ThemeProvider, useTheme } from '#ui/theme.tsx';
import { GUTTER, OVERLAY_SHADOW } from '#ui/tokens.ts';

import { minimiseCall, useLineStore } from '../line/line-store.ts';
import { t } from '../translations.ts';
import { CallScreen } from './call-screen.tsx';
import { CallVideo, hasVideo } from './call-video.tsx';

function FloatingVideo({ call }: { call: PhoneCall }): ReactNode {
  const state = useStore(call.store);
  return hasVideo(state) && <CallVideo state={state} style={styles.floating} />;
}

/** The call screen on phones, and on larger screens the video above the call bar. */
export function CallOverlay(): ReactNode {
  const { isPhone } = useTheme();
  const { call, consultation, isMinimised } = useLineStore();
  const shownCall = consultation ?? call;
  if (!shownCall) return null;
  if (!isPhone) return <FloatingVideo call={shownCall} />;
  if (isMinimised) return null;

  return (
    <ThemeProvider scheme="dark">
      <AboveOverlays label={t('businessLine')} onClose={minimiseCall}>
        <CallScreen call={shownCall} />
      </AboveOverlays>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    end: GUTTER,
    bottom: 72,
    width: 480,
    height: 270,
    boxShadow: OVERLAY_SHADOW,
  },
});
