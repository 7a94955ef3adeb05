import { useWorkspace } from '#platform/people/directory.ts';

import { t } from './translations.ts';

interface PhoneNumbers {
  readonly parseNumber: (text: string) => string | undefined;
  readonly formatNumber: (number: string) => string;
  readonly formatPartialNumber: (text: string) => string;
}

let library: typeof import('@atrium/domain/engine/normalize-address') | undefined;

/** A static import would move the library, which the address lookup shares, into the first download. */
export async function loadPhoneNumbers(): Promise<void> {
  library = await import('@atrium/domain/engine/normalize-address');
}

/** Parses and formats phone numbers for the workspace's country. */
export function usePhoneNumbers(): PhoneNumbers {
  const country = useWorkspace()?.country;
  if (!library) throw new Error('usePhoneNumbers requires loadPhoneNumbers to have resolved');
  const { parseDialNumber, formatPhoneNumber, formatPartialNumber } = library;

  return {
    parseNumber: (text) => parseDialNumber(text, country),
    formatNumber: (number) => formatPhoneNumber(number, country) || t('withheldNumber'),
    formatPartialNumber: (text) => formatPartialNumber(text, country),
  };
}
