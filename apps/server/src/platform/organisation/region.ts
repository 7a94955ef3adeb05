import { createFieldError } from '@atrium/domain/engine/problem';
import type { Workspace } from '@atrium/domain/organisation/rows';
import { attempt } from 'es-toolkit';

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

function isKnownTimeZone(timeZone: string): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }));
  return error === null;
}

/** Runs on the server alone, because Hermes lacks these parts of `Intl`. */
export function assertKnownRegion({ country, currency, timeZone }: Partial<Workspace>): void {
  if (country !== undefined && regionNames.of(country) === undefined) {
    throw createFieldError('invalid_input', 'country', 'Use a country code such as DE or US.');
  }
  if (currency !== undefined && !Intl.supportedValuesOf('currency').includes(currency)) {
    throw createFieldError('invalid_input', 'currency', 'Use a currency code such as EUR or USD.');
  }
  if (timeZone !== undefined && !isKnownTimeZone(timeZone)) {
    throw createFieldError('invalid_input', 'timeZone', 'Use a time zone such as Europe/Berlin.');
  }
}
