import { ticketKind } from '@atrium/domain/crm/ticket-rows';
import Ticket from '@lucide/icons/icons/ticket';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { EmptyState } from '#ui/empty-state.tsx';

import { t } from './translations.ts';

export function NoTicketSelected(): ReactNode {
  if (useRows(ticketKind).rows.length === 0) return null;

  return <EmptyState icon={Ticket} title={t('noSelectionTitle')} message={t('noSelectionMessage')} />;
}
