import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getContactsComponent = createLazyComponents(() => import('./components.ts'));
