import {
  getFullText,
  listSearchableKinds,
  listSubjectKeys,
  type SearchDocument,
} from '@atrium/domain/search/document';
import { buildHit } from '@atrium/domain/search/hits';
import { containsPhrases, type ParsedQuery, parseQuery } from '@atrium/domain/search/query';
import type { SearchGroup, SearchInput } from '@atrium/domain/search/requests';
import { chunk, groupBy, uniqBy } from 'es-toolkit';

import { loadContextTitles, loadDocuments, loadDocumentsById } from './documents.ts';
import { findEntries, findRareEntries, type FoundEntry, type SearchScope } from './entries.ts';
import { matchAll, matchAnyKey, matchName, matchPrefixes, type TokenQuery } from './index-tokens.ts';

/** The index has no positions or occurrences, so phrases and dates are checked against this many rows of each kind. */
const MAX_CANDIDATE_COUNT = 1000;
const DOCUMENTS_PER_READ = 100;

async function buildFilters(
  scope: SearchScope,
  { personId, conversationId }: SearchInput,
): Promise<TokenQuery[]> {
  const filters = conversationId ? [matchAnyKey([conversationId])] : [];
  if (!personId) return filters;

  const [person] = await loadDocumentsById(scope, [personId]);
  return [...filters, matchAnyKey(person ? listSubjectKeys(person) : [personId])];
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
  const filters = await buildFilters(scope, input);
  const criteria = {
    kinds,
    from,
    to,
    limit: query.phrases.length > 0 || from ? MAX_CANDIDATE_COUNT : limit + 1,
  };
  const entries = await Promise.all([
    findRareEntries(scope, { ...criteria, query: matchAll([matchName(query.words), ...filters]) }),
    findEntries(scope, { ...criteria, query: matchAll([matchPrefixes(query.tokens), ...filters]) }),
  ]);

  const groups = await Promise.all(
    Object.entries(groupBy(entries.flat(), (entry) => entry.kind)).map(async ([kind, entriesOfKind]) => {
      const matches = await loadMatches(scope, entriesOfKind, query, input);
      return { kind, documents: matches.slice(0, limit), hasMore: matches.length > limit };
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
