import { CRM } from '@atrium/domain/crm/rows';
import type { ReactNode } from 'react';

import { getCrmComponent } from '#features/crm/lazy.ts';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

const TicketListScreen = getCrmComponent('TicketListScreen');

export default function TicketsLayout(): ReactNode {
  return <ModuleLayout module={CRM} sidebar={<TicketListScreen />} />;
}
