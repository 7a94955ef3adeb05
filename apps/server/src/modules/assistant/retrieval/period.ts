import { eventTimeField } from '@atrium/domain/calendar/rows';
import { MS_PER_MINUTE } from '@atrium/domain/engine/wall-clock';
import * as chrono from 'chrono-node/en';

const DAYS_PER_WEEK = 7;
const CALENDAR_UNIT = /\b(last|this|next) (week|month|year)\b/i;
const UNIT_OFFSETS: Readonly<Record<string, number>> = { last: -1, this: 0, next: 1 };
const PAST_TENSE = /\b(did|was|were|said|wrote|sent|had|happened)\b/i;

export interface Period {
  readonly from: string;
  /** Exclusive. */
  readonly to: string;
  /** The words of the question that name it. */
  readonly text: string;
}

/** The UTC fields of the result show the asker's wall clock. */
export function applyUtcOffset(time: Date, utcOffsetMinutes: number): Date {
  return new Date(time.getTime() + utcOffsetMinutes * MS_PER_MINUTE);
}

/** The wall-clock start of the `unit` that lies `offset` units after the one around `date`. Weeks start on Monday. */
function getUnitStart(date: Date, unit: string, offset: number): number {
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
  if (unit === 'year') return Date.UTC(year + offset, 0);
  if (unit === 'month') return Date.UTC(year, month + offset);
  if (unit === 'day') return Date.UTC(year, month, day + offset);

  const daysSinceMonday = (date.getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Date.UTC(year, month, day - daysSinceMonday + offset * DAYS_PER_WEEK);
}

function isSupportedDate(date: Date): boolean {
  return eventTimeField.safeParse(date.toJSON()).success;
}

/** Finds the days that an English question is about, such as "today", "last week" or "on 5 March". */
export function findPeriod(question: string, now: Date, utcOffsetMinutes: number): Period | undefined {
  function getBoundary(time: Date, unit: string, offset: number): string {
    const start = getUnitStart(applyUtcOffset(time, utcOffsetMinutes), unit, offset);
    return new Date(start - utcOffsetMinutes * MS_PER_MINUTE).toISOString();
  }

  const [text, direction = '', unit = ''] = CALENDAR_UNIT.exec(question) ?? [];
  if (text) {
    const offset = UNIT_OFFSETS[direction.toLowerCase()] ?? 0;
    return {
      text,
      from: getBoundary(now, unit.toLowerCase(), offset),
      to: getBoundary(now, unit.toLowerCase(), offset + 1),
    };
  }

  const isAboutPast = PAST_TENSE.test(question);
  const result = chrono
    .parse(question, { instant: now, timezone: utcOffsetMinutes }, { forwardDate: !isAboutPast })
    .filter(({ start, end }) => isSupportedDate(start.date()) && isSupportedDate((end ?? start).date()))
    .find(({ start }) => start.isCertain('day') || start.isCertain('weekday'));
  if (!result) return undefined;

  // chrono takes the nearest such weekday, which can lie ahead.
  const isWeekTooLate =
    isAboutPast &&
    !result.start.isCertain('day') &&
    getBoundary(result.start.date(), 'day', 0) > now.toISOString();
  const offset = isWeekTooLate ? -DAYS_PER_WEEK : 0;
  return {
    text: result.text,
    from: getBoundary(result.start.date(), 'day', offset),
    to: getBoundary((result.end ?? result.start).date(), 'day', offset + 1),
  };
}
