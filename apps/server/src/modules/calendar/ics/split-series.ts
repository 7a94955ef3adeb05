import { applyChanges, buildLaterSeries, createShift, truncateSeries } from '@atrium/domain/calendar/changes';
import { countEarlierOccurrences } from '@atrium/domain/calendar/occurrences';
import type { CalendarEvent, PortableEvent } from '@atrium/domain/calendar/rows';
import { deriveId } from '@atrium/domain/engine/ids';
import { omit } from 'es-toolkit';

export interface EventVersion {
  readonly event: PortableEvent;
  readonly isCancelled: boolean;
}

/** The rules for series work on rows. The importer sets these fields when it stores the events. */
function toUnownedRow(event: PortableEvent): CalendarEvent {
  return { ...event, id: '', organiserId: '', attendeeIds: [], meetingId: null, seriesId: null };
}

function getOriginalStart({ originalStart, start }: PortableEvent): string {
  return originalStart ?? start;
}

function buildLaterPart(
  series: CalendarEvent,
  exceptions: PortableEvent[],
  change: PortableEvent,
): PortableEvent[] {
  const start = getOriginalStart(change);
  const uid = deriveId('uid', series.uid, start);
  const earlierCount = countEarlierOccurrences({ event: series, start, end: start });
  const laterSeries = buildLaterSeries(series, start, uid, earlierCount);
  const changedSeries = applyChanges(
    laterSeries,
    omit(change, ['uid', 'rule', 'addedStarts', 'excludedStarts', 'originalStart']),
  );
  const shiftStart = createShift(laterSeries, changedSeries);

  return [
    { ...changedSeries, responses: change.responses },
    ...exceptions
      .filter((exception) => getOriginalStart(exception) > start)
      .map((exception) => ({ ...exception, uid, originalStart: shiftStart(getOriginalStart(exception)) })),
  ];
}

/**
 * Ends a series at each of its exceptions with `RANGE=THISANDFUTURE`, and starts a new one there. `events`, and each
 * returned part, hold a series and then its exceptions.
 */
export function splitSeries(
  events: PortableEvent[],
  rangeChanges: readonly EventVersion[],
): PortableEvent[][] {
  const [series, ...exceptions] = events;
  const [lastChange, ...earlierChanges] = rangeChanges.toSorted((left, right) =>
    getOriginalStart(right.event).localeCompare(getOriginalStart(left.event)),
  );
  if (!series?.rule || !lastChange) return [events];

  const row = toUnownedRow(series);
  const start = getOriginalStart(lastChange.event);
  const earlierEvents = [
    truncateSeries(row, start),
    ...exceptions.filter((exception) => getOriginalStart(exception) < start),
  ];

  return [
    ...(start > series.start ? splitSeries(earlierEvents, earlierChanges) : []),
    ...(lastChange.isCancelled ? [] : [buildLaterPart(row, exceptions, lastChange.event)]),
  ];
}
