import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useHasTopOverlay } from '#platform/shell/top-overlay.ts';
import { useBackButton } from '#platform/shell/use-back-button.ts';
import { ThemeProvider } from '#ui/theme.tsx';
import { COLORS } from '#ui/tokens.ts';

import { closeActiveSession } from '../active-session.ts';
import type { MeetingSession } from '../session/meeting-session.ts';
import { t } from '../translations.ts';
import { MiniWindow } from './mini-window.tsx';
import { PhonePictureInPicture } from './phone-picture-in-picture.tsx';
import { PreviewScreen } from './preview-screen.tsx';
import { RoomScreen } from './room-screen.tsx';
import { SessionContext, useMeetingSession, useMeetingState } from './session-context.ts';
import { OutcomeScreen, WaitingScreen } from './status-screens.tsx';

/** Android's back button minimises a meeting in progress, and closes any other step. */
function handleBack(session: MeetingSession): void {
  const { room, outcome } = session.store.getState();
  if (room && !outcome) session.setMinimised(!session.target.isGuest);
  else closeActiveSession();
}

/** Takes the keyboard focus from the screen underneath. */
function focusView(view: View | null): void {
  if (Platform.OS === 'web') view?.focus();
}

function CurrentScreen(): ReactNode {
  const outcome = useMeetingState((state) => state.outcome);
  const isPreview = useMeetingState((state) => state.isPreview);
  const room = useMeetingState((state) => state.room);
  const session = useMeetingSession();
  useBackButton(() => handleBack(session));

  if (outcome) return <OutcomeScreen {...outcome} />;
  if (isPreview) return <PreviewScreen />;
  return room ? <RoomScreen room={room} /> : <WaitingScreen />;
}

/** Not a `Modal`, which would cover toasts, alerts and incoming calls. */
function SessionWindow(): ReactNode {
  const minimisedRoom = useMeetingState(({ isMinimised, room }) => (isMinimised ? room : undefined));
  const isCovered = useHasTopOverlay();
  if (minimisedRoom) return <MiniWindow room={minimisedRoom} />;

  return (
    <SafeAreaView
      ref={focusView}
      tabIndex={-1}
      role="dialog"
      aria-modal={!isCovered}
      aria-label={t('meeting')}
      style={[StyleSheet.absoluteFill, styles.window]}
    >
      <StatusBar style="light" />
      <CurrentScreen />
    </SafeAreaView>
  );
}

export function SessionView({ session }: { session: MeetingSession }): ReactNode {
  return (
    <SessionContext value={session}>
      <ThemeProvider scheme="dark">
        <SessionWindow />
        <PhonePictureInPicture />
      </ThemeProvider>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: COLORS.dark.panel, outlineWidth: 0, outlineStyle: 'solid' },
});
