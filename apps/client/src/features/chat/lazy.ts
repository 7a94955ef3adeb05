import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getChatComponent = createLazyComponents(() => import('./components.ts'));
