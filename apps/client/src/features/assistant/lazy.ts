import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getAssistantComponent = createLazyComponents(() => import('./components.ts'));
