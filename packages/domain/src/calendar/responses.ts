import type { CalendarEvent, EventResponse } from './rows.ts';

/** `undefined` for the organiser, who is not asked. */
export function findOwnResponse(
  event: CalendarEvent,
  userId: string,
): EventResponse | 'unanswered' | undefined {
  if (event.organiserId === userId) return event.responses[userId];
  return event.responses[userId] ?? 'unanswered';
}
