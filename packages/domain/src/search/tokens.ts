import { foldText } from './fold.ts';

const MAX_TOKEN_LENGTH = 64;

/** Their words have no reliable boundaries, and Hermes has no `Intl.Segmenter` to find them. */
const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;

const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED_SCRIPTS}]`, 'u');

/** Matches one word, or in its first group, a run of an unspaced script. */
export const WORD_PATTERN = new RegExp(
  String.raw`([${UNSPACED_SCRIPTS}]+)|(?:(?![${UNSPACED_SCRIPTS}])[\p{L}\p{N}\p{M}]){1,${MAX_TOKEN_LENGTH}}`,
  'gu',
);

function listCharactersAndPairs(run: string): string[] {
  const characters = Array.from(run);
  const pairs = characters.slice(1).map((character, index) => `${characters[index]}${character}`);
  return [...characters, ...pairs];
}

/** The folded words of `text`, in order. */
export function splitWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** Makes texts compare equal that differ only in case, accents, spacing or punctuation. */
export function normalizePhrase(text: string): string {
  return splitWords(text).join(' ');
}

/** Splits text into unique, folded tokens that hold only letters, digits and marks. */
export function tokenizeText(text: string): string[] {
  const foldedText = foldText(text);
  const words = foldedText.match(WORD_PATTERN) ?? [];
  const tokens = UNSPACED_CHARACTER.test(foldedText)
    ? words.flatMap((word) => (UNSPACED_CHARACTER.test(word) ? listCharactersAndPairs(word) : word))
    : words;
  return [...new Set(tokens)];
}
