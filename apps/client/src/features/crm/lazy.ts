import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getCrmComponent = createLazyComponents(() => import('./components.ts'));
