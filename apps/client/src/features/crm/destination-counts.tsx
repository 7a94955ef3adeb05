import { opportunityKind } from '@atrium/domain/crm/rows';
import { getOutcome } from '@atrium/domain/crm/stages';
import { isUnresolved, ticketKind } from '@atrium/domain/crm/ticket-rows';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { DestinationSummary } from '#platform/shell/destination-summary.tsx';

import { t } from './translations.ts';

export function OpenCount(): ReactNode {
  const count = useRows(opportunityKind).rows.filter(
    (opportunity) => getOutcome(opportunity) === 'open',
  ).length;

  return count > 0 && <DestinationSummary text={t('openCount', { count })} />;
}

export function AssignedCount(): ReactNode {
  const count = useRows(ticketKind, { where: { assigneeId: useUserId() } }).rows.filter(isUnresolved).length;

  return count > 0 && <DestinationSummary text={t('assignedCount', { count })} />;
}
