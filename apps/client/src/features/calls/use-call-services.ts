import { useAppServices } from '#platform/app.ts';
import { useClient } from '#platform/data/client.ts';

import type { CallServices } from './line/call-actions.ts';

export function useCallServices(): CallServices {
  return { client: useClient(), ports: useAppServices().ports };
}
