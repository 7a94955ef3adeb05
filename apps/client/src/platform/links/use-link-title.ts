import type { LinkTarget } from '../feature.ts';
import { useAddressOwner } from '../people/address-lookup.ts';
import { useFormatPhoneNumber } from '../people/use-format-phone-number.ts';

const TRAILING_NUMBER = / (\+?\d+)$/;

/** A row's search title as people read it. A phone number becomes its owner's name, or else is formatted. */
export function useLinkTitle(title: string, target: LinkTarget | undefined): string {
  const match = target?.hasNumberInTitle ? TRAILING_NUMBER.exec(title) : null;
  const number = match?.[1];
  const owner = useAddressOwner(number);
  const formatNumber = useFormatPhoneNumber(number !== undefined);
  if (!number) return target?.formatTitle?.(title) ?? title;

  return `${title.slice(0, match.index)} · ${owner?.name ?? formatNumber(number)}`;
}
