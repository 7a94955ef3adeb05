import { FILES } from '@atrium/domain/files/rows';
import type { ReactNode } from 'react';

import { ModuleLayout } from '#platform/shell/module-layout.tsx';

export default function FilesLayout(): ReactNode {
  return <ModuleLayout module={FILES} />;
}
