import type { LinkTarget } from '../feature.ts';
import { useAddressOwner } from '../people/address-lookup.ts';
import { useFormatPhoneNumber } from '../people/use-format-phone-number.ts';

const TRAILING_NUMBER = / (\+?\d+)$/;

/** Replaces the phone number that ends a title with its owner's name, or else formats it. */
export function useLinkTitle(
  title: string,
  { hasNumberInTitle }: Pick<LinkTarget, 'hasNumberInTitle'>,
): string {
  const match = hasNumberInTitle ? TRAILING_NUMBER.exec(title) : null;
  const number = match?.[1];
  const owner = useAddressOwner(number);
  const formatNumber = useFormatPhoneNumber(number !== undefined);

  return number ? `${title.slice(0, match.index)} · ${owner?.name ?? formatNumber(number)}` : title;
}
