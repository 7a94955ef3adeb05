import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { emailField, idField } from '../engine/fields.ts';
import { eventKind } from './rows.ts';

/** The colleagues and guests who must be told of a new or changed event. */
export const eventAnnounced = defineEvent(
  'event.announced',
  z.object({
    eventId: idField,
    invitedIds: z.array(idField),
    rescheduledIds: z.array(idField),
    guestEmails: z.array(emailField),
  }),
);

/** It carries the row, which may be gone when a listener runs. */
export const guestsUninvited = defineEvent(
  'event.guestsUninvited',
  z.object({ event: eventKind.schema, guestEmails: z.array(emailField) }),
);

/** An event no longer links to a meeting that other events still do. */
export const meetingUnlinked = defineEvent('event.meetingUnlinked', z.object({ meetingId: idField }));
