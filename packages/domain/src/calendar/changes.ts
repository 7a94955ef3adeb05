import { subtractItems } from '../engine/collections.ts';
import { createFieldError } from '../engine/problem.ts';
import { fromWallClock, getMidnight, MS_PER_DAY, shiftTimestamp, toWallClock } from '../engine/wall-clock.ts';
import { type CalendarEvent, getDurationMs, getEventZone, type PortableEvent } from './rows.ts';
import {
  findDayInMonth,
  findUntil,
  formatCompactTime,
  formatRule,
  getMonthIndex,
  moveRuleDays,
  parseRule,
} from './rule.ts';

/** Expanding a range starts one duration before it, so the duration bounds the cost. */
const MAX_OCCURRENCE_DAYS = 366;

export type EventChanges = Partial<CalendarEvent>;

type Anchor = Pick<PortableEvent, 'start' | 'isAllDay' | 'timeZone' | 'rule'>;

/** Returns a function that moves a time of a series along with the series' start, on the wall clock. */
export function createShift(previous: Anchor, next: Anchor): (timestamp: string) => string {
  const [previousZone, nextZone] = [getEventZone(previous), getEventZone(next)];
  const previousStart = toWallClock(previous.start, previousZone);
  const nextStart = toWallClock(next.start, nextZone);
  const previousParts = parseRule(previous.rule ?? '');
  const nextParts = moveRuleDays(previousParts, previousStart, nextStart);
  const monthCount = getMonthIndex(nextStart) - getMonthIndex(previousStart);
  const dayDistanceMs = getMidnight(nextStart) - getMidnight(previousStart);
  const timeDistanceMs = nextStart - previousStart - dayDistanceMs;

  // The distance varies by month: the second Wednesday is not always the day after the second Tuesday.
  function moveDay(day: number): number {
    const monthIndex = getMonthIndex(day);
    const isRuleDay = day === findDayInMonth(previousParts, previousStart, monthIndex);
    const ruleDay = isRuleDay ? findDayInMonth(nextParts, nextStart, monthIndex + monthCount) : undefined;
    return ruleDay ?? day + dayDistanceMs;
  }

  return (timestamp) => {
    const wallClock = toWallClock(timestamp, previousZone);
    const day = getMidnight(wallClock);
    return fromWallClock(moveDay(day) + (wallClock - day) + timeDistanceMs, nextZone);
  };
}

/** The start that `series` needs for its occurrence at `occurrenceStart` to become `target`. */
export function moveFirstStart(series: Anchor, occurrenceStart: string, target: Anchor): string {
  const start = createShift({ ...series, start: occurrenceStart }, target)(series.start);

  // The first month can lack the target's day, such as the 31st.
  if (createShift(series, { ...target, start })(occurrenceStart) !== target.start) {
    throw createFieldError(
      'invalid_input',
      'start',
      'The earlier events cannot move to this day. Change this and later events instead.',
    );
  }
  return start;
}

/** Checks the times, and writes `UNTIL` in the form that RFC 5545 requires for them. */
export function normalizeTimes<TEvent extends PortableEvent>(event: TEvent): TEvent {
  const { start, end, isAllDay, rule } = event;
  if (end < start || (isAllDay && end === start)) {
    throw createFieldError('invalid_input', 'end', 'The end must be after the start.');
  }
  if (isAllDay && [start, end].some((time) => Date.parse(time) % MS_PER_DAY !== 0)) {
    throw createFieldError('invalid_input', 'start', 'An all-day event starts and ends at midnight in UTC.');
  }
  if (rule === null) return { ...event, addedStarts: [], excludedStarts: [] };
  if (event.originalStart !== null) {
    throw createFieldError('invalid_input', 'rule', 'One event of a series cannot repeat by itself.');
  }

  if (getDurationMs(event) > MAX_OCCURRENCE_DAYS * MS_PER_DAY) {
    throw createFieldError('invalid_input', 'end', 'Each event of a series can last at most a year.');
  }

  const parts = parseRule(rule);
  const until = findUntil(parts, getEventZone(event));
  return { ...event, rule: formatRule({ ...parts, UNTIL: until && formatCompactTime(until, isAllDay) }) };
}

function moveRule(rule: string, previous: Anchor, next: Anchor): string {
  const parts = parseRule(rule);
  const until = findUntil(parts, getEventZone(previous));
  const movedParts = moveRuleDays(
    parts,
    toWallClock(previous.start, getEventZone(previous)),
    toWallClock(next.start, getEventZone(next)),
  );

  return formatRule({
    ...movedParts,
    UNTIL: until && formatCompactTime(createShift(previous, next)(until), false),
  });
}

export function isRescheduled(previous: PortableEvent, next: PortableEvent): boolean {
  return previous.start !== next.start || previous.end !== next.end;
}

/** A moved event keeps its length and asks its attendees again. A moved series takes its rule and exclusions along. */
export function applyChanges(previous: CalendarEvent, changes: EventChanges): CalendarEvent {
  const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  const next: CalendarEvent = { ...previous, ...Object.fromEntries(definedChanges) };
  next.end = changes.end ?? shiftTimestamp(next.start, getDurationMs(previous));

  const shift = createShift(previous, next);
  const responders = new Set([
    next.organiserId,
    ...(isRescheduled(previous, next) ? [] : [...next.attendeeIds, ...next.guestEmails]),
  ]);

  return normalizeTimes({
    ...next,
    rule: changes.rule === undefined && previous.rule ? moveRule(previous.rule, previous, next) : next.rule,
    addedStarts: next.addedStarts.map(shift),
    excludedStarts: next.excludedStarts.map(shift),
    attendeeIds: [...new Set(next.attendeeIds)].filter((userId) => userId !== next.organiserId),
    guestEmails: [...new Set(next.guestEmails)],
    responses: Object.fromEntries(Object.entries(next.responses).filter(([key]) => responders.has(key))),
  });
}

/** The row that one occurrence of `series` would have as an exception. */
export function buildException(series: CalendarEvent, start: string, id: string): CalendarEvent {
  return {
    ...series,
    id,
    seriesId: series.id,
    originalStart: start,
    start,
    end: shiftTimestamp(start, getDurationMs(series)),
    rule: null,
    addedStarts: [],
    excludedStarts: [],
  };
}

/** The exception after its series changed. It keeps the times and the invitees that were set for it alone. */
export function applySeriesChanges(
  exception: CalendarEvent,
  previous: CalendarEvent,
  next: CalendarEvent,
  { title, description, location, reminderMin, meetingId }: EventChanges,
): CalendarEvent {
  const previousOccurrence = buildException(
    previous,
    exception.originalStart ?? exception.start,
    exception.id,
  );
  const { start, end, isAllDay, timeZone } = buildException(
    next,
    createShift(previous, next)(previousOccurrence.start),
    exception.id,
  );
  const hasOwnTimes = isRescheduled(previousOccurrence, exception);
  const mergeInvitees = (field: 'attendeeIds' | 'guestEmails'): string[] => [
    ...subtractItems(exception[field], subtractItems(previous[field], next[field])),
    ...subtractItems(next[field], previous[field]),
  ];

  return applyChanges(exception, {
    title,
    description,
    location,
    reminderMin,
    meetingId,
    attendeeIds: mergeInvitees('attendeeIds'),
    guestEmails: mergeInvitees('guestEmails'),
    ...(hasOwnTimes ? {} : { start, end, isAllDay, timeZone }),
    seriesId: next.id,
    uid: next.uid,
    originalStart: start,
  });
}

/** Whether `series` no longer repeats, or ends before the occurrence that `exception` replaces. */
export function isPastSeriesEnd({ originalStart }: CalendarEvent, series: CalendarEvent): boolean {
  if (series.rule === null) return true;
  if (originalStart === null || series.addedStarts.includes(originalStart)) return false;

  const until = findUntil(parseRule(series.rule), getEventZone(series));
  return until !== undefined && originalStart > until;
}

/** The part of `series` before `start`. */
export function truncateSeries(series: CalendarEvent, start: string): CalendarEvent {
  const UNTIL = formatCompactTime(shiftTimestamp(start, -1000), series.isAllDay);
  const parts = parseRule(series.rule ?? '');
  // An added start can lie after the rule's own end, which must then stay.
  const hasEnded = parts.COUNT === '1' || (parts.UNTIL !== undefined && parts.UNTIL < UNTIL);

  return {
    ...series,
    rule: hasEnded ? series.rule : formatRule({ ...parts, COUNT: undefined, UNTIL }),
    addedStarts: series.addedStarts.filter((time) => time < start),
    excludedStarts: series.excludedStarts.filter((time) => time < start),
  };
}

/** The part of `series` from `start` on, as a new series. `earlierCount` is how much of `COUNT` is used up. */
export function buildLaterSeries(
  series: CalendarEvent,
  start: string,
  id: string,
  earlierCount: number | undefined,
): CalendarEvent {
  const parts = parseRule(series.rule ?? '');
  if (parts.COUNT && earlierCount === undefined) {
    throw createFieldError(
      'invalid_input',
      'earlierCount',
      'A rule with COUNT needs earlierCount to be split.',
    );
  }

  return {
    ...series,
    id,
    uid: id,
    start,
    end: shiftTimestamp(start, getDurationMs(series)),
    rule: formatRule({
      ...parts,
      COUNT: parts.COUNT && String(Math.max(1, Number(parts.COUNT) - (earlierCount ?? 0))),
    }),
    addedStarts: series.addedStarts.filter((time) => time > start),
    excludedStarts: series.excludedStarts.filter((time) => time >= start),
  };
}
