import type { AssistantQuestion } from '@atrium/domain/assistant/requests';
import type { Link } from '@atrium/domain/engine/kind';
import type { SearchDocument } from '@atrium/domain/search/document';
import { describeContext } from '@atrium/domain/search/hits';
import { uniq, uniqBy } from 'es-toolkit';

import type { SearchScope } from '#platform/search/criteria';
import { loadContextTitles, loadDocuments } from '#platform/search/documents';
import { findEntries } from '#platform/search/entries';
import { matchAnyKey } from '#platform/search/index-tokens';

import { extractKeywords } from './keywords.ts';
import { findPeriod } from './period.ts';
import { rankLinks, type Topic } from './rank.ts';

const MAX_RANKED_SOURCE_COUNT = 12;
/** More than are used, because a series without an occurrence in the period drops out. */
const MAX_LOADED_LINK_COUNT = 50;
const MAX_THREAD_SOURCE_COUNT = 30;
const MAX_TERM_COUNT = 8;
/** A follow-up with fewer terms, such as "and when is it due?", also takes those of the earlier questions. */
const MIN_STANDALONE_TERM_COUNT = 3;

export interface Source extends SearchDocument {
  readonly context: string;
  readonly isInThread: boolean;
}

export interface Retrieval {
  /** The most important first. */
  readonly sources: readonly Source[];
  readonly terms: readonly string[];
}

function analyzeQuestion(
  { question, utcOffsetMinutes }: AssistantQuestion,
  earlierQuestions: readonly string[],
  now: Date,
): Topic {
  const period = findPeriod(question, now, utcOffsetMinutes);
  const { terms, categories } = extractKeywords(
    period ? question.replace(period.text, ' ') : question,
    period !== undefined,
  );
  const earlierTerms =
    terms.length < MIN_STANDALONE_TERM_COUNT
      ? extractKeywords(earlierQuestions.toReversed().join(' '), false).terms
      : [];

  return { period, categories, terms: uniq([...terms, ...earlierTerms]).slice(0, MAX_TERM_COUNT) };
}

/** The row `link`, then the newest rows of its thread or conversation. */
async function loadThread(scope: SearchScope, link: Link): Promise<SearchDocument[]> {
  const [document] = await loadDocuments(scope, [link]);
  const entries = await findEntries(scope, {
    query: matchAnyKey([document?.facets.threadId ?? link.id]),
    limit: MAX_THREAD_SOURCE_COUNT,
  });
  return loadDocuments(scope, [link, ...entries]);
}

/** Every source is read back from its own table with the viewer's access. */
export async function retrieveSources(
  scope: SearchScope,
  input: AssistantQuestion,
  earlierQuestions: readonly string[],
  now: Date,
): Promise<Retrieval> {
  const topic = analyzeQuestion(input, earlierQuestions, now);
  const thread = input.context ? await loadThread(scope, input.context) : [];
  const rankedLinks = (await rankLinks(scope, topic)).slice(0, MAX_LOADED_LINK_COUNT);
  const rankedDocuments = await loadDocuments(scope, rankedLinks, topic.period);
  const documents = uniqBy([...thread, ...rankedDocuments.slice(0, MAX_RANKED_SOURCE_COUNT)], ({ id }) => id);
  const findTitle = await loadContextTitles(scope, documents);

  return {
    terms: topic.terms,
    sources: documents.map((document) => ({
      ...document,
      context: describeContext(document, findTitle),
      isInThread: thread.includes(document),
    })),
  };
}
