import { MINUTES_PER_DAY } from '@atrium/domain/calendar/day-layout';
import { CALENDAR } from '@atrium/domain/calendar/rows';
import { MS_PER_MINUTE, toTimestamp } from '@atrium/domain/engine/wall-clock';
import { memo, type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useHasLevel, useUserId } from '#platform/data/viewer.ts';
import { formatDate } from '#ui/format.ts';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { useClock } from '#ui/use-clock.ts';

import { useEventChanges } from '../event/use-event-changes.tsx';
import { openNewEvent } from '../navigation.ts';
import type { Day, PageGetter } from '../use-days.ts';
import { DayColumns, layOutColumns } from './day-columns.tsx';
import { DayHeaders } from './day-headers.tsx';
import { resolveDrag, resolveTap } from './drag.ts';
import { GridSurface } from './surface';
import { type Drag, HOUR_HEIGHT, HOUR_LABEL_WIDTH, MINUTE_HEIGHT, NARROW_WIDTH } from './types.ts';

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

const getEmptyPage: PageGetter = () => [];

/** The page on screen, and its neighbours. Those render in the background, so that a step only has to reveal one. */
function usePages(getPage: PageGetter): (readonly Day[])[] {
  const getDeferredPage = useDeferredValue(getPage, getEmptyPage);
  const pages = [...[-1, 0, 1].map(getDeferredPage), getPage(0)].filter((page) => page.length > 0);

  return [...new Map(pages.map((page) => [page[0]?.date, page])).values()];
}

export function TimeGrid({ getPage }: { getPage: PageGetter }): ReactNode {
  const styles = useStyles();
  const days = getPage(0);
  const pages = usePages(getPage);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const daysWidth = width - HOUR_LABEL_WIDTH;
  const userId = useUserId();
  const canWrite = useHasLevel(CALENDAR, 'write');
  const timeZone = useClock('timeZone');
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [currentDrag, setCurrentDrag] = useState<Drag>();
  const { moveOccurrence, scopeDialog } = useEventChanges();

  function resolveAllowedDrag(drag: Drag): ReturnType<typeof resolveDrag> | undefined {
    const result = resolveDrag(layOutColumns(days, timeZone), drag, timeZone);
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
        <DayHeaders days={days} isNarrow={daysWidth / days.length < NARROW_WIDTH} />
        <View style={styles.hours}>
          <HourLines />
          <GridSurface
            onTap={(point) =>
              canWrite && openNewEvent(resolveTap(layOutColumns(days, timeZone), point, timeZone))
            }
            onDrag={setCurrentDrag}
            onDrop={completeDrag}
          >
            {pages.map((page) => (
              <DayColumns
                key={page[0]?.date}
                days={page}
                width={daysWidth}
                timeZone={timeZone}
                isShown={page === days}
                draggedSpan={page === days ? draggedSpan : undefined}
              />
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
}));
