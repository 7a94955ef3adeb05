import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getTasksComponent = createLazyComponents(() => import('./components.ts'));
