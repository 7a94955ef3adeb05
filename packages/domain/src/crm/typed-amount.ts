export type DecimalSeparator = '.' | ',';

const IGNORED_CHARACTERS = /[\s'’\p{Sc}]/gu;
/** Groups have three digits, or two before the last one as in India. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3}$/;

/**
 * Converts an amount as the locale writes it to the notation of `amountField`.
 * Returns `undefined` for other text, such as "1,50" where the comma separates thousands.
 */
export function parseTypedAmount(text: string, decimalSeparator: DecimalSeparator): string | undefined {
  const [integer = '', fraction = '', ...extraParts] = text
    .replaceAll(IGNORED_CHARACTERS, '')
    .split(decimalSeparator);
  const integerDigits = GROUPED_INTEGER.test(integer) ? integer.replaceAll(/[.,]/g, '') : integer;
  if (extraParts.length > 0 || !/^\d+$/.test(integerDigits + fraction)) return undefined;

  return fraction ? `${integerDigits || '0'}.${fraction}` : integerDigits;
}
