import { hkdfSync } from 'node:crypto';

import type { Settings } from './settings.ts';

/** Derives an independent 256-bit key per `purpose`, so that a signature for one use is void for any other. */
export function deriveKey(settings: Settings, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', settings.secretKey, 'atrium', purpose, 32));
}
