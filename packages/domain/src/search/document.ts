import { getEmailDomainKey, getLookupKey } from '../contacts/lookup-keys.ts';
import { hasLevel, type Viewer } from '../engine/access.ts';
import { type AddressNormalizer, isEmailAddress } from '../engine/addresses.ts';
import type { Link, Row, RowKind, SearchFacets } from '../engine/kind.ts';
import type { Registry } from '../engine/registry.ts';

/** Keeps the tokens of any script below the 1 MB limit of a tsvector. */
export const MAX_INDEXED_TEXT_LENGTH = 100_000;

/** A row as search, timelines and the assistant see it. */
export interface SearchDocument extends Link {
  readonly title: string;
  readonly body: string;
  readonly facets: SearchFacets;
}

export function listSearchableKinds(registry: Registry, viewer: Viewer): RowKind[] {
  return registry.kinds.filter((kind) => 'getSearchText' in kind && hasLevel(viewer, kind.module, 'read'));
}

export function toSearchDocument(kind: RowKind, row: Row): SearchDocument | undefined {
  const text = kind.getSearchText?.(row);
  if (!text) return undefined;

  return {
    kind: kind.name,
    id: row.id,
    title: text.title,
    body: text.body?.slice(0, MAX_INDEXED_TEXT_LENGTH) ?? '',
    facets: kind.getSearchFacets?.(row) ?? {},
  };
}

export function getFullText({ title, body }: SearchDocument): string {
  return `${title}\n${body}`;
}

export function listRelatedIds({ relatedIds = [] }: SearchFacets): string[] {
  return [...new Set(relatedIds)].filter((id) => id !== null);
}

/** A phone number's key holds all its digits, so numbers that only end alike do not match. */
export function getAddressFacetKey(address: string): string {
  return isEmailAddress(address) ? getLookupKey(address) : address.replaceAll(/[^\d+]/g, '');
}

/**
 * What a filter looks for. An address such as `@acme.example` stands for its whole domain.
 * A phone number must be normalised, since calls hold theirs in E.164 form.
 */
export function listFilterKeys(ids: readonly string[], addresses: readonly string[] = []): string[] {
  return [...ids, ...addresses.map(getAddressFacetKey)].filter((key) => key !== '');
}

/** What a row is found by, when a filter has one of these among its `listFilterKeys`. */
export function listFacetKeys(facets: SearchFacets): string[] {
  const { addresses = [], threadId } = facets;

  return [
    ...listFilterKeys([...listRelatedIds(facets), threadId ?? ''], addresses),
    ...addresses.filter(isEmailAddress).map(getEmailDomainKey),
  ];
}

/** The keys of the rows that concern `document`, such as a person's messages and mail. */
export function listSubjectKeys({ id, facets }: SearchDocument, normalize: AddressNormalizer): string[] {
  return listFilterKeys([id], facets.addresses?.map(normalize));
}
