import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getMailComponent = createLazyComponents(() => import('./components.ts'));
