import { meetingKind } from '@atrium/domain/meetings/rows';
import Video from '@lucide/icons/icons/video';
import type { ReactNode } from 'react';

import { useRow } from '#platform/data/rows.ts';
import { IconTile } from '#ui/avatar.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';

import { t } from '../translations.ts';
import { JoinButton } from './join-button.tsx';
import { describeMeetingTime, getMeetingStatus } from './meeting-status.ts';

/** Shows nothing to a reader who may not read the meeting. */
export function MeetingCard({ meetingId }: { meetingId: string }): ReactNode {
  const styles = useStyles();
  const { row: meeting } = useRow(meetingKind, meetingId);
  if (!meeting) return null;

  const hasEnded = getMeetingStatus(meeting) === 'earlier';
  return (
    <Row gap={12} padding={10} style={styles.card}>
      <IconTile glyph={Video} size={40} />
      <Column isFlexible>
        <Text weight={600} numberOfLines={1}>
          {meeting.title}
        </Text>
        <Text variant="caption" color="text3">
          {hasEnded ? t('ended') : describeMeetingTime(meeting)}
        </Text>
      </Column>
      {!hasEnded && <JoinButton meeting={meeting} />}
    </Row>
  );
}

const useStyles = createStyleHook(({ cardStyle }) => ({
  card: { ...cardStyle, maxWidth: 360, marginVertical: 4 },
}));
