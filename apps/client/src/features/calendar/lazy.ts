import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getCalendarComponent = createLazyComponents(() => import('./components.ts'));
