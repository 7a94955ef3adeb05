import { ticketCommentCommands } from '@atrium/domain/crm/ticket-commands';
import { type TicketComment, ticketCommentKind } from '@atrium/domain/crm/ticket-rows';
import type { ReactNode } from 'react';

import { AttachmentList } from '#platform/attachments/attachment-list.tsx';
import { useDispatch } from '#platform/data/client.ts';
import { useOutboxEntries } from '#platform/data/outbox.ts';
import { useRows } from '#platform/data/rows.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { useUserName } from '#platform/people/directory.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { DeleteButton } from '#ui/delete-button.tsx';
import { formatShortDate, formatTime } from '#ui/format.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from './translations.ts';

function CommentRow({ comment, isPending }: { comment: TicketComment; isPending: boolean }): ReactNode {
  const { id, authorId, at, body, attachments } = comment;
  const dispatch = useDispatch();
  const authorName = useUserName(authorId);
  const canDelete = useCanEdit(ticketCommentKind, id);

  return (
    <Row gap={10} align="flex-start">
      <UserAvatar userId={authorId} size={32} />
      <Column isFlexible gap={2}>
        <Row gap={8} align="baseline">
          <Text weight={600} numberOfLines={1} style={{ flexShrink: 1 }}>
            {authorName}
          </Text>
          <Text variant="caption" color="text3" style={{ flexShrink: 0 }}>
            {isPending ? t('pending') : `${formatShortDate(at)}, ${formatTime(at)}`}
          </Text>
        </Row>
        {body !== '' && <Text selectable>{body}</Text>}
        <AttachmentList attachments={attachments} />
      </Column>
      {canDelete && (
        <DeleteButton
          label={t('deleteComment')}
          title={t('deleteCommentTitle')}
          message={t('deleteCommentMessage')}
          onConfirm={() => void dispatch(ticketCommentCommands.delete, { id })}
        />
      )}
    </Row>
  );
}

export function CommentList({ ticketId }: { ticketId: string }): ReactNode {
  const { rows: comments, isComplete } = useRows(ticketCommentKind, { where: { ticketId }, orderBy: 'at' });
  const pendingIds = useOutboxEntries(ticketCommentCommands.create).map((entry) => entry.input.id);

  return (
    <Column role="log" aria-label={t('comments')} gap={GUTTER} padding={GUTTER}>
      <Text variant="label" weight={600} role="heading" aria-level={2}>
        {t('comments')}
      </Text>
      {comments.length === 0 && isComplete && (
        <Text variant="label" color="text3">
          {t('noComments')}
        </Text>
      )}
      {comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} isPending={pendingIds.includes(comment.id)} />
      ))}
    </Column>
  );
}
