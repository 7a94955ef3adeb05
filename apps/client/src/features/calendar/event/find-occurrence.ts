import { findCurrentOccurrence, listOccurrences, type Occurrence } from '@atrium/domain/calendar/occurrences';
import type { CalendarEvent } from '@atrium/domain/calendar/rows';
import { shiftTimestamp } from '@atrium/domain/engine/wall-clock';

/** Falls back to the current occurrence, and then to the first. */
export function findOccurrence(event: CalendarEvent, start: string | undefined): Occurrence {
  const candidates = start ? listOccurrences(event, start, shiftTimestamp(start, 1)) : [];

  return (
    candidates.find((occurrence) => occurrence.start === start) ??
    findCurrentOccurrence(event, new Date().toISOString()) ?? { event, start: event.start, end: event.end }
  );
}
