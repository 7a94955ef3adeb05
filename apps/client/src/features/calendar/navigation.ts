import type { Occurrence } from '@atrium/domain/calendar/occurrences';
import { router } from 'expo-router';
import { create } from 'zustand';

import type { Span } from './dates.ts';

/** The date that the calendar shows. Without one, it shows today. */
export const useShownDate = create<{ date?: string }>(() => ({}));

export function showDate(date: string | undefined): void {
  useShownDate.setState({ date });
}

export function openOccurrence({ event, start }: Occurrence): void {
  router.navigate({ pathname: '/calendar/[eventId]', params: { eventId: event.id, start } });
}

export function openNewEvent(span?: Span): void {
  router.navigate({ pathname: '/calendar/[eventId]', params: { eventId: 'new', ...span } });
}
