import { createLazyComponents } from '../lazy-components.tsx';

export const getSessionComponent = createLazyComponents(() => import('./components.ts'));
