import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getPresenceComponent = createLazyComponents(() => import('./components.ts'));
