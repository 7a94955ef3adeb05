import { splitTimestamp } from '../engine/wall-clock.ts';
import { hasDueTime } from './rows.ts';

/** The day and the time, if it has one, of a task's `due` for someone in `timeZone`. */
export function splitDue(due: string | null, timeZone: string): { date: string | null; time: string | null } {
  return due !== null && hasDueTime(due) ? splitTimestamp(due, timeZone) : { date: due, time: null };
}
