import { tzOffset } from '@date-fns/tz/tzOffset';

/**
 * A wall-clock time is what a clock in some zone shows. As a number, it is the epoch milliseconds at which
 * a clock in UTC shows the same, so every day has 24 hours. A date is `YYYY-MM-DD`, and a time `HH:mm`.
 */

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** `NaN` for an unknown zone. */
export function getOffsetMs(timeZone: string, epochMs: number): number {
  return timeZone === 'UTC' ? 0 : Math.round(tzOffset(timeZone, new Date(epochMs)) * MS_PER_MINUTE);
}

/** Accepts an IANA name, or a fixed offset such as `+05:30`. */
export function isTimeZone(name: string): boolean {
  const isWellFormed = /^([+-]\d\d:\d\d|Etc\/GMT[+-]\d\d?|[a-z]([\w/]|-(?!\d))*)$/i.test(name);
  return isWellFormed && !Number.isNaN(getOffsetMs(name, 0));
}

export function toWallClock(timestamp: string, timeZone: string): number {
  const epochMs = Date.parse(timestamp);
  return epochMs + getOffsetMs(timeZone, epochMs);
}

/** As RFC 5545 requires, a time that is skipped or repeated takes the offset from before the transition. */
export function fromWallClock(wallClock: number, timeZone: string): string {
  const earlierOffset = getOffsetMs(timeZone, wallClock - MS_PER_DAY);
  const laterOffset = getOffsetMs(timeZone, wallClock + MS_PER_DAY);
  const isInEffect = (offset: number): boolean => getOffsetMs(timeZone, wallClock - offset) === offset;
  const isAfterTransition =
    earlierOffset !== laterOffset && !isInEffect(earlierOffset) && isInEffect(laterOffset);

  return toTimestamp(wallClock - (isAfterTransition ? laterOffset : earlierOffset));
}

export function getMidnight(wallClock: number): number {
  return Math.floor(wallClock / MS_PER_DAY) * MS_PER_DAY;
}

export function splitTimestamp(timestamp: string, timeZone: string): { date: string; time: string } {
  const text = toTimestamp(toWallClock(timestamp, timeZone));
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function joinTimestamp(date: string, time: string, timeZone: string): string {
  return fromWallClock(Date.parse(`${date}T${time}:00Z`), timeZone);
}

export function shiftDate(date: string, dayCount: number): string {
  return toTimestamp(Date.parse(date) + dayCount * MS_PER_DAY).slice(0, 10);
}

export function shiftTimestamp(timestamp: string, durationMs: number): string {
  return toTimestamp(Date.parse(timestamp) + durationMs);
}
