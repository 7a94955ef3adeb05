import { z } from 'zod';

/** Together they stay within the 15 digits that a double, and so `Intl.NumberFormat`, keeps exactly. */
const MAX_INTEGER_DIGIT_COUNT = 12;
const MAX_FRACTION_DIGIT_COUNT = 3;

const AMOUNT_PATTERN = new RegExp(
  `^\\d{1,${MAX_INTEGER_DIGIT_COUNT}}(\\.\\d{1,${MAX_FRACTION_DIGIT_COUNT}})?$`,
);
const INVALID_AMOUNT_MESSAGE = 'Enter an amount from 0, with at most 12 digits and 3 decimals.';

function trimZeros(decimal: string): string {
  return decimal.replace(/^0+(?=\d)/, '').replace(/(\.\d*[1-9])0+$|\.0+$/, '$1');
}

/** An exact decimal in the workspace's currency, as text without padding zeros: `48000`, `19.9`. */
export const amountField = z
  .string()
  .max(40, { error: INVALID_AMOUNT_MESSAGE, abort: true })
  .overwrite(trimZeros)
  .regex(AMOUNT_PATTERN, INVALID_AMOUNT_MESSAGE)
  .meta({ columnType: 'numeric' });

export const amountInputField = z.union([z.string(), z.number()]).transform(String).pipe(amountField);

function toScaledInteger(amount: string): bigint {
  const [integer, fraction = ''] = amount.split('.');
  return BigInt(`${integer}${fraction.padEnd(MAX_FRACTION_DIGIT_COUNT, '0')}`);
}

export function sumAmounts(amounts: readonly string[]): string {
  const total = amounts.reduce((sum, amount) => sum + toScaledInteger(amount), 0n);
  const digits = total.toString().padStart(MAX_FRACTION_DIGIT_COUNT + 1, '0');

  return trimZeros(
    `${digits.slice(0, -MAX_FRACTION_DIGIT_COUNT)}.${digits.slice(-MAX_FRACTION_DIGIT_COUNT)}`,
  );
}
