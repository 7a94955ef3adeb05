import type { Occurrence } from '@atrium/domain/calendar/occurrences';
import { findOwnResponse } from '@atrium/domain/calendar/responses';
import { splitTimestamp } from '@atrium/domain/engine/wall-clock';
import Calendar from '@lucide/icons/icons/calendar';
import Video from '@lucide/icons/icons/video';
import type { ReactNode } from 'react';

import type { LoadState } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Badge } from '#ui/badge.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { formatTime } from '#ui/format.ts';
import { Icon } from '#ui/icon.tsx';
import { List } from '#ui/list.tsx';
import { Column } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';
import { useClock } from '#ui/use-clock.ts';

import { formatPlainDate } from './dates.ts';
import { DueTaskRow, isOverdue } from './due-tasks.tsx';
import { openOccurrence } from './navigation.ts';
import { t } from './translations.ts';
import type { Day } from './use-days.ts';
import { useDueTasks } from './use-due-tasks.ts';

function describeTimes({ event, start, end }: Occurrence, date: string, timeZone: string): string[] {
  if (event.isAllDay) return [t('allDay')];

  const endsOnDate = splitTimestamp(end, timeZone).date === date;
  if (splitTimestamp(start, timeZone).date === date) {
    return (endsOnDate ? [start, end] : [start]).map(formatTime);
  }
  return [endsOnDate ? t('untilTime', { time: formatTime(end) }) : t('allDay')];
}

function AgendaRow({ occurrence, times }: { occurrence: Occurrence; times: string[] }): ReactNode {
  const styles = useStyles();
  const { event } = occurrence;
  const response = findOwnResponse(event, useUserId());
  const [startText, endText] = times;

  return (
    <Touchable role="link" style={styles.row} onPress={() => openOccurrence(occurrence)}>
      <Column style={styles.times}>
        <Text variant="label">{startText}</Text>
        {endText ? (
          <Text variant="caption" color="text3">
            {endText}
          </Text>
        ) : null}
      </Column>
      <Column isFlexible>
        <Text weight={600} color={response === 'declined' ? 'text3' : 'text'} numberOfLines={2}>
          {event.title}
        </Text>
        {event.location ? (
          <Text variant="label" color="text3" numberOfLines={1}>
            {event.location}
          </Text>
        ) : null}
      </Column>
      {response && response !== 'accepted' ? <Badge label={t(response)} /> : null}
      {event.meetingId !== null && <Icon glyph={Video} size={16} />}
    </Touchable>
  );
}

interface AgendaProps {
  days: readonly Day[];
  loadState: LoadState;
  emptyAction: ReactNode;
}

export function Agenda({ days, loadState, emptyAction }: AgendaProps): ReactNode {
  const styles = useStyles();
  const today = useClock('date');
  const timeZone = useClock('timeZone');
  const overdueTasks = useDueTasks().filter((task) => isOverdue(task, today));
  const items = days
    .map((day) => (day.date === today ? { ...day, tasks: [...overdueTasks, ...day.tasks] } : day))
    .filter((day) => day.occurrences.length + day.tasks.length > 0)
    .map((day) => ({ ...day, id: day.date }));

  if (items.length === 0) {
    return (
      <EmptyResult result={loadState}>
        <EmptyState
          icon={Calendar}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={emptyAction}
        />
      </EmptyResult>
    );
  }

  return (
    <List
      data={items}
      extraData={today}
      estimatedItemSize={160}
      renderItem={({ item: { date, occurrences, tasks } }) => (
        <Column style={styles.day}>
          <Text
            variant="label"
            weight={600}
            color={date === today ? 'accent' : 'text2'}
            style={styles.heading}
          >
            {formatPlainDate(date, { weekday: 'long', day: 'numeric', month: 'long' })}
          </Text>
          {occurrences.map((occurrence) => (
            <AgendaRow
              key={occurrence.event.id + occurrence.start}
              occurrence={occurrence}
              times={describeTimes(occurrence, date, timeZone)}
            />
          ))}
          <Column style={styles.tasks}>
            {tasks.map((task) => (
              <DueTaskRow
                key={task.id}
                task={task}
                badge={isOverdue(task, today) && <Badge label={t('overdue')} />}
              />
            ))}
          </Column>
        </Column>
      )}
    />
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  day: { paddingBottom: 8, borderBottomWidth: 1, borderColor: colors.line },
  heading: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  times: { minWidth: 64 },
  tasks: { paddingStart: isPhone ? 4 : 8, paddingEnd: GUTTER },
}));
