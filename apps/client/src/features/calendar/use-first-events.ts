import { eventKind, SERIES_STORAGE_PREFIX } from '@atrium/domain/calendar/rows';
import { shiftDate } from '@atrium/domain/engine/wall-clock';
import { useLayoutEffect } from 'react';

import { useClient } from '#platform/data/client.ts';

/** Enough for four busy weeks. */
const FIRST_EVENT_COUNT = 400;

/** Reads the series and the events from `firstDate` on, ahead of the years of others in the device's storage. */
export function useFirstEvents(firstDate: string): void {
  const { replica } = useClient();

  useLayoutEffect(() => {
    if (replica.isLoaded({ kind: eventKind.name })) return;

    void replica.loadFirstRows(eventKind.name, FIRST_EVENT_COUNT, SERIES_STORAGE_PREFIX);
    void replica.loadFirstRows(eventKind.name, FIRST_EVENT_COUNT, shiftDate(firstDate, -1));
  }, [replica, firstDate]);
}
