import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getNotificationsComponent = createLazyComponents(() => import('./components.ts'));
