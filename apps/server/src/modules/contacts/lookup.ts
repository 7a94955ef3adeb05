import { filterByAddress } from '@atrium/domain/contacts/address-owner';
import { getEmailDomainKey, getLookupKey } from '@atrium/domain/contacts/lookup-keys';
import {
  type Company,
  companyKind,
  type Contact,
  contactKind,
  type Party,
} from '@atrium/domain/contacts/rows';
import { isEmailAddress } from '@atrium/domain/engine/addresses';
import { getOrCreate } from '@atrium/domain/engine/collections';
import type { RowKind } from '@atrium/domain/engine/kind';
import { normalizeAddress } from '@atrium/domain/engine/normalize-address';
import { sql } from 'kysely';

import type { Connection } from '#platform/db/connection';
import { selectRecords } from '#platform/rows/select';
import { getTable } from '#platform/rows/table';

export interface AddressMatch {
  readonly contacts: readonly Contact[];
  /** The companies that list the address itself. */
  readonly companies: readonly Company[];
  /** The company whose website has the e-mail address's domain, if exactly one has. */
  readonly domainCompany: Company | undefined;
}

/** Selects by index the contacts or companies that have one of `keys`, grouped by key. Checks no access. */
export async function selectByLookupKeys<TParty extends Party>(
  connection: Connection,
  kind: RowKind<TParty>,
  keys: readonly string[],
): Promise<Map<string, TParty[]>> {
  const records = await selectRecords(
    connection,
    kind,
    sql`id = any(array(
      select row_id from contact_lookup_keys where key = any(${keys}) and table_name = ${getTable(kind).name}))`,
  );

  const partiesByKey = new Map<string, TParty[]>();
  for (const { row } of records) {
    for (const key of row.lookupKeys) getOrCreate(partiesByKey, key, () => []).push(row);
  }
  return partiesByKey;
}

/** Finds who has each of `addresses`, which are phone numbers or e-mail addresses. Checks no access. */
export async function matchAddresses(
  connection: Connection,
  addresses: readonly string[],
  country: string | null | undefined,
): Promise<Map<string, AddressMatch>> {
  const keys = addresses.map(getLookupKey);
  const domainKeys = addresses.filter(isEmailAddress).map(getEmailDomainKey);
  const [contactsByKey, companiesByKey] = await Promise.all([
    selectByLookupKeys(connection, contactKind, keys),
    selectByLookupKeys(connection, companyKind, [...keys, ...domainKeys]),
  ]);
  const normalize = (address: string): string => normalizeAddress(address, country);

  function matchAddress(address: string): AddressMatch {
    const key = getLookupKey(address);
    const domainCompanies = isEmailAddress(address) ? companiesByKey.get(getEmailDomainKey(address)) : [];

    return {
      contacts: filterByAddress(contactsByKey.get(key) ?? [], address, normalize),
      companies: filterByAddress(companiesByKey.get(key) ?? [], address, normalize),
      domainCompany: domainCompanies?.length === 1 ? domainCompanies[0] : undefined,
    };
  }

  return new Map(addresses.map((address) => [address, matchAddress(address)]));
}
