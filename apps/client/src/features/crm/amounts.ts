import { amountField } from '@atrium/domain/crm/amount';
import { parseTypedAmount } from '@atrium/domain/crm/typed-amount';
import { getOrCreate } from '@atrium/domain/engine/collections';
import { useCallback } from 'react';
import { z } from 'zod';

import { useWorkspace } from '#platform/people/directory.ts';

import { t } from './translations.ts';

const DECIMAL_SEPARATOR = (0.5).toLocaleString().includes(',') ? ',' : '.';

const numberFormats = new Map<string, Intl.NumberFormat>();

/** A whole amount has no decimals. Any other has those of its currency, and is never rounded. */
function formatAmount(amount: string, currency: string | undefined): string {
  const digits = amount.includes('.')
    ? { maximumFractionDigits: 3 }
    : { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const options: Intl.NumberFormatOptions = { style: currency ? 'currency' : 'decimal', currency, ...digits };

  return getOrCreate(
    numberFormats,
    JSON.stringify(options),
    () => new Intl.NumberFormat(undefined, options),
  ).format(Number(amount));
}

export function useFormatAmount(): (amount: string) => string {
  const currency = useWorkspace()?.currency;
  return useCallback((amount) => formatAmount(amount, currency), [currency]);
}

export function toTypedAmount(amount: string | undefined): string {
  return amount?.replace('.', DECIMAL_SEPARATOR) ?? '';
}

/** Reads an amount as the device's locale writes it. Blank text gives `undefined`. */
export const typedAmountField = z
  .string()
  .trim()
  .refine(
    (text) => text === '' || parseTypedAmount(text, DECIMAL_SEPARATOR) !== undefined,
    t('invalidAmount', { example: toTypedAmount('1250.50') }),
  )
  .transform((text) => parseTypedAmount(text, DECIMAL_SEPARATOR))
  .pipe(amountField.optional());
