import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { getDigits, isEmailAddress } from './addresses.ts';

/**
 * Returns the same text for every spelling of a phone number or an e-mail address.
 * `country` is the workspace's, and completes numbers without a calling code.
 */
export function normalizeAddress(address: string, country: string | null | undefined): string {
  if (isEmailAddress(address)) return address.trim().toLowerCase();

  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  return parsePhoneNumberFromString(address, defaultCountry)?.getURI() ?? getDigits(address);
}
