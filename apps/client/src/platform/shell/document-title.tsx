import type { ReactNode } from 'react';

import { useWorkspace } from '../people/directory.ts';
import { useCurrentDestination } from './use-current-destination.ts';

/** Names the browser's tab and its history entries. React DOM moves the element into the document's head. */
export function DocumentTitle(): ReactNode {
  const parts = [useCurrentDestination()?.label, useWorkspace()?.name, 'Atrium'];

  return <title>{parts.filter(Boolean).join(' · ')}</title>;
}
