import type { z } from 'zod';

/** A fact that other modules react to. Its listeners run as jobs after the commit. */
export interface DomainEvent<TPayload = unknown> {
  readonly name: string;
  readonly payload: z.ZodType<TPayload>;
}

export function defineEvent<TPayload>(name: string, payload: z.ZodType<TPayload>): DomainEvent<TPayload> {
  return { name, payload };
}
