import { compareOccurrences, listOccurrences, type Occurrence } from '@atrium/domain/calendar/occurrences';
import type { CalendarEvent } from '@atrium/domain/calendar/rows';
import { joinTimestamp, shiftDate } from '@atrium/domain/engine/wall-clock';
import type { Task } from '@atrium/domain/tasks/rows';
import { useMemo } from 'react';

import type { LoadState } from '#platform/data/rows.ts';
import { useClock } from '#ui/use-clock.ts';

import { listDates } from './dates.ts';
import { useDueTasks } from './use-due-tasks.ts';
import { useNearbyEvents } from './use-nearby-events.ts';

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

export function useDays(firstDate: string, dayCount: number): LoadState & { days: Day[] } {
  const { events, isLoaded, isComplete } = useNearbyEvents(firstDate);
  const tasks = useDueTasks();
  const timeZone = useClock('timeZone');

  const days = useMemo(() => {
    const nearbyOccurrences = listNearbyOccurrences(events, firstDate, dayCount);

    return listDates(firstDate, dayCount).map((date) => {
      const [utcBounds, localBounds] = [getDayBounds(date, 'UTC'), getDayBounds(date, timeZone)];
      const occurrences = nearbyOccurrences.filter(({ event, start, end }) => {
        const [from, to] = event.isAllDay ? utcBounds : localBounds;
        return start < to && (end > from || start >= from);
      });
      return { date, occurrences, tasks: tasks.filter((task) => task.due === date) };
    });
  }, [events, tasks, firstDate, dayCount, timeZone]);

  return { days, isLoaded, isComplete };
}
