import { opportunityKind } from '@atrium/domain/crm/rows';
import { getOutcome } from '@atrium/domain/crm/stages';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import type { SlotProps } from '#platform/slot-props.ts';

import { useFormatAmount } from './amounts.ts';
import { RecordLink } from './record-link.tsx';

/** Links to the company's newest open opportunity, if it has one. */
export function OpenOpportunityLink({ companyId }: SlotProps['call.context']): ReactNode {
  const formatAmount = useFormatAmount();
  const { rows } = useRows(opportunityKind, {
    where: { companyId },
    orderBy: 'createdAt',
    direction: 'desc',
  });
  const opportunity = rows.find((row) => getOutcome(row) === 'open');
  if (!opportunity) return null;

  const { id, title, amount, stage } = opportunity;
  return <RecordLink href={`/crm/${id}`} title={title} detail={`${formatAmount(amount)} · ${stage}`} />;
}
