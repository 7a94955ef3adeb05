import { getCountries } from 'libphonenumber-js';

/** The countries whose phone numbers can be parsed. */
export const COUNTRY_CODES: readonly string[] = getCountries();
