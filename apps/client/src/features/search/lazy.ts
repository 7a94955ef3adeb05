import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getSearchComponent = createLazyComponents(() => import('./components.ts'));
