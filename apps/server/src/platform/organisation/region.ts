import { createFieldError } from '@atrium/domain/engine/problem';
import { COUNTRY_CODES } from '@atrium/domain/organisation/countries';
import type { Workspace } from '@atrium/domain/organisation/rows';
import { attempt } from 'es-toolkit';

/** `Intl` also accepts a fixed offset, which calendars and phones do not know as a zone. */
const UTC_OFFSET = /^[+-]/;

function isKnownTimeZone(timeZone: string): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }));
  return error === null && !UTC_OFFSET.test(timeZone);
}

/** Runs on the server alone, because Hermes lacks these parts of `Intl`. */
export function assertKnownRegion({ country, currency, timeZone }: Partial<Workspace>): void {
  if (country !== undefined && !COUNTRY_CODES.includes(country)) {
    throw createFieldError('invalid_input', 'country', 'Use a country code such as DE or US.');
  }
  if (currency !== undefined && !Intl.supportedValuesOf('currency').includes(currency)) {
    throw createFieldError('invalid_input', 'currency', 'Use a currency code such as EUR or USD.');
  }
  if (timeZone !== undefined && !isKnownTimeZone(timeZone)) {
    throw createFieldError('invalid_input', 'timeZone', 'Use a time zone such as Europe/Berlin.');
  }
}
