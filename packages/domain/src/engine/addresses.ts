import type { Link, RowKind } from './kind.ts';
import type { RowReader } from './row-reader.ts';

/** Returns the same text for every spelling of one phone number or e-mail address. */
export type AddressNormalizer = (address: string) => string;

export interface AddressOwner extends Link {
  readonly name: string;
}

/** Lets other modules show a name for a phone number or an e-mail address. */
export interface AddressBook {
  /** The kinds that `findOwner` reads. */
  readonly kinds: readonly RowKind[];
  readonly findOwner: (
    rows: RowReader,
    address: string,
    normalize: AddressNormalizer,
  ) => AddressOwner | undefined;
}

/** Any other address is a phone number. */
export function isEmailAddress(address: string): boolean {
  return address.includes('@');
}

export function getDigits(text: string): string {
  return text.replaceAll(/\D/g, '');
}
