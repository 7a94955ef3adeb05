import type { Ticket } from '@atrium/domain/crm/ticket-rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { formatRecentTime, joinDetails } from '#ui/format.ts';
import { GroupHeading } from '#ui/group-heading.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { Text } from '#ui/text.tsx';

import { t as translateStatus } from '../translations.ts';
import type { StatusHeading } from './ticket-groups.ts';
import { t } from './translations.ts';
import { useRequester } from './use-requester.ts';

export function StatusHeadingRow({ heading }: { heading: StatusHeading }): ReactNode {
  return (
    <GroupHeading
      title={t('statusHeading', { status: translateStatus(heading.id), count: heading.ticketCount })}
    />
  );
}

export function TicketRow({ ticket, isSelected }: { ticket: Ticket; isSelected: boolean }): ReactNode {
  const { id, number, subject, priority, requesterId, assigneeId, updatedAt } = ticket;
  const requester = useRequester(requesterId);

  return (
    <ListRow
      role="link"
      title={subject}
      preview={joinDetails([number !== null && `#${number}`, requester.name])}
      time={formatRecentTime(updatedAt)}
      badge={
        <>
          {(priority === 'high' || priority === 'urgent') && (
            <Text variant="caption" weight={600} color={priority === 'urgent' ? 'danger' : 'warning'}>
              {t(priority)}
            </Text>
          )}
          {assigneeId && <UserAvatar userId={assigneeId} size={20} />}
        </>
      }
      isSelected={isSelected}
      hasDivider
      onPress={() => router.navigate(`/crm/tickets/${id}`)}
    />
  );
}
