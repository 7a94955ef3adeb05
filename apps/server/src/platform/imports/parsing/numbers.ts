import type { DECIMAL_MARKS } from '@atrium/domain/imports/protocol';

import type { Interpretations } from './interpretations.ts';

const CURRENCY = /[A-Z]{0,2}\p{Sc}|^[A-Z]{3}(?![A-Z])|(?<![A-Z])[A-Z]{3}$/u;

/** Groups have three digits, or two before the last as in India. */
function createNumberPattern(decimalMark: string, groupMark: string): RegExp {
  const separator = `[${groupMark} '’]`;
  const grouped = String.raw`[1-9]\d{0,2}(?:${separator}\d{2,3})*${separator}\d{3}`;
  return new RegExp(String.raw`^([+-]?)(${grouped}|\d*)(?:[${decimalMark}](\d+))?(e[+-]?\d{1,2})?$`, 'i');
}

const POINT_NUMBER = createNumberPattern('.', ',');
const COMMA_NUMBER = createNumberPattern(',', '.');

function toDecimal(text: string, pattern: RegExp): string | undefined {
  const [, sign, integer = '', fraction = '', exponent] = pattern.exec(text) ?? [];
  if (!integer && !fraction) return undefined;

  const digits = [integer.replaceAll(/\D/g, '') || '0', fraction.replace(/(?<!0)0+$/, '')];
  const decimal = `${sign === '-' ? '-' : ''}${digits.filter(Boolean).join('.')}`;
  return exponent ? String(Number(`${decimal}${exponent}`)) : decimal;
}

/** Returns the currency sign or code that `text` has beside its number. */
export function findCurrency(text: string): string | undefined {
  return CURRENCY.exec(text.normalize('NFKC'))?.[0];
}

/** Returns `text` as an exact decimal such as "-1250.5", for each decimal mark with which it is a number. */
export function listNumberInterpretations(text: string): Interpretations<(typeof DECIMAL_MARKS)[number]> {
  const numberText = text.normalize('NFKC').replace(CURRENCY, '').replace('−', '-').trim();
  return { point: toDecimal(numberText, POINT_NUMBER), comma: toDecimal(numberText, COMMA_NUMBER) };
}
