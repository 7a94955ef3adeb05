import { ticketAssigned, ticketCommented } from '@atrium/domain/crm/events';
import { getTicketTitle, ticketCommentKind, ticketKind } from '@atrium/domain/crm/ticket-rows';
import { defineTranslations } from '@atrium/domain/engine/i18n';
import { userKind } from '@atrium/domain/organisation/rows';

import { defineNotifier } from '#platform/notify/notify-from-rows';

const t = defineTranslations('ticketNotifications', {
  assigned: '{{name}} assigned this ticket to you.',
  commented: '{{name}}: {{text}}',
});

export const notifyOfAssignmentListener = defineNotifier(
  'crm.notifyAssignment',
  ticketAssigned,
  (rows, { ticketId, assigneeId, actorId }) => {
    const ticket = rows.find(ticketKind, ticketId);
    if (ticket?.assigneeId !== assigneeId || assigneeId === actorId) return [];

    return {
      link: { kind: ticketKind.name, id: ticketId },
      title: getTicketTitle(ticket),
      text: t('assigned', { name: rows.get(userKind, actorId).name }),
      recipients: [{ userId: assigneeId }],
    };
  },
);

/** Addresses the assignee, the creator, a requester who is a user, and everyone who has commented. */
export const notifyOfCommentListener = defineNotifier(
  'crm.notifyComment',
  ticketCommented,
  (rows, { commentId }) => {
    const comment = rows.find(ticketCommentKind, commentId);
    if (!comment) return [];

    const ticket = rows.get(ticketKind, comment.ticketId);
    const authorIds = rows.list(ticketCommentKind, { ticketId: ticket.id }).map(({ authorId }) => authorId);
    const participantIds = new Set([ticket.assigneeId, ticket.creatorId, ticket.requesterId, ...authorIds]);
    participantIds.delete(comment.authorId);
    const text = comment.body || comment.attachments.map(({ name }) => name).join(', ');

    return {
      link: { kind: ticketCommentKind.name, id: commentId },
      topic: { kind: ticketKind.name, id: ticket.id },
      title: getTicketTitle(ticket),
      text: t('commented', { name: rows.get(userKind, comment.authorId).name, text }),
      recipients: [...participantIds].flatMap((userId) =>
        userId && rows.find(userKind, userId) ? { userId } : [],
      ),
    };
  },
);
