import { z } from 'zod';

import { attachmentsField } from '../attachments/attachment.ts';
import { WORKSPACE_KEY } from '../engine/access.ts';
import { createRequiredTextField, createTextField, idField, timestampField } from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';
import { customValuesField } from '../organisation/custom-field-rows.ts';
import { CRM, getAuthoredAccess } from './rows.ts';

export const TICKET_STATUSES = ['open', 'pending', 'solved', 'closed'] as const;
/** In ascending order. */
export const TICKET_PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;

export const ticketFields = {
  subject: createRequiredTextField(300, 'Enter a subject.'),
  description: createTextField(40_000).default(''),
  status: z.enum(TICKET_STATUSES).default('open'),
  priority: z.enum(TICKET_PRIORITIES).default('normal'),
};

export function getTicketTitle({ number, subject }: { number: number | null; subject: string }): string {
  return number === null ? subject : `#${number} ${subject}`;
}

export const ticketKind = defineKind({
  name: 'ticket',
  collection: 'tickets',
  module: CRM,
  schema: z.object({
    id: idField,
    /** Counts from 1 in each workspace. It is `null` on a device until the server has the ticket. */
    number: z.int().nullable(),
    ...ticketFields,
    /** The id of a contact or a user. It is `null` once that contact is deleted. */
    requesterId: idField.nullable(),
    /** The requester's company when the requester was set. */
    companyId: idField.nullable(),
    assigneeId: idField.nullable(),
    creatorId: idField,
    custom: customValuesField,
    createdAt: timestampField,
    updatedAt: timestampField,
  }),
  getAccess: () => ({ audience: [WORKSPACE_KEY], editors: [WORKSPACE_KEY] }),
  getSearchFacets: ({ createdAt, requesterId, companyId, assigneeId, status, priority, custom }) => ({
    at: createdAt,
    relatedIds: [requesterId, companyId, assigneeId],
    details: { ...custom, status, priority },
  }),
  getSearchText: (ticket) => ({ title: getTicketTitle(ticket), body: ticket.description }),
});

export const ticketCommentFields = {
  body: createTextField(40_000).default(''),
  attachments: attachmentsField.default([]),
};

export const ticketCommentKind = defineKind({
  name: 'ticketComment',
  collection: 'ticketComments',
  module: CRM,
  schema: z.object({
    id: idField,
    ticketId: idField,
    ...ticketCommentFields,
    authorId: idField,
    at: timestampField,
  }),
  parent: { kind: ticketKind.name, field: 'ticketId' },
  getAccess: (comment, getParentAccess) => getAuthoredAccess(comment, getParentAccess),
  getSearchFacets: ({ at, authorId, ticketId }) => ({ at, relatedIds: [authorId, ticketId] }),
  getSearchText: ({ body }) => (body ? { title: body } : undefined),
  getAttachments: (comment) => comment.attachments,
});

export type Ticket = RowOf<typeof ticketKind>;
export type TicketComment = RowOf<typeof ticketCommentKind>;

export function isUnresolved({ status }: Ticket): boolean {
  return status === 'open' || status === 'pending';
}
