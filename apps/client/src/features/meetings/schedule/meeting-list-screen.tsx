import { type Meeting, meetingKind, MEETINGS } from '@atrium/domain/meetings/rows';
import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import Hash from '@lucide/icons/icons/hash';
import Video from '@lucide/icons/icons/video';
import { router, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsOffline } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { AvatarStack } from '#platform/people/avatar-stack.tsx';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { Button, HeaderButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { List } from '#ui/list.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { useTheme, createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import { JoinButton } from './join-button.tsx';
import { describeMeetingTime, getMeetingStatus, type MeetingStatus } from './meeting-status.ts';
import { useStartMeeting } from './use-start-meeting.ts';

const SECTIONS: readonly MeetingStatus[] = ['inProgress', 'upcoming', 'earlier'];

const SCHEDULE_BUTTON = {
  icon: CalendarPlus,
  label: t('schedule'),
  onPress: (): void => router.navigate('/meetings/new'),
};

type ListItem = Meeting | { readonly id: MeetingStatus };

/** `meetings` are in order of their start. The earlier ones are listed latest first. */
function buildListItems(meetings: readonly Meeting[]): ListItem[] {
  return SECTIONS.flatMap((status) => {
    const section = meetings.filter((meeting) => getMeetingStatus(meeting) === status);
    if (status === 'earlier') section.reverse();
    return section.length > 0 ? [{ id: status }, ...section] : [];
  });
}

function MeetingListItem({ item, isSelected }: { item: ListItem; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const { isPhone } = useTheme();

  if (!('title' in item)) {
    return (
      <Text role="heading" aria-level={2} variant="label" weight={600} color="text2" style={styles.heading}>
        {t(item.id)}
      </Text>
    );
  }

  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <ListRow
          role="link"
          leading={<IconTile glyph={Video} isSelected={isSelected} />}
          title={item.title}
          preview={describeMeetingTime(item)}
          trailing={!isPhone && <AvatarStack userIds={[item.hostId, ...item.attendeeIds]} />}
          isSelected={isSelected}
          onPress={() => router.navigate(`/meetings/${item.id}`)}
        />
      </Column>
      {getMeetingStatus(item) !== 'earlier' && <JoinButton meeting={item} />}
    </Row>
  );
}

function QuickActions({ canHost }: { canHost: boolean }): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const startProps = useStartMeeting();

  return (
    <Column gap={8} style={styles.actions}>
      <Row gap={8}>
        {canHost && (
          <Button
            {...startProps}
            variant="primary"
            isLarge
            icon={Video}
            label={t('startNow')}
            style={styles.action}
          />
        )}
        <Button
          isLarge
          icon={Hash}
          label={t('joinByCode')}
          isDisabled={isOffline}
          style={styles.action}
          onPress={() => router.navigate('/meetings/join')}
        />
      </Row>
      {isOffline && (
        <Text variant="label" color="text3">
          {t('offlineHint')}
        </Text>
      )}
    </Column>
  );
}

export function MeetingListScreen(): ReactNode {
  const { meetingId } = useGlobalSearchParams<{ meetingId?: string }>();
  const canHost = useHasLevel(MEETINGS, 'write');
  const result = useRows(meetingKind, { orderBy: 'startsAt' });

  return (
    <Screen title={t('meetings')} isLarge actions={canHost && <HeaderButton {...SCHEDULE_BUTTON} />}>
      <QuickActions canHost={canHost} />
      {result.rows.length > 0 ? (
        <List
          data={buildListItems(result.rows)}
          extraData={meetingId}
          estimatedItemSize={60}
          renderItem={({ item }) => <MeetingListItem item={item} isSelected={item.id === meetingId} />}
        />
      ) : (
        <EmptyResult result={result}>
          <EmptyState
            icon={Video}
            title={t('emptyTitle')}
            message={t(canHost ? 'emptyMessage' : 'emptyReadOnlyMessage')}
            action={canHost && <Button {...SCHEDULE_BUTTON} isLarge />}
          />
        </EmptyResult>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ isPhone }) => ({
  actions: { paddingHorizontal: GUTTER, paddingTop: isPhone ? 8 : GUTTER, paddingBottom: 4 },
  action: { flexGrow: isPhone ? 1 : 0 },
  heading: { paddingHorizontal: GUTTER, paddingTop: 20, paddingBottom: 4 },
  row: { paddingEnd: isPhone ? GUTTER : 12 },
}));
