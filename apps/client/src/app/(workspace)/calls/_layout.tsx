import { CALLS } from '@atrium/domain/calls/rows';
import type { ReactNode } from 'react';

import { getCallsComponent } from '#features/calls/lazy.ts';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

const CallLogScreen = getCallsComponent('CallLogScreen');

export default function CallsLayout(): ReactNode {
  return <ModuleLayout module={CALLS} sidebar={<CallLogScreen />} />;
}
