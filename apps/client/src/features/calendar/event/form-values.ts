import { eventCommands } from '@atrium/domain/calendar/commands';
import { type CalendarEvent, eventFields } from '@atrium/domain/calendar/rows';
import { emailField } from '@atrium/domain/engine/fields';
import { z } from 'zod';

import type { Span } from '../dates.ts';
import { t } from '../translations.ts';

const DEFAULT_REMINDER_MINUTES = 10;

/** Reads a list as people type or paste it, also in the form `Name <address>`. */
function splitAddresses(text: string): string[] {
  return text
    .replaceAll(/"[^"]*"/g, '')
    .split(/[,;\n]/)
    .flatMap((entry) => /<([^<>]*)>/.exec(entry)?.[1] ?? entry.split(/\s+/))
    .filter(Boolean);
}

const guestsField = z
  .string()
  .transform(splitAddresses)
  .superRefine((addresses, context) => {
    const text = addresses.find((address) => !emailField.safeParse(address).success);
    if (text !== undefined) context.addIssue({ code: 'custom', message: t('invalidGuest', { text }) });
  });

export const formSchema = z
  .object({
    title: eventFields.title,
    description: eventFields.description.unwrap(),
    location: eventFields.location.unwrap(),
    start: eventFields.start,
    end: eventFields.end,
    isAllDay: z.boolean(),
    rule: z.string().nullable(),
    reminderMin: eventFields.reminderMin.unwrap(),
    attendeeIds: eventCommands.create.input.shape.attendeeIds.unwrap(),
    guestEmails: guestsField,
    hasMeeting: z.boolean(),
  })
  .refine(({ start, end, isAllDay }) => (isAllDay ? end > start : end >= start), {
    path: ['end'],
    error: t('endBeforeStart'),
  });

export type FormValues = z.input<typeof formSchema>;
type FormOutput = z.output<typeof formSchema>;

export function buildFormValues({ start, end }: Span, event: CalendarEvent | undefined): FormValues {
  return {
    title: event?.title ?? '',
    description: event?.description ?? '',
    location: event?.location ?? '',
    start,
    end,
    isAllDay: event?.isAllDay ?? false,
    rule: event?.rule ?? null,
    reminderMin: event ? event.reminderMin : DEFAULT_REMINDER_MINUTES,
    attendeeIds: event?.attendeeIds ?? [],
    guestEmails: event?.guestEmails.join(', ') ?? '',
    hasMeeting: Boolean(event?.meetingId),
  };
}

/** It compares values, because one control sets several fields, and an unchanged `rule` would limit the scopes. */
export function pickChanges(output: FormOutput, storedValues: FormValues): Partial<FormOutput> {
  const storedOutput: Record<string, unknown> = formSchema.parse(storedValues);
  return Object.fromEntries(
    Object.entries(output).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(storedOutput[name]),
    ),
  );
}
