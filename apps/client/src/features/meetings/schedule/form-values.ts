import {
  getDeviceTimeZone,
  joinTimestamp,
  MS_PER_MINUTE,
  shiftTimestamp,
  splitTimestamp,
  toTimestamp,
} from '@atrium/domain/engine/wall-clock';
import { guestEmailsField, type Meeting, meetingTitleField } from '@atrium/domain/meetings/rows';
import { z } from 'zod';

import { t } from '../translations.ts';

const DEFAULT_DURATION_MS = 30 * MS_PER_MINUTE;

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
  const startsAt =
    meeting?.startsAt ?? toTimestamp(Math.ceil(Date.now() / DEFAULT_DURATION_MS) * DEFAULT_DURATION_MS);
  const durationMs = meeting ? Date.parse(meeting.endsAt) - Date.parse(startsAt) : DEFAULT_DURATION_MS;

  return {
    title: meeting?.title ?? '',
    ...splitTimestamp(startsAt, getDeviceTimeZone()),
    minutes: String(Math.round(durationMs / MS_PER_MINUTE)),
    attendeeIds: meeting?.attendeeIds ?? [],
    guests: meeting?.guestEmails.join(', ') ?? '',
  };
}

/** The meeting's fields that `changes` affect. */
export function toMeetingChanges(values: FormValues, changes: Partial<FormValues>): Partial<MeetingFields> {
  const { title, attendeeIds, guests, ...timeChanges } = changes;
  const startsAt = joinTimestamp(values.date, values.time, getDeviceTimeZone());
  const endsAt = shiftTimestamp(startsAt, Number(values.minutes) * MS_PER_MINUTE);

  return {
    title,
    attendeeIds,
    ...(guests !== undefined && { guestEmails: splitEmails(guests) }),
    ...(Object.keys(timeChanges).length > 0 && { startsAt, endsAt }),
  };
}
