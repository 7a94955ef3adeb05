import type { AddressNormalizer, AddressOwner } from '../engine/addresses.ts';
import type { RowKind } from '../engine/kind.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { getLookupKey } from './lookup-keys.ts';
import { companyKind, contactKind, listAddresses, type Party } from './rows.ts';

export function filterByAddress<TParty extends Party>(
  candidates: readonly TParty[],
  address: string,
  normalize: AddressNormalizer,
): TParty[] {
  const normalizedAddress = normalize(address);
  return candidates.filter((party) =>
    listAddresses(party).some((own) => normalize(own) === normalizedAddress),
  );
}

/** Prefers the company for an address that several contacts share, such as a switchboard's number. */
export function findPartyByAddress(
  rows: RowReader,
  address: string,
  normalize: AddressNormalizer,
): AddressOwner | undefined {
  const listOwners = (kind: RowKind<Party>): AddressOwner[] =>
    filterByAddress(rows.list(kind, { lookupKeys: getLookupKey(address) }), address, normalize).map(
      ({ id, name }) => ({ kind: kind.name, id, name }),
    );

  const contacts = listOwners(contactKind);
  return contacts.length === 1 ? contacts[0] : (listOwners(companyKind)[0] ?? contacts[0]);
}
