import {
  type CountryCode,
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

import { getDigits, isEmailAddress } from './addresses.ts';

function toCountryCode(country: string | null | undefined): CountryCode | undefined {
  return country && isSupportedCountry(country) ? country : undefined;
}

/**
 * Returns the same text for every spelling of a phone number or an e-mail address.
 * `country` is the workspace's, and completes numbers without a calling code.
 */
export function normalizeAddress(address: string, country: string | null | undefined): string {
  if (isEmailAddress(address)) return address.trim().toLowerCase();

  return parsePhoneNumberFromString(address, toCountryCode(country))?.getURI() ?? getDigits(address);
}

/** Returns an extension or short number as digits, a full number in E.164 form, or else `undefined`. */
export function parseDialNumber(text: string, country: string | undefined): string | undefined {
  const compactText = text.normalize('NFKC').replaceAll(/^\s*tel:|\(0\)|[\s()./\p{Pd}\p{Cf}]/giu, '');
  if (/^\d{2,6}$/.test(compactText)) return compactText;

  const number = parsePhoneNumberFromString(compactText, toCountryCode(country));
  return number?.isPossible() ? number.number : undefined;
}

/** Spells a number of `country` in its national form, and any other in the international one. */
export function formatPhoneNumber(text: string, country: string | undefined): string {
  const number = parsePhoneNumberFromString(text);
  if (!number) return text;
  return number.country === country ? number.formatNational() : number.formatInternational();
}

/** Groups the digits of a number that is being typed. Anything else, extensions included, is returned unchanged. */
export function formatPartialNumber(text: string, country: string | undefined): string {
  const isFullNumber = /^\+?[\d\s()-]+$/.test(text) && !text.includes('(0)') && getDigits(text).length > 6;
  return isFullNumber ? formatIncompletePhoneNumber(text, toCountryCode(country)) : text;
}
