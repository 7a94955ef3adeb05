import { CRM } from '@atrium/domain/crm/rows';
import type { ReactNode } from 'react';

import { getCrmComponent } from '#features/crm/lazy.ts';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

const PipelineScreen = getCrmComponent('PipelineScreen');

export default function PipelineLayout(): ReactNode {
  return <ModuleLayout module={CRM} main={<PipelineScreen />} />;
}
