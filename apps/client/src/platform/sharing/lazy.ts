import { createLazyComponents } from '../lazy-components.tsx';

/** A chunk of its own, since code that two features import would be in the first download. */
export const ShareSheet = createLazyComponents(() => import('./share-sheet.tsx'))('ShareSheet');
