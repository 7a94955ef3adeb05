import { layOutDay } from '@atrium/domain/calendar/day-layout';
import { joinTimestamp, shiftDate } from '@atrium/domain/engine/wall-clock';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { useClock } from '#ui/use-clock.ts';

import { formatPlainDate, formatTimeRange, type Span } from '../dates.ts';
import type { Day } from '../use-days.ts';
import { isDayLong } from './day-headers.tsx';
import type { GridColumn } from './drag.ts';
import { EventBlock, getBlockFrame } from './event-block.tsx';
import { MINUTE_HEIGHT, NARROW_WIDTH } from './types.ts';

export function layOutColumns(days: readonly Day[], timeZone: string): GridColumn[] {
  return days.map(({ date, occurrences }) => {
    const timedOccurrences = occurrences.filter((occurrence) => !isDayLong(occurrence));
    return { date, blocks: layOutDay(timedOccurrences, date, timeZone) };
  });
}

function CurrentTimeLine(): ReactNode {
  const styles = useStyles();
  const [hour = 0, minute = 0] = useClock('time').split(':').map(Number);

  return (
    <View style={[styles.currentTime, { top: (hour * 60 + minute) * MINUTE_HEIGHT }]}>
      <View style={styles.currentTimeDot} />
    </View>
  );
}

function DragPreview({ span, date, timeZone }: { span: Span; date: string; timeZone: string }): ReactNode {
  const styles = useStyles();
  const isOnDate =
    span.end > joinTimestamp(date, '00:00', timeZone) &&
    span.start < joinTimestamp(shiftDate(date, 1), '00:00', timeZone);
  const [block] = layOutDay([span], date, timeZone);
  if (!block || !isOnDate) return null;

  return (
    <View style={[getBlockFrame(block), styles.preview]}>
      <Text variant="caption" weight={600} color="onSolid">
        {formatTimeRange(span)}
      </Text>
    </View>
  );
}

interface DayColumnsProps {
  days: readonly Day[];
  width: number;
  timeZone: string;
  isShown: boolean;
  draggedSpan: Span | undefined;
}

export const DayColumns = memo(function DayColumns({
  days,
  width,
  timeZone,
  isShown,
  draggedSpan,
}: DayColumnsProps): ReactNode {
  const styles = useStyles();
  const today = useClock('date');
  const columns = useMemo(() => layOutColumns(days, timeZone), [days, timeZone]);
  const dayWidth = width / days.length;
  const webProps = { inert: !isShown };

  return (
    <View
      {...webProps}
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, styles.columns, !isShown && styles.hidden]}
    >
      {columns.map(({ date, blocks }) => (
        <View
          key={date}
          role="group"
          aria-label={formatPlainDate(date, { weekday: 'long' })}
          style={styles.day}
        >
          {blocks.map((block) => (
            <EventBlock
              key={block.span.event.id + block.span.start}
              occurrence={block.span}
              block={block}
              isNarrow={(dayWidth * block.columnSpan) / block.columnCount < NARROW_WIDTH}
            />
          ))}
          {draggedSpan && <DragPreview span={draggedSpan} date={date} timeZone={timeZone} />}
          {date === today && <CurrentTimeLine />}
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  columns: { flexDirection: 'row', pointerEvents: 'box-none' },
  // Unlike `display: none`, this lays the blocks out.
  hidden: { opacity: 0, pointerEvents: 'none' },
  day: { flex: 1, borderStartWidth: 1, borderColor: colors.line, pointerEvents: 'box-none' },
  currentTime: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  currentTimeDot: {
    top: -3,
    left: -4,
    width: 8,
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
  preview: { paddingStart: 8, paddingTop: 4, borderRadius: RADIUS.badge, backgroundColor: colors.accent },
}));
