import type { ReactNode } from 'react';

import { PipelineScreen } from '#features/crm/pipeline/pipeline-screen.tsx';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

export default function PipelineLayout(): ReactNode {
  return <ModuleLayout module="crm" main={<PipelineScreen />} />;
}
