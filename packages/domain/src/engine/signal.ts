import type { z } from 'zod';

/** A transient message, such as typing. It is not stored, and offline devices miss it. */
export interface Signal<TPayload = unknown> {
  readonly name: string;
  readonly module: string;
  readonly payload: z.ZodType<TPayload>;
  /** Lets clients send the signal to the holders of the returned key, which the sender must hold too. */
  getRelayKey?(payload: TPayload): string;
}

export function defineSignal<TPayload>(definition: Signal<TPayload>): Signal<TPayload> {
  return definition;
}
