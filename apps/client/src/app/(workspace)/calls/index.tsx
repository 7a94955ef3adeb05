import type { ReactNode } from 'react';

import { getCallsComponent } from '#features/calls/lazy.ts';
import { ModuleIndex } from '#platform/shell/module-layout.tsx';

const DialerScreen = getCallsComponent('DialerScreen');

export default function CallsIndex(): ReactNode {
  return <ModuleIndex placeholder={<DialerScreen />} />;
}
