import { CRM } from '@atrium/domain/crm/rows';
import { ticketAssigned, ticketCommented } from '@atrium/domain/crm/ticket-commands';
import { getTicketTitle, ticketCommentKind, ticketKind } from '@atrium/domain/crm/ticket-rows';
import { defineTranslations } from '@atrium/domain/engine/i18n';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import { userKind } from '@atrium/domain/organisation/rows';

import { defineListener } from '#platform/jobs/job';
import { notifyFromRows } from '#platform/notify/notify-from-rows';
import type { Notification } from '#platform/notify/send-notifications';

const t = defineTranslations('ticketNotifications', {
  assigned: '{{name}} assigned this ticket to you.',
  commented: '{{name}}: {{text}}',
});

function describeAssignment(
  rows: RowReader,
  { ticketId, assigneeId, actorId }: { ticketId: string; assigneeId: string; actorId: string },
): Notification[] {
  const ticket = rows.find(ticketKind, ticketId);
  if (ticket?.assigneeId !== assigneeId || assigneeId === actorId) return [];

  return [
    {
      link: { kind: ticketKind.name, id: ticketId },
      title: getTicketTitle(ticket),
      text: t('assigned', { name: rows.get(userKind, actorId).name }),
      recipients: [{ userId: assigneeId }],
    },
  ];
}

/** Addresses the assignee, the creator, a requester who is a user, and everyone who has commented. */
function describeComment(rows: RowReader, commentId: string): Notification[] {
  const comment = rows.find(ticketCommentKind, commentId);
  if (!comment) return [];

  const ticket = rows.get(ticketKind, comment.ticketId);
  const authorIds = rows.list(ticketCommentKind, { ticketId: ticket.id }).map(({ authorId }) => authorId);
  const participantIds = new Set([ticket.assigneeId, ticket.creatorId, ticket.requesterId, ...authorIds]);
  participantIds.delete(comment.authorId);
  const text = comment.body || comment.attachments.map(({ name }) => name).join(', ');

  return [
    {
      link: { kind: ticketCommentKind.name, id: commentId },
      topic: { kind: ticketKind.name, id: ticket.id },
      title: getTicketTitle(ticket),
      text: t('commented', { name: rows.get(userKind, comment.authorId).name, text }),
      recipients: [...participantIds].flatMap((userId) =>
        userId && rows.find(userKind, userId) ? { userId } : [],
      ),
    },
  ];
}

export const ticketNotificationListeners = [
  defineListener('crm.notifyAssignment', ticketAssigned, (context, events) =>
    notifyFromRows(context, CRM, (rows) => events.flatMap((event) => describeAssignment(rows, event))),
  ),
  defineListener('crm.notifyComment', ticketCommented, (context, events) =>
    notifyFromRows(context, CRM, (rows) =>
      events.flatMap(({ commentId }) => describeComment(rows, commentId)),
    ),
  ),
];
