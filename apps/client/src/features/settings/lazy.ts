import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getSettingsComponent = createLazyComponents(() => import('./components.ts'));
