import type { ReactNode } from 'react';

import { NoTicketSelected } from '#features/crm/tickets/no-ticket-selected.tsx';
import { ModuleIndex } from '#platform/shell/module-layout.tsx';

export default function TicketsIndex(): ReactNode {
  return <ModuleIndex placeholder={<NoTicketSelected />} />;
}
