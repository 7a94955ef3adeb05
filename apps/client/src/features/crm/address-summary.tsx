import { companyKind, contactKind } from '@atrium/domain/contacts/rows';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { getOutcome } from '@atrium/domain/crm/stages';
import type { ReactNode } from 'react';

import { useRow, useRows } from '#platform/data/rows.ts';
import { LinkCard } from '#platform/links/link-card.tsx';
import { useAddressOwner } from '#platform/people/address-lookup.ts';
import type { SlotProps } from '#platform/slot-props.ts';

import { useFormatAmount } from './amounts.ts';

/** The newest open opportunity of whoever has `address`, or else their company. */
export function AddressSummary({ address, onOpen }: SlotProps['address.summary']): ReactNode {
  const formatAmount = useFormatAmount();
  const owner = useAddressOwner(address);
  const { row: contact } = useRow(contactKind, owner?.id);
  const { row: company } = useRow(companyKind, contact ? contact.companyId : owner?.id);
  const opportunity = useRows(opportunityKind, { orderBy: 'createdAt', direction: 'desc' })
    .rows.filter(
      ({ companyId, contactIds }) => companyId === company?.id || contactIds.some((id) => id === contact?.id),
    )
    .find((row) => getOutcome(row) === 'open');

  if (!opportunity)
    return company && <LinkCard link={{ kind: companyKind.name, id: company.id }} onOpen={onOpen} />;

  return (
    <LinkCard
      link={{ kind: opportunityKind.name, id: opportunity.id }}
      detail={[company?.name, opportunity.stage, formatAmount(opportunity.amount)]
        .filter(Boolean)
        .join(' · ')}
      onOpen={onOpen}
    />
  );
}
