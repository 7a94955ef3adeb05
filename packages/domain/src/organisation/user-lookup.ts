import { type AddressNormalizer, getDigits, isEmailAddress } from '../engine/addresses.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { type User, userKind } from './rows.ts';

/** Finds the colleague with this e-mail address, extension or business number. */
export function findUserByAddress(
  rows: RowReader,
  address: string,
  normalize: AddressNormalizer,
): User | undefined {
  if (isEmailAddress(address)) return rows.list(userKind, { email: normalize(address) })[0];

  return [
    ...rows.list(userKind, { phoneExtension: address.trim() }),
    ...rows.list(userKind, { businessNumber: `+${getDigits(normalize(address))}` }),
  ].find((user) => !user.isDisabled);
}
