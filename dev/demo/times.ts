import {
  getDeviceTimeZone,
  joinTimestamp,
  MS_PER_MINUTE,
  shiftDate,
  splitTimestamp,
  toTimestamp,
} from '@atrium/domain/engine/wall-clock';

/** The local date `dayOffset` days after today. */
export function getDate(dayOffset: number): string {
  return shiftDate(splitTimestamp(toTimestamp(Date.now()), getDeviceTimeZone()).date, dayOffset);
}

/** The timestamp of the local `time`, as `HH:mm`, `dayOffset` days after today. */
export function getTime(dayOffset: number, time: string): string {
  return joinTimestamp(getDate(dayOffset), time, getDeviceTimeZone());
}

/** For today's history, which must be in the past at whatever hour the demo starts. */
export function getRecentTime(minutesAgo: number): string {
  return toTimestamp(Date.now() - minutesAgo * MS_PER_MINUTE);
}

/** The day offset of this week's Monday. */
export function getMondayOffset(): number {
  return -((new Date().getDay() + 6) % 7);
}
