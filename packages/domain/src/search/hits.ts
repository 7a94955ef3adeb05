import { truncateText } from '../engine/text.ts';
import { listRelatedIds, type SearchDocument } from './document.ts';
import { buildExcerpt } from './highlights.ts';
import type { SearchHit } from './requests.ts';

const EXCERPT_LENGTH = 120;
const MAX_CONTEXT_NAME_COUNT = 3;
const MAX_CONTEXT_NAME_LENGTH = 60;

export type TitleLookup = (id: string) => string | undefined;

export function listContextIds({ facets }: SearchDocument): string[] {
  return listRelatedIds(facets).slice(0, MAX_CONTEXT_NAME_COUNT);
}

/** The row's state and what it belongs to, such as "Proposal · Northwind · Maya Okafor". */
export function describeContext(document: SearchDocument, findTitle: TitleLookup): string {
  const names = listContextIds(document).map((id) =>
    truncateText(findTitle(id) ?? '', MAX_CONTEXT_NAME_LENGTH),
  );
  return [document.facets.status, ...names].filter(Boolean).join(' · ');
}

export function buildHit(
  document: SearchDocument,
  words: readonly string[],
  findTitle: TitleLookup,
): SearchHit {
  const { preview = document.body } = document.facets;

  return {
    kind: document.kind,
    id: document.id,
    title: buildExcerpt(document.title, words, EXCERPT_LENGTH),
    snippet: buildExcerpt(words.length > 0 ? document.body : preview, words, EXCERPT_LENGTH),
    context: describeContext(document, findTitle),
    at: document.facets.at ?? null,
  };
}
