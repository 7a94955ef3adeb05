import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getMeetingsComponent = createLazyComponents(() => import('./components.ts'));
