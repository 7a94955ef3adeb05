import { companyKind, contactKind } from '@atrium/domain/contacts/rows';
import { ticketCommands } from '@atrium/domain/crm/ticket-commands';
import type { Ticket } from '@atrium/domain/crm/ticket-rows';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { getLinkHref } from '#platform/links/link-href.ts';
import { useUserName } from '#platform/people/directory.ts';
import { formatShortDate } from '#ui/format.ts';
import { PropertyRow, Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';

import { ContactActions } from '../contact-actions.tsx';
import { CustomFieldSection } from '../custom-field-section.tsx';
import { RecordLink } from '../record-link.tsx';
import { AssigneeField, PriorityField, StatusField } from './ticket-fields.tsx';
import { t } from './translations.ts';
import { useRequester } from './use-requester.ts';

export function TicketProperties({ ticket, canEdit }: { ticket: Ticket; canEdit: boolean }): ReactNode {
  const dispatch = useDispatch();
  const { name: requesterName = t('unknownRequester'), isContact } = useRequester(ticket.requesterId);
  const { row: company } = useRow(companyKind, ticket.companyId);
  const creatorName = useUserName(ticket.creatorId);

  function updateTicket(changes: Partial<Pick<Ticket, 'status' | 'priority' | 'assigneeId'>>): void {
    void dispatch(ticketCommands.update, { id: ticket.id, ...changes });
  }

  return (
    <>
      <Section>
        <Row gap={8}>
          <Column isFlexible>
            <StatusField
              value={ticket.status}
              isDisabled={!canEdit}
              onChange={(status) => updateTicket({ status })}
            />
          </Column>
          <Column isFlexible>
            <PriorityField
              value={ticket.priority}
              isDisabled={!canEdit}
              onChange={(priority) => updateTicket({ priority })}
            />
          </Column>
        </Row>
        <AssigneeField
          value={ticket.assigneeId}
          isDisabled={!canEdit}
          onChange={(assigneeId) => updateTicket({ assigneeId })}
        />
      </Section>
      <Section>
        <PropertyRow label={t('requester')}>
          {isContact && ticket.requesterId ? (
            <RecordLink
              href={getLinkHref({ kind: contactKind.name, id: ticket.requesterId })}
              title={requesterName}
            />
          ) : (
            requesterName
          )}
        </PropertyRow>
        {company && (
          <PropertyRow label={t('company')}>
            <RecordLink href={getLinkHref({ kind: companyKind.name, id: company.id })} title={company.name} />
          </PropertyRow>
        )}
        <PropertyRow label={t('opened')}>
          {t('openedBy', { date: formatShortDate(ticket.createdAt), name: creatorName })}
        </PropertyRow>
        {isContact && <ContactActions contactId={ticket.requesterId} companyId={ticket.companyId} />}
      </Section>
      <CustomFieldSection entity="ticket" values={ticket.custom} />
    </>
  );
}
