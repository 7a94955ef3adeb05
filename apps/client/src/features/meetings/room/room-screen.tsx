import type { RoomView } from '@atrium/domain/meetings/protocol';
import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { focusManager } from '#ui/focus-manager.ts';
import { Header } from '#ui/header.tsx';
import { KeyboardAvoidingArea } from '#ui/keyboard.ts';
import { Column, Row } from '#ui/stack.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { PANE_WIDTH, RADIUS } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import { ChatPanel } from './chat-panel.tsx';
import { RoomControls } from './controls.tsx';
import { TILE_GAP } from './grid-layout.ts';
import { PeoplePanel } from './people-panel.tsx';
import { RoomBanners } from './room-banners.tsx';
import { RoomHeader } from './room-header.tsx';
import { useMeetingSession, useMeetingState } from './session-context.ts';
import { VideoArea } from './video-area.tsx';

/** A sheet on phones, and a pane beside the video on larger screens. */
function OpenPanel({ room }: { room: RoomView }): ReactNode {
  const styles = useStyles();
  const { isPhone } = useTheme();
  const session = useMeetingSession();
  const panel = useMeetingState((state) => state.panel);
  if (!panel) return null;

  const closePanel = (): void => session.setPanel(undefined);
  const content = panel === 'chat' ? <ChatPanel /> : <PeoplePanel room={room} />;

  return isPhone ? (
    <Dialog title={t(panel)} layout="list" onClose={closePanel}>
      {content}
    </Dialog>
  ) : (
    <Column
      ref={focusManager.moveKeyboardFocus}
      role="complementary"
      aria-label={t(panel)}
      style={styles.panel}
    >
      <Header title={t(panel)} actions={<IconButton icon={X} label={t('close')} onPress={closePanel} />} />
      <KeyboardAvoidingArea style={styles.panelContent}>{content}</KeyboardAvoidingArea>
    </Column>
  );
}

export function RoomScreen({ room }: { room: RoomView }): ReactNode {
  const styles = useStyles();

  return (
    <>
      <RoomHeader room={room} />
      <Row isFlexible align="stretch" gap={TILE_GAP} style={styles.body}>
        <Column isFlexible gap={TILE_GAP}>
          <RoomBanners room={room} />
          <VideoArea participants={room.participants} />
        </Column>
        <OpenPanel room={room} />
      </Row>
      <RoomControls participantCount={room.participants.length} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  body: { paddingHorizontal: 12 },
  panelContent: { flex: 1 },
  panel: {
    width: PANE_WIDTH.detail,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
