import { RRuleTemporal } from 'rrule-temporal';

import { createFieldError } from '../engine/problem.ts';
import { fromWallClock, MS_PER_DAY, shiftTimestamp, toTimestamp, toWallClock } from '../engine/wall-clock.ts';
import { type CalendarEvent, getDurationMs, getEventZone, type PortableEvent } from './rows.ts';
import { findUntil, formatCompactTime, formatRule, parseRule, type RuleParts } from './rule.ts';

// rrule-temporal is large, so commands and `module.ts` must not import this file.

/** Weekdays and leap days realign after 28 years. */
const CALENDAR_CYCLE_DAYS = 28 * 366;
const SEARCH_RANGES_IN_DAYS = [32, 370, CALENDAR_CYCLE_DAYS];

/** A daily rule takes one iteration for each day of the longest search range, and of an occurrence before it. */
const MAX_ITERATION_COUNT = CALENDAR_CYCLE_DAYS + 400;

export interface Occurrence {
  readonly event: CalendarEvent;
  readonly start: string;
  readonly end: string;
}

/** It runs in UTC on wall-clock times, so that it needs no zone data. `UNTIL` is an instant, and is applied later. */
function createRecurrence(parts: RuleParts, firstStart: number): RRuleTemporal {
  const start = formatCompactTime(toTimestamp(firstStart), false);
  return new RRuleTemporal({
    rruleString: `DTSTART:${start}\nRRULE:${formatRule({ ...parts, UNTIL: undefined })}`,
    maxIterations: MAX_ITERATION_COUNT,
  });
}

/** All parameters and results are wall-clock times, and both bounds are inclusive. It ignores `UNTIL`. */
export function expandRule(parts: RuleParts, firstStart: number, from: number, to: number): number[] {
  // The rule's text has whole seconds only.
  const milliseconds = new Date(firstStart).getUTCMilliseconds();

  return createRecurrence(parts, firstStart)
    .between(new Date(from), new Date(to), true)
    .map((time) => time.epochMilliseconds + milliseconds);
}

/** The starts in `[from, to)` that the rule generates, before additions and exclusions. */
function listRuleStarts(event: PortableEvent, from: string, to: string): string[] {
  if (event.rule === null || to <= event.start) return [];

  const timeZone = getEventZone(event);
  const parts = parseRule(event.rule);
  const until = findUntil(parts, timeZone) ?? to;
  if (until < from) return [];

  const firstStart = toWallClock(event.start, timeZone);
  const lastStart = Math.min(Date.parse(to), Date.parse(until));
  return expandRule(parts, firstStart, Date.parse(from) - MS_PER_DAY, lastStart + MS_PER_DAY)
    .map((wallClock) => (wallClock === firstStart ? event.start : fromWallClock(wallClock, timeZone)))
    .filter((start) => start >= from && start < to && start <= until);
}

/** Lists the occurrences that overlap `[from, to)`, in order. */
export function listOccurrences(event: CalendarEvent, from: string, to: string): Occurrence[] {
  const durationMs = getDurationMs(event);
  const starts = new Set([
    event.start,
    ...event.addedStarts,
    ...listRuleStarts(event, shiftTimestamp(from, -durationMs), to),
  ]);
  for (const start of event.excludedStarts) starts.delete(start);

  return [...starts]
    .sort()
    .map((start) => ({ event, start, end: shiftTimestamp(start, durationMs) }))
    .filter(({ start, end }) => start < to && (end > from || start >= from));
}

/** Lists occurrences that start later than `after`: those of the next month or, without any, of a longer range. */
export function listNextOccurrences(event: CalendarEvent, after: string): Occurrence[] {
  if (event.rule === null) return event.start > after ? [{ event, start: event.start, end: event.end }] : [];

  const searchStart = event.start > after ? event.start : after;
  for (const dayCount of SEARCH_RANGES_IN_DAYS) {
    const to = shiftTimestamp(searchStart, dayCount * MS_PER_DAY);
    const occurrences = listOccurrences(event, after, to).filter(({ start }) => start > after);
    if (occurrences.length > 0) return occurrences;
  }
  return [];
}

/** The occurrence that is in progress at `now`, or else the next one. */
export function findCurrentOccurrence(event: CalendarEvent, now: string): Occurrence | undefined {
  return listNextOccurrences(event, shiftTimestamp(now, -getDurationMs(event)))[0];
}

/** The `earlierCount` of `event.updateOccurrence`, which only a rule with `COUNT` needs. */
export function countEarlierOccurrences({ event, start }: Occurrence): number | undefined {
  return event.rule?.includes('COUNT=') ? listRuleStarts(event, event.start, start).length : undefined;
}

export function compareOccurrences(left: Occurrence, right: Occurrence): number {
  if (left.start !== right.start) return left.start < right.start ? -1 : 1;
  if (left.end !== right.end) return left.end > right.end ? -1 : 1;
  return left.event.id < right.event.id ? -1 : 1;
}

function canExpandRule(parts: RuleParts, firstStart: number): boolean {
  try {
    // The library throws once it passes its iteration limit.
    if (parts.COUNT) createRecurrence(parts, firstStart).all();

    return SEARCH_RANGES_IN_DAYS.some(
      (dayCount) =>
        expandRule(parts, firstStart, firstStart - MS_PER_DAY, firstStart + dayCount * MS_PER_DAY).length > 0,
    );
  } catch {
    return false;
  }
}

export function assertRulePossible(event: PortableEvent): void {
  if (
    event.rule !== null &&
    !canExpandRule(parseRule(event.rule), toWallClock(event.start, getEventZone(event)))
  ) {
    throw createFieldError(
      'invalid_input',
      'rule',
      `The repeat rule ${event.rule} matches no date, or too few.`,
    );
  }
}
