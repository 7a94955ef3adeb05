import { guestEmailsField, type Meeting, meetingTitleField } from '@atrium/domain/meetings/rows';
import { z } from 'zod';

import { t } from '../translations.ts';

const MINUTE_MS = 60_000;
const DEFAULT_DURATION_MS = 30 * MINUTE_MS;

type MeetingFields = Pick<Meeting, 'title' | 'startsAt' | 'endsAt' | 'attendeeIds' | 'guestEmails'>;

function splitEmails(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

export const formSchema = z.object({
  title: meetingTitleField,
  date: z.iso.date(t('invalidDate')),
  time: z.iso.time(t('invalidTime')),
  minutes: z.string(),
  attendeeIds: z.array(z.string()),
  guests: z
    .string()
    .refine((text) => guestEmailsField.safeParse(splitEmails(text)).success, t('invalidGuests')),
});

type FormValues = z.infer<typeof formSchema>;

/** A new meeting starts at the next half hour. Dates and times are in the device's time zone. */
export function toFormValues(meeting: MeetingFields | undefined): FormValues {
  const start = new Date(
    meeting?.startsAt ?? Math.ceil(Date.now() / DEFAULT_DURATION_MS) * DEFAULT_DURATION_MS,
  );
  const durationMs = meeting ? Date.parse(meeting.endsAt) - start.getTime() : DEFAULT_DURATION_MS;
  const wallClock = new Date(start.getTime() - start.getTimezoneOffset() * MINUTE_MS).toISOString();

  return {
    title: meeting?.title ?? '',
    date: wallClock.slice(0, 10),
    time: wallClock.slice(11, 16),
    minutes: String(Math.round(durationMs / MINUTE_MS)),
    attendeeIds: meeting?.attendeeIds ?? [],
    guests: meeting?.guestEmails.join(', ') ?? '',
  };
}

/** The meeting's fields that `changes` affect. */
export function toMeetingChanges(values: FormValues, changes: Partial<FormValues>): Partial<MeetingFields> {
  const { title, attendeeIds, guests, ...timeChanges } = changes;
  const start = new Date(`${values.date}T${values.time}`);
  const end = new Date(start.getTime() + Number(values.minutes) * MINUTE_MS);

  return {
    title,
    attendeeIds,
    ...(guests !== undefined && { guestEmails: splitEmails(guests) }),
    ...(Object.keys(timeChanges).length > 0 && { startsAt: start.toISOString(), endsAt: end.toISOString() }),
  };
}
