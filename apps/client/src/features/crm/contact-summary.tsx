import { CRM, opportunityKind } from '@atrium/domain/crm/rows';
import { getTicketTitle, ticketKind } from '@atrium/domain/crm/ticket-rows';
import Plus from '@lucide/icons/icons/plus';
import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { Button, IconButton } from '#ui/button.tsx';
import { joinDetails } from '#ui/format.ts';
import { Section } from '#ui/section.tsx';
import { Text } from '#ui/text.tsx';

import { useFormatAmount } from './amounts.ts';
import { RecordLink } from './record-link.tsx';
import { t } from './translations.ts';

const PAGE_SIZE = 10;

interface RecordSectionProps {
  title: string;
  emptyMessage: string;
  /** Without it, the section has no button. */
  creation?: { label: string; href: Href };
  records: readonly { href: string; title: string; detail: string }[];
}

function RecordSection({ title, emptyMessage, creation, records }: RecordSectionProps): ReactNode {
  const canCreate = useHasLevel(CRM, 'write');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  return (
    <Section
      title={title}
      action={
        canCreate &&
        creation && (
          <IconButton icon={Plus} label={creation.label} onPress={() => router.navigate(creation.href)} />
        )
      }
    >
      {records.length === 0 && (
        <Text variant="label" color="text3">
          {emptyMessage}
        </Text>
      )}
      {records.slice(0, shownCount).map((record) => (
        <RecordLink key={record.href} {...record} />
      ))}
      {records.length > shownCount && (
        <Button label={t('showMore')} onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
    </Section>
  );
}

/** A contact's page shows their own tickets, and the opportunities that name them or their company. */
export function ContactSummary({ contactId, companyId }: SlotProps['contact.summary']): ReactNode {
  const formatAmount = useFormatAmount();
  const opportunities = useRows(opportunityKind, { orderBy: 'createdAt', direction: 'desc' }).rows.filter(
    (opportunity) =>
      (companyId !== null && opportunity.companyId === companyId) ||
      (contactId !== null && opportunity.contactIds.includes(contactId)),
  );
  const { rows: tickets } = useRows(ticketKind, {
    where: contactId ? { requesterId: contactId } : { companyId },
    orderBy: 'updatedAt',
    direction: 'desc',
  });
  const params = { ...(companyId && { companyId }), ...(contactId && { contactId }) };

  return (
    <>
      <RecordSection
        title={t('opportunities')}
        emptyMessage={t('noOpportunities')}
        creation={{ label: t('newOpportunity'), href: { pathname: '/crm/new', params } }}
        records={opportunities.map(({ id, title, stage, amount, isPrivate }) => ({
          href: `/crm/${id}`,
          title,
          detail: joinDetails([stage, formatAmount(amount), isPrivate && t('private')]),
        }))}
      />
      <RecordSection
        title={t('tickets')}
        emptyMessage={t('noTickets')}
        creation={
          contactId ? { label: t('newTicket'), href: `/crm/tickets/new?requesterId=${contactId}` } : undefined
        }
        records={tickets.map((ticket) => ({
          href: `/crm/tickets/${ticket.id}`,
          title: getTicketTitle(ticket),
          detail: t(ticket.status),
        }))}
      />
    </>
  );
}
