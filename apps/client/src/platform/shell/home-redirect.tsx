import { ORGANISATION } from '@atrium/domain/organisation/rows';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useDestinations } from '../data/viewer.ts';
import { ModuleGate } from './unavailable.tsx';

export function HomeRedirect(): ReactNode {
  const [firstDestination] = useDestinations();

  return (
    <ModuleGate module={ORGANISATION}>
      <Redirect href={firstDestination?.href ?? '/more'} />
    </ModuleGate>
  );
}
