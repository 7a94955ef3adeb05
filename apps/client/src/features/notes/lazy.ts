import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getNotesComponent = createLazyComponents(() => import('./components.ts'));
