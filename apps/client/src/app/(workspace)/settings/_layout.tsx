import { ORGANISATION } from '@atrium/domain/organisation/rows';
import type { ReactNode } from 'react';

import { ModuleLayout } from '#platform/shell/module-layout.tsx';

export default function SettingsLayout(): ReactNode {
  return <ModuleLayout module={ORGANISATION} />;
}
