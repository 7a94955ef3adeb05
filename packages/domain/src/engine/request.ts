import type { z } from 'zod';

import { addReferences, type Operation } from './operation.ts';

/** An operation that the server answers at once. It is never queued, replayed or logged. */
export interface OnlineRequest<
  TInput extends z.ZodType = z.ZodType,
  TOutput extends z.ZodType = z.ZodType,
> extends Operation<TInput> {
  readonly output: TOutput;
}

export function defineRequest<TInput extends z.ZodType, TOutput extends z.ZodType>(
  definition: Omit<OnlineRequest<TInput, TOutput>, 'references'>,
): OnlineRequest<TInput, TOutput> {
  return addReferences(definition);
}
