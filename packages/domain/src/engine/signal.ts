import type { z } from 'zod';

import type { AccessLevel } from './access.ts';

/** A transient message, such as typing. It is not stored, and offline devices miss it. */
export interface Signal<TPayload = unknown> {
  readonly name: string;
  readonly module: string;
  readonly payload: z.ZodType<TPayload>;
  /** Lets clients send the signal to the holders of the returned key, which the sender must hold too. */
  getRelayKey?(payload: TPayload): string;
  /** The level that a client needs to send it. Defaults to `write`. */
  readonly relayLevel?: AccessLevel;
}

export function defineSignal<TPayload>(definition: Signal<TPayload>): Signal<TPayload> {
  return definition;
}
