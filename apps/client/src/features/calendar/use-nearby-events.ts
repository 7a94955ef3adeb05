import { type CalendarEvent, eventKind, SERIES_STORAGE_PREFIX } from '@atrium/domain/calendar/rows';
import { shiftDate } from '@atrium/domain/engine/wall-clock';
import { useLayoutEffect, useMemo } from 'react';

import { useClient } from '#platform/data/client.ts';
import { type LoadState, useRows } from '#platform/data/rows.ts';

/** Enough for four busy weeks. */
const FIRST_EVENT_COUNT = 400;

/** Reads the series and the events from `firstDate` on, ahead of the years of others in the device's storage. */
function useFirstEvents(firstDate: string): void {
  const { replica } = useClient();

  useLayoutEffect(() => {
    if (replica.isLoaded({ kind: eventKind.name })) return;

    void replica.loadFirstRows(eventKind.name, FIRST_EVENT_COUNT, SERIES_STORAGE_PREFIX);
    void replica.loadFirstRows(eventKind.name, FIRST_EVENT_COUNT, shiftDate(firstDate, -1));
  }, [replica, firstDate]);
}

/** The series, and the other events in and around the year of `firstDate`, so that a step to another week scans few. */
export function useNearbyEvents(firstDate: string): LoadState & { events: CalendarEvent[] } {
  useFirstEvents(firstDate);
  const { rows, isLoaded, isComplete } = useRows(eventKind);
  const year = new Date(firstDate).getUTCFullYear();

  const events = useMemo(() => {
    const [from, to] = [`${year - 1}-12`, `${year + 1}-03`];
    return rows.filter((event) => event.rule !== null || (event.end >= from && event.start < to));
  }, [rows, year]);

  return { events, isLoaded, isComplete };
}
