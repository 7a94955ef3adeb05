import type { RoomView } from '@atrium/domain/meetings/protocol';
import LogOut from '@lucide/icons/icons/log-out';
import Mic from '@lucide/icons/icons/mic';
import MicOff from '@lucide/icons/icons/mic-off';
import MoveVertical from '@lucide/icons/icons/move-vertical';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '#ui/button.tsx';
import { PANE_PROPS } from '#ui/focus/markers.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { OVERLAY_SHADOW, RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { closeActiveSession } from '../active-session.ts';
import { selectFeaturedParticipant, selectPresenter } from '../session/state.ts';
import { t } from '../translations.ts';
import { useMeetingSession, useMeetingState } from './session-context.ts';
import { CameraTile, ScreenTile } from './tiles.tsx';

const TILE_SIZES = { phone: { width: 148, height: 112 }, desktop: { width: 256, height: 144 } };

/** Keeps the window clear of headers at the top, and of the tab bar and composers at the bottom. */
const EDGE_CLEARANCE = 120;

/** The meeting while the person uses other modules. */
export function MiniWindow({ room }: { room: RoomView }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const size = useTheme().isPhone ? TILE_SIZES.phone : TILE_SIZES.desktop;
  const session = useMeetingSession();
  const featured = useMeetingState(selectFeaturedParticipant);
  const presenter = useMeetingState(selectPresenter);
  const isMuted = useMeetingState((state) => state.media.isMuted);
  const isReconnecting = useMeetingState(({ connection }) => connection === 'reconnecting');
  const [isAtTop, setIsAtTop] = useState(false);

  const position = isAtTop
    ? { top: insets.top + EDGE_CLEARANCE }
    : { bottom: insets.bottom + EDGE_CLEARANCE };
  const notices = [
    isReconnecting && t('reconnecting'),
    room.liveAudienceUrl !== null && t('live'),
    room.lobby.length > 0 && t('waitingCount', { count: room.lobby.length }),
  ].filter(Boolean);

  return (
    <Column {...PANE_PROPS} role="region" aria-label={room.title} style={[styles.window, position]}>
      <Touchable aria-label={t('returnToMeeting')} style={size} onPress={() => session.setMinimised(false)}>
        {presenter ? (
          <ScreenTile presenter={presenter} />
        ) : (
          featured && <CameraTile participant={featured} size={size} />
        )}
      </Touchable>
      {notices.length > 0 && (
        <Text
          role="alert"
          variant="caption"
          weight={600}
          color="warning"
          style={[styles.notice, { width: size.width }]}
        >
          {notices.join(' · ')}
        </Text>
      )}
      <Row justify="space-between" padding={4}>
        <IconButton icon={MoveVertical} label={t('moveWindow')} onPress={() => setIsAtTop(!isAtTop)} />
        <IconButton
          icon={isMuted ? MicOff : Mic}
          label={t(isMuted ? 'unmute' : 'mute')}
          onPress={() => void session.localMedia.setMuted(!isMuted)}
        />
        <IconButton variant="hangUp" icon={LogOut} label={t('leave')} onPress={closeActiveSession} />
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  window: {
    position: 'absolute',
    end: 12,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    boxShadow: OVERLAY_SHADOW,
  },
  notice: { paddingTop: 4, textAlign: 'center' },
}));
