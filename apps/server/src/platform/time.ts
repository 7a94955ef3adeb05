import { MS_PER_DAY, shiftTimestamp } from '@atrium/domain/engine/wall-clock';

export function addSeconds(timestamp: string, seconds: number): string {
  return shiftTimestamp(timestamp, seconds * 1000);
}

export function addDays(timestamp: string, days: number): string {
  return shiftTimestamp(timestamp, days * MS_PER_DAY);
}
