import { createLazyComponents } from '#platform/lazy-components.tsx';

export const getProfilePhotoComponent = createLazyComponents(() => import('./components.ts'));
