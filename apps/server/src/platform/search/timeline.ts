import type { Link } from '@atrium/domain/engine/kind';
import { createNoAccessError } from '@atrium/domain/engine/problem';
import { listFilterKeys, listSearchableKinds, type SearchDocument } from '@atrium/domain/search/document';
import { orderBy, uniqBy } from 'es-toolkit';

import { loadAddressNormalizer } from './addresses.ts';
import type { SearchScope } from './criteria.ts';
import { loadDocuments, loadDocumentsById } from './documents.ts';
import { findRareEntries } from './entries.ts';
import { matchAnyKey } from './index-tokens.ts';

const MAX_MEMBER_COUNT = 500;

interface Identifiers {
  readonly ids: string[];
  readonly addresses: string[];
}

/** Those of `subject` and its undated members, such as a company's contacts, and its counterparts' addresses. */
async function collectIdentifiers(scope: SearchScope, subject: SearchDocument): Promise<Identifiers> {
  const relatedEntries = await findRareEntries(scope, {
    kinds: listSearchableKinds(scope.registry, scope.viewer).filter((kind) => !kind.paging),
    query: matchAnyKey([subject.id]),
    limit: MAX_MEMBER_COUNT,
  });
  const [members, counterparts] = await Promise.all([
    loadDocuments(
      scope,
      relatedEntries.filter((entry) => entry.at === null),
    ),
    loadDocumentsById(scope, subject.facets.counterpartIds ?? []),
  ]);

  return {
    ids: [subject, ...members].map(({ id }) => id),
    addresses: [subject, ...members, ...counterparts].flatMap(({ facets }) => facets.addresses ?? []),
  };
}

async function loadRelatedDocuments(
  scope: SearchScope,
  { ids, addresses }: Identifiers,
  limit: number,
): Promise<SearchDocument[]> {
  const normalize = await loadAddressNormalizer(scope);
  const query = matchAnyKey(listFilterKeys(ids, addresses.map(normalize)));
  return loadDocuments(scope, await findRareEntries(scope, { query, limit }));
}

function expandHistory(document: SearchDocument): SearchDocument[] {
  return document.facets.history?.map((facets) => ({ ...document, body: '', facets })) ?? [document];
}

/** The newest `limit` dated rows that concern `link`, with their children such as comments. */
export async function loadTimeline(scope: SearchScope, link: Link, limit: number): Promise<SearchDocument[]> {
  const [subject] = await loadDocuments(scope, [link]);
  if (!subject) throw createNoAccessError();

  const related = await loadRelatedDocuments(scope, await collectIdentifiers(scope, subject), limit);
  const parents = [subject, ...related.filter(({ facets }) => facets.at)];
  const children = await findRareEntries(scope, {
    kinds: listSearchableKinds(scope.registry, scope.viewer).filter((kind) => kind.parent),
    query: matchAnyKey(parents.map((parent) => parent.id)),
    limit,
  });

  const documents = uniqBy([...parents, ...(await loadDocuments(scope, children))], ({ id }) => id);
  const events = documents.flatMap(expandHistory).filter(({ facets }) => facets.at);
  return orderBy(events.reverse(), [({ facets }) => facets.at], ['desc']).slice(0, limit);
}
