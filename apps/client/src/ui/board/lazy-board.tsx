import { lazy, type ReactNode, Suspense } from 'react';

import { LoadingState } from '../empty-state.tsx';
import type { BoardProps, Card } from './types.ts';

// A module that two features import directly becomes part of the first download.
const LazyBoard = lazy(async () => ({ default: (await import('./board.tsx')).Board })) as typeof Board;

export function Board<TCard extends Card>(props: BoardProps<TCard>): ReactNode {
  return (
    <Suspense fallback={<LoadingState />}>
      <LazyBoard {...props} />
    </Suspense>
  );
}
