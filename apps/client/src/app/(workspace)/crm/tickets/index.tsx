import type { ReactNode } from 'react';

import { getCrmComponent } from '#features/crm/lazy.ts';
import { ModuleIndex } from '#platform/shell/module-layout.tsx';

const NoTicketSelected = getCrmComponent('NoTicketSelected');

export default function TicketsIndex(): ReactNode {
  return <ModuleIndex placeholder={<NoTicketSelected />} />;
}
