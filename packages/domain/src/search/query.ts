import { normalizePhrase, splitWords, tokenizeText } from './tokens.ts';

/** Phone keyboards replace straight quotes with the typographic ones of their language. */
const QUOTED_TEXT = /["“”„«»]([^"“”„«»]+)["“”„«»]/g;

export interface ParsedQuery {
  readonly words: readonly string[];
  /** Each must be the prefix of a token of the text. */
  readonly tokens: readonly string[];
  readonly phrases: readonly string[];
}

export function parseQuery(text: string): ParsedQuery {
  return {
    words: splitWords(text),
    tokens: tokenizeText(text),
    phrases: Array.from(text.matchAll(QUOTED_TEXT), ([phrase]) => normalizePhrase(phrase)),
  };
}

export function containsPhrases(text: string, { phrases }: ParsedQuery): boolean {
  if (phrases.length === 0) return true;

  const normalizedText = normalizePhrase(text);
  return phrases.every((phrase) => normalizedText.includes(phrase));
}
