import { normalizeTimes } from '@atrium/domain/calendar/changes';
import { assertRulePossible } from '@atrium/domain/calendar/occurrences';
import {
  eventFields,
  type PortableEvent,
  portableEventSchema,
  responseField,
} from '@atrium/domain/calendar/rows';
import { formatRule, parseRule } from '@atrium/domain/calendar/rule';
import { emailField } from '@atrium/domain/engine/fields';
import { parseInput } from '@atrium/domain/engine/input';
import { ProblemError } from '@atrium/domain/engine/problem';
import {
  fromWallClock,
  getMidnight,
  MS_PER_DAY,
  shiftTimestamp,
  toTimestamp,
} from '@atrium/domain/engine/wall-clock';
import ICAL from 'ical.js';

import { t } from '../translations.ts';
import { type Component, getText, listRawValues, parseTime, type RawValue } from './components.ts';
import type { ZoneResolver } from './zones.ts';

/** RFC 5546 lets a reply or a cancellation leave out DTSTART. */
const UNKNOWN_START: RawValue = { text: '19700101T000000Z', tzid: undefined };

export interface ReadContext {
  /** For times that name no zone. */
  readonly defaultTzid: string;
  readonly resolveZone: ZoneResolver;
  readonly isStartOptional: boolean;
}

interface ZonedTime {
  readonly wallClock: number;
  readonly isDate: boolean;
  readonly zone: string;
}

function readTime({ text, tzid }: RawValue, { resolveZone }: ReadContext, fallbackTzid: string): ZonedTime {
  const { wallClock, isDate, isUtc } = parseTime(text);
  if (isDate || isUtc) return { wallClock, isDate, zone: 'UTC' };

  return {
    wallClock,
    isDate,
    zone: resolveZone(tzid ?? fallbackTzid, new Date(wallClock).getUTCFullYear()),
  };
}

function readStart(component: Component, context: ReadContext): ZonedTime {
  const [
    value = context.isStartOptional
      ? (listRawValues(component, 'recurrence-id')[0] ?? UNKNOWN_START)
      : undefined,
  ] = listRawValues(component, 'dtstart');
  if (!value) throw new ProblemError('invalid_input', 'The event has no valid start.');
  return readTime(value, context, context.defaultTzid);
}

/** Reads times as the type of `start`: Exchange names an all-day occurrence by a time, and others a timed one by a date. */
function listAlignedTimes(
  component: Component,
  name: string,
  start: ZonedTime,
  context: ReadContext,
): string[] {
  return listRawValues(component, name).map((value) => {
    if (start.isDate) {
      const { wallClock, isUtc } = parseTime(value.text);
      return toTimestamp(getMidnight(isUtc ? wallClock + MS_PER_DAY / 2 - 1 : wallClock));
    }

    const time = readTime(value, context, start.zone);
    return time.isDate
      ? fromWallClock(time.wallClock + start.wallClock - getMidnight(start.wallClock), start.zone)
      : fromWallClock(time.wallClock, time.zone);
  });
}

function readEnd(component: Component, start: ZonedTime, context: ReadContext): string {
  const duration = ICAL.Duration.fromString(listRawValues(component, 'duration')[0]?.text ?? 'PT0S');
  // Days of a duration follow the clock, and hours are exact.
  const daysMs = (duration.weeks * 7 + duration.days) * MS_PER_DAY;
  const [
    end = shiftTimestamp(
      fromWallClock(start.wallClock + daysMs, start.zone),
      duration.toSeconds() * 1000 - daysMs,
    ),
  ] = listAlignedTimes(component, 'dtend', start, context);

  return start.isDate && Date.parse(end) === start.wallClock ? shiftTimestamp(end, MS_PER_DAY) : end;
}

function readRule(component: Component, start: ZonedTime): string | null {
  const rules = listRawValues(component, 'rrule');
  if (rules.length > 1 || component.hasProperty('exrule')) {
    throw new ProblemError('invalid_input', 'The event has several repeat rules.');
  }
  if (!rules[0]) return listRawValues(component, 'rdate').length > 0 ? 'FREQ=DAILY;COUNT=1' : null;

  const parts = parseRule(rules[0].text);
  const date = new Date(start.wallClock);
  const impliedParts = {
    BYHOUR: date.getUTCHours(),
    BYMINUTE: date.getUTCMinutes(),
    BYSECOND: date.getUTCSeconds(),
  };
  for (const [name, value] of Object.entries(impliedParts)) {
    if (start.isDate || Number(parts[name]) === value) parts[name] = undefined;
  }
  // Some programs write "never" as a year such as 4500 or 9999.
  if (/^[3-9]/.test(parts.UNTIL ?? '')) parts.UNTIL = undefined;
  return formatRule(parts);
}

function readAddress(value: unknown): string | undefined {
  return emailField.safeParse(String(value).replace(/^mailto:/i, '')).data;
}

function readGuests(component: Component): Pick<PortableEvent, 'guestEmails' | 'responses'> {
  const guestEmails = new Set<string>();
  const responses: PortableEvent['responses'] = {};

  for (const attendee of component.getAllProperties('attendee')) {
    const email = readAddress(attendee.getFirstValue()) ?? readAddress(attendee.getParameter('email'));
    const response = responseField.safeParse(String(attendee.getParameter('partstat')).toLowerCase()).data;
    if (email) guestEmails.add(email);
    if (email && response) responses[email] = response;
  }
  return { guestEmails: [...guestEmails], responses };
}

/** An event has one reminder: the first alarm that is set relative to its start. */
function readReminderMinutes(component: Component): number | null {
  for (const alarm of component.getAllSubcomponents('valarm')) {
    const trigger = alarm.getFirstProperty('trigger');
    if (trigger?.type !== 'duration' || trigger.getParameter('related') === 'END') continue;

    // The jCal value is read as text, because decoding an invalid duration throws.
    const text = String((trigger.toJSON() as unknown[])[3]).toUpperCase();
    if (!ICAL.Duration.isValueString(text)) continue;

    const minutes = 0 - Math.round(ICAL.Duration.fromString(text).toSeconds() / 60);
    if (eventFields.reminderMin.safeParse(minutes).success) return minutes;
  }
  return null;
}

export function readSequence(component: Component): number {
  return Math.max(0, Number(getText(component, 'sequence')) || 0);
}

/** Throws a `ProblemError` that names what is wrong. `series` is the component that an exception belongs to. */
export function readEvent(
  component: Component,
  uid: string,
  context: ReadContext,
  series = component,
): PortableEvent {
  const start = readStart(component, context);
  const [originalStart = null] = listAlignedTimes(
    component,
    'recurrence-id',
    readStart(series, context),
    context,
  );

  const event = normalizeTimes(
    parseInput(portableEventSchema, {
      uid,
      sequence: readSequence(component),
      title: getText(component, 'summary') || t('untitled'),
      description: getText(component, 'description'),
      location: getText(component, 'location'),
      start: fromWallClock(start.wallClock, start.zone),
      end: readEnd(component, start, context),
      isAllDay: start.isDate,
      timeZone: start.isDate
        ? context.resolveZone(
            getText(component, 'x-atrium-tzid') || context.defaultTzid,
            new Date(start.wallClock).getUTCFullYear(),
          )
        : start.zone,
      rule: originalStart === null ? readRule(component, start) : null,
      addedStarts: listAlignedTimes(component, 'rdate', start, context),
      excludedStarts: listAlignedTimes(component, 'exdate', start, context),
      originalStart,
      reminderMin: readReminderMinutes(component),
      organiserEmail: readAddress(getText(series, 'organizer')) ?? null,
      ...readGuests(component),
    }),
  );
  assertRulePossible(event);
  return event;
}
