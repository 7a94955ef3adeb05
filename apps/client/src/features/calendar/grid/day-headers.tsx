import type { Occurrence } from '@atrium/domain/calendar/occurrences';
import { getDurationMs } from '@atrium/domain/calendar/rows';
import { MS_PER_DAY } from '@atrium/domain/engine/wall-clock';
import SquareCheck from '@lucide/icons/icons/square-check';
import { memo, type ReactNode } from 'react';

import { Icon } from '#ui/icon.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';
import { useClock } from '#ui/use-clock.ts';

import { formatPlainDate } from '../dates.ts';
import { DayNumber } from '../day-number.tsx';
import { openTask } from '../due-tasks.tsx';
import { t } from '../translations.ts';
import type { Day } from '../use-days.ts';
import { EventBlock } from './event-block.tsx';
import { HOUR_LABEL_WIDTH } from './types.ts';

/** Such an occurrence shows above the hours. */
export function isDayLong(occurrence: Occurrence): boolean {
  return getDurationMs(occurrence) >= MS_PER_DAY;
}

function DayItems({ occurrences, tasks, isNarrow }: Omit<Day, 'date'> & { isNarrow: boolean }): ReactNode {
  const styles = useStyles();
  const dayLongOccurrences = occurrences.filter(isDayLong);
  if (dayLongOccurrences.length + tasks.length === 0) return null;

  return (
    <ScrollView style={styles.items} contentContainerStyle={styles.itemsContent} nestedScrollEnabled>
      {dayLongOccurrences.map((occurrence) => (
        <EventBlock
          key={occurrence.event.id + occurrence.start}
          occurrence={occurrence}
          isNarrow={isNarrow}
        />
      ))}
      {tasks.map((task) => (
        <Touchable
          key={task.id}
          role="link"
          aria-label={t('taskDue', { title: task.title })}
          style={styles.task}
          onPress={() => openTask(task)}
        >
          <Icon glyph={SquareCheck} size={12} />
          <Text variant="caption" color="text2" numberOfLines={1} style={styles.taskTitle}>
            {task.title}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** Each day's name, with its day-long events and due tasks. */
export const DayHeaders = memo(function DayHeaders({
  days,
  isNarrow,
}: {
  days: readonly Day[];
  isNarrow: boolean;
}): ReactNode {
  const styles = useStyles();
  const today = useClock('date');

  return (
    <Row align="stretch" style={styles.headers}>
      {days.map(({ date, occurrences, tasks }, columnIndex) => (
        <Column
          key={columnIndex}
          role="group"
          aria-label={`${t('allDay')}, ${formatPlainDate(date, { weekday: 'long' })}`}
          isFlexible
          style={styles.header}
        >
          <Row gap={isNarrow ? 0 : 4} justify="center" style={[styles.name, isNarrow && styles.stackedName]}>
            <Text
              variant={isNarrow ? 'micro' : 'label'}
              weight={date === today ? 600 : 500}
              color={date === today ? 'accent' : 'text2'}
            >
              {formatPlainDate(date, { weekday: 'short' })}
            </Text>
            <DayNumber date={date} isToday={date === today} />
          </Row>
          <DayItems occurrences={occurrences} tasks={tasks} isNarrow={isNarrow} />
        </Column>
      ))}
    </Row>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  headers: {
    paddingStart: HOUR_LABEL_WIDTH,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  header: { borderStartWidth: 1, borderColor: colors.line },
  name: { minHeight: 40, paddingTop: 4 },
  stackedName: { flexDirection: 'column' },
  items: { maxHeight: 110 },
  itemsContent: { gap: 2, padding: 2 },
  task: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 4, borderRadius: RADIUS.badge },
  taskTitle: { flex: 1 },
}));
