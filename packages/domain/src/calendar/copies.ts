import { deriveId } from '../engine/ids.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { userKind } from '../organisation/rows.ts';
import { type CalendarEvent, eventKind, type Invitation, type PortableEvent } from './rows.ts';

interface Merge {
  readonly ownerId: string;
  /** They share one `uid`. The series comes before its exceptions. */
  readonly incomingEvents: readonly PortableEvent[];
  /** The owner's rows with that `uid`. */
  readonly storedEvents: readonly CalendarEvent[];
  readonly createEventId: (event: PortableEvent) => string;
}

/** Returns the owner's rows after they took in events from a file or a mail. A row with a higher sequence stays. */
export function mergeEvents(
  rows: RowReader,
  { ownerId, incomingEvents, storedEvents, createEventId }: Merge,
): CalendarEvent[] {
  const eventsByOriginalStart = new Map(storedEvents.map((event) => [event.originalStart, event]));

  for (const incoming of incomingEvents) {
    const stored = eventsByOriginalStart.get(incoming.originalStart);
    if (stored && stored.sequence > incoming.sequence) continue;

    const attendeeIds = stored?.attendeeIds ?? [];
    const userEmails = new Set([ownerId, ...attendeeIds].map((userId) => rows.find(userKind, userId)?.email));
    const guestResponses = Object.entries(incoming.responses).filter(([email]) => !userEmails.has(email));

    eventsByOriginalStart.set(incoming.originalStart, {
      ...incoming,
      id: stored?.id ?? createEventId(incoming),
      organiserId: ownerId,
      attendeeIds,
      guestEmails: incoming.guestEmails.filter((email) => !userEmails.has(email)),
      responses: {
        ...(stored?.start === incoming.start ? stored.responses : {}),
        ...Object.fromEntries(guestResponses),
      },
      reminderMin: incoming.reminderMin ?? stored?.reminderMin ?? null,
      meetingId: stored?.meetingId ?? null,
      seriesId: null,
    });
  }

  const series = eventsByOriginalStart.get(null);
  const exceptions = [...eventsByOriginalStart.values()].filter((event) => event !== series);
  if (!series) return exceptions;

  const replacedStarts = exceptions.flatMap((exception) => exception.originalStart ?? []);
  return [
    {
      ...series,
      // Only a series can exclude the start that an exception replaces.
      rule: series.rule ?? (exceptions.length > 0 ? 'FREQ=DAILY;COUNT=1' : null),
      excludedStarts: [...new Set([...series.excludedStarts, ...replacedStarts])].sort(),
    },
    ...exceptions.map((exception) => ({ ...exception, seriesId: series.id })),
  ];
}

/** Only rows of the same organiser match, so that no mail can overwrite another's event by naming its `uid`. */
export function listCopies(rows: RowReader, { ownerId, events: [event] }: Invitation): CalendarEvent[] {
  if (!event?.organiserEmail) return [];
  return rows.list(eventKind, { uid: event.uid, organiserId: ownerId, organiserEmail: event.organiserEmail });
}

export function mergeInvitation(rows: RowReader, invitation: Invitation): CalendarEvent[] {
  return mergeEvents(rows, {
    ownerId: invitation.ownerId,
    incomingEvents: invitation.events,
    storedEvents: listCopies(rows, invitation),
    createEventId: ({ originalStart }) => deriveId(eventKind.name, invitation.id, originalStart ?? ''),
  });
}
