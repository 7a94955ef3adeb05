import { getDigits, isEmailAddress } from '../engine/addresses.ts';

/** Few enough that the national and the international spelling of a number share them. */
const PHONE_KEY_DIGIT_COUNT = 7;
const EXTENSION = /(\d)[\s()]*[a-z,;#].*$/i;
const HOME_PAGE = /^(?:https?:\/\/)?(?:www\.)?([^\s/@:]+\.[^\s/@:]+)\/?$/;

/** Anyone can have an address at these, so the domain says nothing about an employer. */
const PUBLIC_MAIL_DOMAIN =
  /^(?:(?:gmail|googlemail|outlook|hotmail|live|msn|yahoo|ymail|aol|icloud|gmx|proton|protonmail|fastmail|zoho|yandex|t-online|orange|libero|qq|163|naver)(?:\.[a-z]{2,3}){1,2}|(?:me|mac|mail|hey)\.com|web\.de|mail\.ru|free\.fr)$/;

/**
 * The index key of a phone number or an e-mail address. Different numbers can share a key,
 * so compare the rows that it finds with `normalizeAddress`.
 */
export function getLookupKey(address: string): string {
  if (isEmailAddress(address)) return address.trim().toLowerCase();

  return getDigits(address.replace(EXTENSION, '$1')).slice(-PHONE_KEY_DIGIT_COUNT);
}

export function getEmailDomainKey(email: string): string {
  return getLookupKey(email.slice(email.lastIndexOf('@')));
}

/** Undefined for a page on a shared host, such as a social network's, and for a public mail provider. */
export function getWebsiteDomainKey(website: string): string | undefined {
  const domain = HOME_PAGE.exec(website.toLowerCase())?.[1];
  return domain === undefined || PUBLIC_MAIL_DOMAIN.test(domain) ? undefined : `@${domain}`;
}
