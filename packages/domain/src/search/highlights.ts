import { truncateText } from '../engine/text.ts';
import { foldText } from './fold.ts';
import { WORD_PATTERN } from './tokens.ts';

/** The fraction of an excerpt that precedes its match. */
const LEADING_FRACTION = 0.2;
const PARTIAL_FIRST_WORD = /^\S{0,15}\s|^[\uDC00-\uDFFF]/;

interface WordMatch {
  readonly word: string;
  readonly start: number;
  readonly end: number;
}

/** Finds the words of `text` that start with one of the folded `words`. The matches do not overlap. */
export function findWordMatches(text: string, words: readonly string[]): WordMatch[] {
  return Array.from(text.matchAll(WORD_PATTERN)).flatMap(({ 0: run, 1: unspacedRun, index }) => {
    const foldedRun = foldText(run);
    const word = words.find((candidate) =>
      unspacedRun ? run.includes(candidate) : foldedRun.startsWith(candidate),
    );
    if (word === undefined) return [];
    if (!unspacedRun) return { word, start: index, end: index + run.length };

    const start = index + run.indexOf(word);
    return { word, start, end: start + word.length };
  });
}

/** The start of the first match that has the most distinct words within `windowLength` characters after it. */
function findDensestOffset(matches: readonly WordMatch[], windowLength: number): number {
  const nextOffsetsByWord = new Map<string, number>();
  let best = { offset: 0, wordCount: 0 };

  for (const { word, start } of [...matches].reverse()) {
    nextOffsetsByWord.set(word, start);
    const wordCount = [...nextOffsetsByWord.values()].filter(
      (offset) => offset < start + windowLength,
    ).length;
    if (wordCount >= best.wordCount) best = { offset: start, wordCount };
  }
  return best.offset;
}

/** One line of at most `maxLength` characters, from the part of `text` that best matches `words`. */
export function buildExcerpt(text: string, words: readonly string[], maxLength: number): string {
  const matchOffset = findDensestOffset(findWordMatches(text, words), maxLength / 2);
  if (matchOffset < maxLength / 2) return truncateText(text, maxLength).trim();

  const start = matchOffset - Math.floor(maxLength * LEADING_FRACTION);
  const excerpt = text.slice(start, start + 2 * maxLength).replace(PARTIAL_FIRST_WORD, '');
  return truncateText(`…${excerpt}`, maxLength).trim();
}
