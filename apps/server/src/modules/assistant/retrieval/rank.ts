import type { AddressNormalizer } from '@atrium/domain/engine/addresses';
import type { Link, RowKind } from '@atrium/domain/engine/kind';
import { listSearchableKinds, listSubjectKeys } from '@atrium/domain/search/document';
import { splitWords } from '@atrium/domain/search/tokens';
import { groupBy, orderBy, sumBy, uniqBy } from 'es-toolkit';

import { loadAddressNormalizer } from '#platform/search/addresses';
import type { FoundEntry, SearchScope } from '#platform/search/criteria';
import { loadDocuments } from '#platform/search/documents';
import { filterEntryIds, findEntries } from '#platform/search/entries';
import {
  matchAll,
  matchAny,
  matchAnyKey,
  matchPrefixes,
  type TokenQuery,
} from '#platform/search/index-tokens';

import type { Keywords } from './keywords.ts';
import type { Period } from './period.ts';

const CANDIDATES_PER_KIND = 20;
const NAMED_ROWS_PER_KIND = 3;
/** On the scale of a term's weight, which is about 1 for the most common term and up to 5 for a rare one. */
const BONUSES = { period: 2, category: 2, own: 0.25 };
/** Each further row of one kind scores this fraction of the one before, so that no kind crowds out the others. */
const REPETITION_DECAY = 0.95;

export interface Topic extends Keywords {
  readonly period?: Period;
}

function isInCategory(kind: RowKind, { categories }: Topic): boolean {
  return categories.includes(kind.name) || categories.includes(kind.module);
}

/** A term that names a person, company or other record also matches the rows that belong to it. */
async function expandTerm(
  scope: SearchScope,
  term: string,
  normalize: AddressNormalizer,
): Promise<TokenQuery> {
  const query = matchPrefixes([term]);
  const kinds = listSearchableKinds(scope.registry, scope.viewer).filter((kind) => !kind.paging);
  const documents = await loadDocuments(
    scope,
    await findEntries(scope, { kinds, query, limit: NAMED_ROWS_PER_KIND }),
  );
  const keys = documents
    .filter(({ title }) => splitWords(title).some((word) => word.startsWith(term)))
    .flatMap((document) => listSubjectKeys(document, normalize));

  return keys.length > 0 ? matchAny([query, matchAnyKey(keys)]) : query;
}

/** Each term, any two and all, since the newest matches of a common term may have none of the others. */
function listCandidateQueries(termQueries: readonly TokenQuery[]): TokenQuery[] {
  const pairs = termQueries.flatMap((left, index) =>
    termQueries.slice(index + 1).map((right) => matchAll([left, right])),
  );
  return pairs.length > 0 ? [matchAll(termQueries), matchAny(pairs), ...termQueries] : [...termQueries];
}

async function findCandidates(
  scope: SearchScope,
  queries: readonly TokenQuery[],
  unconditionalKinds: readonly RowKind[],
  period?: Period,
): Promise<FoundEntry[]> {
  const criteria = { from: period?.from, to: period?.to, limit: CANDIDATES_PER_KIND };
  const entries = await Promise.all([
    ...queries.map((query) => findEntries(scope, { ...criteria, query })),
    findEntries(scope, { ...criteria, kinds: unconditionalKinds }),
    findEntries(scope, { ...criteria, kinds: unconditionalKinds, query: matchAnyKey([scope.viewer.userId]) }),
  ]);
  return entries.flat();
}

/** Orders the readable rows by how well they fit `topic`. A rare term counts more than a common one. */
export async function rankLinks(scope: SearchScope, topic: Topic): Promise<Link[]> {
  const { registry, viewer } = scope;
  const kinds = listSearchableKinds(registry, viewer);
  const requestedKinds = kinds.filter((kind) => isInCategory(kind, topic));
  const normalize = await loadAddressNormalizer(scope);
  const termQueries = await Promise.all(topic.terms.map((term) => expandTerm(scope, term, normalize)));
  const queries = listCandidateQueries(termQueries);

  const isPeriodListing = topic.period !== undefined && queries.length === 0;
  const [periodEntries, otherEntries] = await Promise.all([
    topic.period
      ? findCandidates(scope, queries, isPeriodListing ? kinds : requestedKinds, topic.period)
      : [],
    findCandidates(scope, queries, topic.period ? [] : requestedKinds),
  ]);
  const candidates = uniqBy([...periodEntries, ...otherEntries], ({ id }) => id);
  const periodIds = new Set(periodEntries.map(({ id }) => id));
  const ownIds = await filterEntryIds(scope, candidates, matchAnyKey([viewer.userId]));
  const idsByTerm = await Promise.all(termQueries.map((query) => filterEntryIds(scope, candidates, query)));

  const scoredEntries = candidates.map(({ kind, id, at }) => ({
    kind,
    id,
    at: at ?? '',
    score:
      sumBy(idsByTerm, (ids) => (ids.has(id) ? 1 + Math.log(candidates.length / ids.size) : 0)) +
      (periodIds.has(id) ? BONUSES.period : 0) +
      (isInCategory(registry.getKind(kind), topic) ? BONUSES.category : 0) +
      (ownIds.has(id) ? BONUSES.own : 0),
  }));

  const entriesByKind = groupBy(orderBy(scoredEntries, ['score', 'at'], ['desc']), ({ kind }) => kind);
  const decayedEntries = Object.values(entriesByKind).flatMap((entries) =>
    entries.map((entry, index) => ({ ...entry, score: entry.score * REPETITION_DECAY ** index })),
  );
  return orderBy(decayedEntries, ['score'], ['desc']);
}
