import { compareOccurrences, listOccurrences, type Occurrence } from '@atrium/domain/calendar/occurrences';
import { type CalendarEvent, eventKind } from '@atrium/domain/calendar/rows';
import { getOrCreate } from '@atrium/domain/engine/collections';
import { joinTimestamp, shiftDate } from '@atrium/domain/engine/wall-clock';
import type { Task } from '@atrium/domain/tasks/rows';
import { useCallback, useMemo } from 'react';

import { type LoadState, useRows } from '#platform/data/rows.ts';
import { useClock } from '#ui/use-clock.ts';

import { listDates } from './dates.ts';
import { useDueTasks } from './use-due-tasks.ts';
import { useFirstEvents } from './use-first-events.ts';

export interface Day {
  readonly date: string;
  readonly occurrences: readonly Occurrence[];
  readonly tasks: readonly Task[];
}

function getDayBounds(date: string, timeZone: string): [from: string, to: string] {
  return [joinTimestamp(date, '00:00', timeZone), joinTimestamp(shiftDate(date, 1), '00:00', timeZone)];
}

/** Covers one more day on each side, which holds these dates in every time zone. */
function listNearbyOccurrences(
  events: readonly CalendarEvent[],
  firstDate: string,
  dayCount: number,
): Occurrence[] {
  const [from] = getDayBounds(shiftDate(firstDate, -1), 'UTC');
  const [, to] = getDayBounds(shiftDate(firstDate, dayCount), 'UTC');

  return events
    .filter((event) => event.rule !== null || (event.end >= from && event.start < to))
    .flatMap((event) => listOccurrences(event, from, to))
    .sort(compareOccurrences);
}

function listDays(
  { events, tasks, timeZone }: { events: readonly CalendarEvent[]; tasks: readonly Task[]; timeZone: string },
  firstDate: string,
  dayCount: number,
): Day[] {
  const nearbyOccurrences = listNearbyOccurrences(events, firstDate, dayCount);

  return listDates(firstDate, dayCount).map((date) => {
    const [utcBounds, localBounds] = [getDayBounds(date, 'UTC'), getDayBounds(date, timeZone)];
    const occurrences = nearbyOccurrences.filter(({ event, start, end }) => {
      const [from, to] = event.isAllDay ? utcBounds : localBounds;
      return start < to && (end > from || start >= from);
    });
    return { date, occurrences, tasks: tasks.filter((task) => task.due === date) };
  });
}

/** Returns the days that are `offset` steps from those on screen. They keep their identity from step to step. */
export type PageGetter = (offset: number) => readonly Day[];

export function useDays(firstDate: string, dayCount: number): LoadState & { getPage: PageGetter } {
  useFirstEvents(firstDate);
  const { rows: events, isLoaded, isComplete } = useRows(eventKind);
  const tasks = useDueTasks();
  const timeZone = useClock('timeZone');

  const getDaysFrom = useMemo(() => {
    const daysByFirstDate = new Map<string, Day[]>();
    return (date: string): Day[] =>
      getOrCreate(daysByFirstDate, date, () => listDays({ events, tasks, timeZone }, date, dayCount));
  }, [events, tasks, dayCount, timeZone]);
  const getPage = useCallback(
    (offset: number) => getDaysFrom(shiftDate(firstDate, offset * dayCount)),
    [getDaysFrom, firstDate, dayCount],
  );

  return { getPage, isLoaded, isComplete };
}
