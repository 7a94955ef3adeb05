import { z } from 'zod';

import { contactKind, CONTACTS } from '../contacts/rows.ts';
import { canRead } from '../engine/access.ts';
import { type CommandContext, defineCommand } from '../engine/command.ts';
import { defineCrudCommands, toPatchShape } from '../engine/crud.ts';
import { newId, uncheckedId } from '../engine/fields.ts';
import { createNoAccessError } from '../engine/problem.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import { deleteRow, insertRow, raiseEvent, updateRow, type Write } from '../engine/writes.ts';
import { customPatchField } from '../organisation/custom-field-rows.ts';
import { mergeCustomValues } from '../organisation/custom-values.ts';
import { userKind } from '../organisation/rows.ts';
import { ticketAssigned, ticketCommented } from './events.ts';
import { assertOwnerRights } from './ownership.ts';
import { CRM } from './rows.ts';
import {
  type Ticket,
  ticketCommentFields,
  ticketCommentKind,
  ticketFields,
  ticketKind,
} from './ticket-rows.ts';

const inputFields = {
  ...ticketFields,
  requesterId: uncheckedId
    .optional()
    .describe('The id of a readable contact or user. Defaults to the caller.'),
  assigneeId: requireReadable(userKind).nullable().default(null),
  custom: customPatchField.optional(),
};

/** Refuses a `requesterId` that is neither a user nor a readable contact. */
function resolveRequester(
  { rows, viewer }: CommandContext,
  requesterId: string,
): Pick<Ticket, 'requesterId' | 'companyId'> {
  if (requesterId === viewer.userId || rows.find(userKind, requesterId)) {
    return { requesterId, companyId: null };
  }

  const contact = rows.getRecord(contactKind, requesterId);
  if (!canRead(viewer, CONTACTS, contact)) throw createNoAccessError();
  return { requesterId, companyId: contact.row.companyId };
}

function raiseAssignment(
  { input: { id, assigneeId }, viewer }: CommandContext<{ id: string; assigneeId?: string | null }>,
  previousAssigneeId: string | null,
): Write[] {
  if (!assigneeId || assigneeId === previousAssigneeId) return [];

  return [raiseEvent(ticketAssigned, { ticketId: id, assigneeId, actorId: viewer.userId })];
}

const derivedCommands = defineCrudCommands(ticketKind, {
  fields: inputFields,
  buildRow: (context) => {
    const { input, rows, viewer, now } = context;

    return {
      ...input,
      ...resolveRequester(context, input.requesterId ?? viewer.userId),
      number: null,
      creatorId: viewer.userId,
      custom: mergeCustomValues(rows, 'ticket', {}, input.custom),
      createdAt: now,
      updatedAt: now,
    };
  },
  assertDeletable: ({ creatorId }, { viewer }) =>
    assertOwnerRights(
      viewer,
      creatorId,
      'No access. Only the person who opened a ticket or a CRM admin can delete it.',
    ),
});

export const ticketCommands = {
  delete: derivedCommands.delete,

  create: defineCommand({
    ...derivedCommands.create,
    apply: (context) => [...derivedCommands.create.apply(context), ...raiseAssignment(context, null)],
  }),

  update: defineCommand({
    name: 'ticket.update',
    summary: 'Changes the given fields of one ticket.',
    module: CRM,
    input: z.strictObject({ id: requireEditable(ticketKind), ...toPatchShape(inputFields) }),
    apply(context) {
      const { input, rows, now } = context;
      const current = rows.get(ticketKind, input.id);

      return [
        updateRow(ticketKind, input.id, {
          ...input,
          ...(input.requesterId && resolveRequester(context, input.requesterId)),
          custom: mergeCustomValues(rows, 'ticket', current.custom, input.custom),
          updatedAt: now,
        }),
        ...raiseAssignment(context, current.assigneeId),
      ];
    },
  }),
};

export const ticketCommentCommands = {
  create: defineCommand({
    name: 'ticketComment.create',
    summary: 'Adds a comment, with text or attachments, to one ticket.',
    module: CRM,
    input: z
      .strictObject({ id: newId, ticketId: requireEditable(ticketKind), ...ticketCommentFields })
      .refine(({ body, attachments }) => body !== '' || attachments.length > 0, {
        path: ['body'],
        error: 'Write a comment.',
      }),
    apply: ({ input, viewer, now }) => [
      insertRow(ticketCommentKind, { ...input, authorId: viewer.userId, at: now }),
      updateRow(ticketKind, input.ticketId, { updatedAt: now }),
      raiseEvent(ticketCommented, { commentId: input.id }),
    ],
  }),

  delete: defineCommand({
    name: 'ticketComment.delete',
    summary: 'Deletes one comment. It needs its author or a CRM admin.',
    module: CRM,
    input: z.strictObject({ id: requireEditable(ticketCommentKind) }),
    apply: ({ input }) => [deleteRow(ticketCommentKind, input.id)],
  }),
};
