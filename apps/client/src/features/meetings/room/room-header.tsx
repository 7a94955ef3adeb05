import type { RoomView } from '@atrium/domain/meetings/protocol';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '#ui/button.tsx';
import { formatDuration } from '#ui/format.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { selectIsHost } from '../session/state.ts';
import { t } from '../translations.ts';
import { LiveButton } from './live-button.tsx';
import { OptionsMenu } from './options-menu.tsx';
import { useMeetingSession, useMeetingState } from './session-context.ts';

function Subtitle({ startedAt, code }: { startedAt: string; code: string }): ReactNode {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Text variant="caption" color="text3" numberOfLines={1} selectable style={styles.subtitle}>
      {t('roomSubtitle', { elapsed: formatDuration(Math.max(0, now - Date.parse(startedAt)) / 1000), code })}
    </Text>
  );
}

export function RoomHeader({ room }: { room: RoomView }): ReactNode {
  const session = useMeetingSession();
  const isHost = useMeetingState(selectIsHost);
  const { isGuest, code } = session.target;

  return (
    <Row gap={4} style={[styles.header, isGuest && styles.guestHeader]}>
      {!isGuest && (
        <IconButton icon={ChevronDown} label={t('minimise')} onPress={() => session.setMinimised(true)} />
      )}
      <Column isFlexible>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {room.title}
        </Text>
        {room.startedAt !== null && <Subtitle startedAt={room.startedAt} code={code} />}
      </Column>
      {isHost && <LiveButton audienceUrl={room.liveAudienceUrl} />}
      <OptionsMenu />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 8 },
  guestHeader: { paddingStart: 16 },
  subtitle: { fontVariant: ['tabular-nums'] },
});
