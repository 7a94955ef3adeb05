import { type AddressNormalizer, isEmailAddress } from '../engine/addresses.ts';
import { getAddressFacetKey, listRelatedIds, type SearchDocument } from './document.ts';
import { containsPhrases, type ParsedQuery } from './query.ts';
import { tokenizeText } from './tokens.ts';

/** Bounds the work for a prefix that thousands of names share. */
const MAX_NUMBER_COUNT = 100;

/** The ids of people and companies, by the facet keys of their phone numbers. */
export type NumberOwners = ReadonlyMap<string, string>;

function matchesName(name: string, query: ParsedQuery): boolean {
  const nameTokens = tokenizeText(name);
  return (
    query.tokens.every((token) => nameTokens.some((nameToken) => nameToken.startsWith(token))) &&
    containsPhrases(name, query)
  );
}

/** A call holds only a number, so a name finds it through those `documents` that `query` names. */
export function collectNumberOwners(
  documents: Iterable<SearchDocument>,
  query: ParsedQuery,
  normalize: AddressNormalizer,
): NumberOwners {
  const owners = new Map<string, string>();

  for (const { id, title, facets } of documents) {
    const numbers = facets.addresses?.filter((address) => address !== '' && !isEmailAddress(address)) ?? [];
    if (facets.at || numbers.length === 0 || !matchesName(title, query)) continue;

    for (const number of numbers) owners.set(getAddressFacetKey(normalize(number)), id);
    if (owners.size >= MAX_NUMBER_COUNT) break;
  }
  return owners;
}

/** The owners whom a dated row, such as a call, involves. */
export function listOwnerIds({ facets }: SearchDocument, owners: NumberOwners): string[] {
  if (!facets.at || owners.size === 0) return [];
  return facets.addresses?.flatMap((address) => owners.get(getAddressFacetKey(address)) ?? []) ?? [];
}

/** Makes the hit show the name by which it was found. */
export function addNumberOwners(document: SearchDocument, owners: NumberOwners): SearchDocument {
  const relatedIds = [...listOwnerIds(document, owners), ...listRelatedIds(document.facets)];
  return { ...document, facets: { ...document.facets, relatedIds } };
}
