import type { PortableEvent } from '@atrium/domain/calendar/rows';
import { getOrCreate } from '@atrium/domain/engine/collections';
import { deriveId } from '@atrium/domain/engine/ids';
import { ProblemError } from '@atrium/domain/engine/problem';
import { truncateText } from '@atrium/domain/engine/text';
import { isTimeZone } from '@atrium/domain/engine/wall-clock';

import { t } from '../translations.ts';
import {
  type Component,
  coversLaterOccurrences,
  getText,
  listRawValues,
  parseComponents,
} from './components.ts';
import { type ReadContext, readEvent, readSequence } from './read-event.ts';
import { type EventVersion, splitSeries } from './split-series.ts';
import { createZoneResolver } from './zones.ts';

const MAX_EVENT_COUNT = 100_000;
const MAX_SPLIT_COUNT = 100;

export interface CalendarFile {
  readonly file: Uint8Array;
  /** For times that name no zone, unless the file names one for all its events. */
  readonly timeZone: string;
  /** An import refuses a reply or a cancellation, which holds no event to add. */
  readonly isImport?: boolean;
}

/** The components that share one UID. */
export interface CalendarEntry {
  /** From 1. */
  readonly position: number;
  /** The series comes before its exceptions. */
  readonly events: PortableEvent[];
  readonly refusal?: string;
}

export interface ParsedCalendar {
  readonly method: string;
  readonly entries: CalendarEntry[];
  readonly notes: string[];
}

function getUid(component: Component): string {
  return (
    getText(component, 'uid') ||
    deriveId('uid', getText(component, 'summary'), JSON.stringify(listRawValues(component, 'dtstart')))
  );
}

/** The zone that the file names for all its events, or the only one that it defines. */
function findDefaultTzid(calendar: Component): string | undefined {
  const namedZone = getText(calendar, 'x-wr-timezone');
  const tzids = calendar.getAllSubcomponents('vtimezone').flatMap((zone) => zone.getAllProperties('tzid'));

  if (isTimeZone(namedZone)) return namedZone;
  return tzids.length === 1 ? String(tzids[0]?.getFirstValue()) : undefined;
}

/** A mail's series stays whole, because its organiser's later messages name it by its UID. */
function readGroup(
  uid: string,
  components: Component[],
  context: ReadContext,
  canSplit = false,
): PortableEvent[][] {
  components.sort((left, right) => readSequence(left) - readSequence(right));
  const seriesComponent = components.findLast(
    (component) => listRawValues(component, 'recurrence-id').length === 0,
  );

  // Of several versions of an event, the one with the highest sequence is set last.
  const versions = new Map<string | null, EventVersion & { isRange: boolean }>();
  for (const component of components) {
    const event = readEvent(component, uid, context, seriesComponent ?? components[0]);
    const isCancelled =
      !context.isStartOptional && getText(component, 'status').toUpperCase() === 'CANCELLED';
    versions.set(event.originalStart, { event, isCancelled, isRange: coversLaterOccurrences(component) });
  }

  const series = versions.get(null);
  const exceptions = [...versions.values()].filter((version) => version !== series);
  const cancelledStarts = exceptions.flatMap(({ event, isCancelled }) =>
    isCancelled ? (event.originalStart ?? []) : [],
  );
  const events = exceptions.filter(({ isCancelled }) => !isCancelled).map(({ event }) => event);
  if (series) {
    events.unshift({ ...series.event, excludedStarts: [...series.event.excludedStarts, ...cancelledStarts] });
  }

  const rangeChanges = exceptions.filter(({ isRange }) => canSplit && isRange);
  if (rangeChanges.length > MAX_SPLIT_COUNT) {
    throw new ProblemError(
      'invalid_input',
      `The series changes its later events more than ${MAX_SPLIT_COUNT} times.`,
    );
  }

  const parts = splitSeries(events, rangeChanges);
  if (series?.isCancelled || parts.flat().length === 0) {
    throw new ProblemError('invalid_input', 'The event is cancelled.');
  }
  return parts;
}

export function parseCalendar({ file, timeZone, isImport }: CalendarFile): ParsedCalendar {
  const calendars = parseComponents(file);
  const method = calendars.map((calendar) => getText(calendar, 'method').toUpperCase()).find(Boolean) ?? '';
  const isStartOptional = method === 'REPLY' || method === 'CANCEL';
  const countComponents = (name: string): number =>
    calendars.flatMap((calendar) => calendar.getAllSubcomponents(name)).length;

  if (countComponents('vevent') === 0) throw new ProblemError('invalid_input', 'The file holds no events.');
  if (countComponents('vevent') > MAX_EVENT_COUNT) {
    throw new ProblemError(
      'too_large',
      'The file holds more than 100,000 events. Split it into smaller files.',
    );
  }
  if (isImport && isStartOptional) {
    throw new ProblemError(
      'invalid_input',
      'The file is an answer or a cancellation, and holds no events to add.',
    );
  }

  const entries: CalendarEntry[] = [];
  for (const calendar of calendars) {
    const context = {
      defaultTzid: findDefaultTzid(calendar) ?? timeZone,
      resolveZone: createZoneResolver(calendar, timeZone),
      isStartOptional,
    };

    const componentsByUid = new Map<string, Component[]>();
    for (const component of calendar.getAllSubcomponents('vevent')) {
      getOrCreate(componentsByUid, getUid(component), () => []).push(component);
    }

    for (const [uid, components] of componentsByUid) {
      const position = (entries.at(-1)?.position ?? 0) + 1;
      try {
        for (const events of readGroup(uid, components, context, isImport)) {
          entries.push({ position, events });
        }
      } catch (error) {
        // ical.js decodes a value when it is first read, and throws a plain `Error` for a bad one.
        const title =
          components.map((component) => getText(component, 'summary')).find(Boolean) ?? t('untitled');
        entries.push({
          position,
          events: [],
          refusal: `${truncateText(title, 60)}: ${(error as Error).message}`,
        });
      }
    }
  }

  const hasOtherItems = countComponents('vtodo') + countComponents('vjournal') > 0;
  return {
    method,
    entries,
    notes: hasOtherItems ? ['Tasks and journal entries in the file are left out.'] : [],
  };
}
