import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getFilesComponent = createLazyComponents(() => import('./components.ts'));
