import { type Meeting, meetingKind, MEETINGS } from '@atrium/domain/meetings/rows';
import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import Video from '@lucide/icons/icons/video';
import { router, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { AvatarStack } from '#platform/people/avatar-stack.tsx';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { Button, HeaderButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { GroupHeading } from '#ui/group-heading.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { List } from '#ui/list.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { useTheme, createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import { JoinButton } from './join-button.tsx';
import { describeMeetingTime, getMeetingStatus, type MeetingStatus } from './meeting-status.ts';
import { QuickActions } from './quick-actions.tsx';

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
  if (!('title' in item)) return <GroupHeading title={t(item.id)} />;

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
  row: { paddingEnd: isPhone ? GUTTER : 12 },
}));
