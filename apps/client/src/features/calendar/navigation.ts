import type { Occurrence } from '@atrium/domain/calendar/occurrences';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { useInitialParameter, useMirroredParameter } from '#platform/shell/address-state.ts';
import { returnTo } from '#platform/shell/screen.tsx';

import type { Span } from './dates.ts';

/** The date that the calendar shows. Without one, it shows today. */
export const useShownDate = create<{ date?: string }>(() => ({}));

export function showDate(date: string | undefined): void {
  useShownDate.setState({ date });
}

/** `useShownDate`, kept in the address.  The address supplies its first value. */
export function useDateParameter(): string | undefined {
  const initialDate = z.iso.date().safeParse(useInitialParameter('date')).data;
  const date = useShownDate((state) => ('date' in state ? state.date : initialDate));

  useEffect(() => useShownDate.setState((state) => ({ date: initialDate, ...state })), [initialDate]);
  useMirroredParameter('date', date);
  return date;
}

export function openOccurrence({ event, start }: Occurrence): void {
  router.navigate({ pathname: '/calendar/[eventId]', params: { eventId: event.id, start } });
}

export function closeEvent(): void {
  returnTo('/calendar');
}

export function openNewEvent(span?: Span): void {
  router.navigate({ pathname: '/calendar/[eventId]', params: { eventId: 'new', ...span } });
}
