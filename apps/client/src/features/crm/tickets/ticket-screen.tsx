import { ticketCommands } from '@atrium/domain/crm/ticket-commands';
import { type Ticket, ticketKind } from '@atrium/domain/crm/ticket-rows';
import Pencil from '@lucide/icons/icons/pencil';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { CopyLinkButton } from '#platform/links/copy-link.tsx';
import { returnTo, Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { IconButton } from '#ui/button.tsx';
import { DeleteButton } from '#ui/delete-button.tsx';

import { useHasOwnerRights } from '../use-has-owner-rights.ts';
import { TicketForm } from './ticket-form.tsx';
import { TicketRecord } from './ticket-record.tsx';
import { t } from './translations.ts';

const LIST_HREF = '/crm/tickets';

function TicketActions({ ticket, onEdit }: { ticket: Ticket; onEdit: () => void }): ReactNode {
  const dispatch = useDispatch();
  const canDelete = useHasOwnerRights(ticket.creatorId);

  async function deleteTicket(): Promise<void> {
    if (await dispatch(ticketCommands.delete, { id: ticket.id })) returnTo(LIST_HREF);
  }

  return (
    <>
      <CopyLinkButton kind={ticketKind} id={ticket.id} />
      <IconButton icon={Pencil} label={t('edit')} onPress={onEdit} />
      {canDelete && (
        <DeleteButton
          label={t('delete')}
          title={t('deleteTitle')}
          message={t('deleteMessage', { subject: ticket.subject })}
          onConfirm={() => void deleteTicket()}
        />
      )}
    </>
  );
}

function ExistingTicket({ ticket }: { ticket: Ticket }): ReactNode {
  const canEdit = useCanEdit(ticketKind, ticket.id);
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = (): void => setIsEditing(false);

  return isEditing ? (
    <Screen title={t('edit')} parentHref={LIST_HREF}>
      <TicketForm ticket={ticket} onSaved={stopEditing} onCancel={stopEditing} />
    </Screen>
  ) : (
    <Screen
      title={ticket.number === null ? t('ticket') : t('numberedTicket', { number: ticket.number })}
      parentHref={LIST_HREF}
      actions={canEdit && <TicketActions ticket={ticket} onEdit={() => setIsEditing(true)} />}
    >
      <TicketRecord ticket={ticket} canEdit={canEdit} />
    </Screen>
  );
}

export function TicketScreen(): ReactNode {
  const { ticketId, requesterId } = useLocalSearchParams<{ ticketId: string; requesterId?: string }>();
  const { row: ticket, ...result } = useRow(ticketKind, ticketId);
  if (ticket) return <ExistingTicket key={ticketId} ticket={ticket} />;

  const isNew = ticketId === 'new';
  return (
    <Screen title={t(isNew ? 'newTicket' : 'ticket')} parentHref={LIST_HREF}>
      {isNew ? (
        <TicketForm
          initialRequesterId={requesterId}
          onSaved={(id) => router.replace(`${LIST_HREF}/${id}`)}
          onCancel={() => returnTo(LIST_HREF)}
        />
      ) : (
        <MissingRow result={result} />
      )}
    </Screen>
  );
}
