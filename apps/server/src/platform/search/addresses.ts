import type { AddressNormalizer } from '@atrium/domain/engine/addresses';
import { normalizeAddress } from '@atrium/domain/engine/normalize-address';
import { userKind } from '@atrium/domain/organisation/rows';
import { listSearchableKinds } from '@atrium/domain/search/document';
import { collectNumberOwners, type NumberOwners } from '@atrium/domain/search/number-owners';
import type { ParsedQuery } from '@atrium/domain/search/query';

import { queryBuilder } from '../db/connection.ts';
import type { SearchScope } from './criteria.ts';
import { loadDocuments } from './documents.ts';
import { findEntries } from './entries.ts';
import { matchPrefixes } from './index-tokens.ts';

const OWNERS_PER_KIND = 20;

export async function loadAddressNormalizer({ connection }: SearchScope): Promise<AddressNormalizer> {
  const [workspace] = await connection.query(queryBuilder.selectFrom('workspaces').select('country'));
  return (address) => normalizeAddress(address, workspace?.country);
}

/** The numbers of the readable colleagues, contacts and companies that `query` names. */
export async function findNumberOwners(
  scope: SearchScope,
  query: ParsedQuery,
  normalize: AddressNormalizer,
): Promise<NumberOwners> {
  const { registry, viewer } = scope;
  const ownerKinds = new Set([
    userKind,
    ...registry.modules.flatMap((module) => module.addressBook?.kinds ?? []),
  ]);
  const entries = await findEntries(scope, {
    kinds: listSearchableKinds(registry, viewer).filter((kind) => ownerKinds.has(kind)),
    query: matchPrefixes(query.tokens),
    limit: OWNERS_PER_KIND,
  });
  return collectNumberOwners(await loadDocuments(scope, entries), query, normalize);
}
