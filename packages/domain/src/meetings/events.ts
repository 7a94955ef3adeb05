import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { idField, timestampField } from '../engine/fields.ts';
import { guestEmailsField } from './rows.ts';

/** A plan event is ignored unless `organiserId` is the meeting's host. */
const planReference = { meetingId: idField, organiserId: idField };

/** Raised by the owner of a row that links to a meeting, such as a calendar event. The meeting copies the plan. */
export const meetingPlanChanged = defineEvent(
  'meetingPlan.changed',
  z.object({
    ...planReference,
    /** The command's `now`. Listeners can run out of order, and the latest plan wins. */
    changedAt: timestampField,
    title: z.string(),
    startsAt: timestampField,
    endsAt: timestampField,
    attendeeIds: z.array(idField),
    guestEmails: guestEmailsField,
  }),
);

/** The linking row was deleted, or dropped its link. The meeting is deleted. */
export const meetingPlanCancelled = defineEvent('meetingPlan.cancelled', z.object(planReference));

export const attendeesInvited = defineEvent(
  'meeting.attendeesInvited',
  z.object({ meetingId: idField, userIds: z.array(idField) }),
);
