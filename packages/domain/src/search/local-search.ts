import { type AddressNormalizer, getDigits } from '../engine/addresses.ts';
import { getOrCreate } from '../engine/collections.ts';
import { getFullText, listFacetKeys, listSubjectKeys, type SearchDocument } from './document.ts';
import { foldText } from './fold.ts';
import { buildHit } from './hits.ts';
import { addNumberOwners, collectNumberOwners, listOwnerIds } from './number-owners.ts';
import { containsPhrases, type ParsedQuery, parseQuery } from './query.ts';
import type { SearchGroup, SearchInput } from './requests.ts';
import { normalizePhrase, tokenizeText } from './tokens.ts';

/** Captures a phone number without its trunk prefix. */
const PHONE_NUMBER_TOKEN = /^0*(\d{4,})$/;

function matchesText(text: string, query: ParsedQuery): boolean {
  const foldedText = foldText(text);

  function matchesToken(token: string): boolean {
    const digits = PHONE_NUMBER_TOKEN.exec(token)?.[1];
    if (digits && getDigits(text).includes(digits)) return true;

    // The substring test spares most texts the cost of tokenising.
    return foldedText.includes(token) && tokenizeText(text).some((candidate) => candidate.startsWith(token));
  }

  return query.tokens.every(matchesToken) && containsPhrases(text, query);
}

function matchesPeriod({ facets: { at, endsAt } }: SearchDocument, { from, to }: SearchInput): boolean {
  if (!at) return !from && !to;
  return (!from || (endsAt ?? at) >= from) && (!to || at < to);
}

function matchesAnyKey({ facets }: SearchDocument, keys: readonly string[]): boolean {
  return listFacetKeys(facets).some((key) => keys.includes(key));
}

/** The server's search, over the documents that a device holds. */
export function searchDocuments(
  documentsById: ReadonlyMap<string, SearchDocument>,
  input: SearchInput,
  normalize: AddressNormalizer,
): SearchGroup[] {
  const { kind, personId, conversationId, limit } = input;
  const query = parseQuery(input.q);
  if (query.tokens.length === 0) return [];

  const person = personId && documentsById.get(personId);
  const personKeys = person ? listSubjectKeys(person, normalize) : [];
  const owners = collectNumberOwners(documentsById.values(), query, normalize);
  const matchesByKind = new Map<string, { document: SearchDocument; sortKey: string }[]>();

  for (const document of documentsById.values()) {
    const isMatch =
      (!kind || document.kind === kind) &&
      matchesPeriod(document, input) &&
      (!personId || matchesAnyKey(document, personKeys)) &&
      (!conversationId || matchesAnyKey(document, [conversationId])) &&
      (matchesText(getFullText(document), query) || listOwnerIds(document, owners).length > 0);
    if (!isMatch) continue;

    const isExactName = normalizePhrase(document.title) === query.words.join(' ');
    const sortKey = [Number(isExactName), document.facets.at, document.id].join('/');
    getOrCreate(matchesByKind, document.kind, () => []).push({ document, sortKey });
  }

  return Array.from(matchesByKind, ([groupKind, matches]) => ({
    kind: groupKind,
    hasMore: matches.length > limit,
    items: matches
      .sort((left, right) => (left.sortKey < right.sortKey ? 1 : -1))
      .slice(0, limit)
      .map(({ document }) =>
        buildHit(addNumberOwners(document, owners), query.words, (id) => documentsById.get(id)?.title),
      ),
  }));
}
