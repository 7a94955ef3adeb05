import { type CalendarEvent, getEventZone, type Invitation } from '@atrium/domain/calendar/rows';
import { getOrCreate } from '@atrium/domain/engine/collections';
import {
  getOffsetMs,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toTimestamp,
  toWallClock,
} from '@atrium/domain/engine/wall-clock';
import type { User } from '@atrium/domain/organisation/rows';
import ICAL from 'ical.js';

import { t } from '../translations.ts';
import { formatOffset } from './zones.ts';

/** A VTIMEZONE lists its transitions for this long after today and after its last event's start. */
const ZONE_HORIZON_YEARS = 10;
const ZONE_SCAN_STEP_MS = 14 * MS_PER_DAY;

/** jCal (RFC 7265), which ical.js escapes and folds. */
type Property = [name: string, parameters: Record<string, string>, type: string, value: unknown];
type JCalComponent = [name: string, properties: Property[], children: JCalComponent[]];

export interface CalendarOptions {
  readonly method?: Invitation['method'];
  readonly meetingUrl?: string;
  readonly now: string;
  readonly findUser: (userId: string) => User | undefined;
}

function buildText(name: string, text: string): Property[] {
  return text ? [[name, {}, 'text', text.replaceAll(/\r\n?/g, '\n')]] : [];
}

function formatWallClock(wallClock: number): string {
  return toTimestamp(wallClock).slice(0, 19);
}

function buildTime(
  name: string,
  timestamp: string,
  { isAllDay, timeZone }: Pick<CalendarEvent, 'isAllDay' | 'timeZone'>,
): Property {
  if (isAllDay) return [name, {}, 'date', timestamp.slice(0, 10)];
  if (timeZone === 'UTC') return [name, {}, 'date-time', `${timestamp.slice(0, 19)}Z`];
  return [name, { tzid: timeZone }, 'date-time', formatWallClock(toWallClock(timestamp, timeZone))];
}

function buildPerson(
  role: string,
  { email, name }: { email: string; name?: string },
  parameters = {},
): Property {
  return [
    role,
    { ...(name && { cn: name.replaceAll(/[\s"]+/g, ' ') }), ...parameters },
    'cal-address',
    `mailto:${email}`,
  ];
}

function buildPeople(event: CalendarEvent, { method, findUser }: CalendarOptions): Property[] {
  const organiser = event.organiserEmail ? { email: event.organiserEmail } : findUser(event.organiserId);
  const userIds = method === 'REPLY' ? [event.organiserId] : event.attendeeIds;
  const guests = method === 'REPLY' ? [] : event.guestEmails.map((email) => ({ id: email, email }));

  return [
    ...(organiser ? [buildPerson('organizer', organiser)] : []),
    ...[...userIds.flatMap((userId) => findUser(userId) ?? []), ...guests].map((person) =>
      buildPerson('attendee', person, {
        partstat: event.responses[person.id]?.toUpperCase() ?? 'NEEDS-ACTION',
        ...(method === 'REQUEST' && { rsvp: 'TRUE' }),
      }),
    ),
  ];
}

function buildAlarms({ title, reminderMin }: CalendarEvent): JCalComponent[] {
  if (reminderMin === null) return [];
  return [
    [
      'valarm',
      [
        ...buildText('action', 'DISPLAY'),
        ...buildText('description', title),
        ['trigger', {}, 'duration', `-PT${reminderMin}M`],
      ],
      [],
    ],
  ];
}

function buildEvent(event: CalendarEvent, series: CalendarEvent, options: CalendarOptions): JCalComponent {
  const { method, meetingUrl, now } = options;
  const properties: Property[] = [
    ...buildText('uid', event.uid),
    ['sequence', {}, 'integer', event.sequence],
    buildTime('dtstamp', now, { isAllDay: false, timeZone: 'UTC' }),
    buildTime('dtstart', event.start, event),
    buildTime('dtend', event.end, event),
    ...event.addedStarts.map((start) => buildTime('rdate', start, event)),
    ...event.excludedStarts.map((start) => buildTime('exdate', start, event)),
    ...buildText('summary', event.title),
    ...buildText('location', event.location || (meetingUrl ?? '')),
    ...buildText(
      'description',
      meetingUrl ? `${t('join', { url: meetingUrl })}\n\n${event.description}`.trim() : event.description,
    ),
    ...buildPeople(event, options),
  ];
  if (event.rule) properties.push(ICAL.parse.property(`RRULE:${event.rule}`) as Property);
  if (event.originalStart) properties.push(buildTime('recurrence-id', event.originalStart, series));
  // The reminder of an all-day event needs a zone, which a date cannot carry.
  if (event.isAllDay && !method) properties.push(['x-atrium-tzid', {}, 'unknown', event.timeZone]);
  if (method === 'CANCEL') properties.push(...buildText('status', 'CANCELLED'));

  return ['vevent', properties, method ? [] : buildAlarms(event)];
}

/** Bisects to the first minute in `(from, to]` whose offset differs from that at `from`. */
function findTransition(zone: string, from: number, to: number): number {
  if (to - from <= MS_PER_MINUTE) return to;

  const middle = from + Math.floor((to - from) / 2 / MS_PER_MINUTE) * MS_PER_MINUTE;
  return getOffsetMs(zone, middle) === getOffsetMs(zone, from)
    ? findTransition(zone, middle, to)
    : findTransition(zone, from, middle);
}

function buildObservance(zone: string, epochMs: number): JCalComponent {
  const previousOffsetMs = getOffsetMs(zone, epochMs - 1);
  const offsetMs = getOffsetMs(zone, epochMs);
  const properties: Property[] = [
    ['dtstart', {}, 'date-time', formatWallClock(epochMs + previousOffsetMs)],
    ['tzoffsetfrom', {}, 'utc-offset', formatOffset(previousOffsetMs)],
    ['tzoffsetto', {}, 'utc-offset', formatOffset(offsetMs)],
  ];
  return [offsetMs > previousOffsetMs ? 'daylight' : 'standard', properties, []];
}

function buildZone(zone: string, years: ReadonlySet<number>): JCalComponent {
  const from = Date.UTC(Math.min(...years) - 1, 0);
  const to = Date.UTC(Math.max(...years) + ZONE_HORIZON_YEARS, 0);
  const observances = [buildObservance(zone, from)];

  for (let epochMs = from; epochMs < to; epochMs += ZONE_SCAN_STEP_MS) {
    const nextMs = epochMs + ZONE_SCAN_STEP_MS;
    if (getOffsetMs(zone, epochMs) !== getOffsetMs(zone, nextMs)) {
      observances.push(buildObservance(zone, findTransition(zone, epochMs, nextMs)));
    }
  }
  return ['vtimezone', buildText('tzid', zone), observances];
}

function formatComponent(component: JCalComponent): string {
  return `${ICAL.stringify.component(component, ICAL.design.icalendar)}\r\n`;
}

/** Yields an iCalendar file, one component at a time. */
export function* generateCalendar(
  events: readonly CalendarEvent[],
  options: CalendarOptions,
): Generator<string> {
  yield 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Atrium//Calendar//EN\r\n';
  if (options.method) yield `METHOD:${options.method}\r\n`;

  const currentYear = new Date(options.now).getUTCFullYear();
  const yearsByZone = new Map<string, Set<number>>();
  for (const event of events) {
    getOrCreate(yearsByZone, getEventZone(event), () => new Set([currentYear])).add(
      new Date(event.start).getUTCFullYear(),
    );
  }
  yearsByZone.delete('UTC');
  for (const [zone, years] of yearsByZone) yield formatComponent(buildZone(zone, years));

  const eventsById = new Map(events.map((event) => [event.id, event]));
  const replacedStarts = new Set(events.map((event) => `${event.seriesId}/${event.originalStart}`));
  for (const event of events) {
    // An EXDATE would also hide the exception that replaces the occurrence.
    const excludedStarts = event.excludedStarts.filter(
      (start) => !replacedStarts.has(`${event.id}/${start}`),
    );
    yield formatComponent(
      buildEvent({ ...event, excludedStarts }, eventsById.get(event.seriesId ?? '') ?? event, options),
    );
  }
  yield 'END:VCALENDAR\r\n';
}

export function formatCalendar(events: readonly CalendarEvent[], options: CalendarOptions): string {
  return [...generateCalendar(events, options)].join('');
}
