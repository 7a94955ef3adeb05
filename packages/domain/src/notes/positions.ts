import { generateKeyBetween } from 'fractional-indexing';
import { z } from 'zod';

import { createId } from '../engine/ids.ts';

const RUN_TAG_LENGTH = 8;
const COUNTER_LENGTH = 4;

function isFractionalIndex(position: string): boolean {
  try {
    generateKeyBetween(position, null);
    return true;
  } catch {
    return false;
  }
}

export const positionField = z
  .string()
  .regex(/^[0-9A-Za-z]{2,1000}$/)
  .refine(isFractionalIndex, 'Use a fractional index, such as "a0".');

export type PositionGenerator = (lower: string | undefined, upper: string | undefined) => string;

/** Every string that starts with the result sorts between `lower` and `upper`. */
function createRunPrefix(lower: string | undefined, upper: string | undefined): string {
  let key = generateKeyBetween(lower, upper);
  while (upper?.startsWith(key)) key = generateKeyBetween(lower, key);

  return `${key}${createId().slice(-RUN_TAG_LENGTH)}`;
}

/** Consecutive positions share a random prefix, so two runs inserted at the same index neither collide nor interleave. */
export function createPositionGenerator(): PositionGenerator {
  let prefix: string | undefined;
  let counter = 0;
  // A fractional index must not end in "0".
  const formatPosition = (): string => `${prefix}${String(counter).padStart(COUNTER_LENGTH, '0')}V`;

  return (lower, upper) => {
    if (prefix !== undefined && lower?.startsWith(prefix)) {
      counter += 1;
      const position = formatPosition();
      if (position > lower && (upper === undefined || position < upper)) return position;
    }

    prefix = createRunPrefix(lower, upper);
    counter = 0;
    return formatPosition();
  };
}
