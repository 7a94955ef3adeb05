import type { Board as LoadedBoard } from '#ui/board/board.tsx';

import { createLazyComponents } from './lazy-components.tsx';

// A module that two features import directly becomes part of the first download.
export const Board = createLazyComponents(() => import('#ui/board/board.tsx'))('Board') as typeof LoadedBoard;
