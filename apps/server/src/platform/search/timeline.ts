import type { Link } from '@atrium/domain/engine/kind';
import { createNoAccessError } from '@atrium/domain/engine/problem';
import {
  listFilterKeys,
  listSearchableKinds,
  listSubjectKeys,
  type SearchDocument,
} from '@atrium/domain/search/document';
import { orderBy, uniqBy } from 'es-toolkit';

import { loadDocuments, loadDocumentsById } from './documents.ts';
import { findRareEntries, type SearchScope } from './entries.ts';
import { matchAnyKey } from './index-tokens.ts';

const MAX_MEMBER_COUNT = 500;

/** The keys of `subject`, of its undated members such as a company's contacts, and its counterparts' addresses. */
export async function collectSubjectKeys(scope: SearchScope, subject: SearchDocument): Promise<string[]> {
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

  return [
    ...[subject, ...members].flatMap(listSubjectKeys),
    ...counterparts.flatMap(({ facets }) => listFilterKeys([], facets.addresses)),
  ];
}

function expandHistory(document: SearchDocument): SearchDocument[] {
  return document.facets.history?.map((facets) => ({ ...document, body: '', facets })) ?? [document];
}

/** The newest `limit` dated rows that concern `link`, with their children such as comments. */
export async function loadTimeline(scope: SearchScope, link: Link, limit: number): Promise<SearchDocument[]> {
  const [subject] = await loadDocuments(scope, [link]);
  if (!subject) throw createNoAccessError();

  const entries = await findRareEntries(scope, {
    query: matchAnyKey(await collectSubjectKeys(scope, subject)),
    limit,
  });
  const parents = [subject, ...entries.filter((entry) => entry.at !== null)];
  const children = await findRareEntries(scope, {
    kinds: listSearchableKinds(scope.registry, scope.viewer).filter((kind) => kind.parent),
    query: matchAnyKey(parents.map((parent) => parent.id)),
    limit,
  });

  const documents = await loadDocuments(
    scope,
    uniqBy([...parents, ...children], ({ id }) => id),
  );
  const events = documents.flatMap(expandHistory).filter(({ facets }) => facets.at);
  return orderBy(events.reverse(), [({ facets }) => facets.at], ['desc']).slice(0, limit);
}
