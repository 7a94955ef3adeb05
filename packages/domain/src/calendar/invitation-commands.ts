import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { ProblemError } from '../engine/problem.ts';
import { requireEditable } from '../engine/references.ts';
import { upsertRow } from '../engine/writes.ts';
import { mergeInvitation } from './copies.ts';
import { CALENDAR, eventKind, invitationKind, responseField } from './rows.ts';

export const answerInvitation = defineCommand({
  name: 'eventInvitation.answer',
  summary: "Copies a mailed invitation to the caller's calendar, and mails the answer to its organiser.",
  module: CALENDAR,
  input: z.strictObject({ id: requireEditable(invitationKind), response: responseField }),
  apply({ input: { id, response }, rows }) {
    const invitation = rows.get(invitationKind, id);
    if (invitation.method !== 'REQUEST') {
      throw new ProblemError('conflict', 'This mail is not an invitation.');
    }

    const answeredStarts = new Set(invitation.events.map((event) => event.originalStart));
    const events = mergeInvitation(rows, invitation).map((event) =>
      answeredStarts.has(event.originalStart)
        ? { ...event, responses: { ...event.responses, [invitation.ownerId]: response } }
        : event,
    );
    return events.map((event) => upsertRow(eventKind, event));
  },
});
