import type { ReactNode } from 'react';

import { ModuleLayout } from '#platform/shell/module-layout.tsx';

export default function FilesLayout(): ReactNode {
  return <ModuleLayout module="files" />;
}
