import type { AddressNormalizer } from '@atrium/domain/engine/addresses';
import {
  getFullText,
  listSearchableKinds,
  listSubjectKeys,
  type SearchDocument,
} from '@atrium/domain/search/document';
import { buildHit } from '@atrium/domain/search/hits';
import { addNumberOwners, type NumberOwners } from '@atrium/domain/search/number-owners';
import { containsPhrases, type ParsedQuery, parseQuery } from '@atrium/domain/search/query';
import type { SearchGroup, SearchInput } from '@atrium/domain/search/requests';
import { tokenizeText } from '@atrium/domain/search/tokens';
import { chunk, groupBy, uniqBy } from 'es-toolkit';

import { findNumberOwners, loadAddressNormalizer } from './addresses.ts';
import type { EntryCriteria, FoundEntry, SearchScope } from './criteria.ts';
import { loadContextTitles, loadDocuments, loadDocumentsById } from './documents.ts';
import { findEntries, findRareEntries } from './entries.ts';
import { matchAll, matchAnyKey, matchName, type TokenQuery } from './index-tokens.ts';

/** The index has no positions or occurrences, so phrases and dates are checked against this many rows of each kind. */
const MAX_CANDIDATE_COUNT = 1000;
const DOCUMENTS_PER_READ = 100;

/** Only the last word of a phrase can be incomplete, and the index finds a whole token faster than a prefix. */
function matchTokens({ tokens, phrases }: ParsedQuery): TokenQuery {
  const wholeTokens = phrases.flatMap((phrase) => phrase.split(' ').slice(0, -1).flatMap(tokenizeText));
  return matchAll(tokens.map((token) => ({ token, isPrefix: !wholeTokens.includes(token) })));
}

async function buildFilters(
  scope: SearchScope,
  { personId, conversationId }: SearchInput,
  normalize: AddressNormalizer,
): Promise<TokenQuery[]> {
  const filters = conversationId ? [matchAnyKey([conversationId])] : [];
  if (!personId) return filters;

  const [person] = await loadDocumentsById(scope, [personId]);
  return [...filters, matchAnyKey(person ? listSubjectKeys(person, normalize) : [personId])];
}

/** The history, such as calls, that involves the numbers of `owners`. */
async function findEntriesByNumber(
  scope: SearchScope,
  criteria: EntryCriteria,
  owners: NumberOwners,
  filters: readonly TokenQuery[],
): Promise<FoundEntry[]> {
  if (owners.size === 0) return [];

  return findRareEntries(scope, {
    ...criteria,
    kinds: criteria.kinds?.filter((kind) => kind.paging),
    query: matchAll([matchAnyKey([...owners.keys()]), ...filters]),
  });
}

/** Stops reading once it has more than `input.limit` documents. */
async function loadMatches(
  scope: SearchScope,
  entries: readonly FoundEntry[],
  query: ParsedQuery,
  input: SearchInput,
): Promise<SearchDocument[]> {
  const matches: SearchDocument[] = [];

  for (const links of chunk(
    uniqBy(entries, (entry) => entry.id),
    DOCUMENTS_PER_READ,
  )) {
    const documents = await loadDocuments(scope, links, input);
    matches.push(...documents.filter((document) => containsPhrases(getFullText(document), query)));
    if (matches.length > input.limit) break;
  }
  return matches;
}

/** Each kind has its own limit. The groups with an exact name come first. */
export async function searchRows(scope: SearchScope, input: SearchInput): Promise<SearchGroup[]> {
  const { from, to, limit } = input;
  const query = parseQuery(input.q);
  if (query.tokens.length === 0) return [];

  const kinds = listSearchableKinds(scope.registry, scope.viewer).filter(
    ({ name }) => !input.kind || name === input.kind,
  );
  const normalize = await loadAddressNormalizer(scope);
  const filters = await buildFilters(scope, input, normalize);
  const criteria = {
    kinds,
    from,
    to,
    limit: query.phrases.length > 0 ? MAX_CANDIDATE_COUNT : limit + 1,
    limitsByKind: from
      ? Object.fromEntries(scope.recurrences.map(({ kind }) => [kind.name, MAX_CANDIDATE_COUNT]))
      : {},
  };
  const [owners, ...entries] = await Promise.all([
    findNumberOwners(scope, query, normalize),
    findEntries(scope, { ...criteria, query: matchAll([matchName(query.words), ...filters]) }),
    findEntries(scope, { ...criteria, query: matchAll([matchTokens(query), ...filters]) }),
  ]);
  entries.push(await findEntriesByNumber(scope, criteria, owners, filters));

  const groups = await Promise.all(
    Object.entries(groupBy(entries.flat(), (entry) => entry.kind)).map(async ([kind, entriesOfKind]) => {
      const matches = await loadMatches(scope, entriesOfKind, query, input);
      const documents = matches.slice(0, limit).map((document) => addNumberOwners(document, owners));
      return { kind, documents, hasMore: matches.length > limit };
    }),
  );
  const findTitle = await loadContextTitles(
    scope,
    groups.flatMap((group) => group.documents),
  );

  return groups
    .filter(({ documents }) => documents.length > 0)
    .map(({ documents, ...group }) => ({
      ...group,
      items: documents.map((document) => buildHit(document, query.words, findTitle)),
    }));
}
