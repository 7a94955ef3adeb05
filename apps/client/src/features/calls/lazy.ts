import { createLazyComponents } from '#platform/lazy-components.tsx';

import { loadPhoneNumbers } from './phone-numbers.ts';

export const getCallsComponent = createLazyComponents(async () => {
  const [components] = await Promise.all([import('./components.ts'), loadPhoneNumbers()]);
  return components;
});
