import type { ReactNode } from 'react';

import { TicketListScreen } from '#features/crm/tickets/ticket-list-screen.tsx';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

export default function TicketsLayout(): ReactNode {
  return <ModuleLayout module="crm" sidebar={<TicketListScreen />} />;
}
