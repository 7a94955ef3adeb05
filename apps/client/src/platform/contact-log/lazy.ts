import { createLazyComponents } from '../lazy-components.tsx';

/** A chunk of its own, since code that two features import would be in the first download. */
const getComponent = createLazyComponents(() => import('./components.ts'));

export const ContactLogSection = getComponent('ContactLogSection');
export const LogItemAction = getComponent('LogItemAction');
