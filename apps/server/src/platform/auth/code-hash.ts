import { createHmac } from 'node:crypto';

import { deriveKey } from '../secrets.ts';
import type { Settings } from '../settings.ts';

/** Keyed, so that a copy of the database does not allow guessing short codes offline. */
export function hashCode(settings: Settings, code: string): string {
  return createHmac('sha256', deriveKey(settings, 'one-time code')).update(code).digest('base64');
}
