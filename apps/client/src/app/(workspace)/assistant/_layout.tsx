import { ASSISTANT } from '@atrium/domain/assistant/rows';
import type { ReactNode } from 'react';

import { ModuleLayout } from '#platform/shell/module-layout.tsx';

export default function AssistantLayout(): ReactNode {
  return <ModuleLayout module={ASSISTANT} />;
}
