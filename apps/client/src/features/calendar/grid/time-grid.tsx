import { layOutDay, MINUTES_PER_DAY } from '@atrium/domain/calendar/day-layout';
import { CALENDAR } from '@atrium/domain/calendar/rows';
import { joinTimestamp, MS_PER_MINUTE, shiftDate, toTimestamp } from '@atrium/domain/engine/wall-clock';
import { memo, type ReactNode, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useHasLevel, useUserId } from '#platform/data/viewer.ts';
import { formatDate } from '#ui/format.ts';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { useClock } from '#ui/use-clock.ts';

import { formatPlainDate, formatTimeRange, type Span } from '../dates.ts';
import { useEventChanges } from '../event/use-event-changes.tsx';
import { openNewEvent } from '../navigation.ts';
import type { Day } from '../use-days.ts';
import { DayHeaders, isDayLong } from './day-headers.tsx';
import { resolveDrag, resolveTap } from './drag.ts';
import { EventBlock, getBlockFrame } from './event-block.tsx';
import { GridSurface } from './surface';
import { type Drag, HOUR_HEIGHT, HOUR_LABEL_WIDTH, MINUTE_HEIGHT } from './types.ts';

const NARROW_WIDTH = 70;
const FIRST_VISIBLE_HOUR = 7.5;
const LABELLED_HOURS = Array.from({ length: 23 }, (_item, index) => index + 1);

const HourLines = memo(function HourLines(): ReactNode {
  const styles = useStyles();

  return LABELLED_HOURS.map((hour) => (
    <View key={hour} aria-hidden style={[styles.hour, { top: hour * HOUR_HEIGHT }]}>
      <Text
        variant="micro"
        color="text3"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.hourLabel}
      >
        {formatDate(toTimestamp(hour * 60 * MS_PER_MINUTE), { timeStyle: 'short', timeZone: 'UTC' })}
      </Text>
      <View style={styles.hourLine} />
    </View>
  ));
});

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

export function TimeGrid({ days }: { days: readonly Day[] }): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const dayWidth = (width - HOUR_LABEL_WIDTH) / days.length;
  const userId = useUserId();
  const canWrite = useHasLevel(CALENDAR, 'write');
  const today = useClock('date');
  const timeZone = useClock('timeZone');
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [currentDrag, setCurrentDrag] = useState<Drag>();
  const { moveOccurrence, scopeDialog } = useEventChanges();
  const columns = useMemo(
    () =>
      days.map(({ date, occurrences }) => ({
        date,
        blocks: layOutDay(
          occurrences.filter((occurrence) => !isDayLong(occurrence)),
          date,
          timeZone,
        ),
      })),
    [days, timeZone],
  );

  function resolveAllowedDrag(drag: Drag): ReturnType<typeof resolveDrag> | undefined {
    const result = resolveDrag(columns, drag, timeZone);
    return canWrite && (result.occurrence?.event.organiserId ?? userId) === userId ? result : undefined;
  }

  function completeDrag(drag: Drag): void {
    const result = resolveAllowedDrag(drag);
    if (result?.occurrence) void moveOccurrence(result.occurrence, result.span);
    else if (result) openNewEvent(result.span);
  }

  function scrollToFirstVisibleHour(): void {
    if (!hasScrolled.current) {
      scrollView.current?.scrollTo({ y: FIRST_VISIBLE_HOUR * HOUR_HEIGHT, animated: false });
    }
    hasScrolled.current = true;
  }

  const draggedSpan = currentDrag && resolveAllowedDrag(currentDrag)?.span;

  // The headers are inside the scroll view, so that a scroll bar narrows them as much as the days.
  return (
    <>
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        stickyHeaderIndices={[0]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={scrollToFirstVisibleHour}
      >
        <DayHeaders days={days} isNarrow={dayWidth < NARROW_WIDTH} />
        <View style={styles.hours}>
          <HourLines />
          <GridSurface
            onTap={(point) => canWrite && openNewEvent(resolveTap(columns, point, timeZone))}
            onDrag={setCurrentDrag}
            onDrop={completeDrag}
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
          </GridSurface>
        </View>
      </ScrollView>
      {scopeDialog}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  hours: { flexDirection: 'row', height: MINUTES_PER_DAY * MINUTE_HEIGHT, paddingStart: HOUR_LABEL_WIDTH },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: 15,
    marginTop: -7,
  },
  hourLabel: { width: HOUR_LABEL_WIDTH, paddingEnd: 4, textAlign: 'right' },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.line },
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
