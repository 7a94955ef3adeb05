import { getDigits } from '@atrium/domain/engine/addresses';
import { sliceText } from '@atrium/domain/engine/text';
import { getFullText, listFacetKeys, type SearchDocument } from '@atrium/domain/search/document';
import { splitWords, tokenizeText } from '@atrium/domain/search/tokens';
import { sumBy } from 'es-toolkit';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

const PHONE_NUMBER_CANDIDATE = /\+?\(?\d[\d ().-]{5,22}\d/g;
/** Longer titles are sentences, and a token for each would double the size of the index. */
const MAX_NAME_LENGTH = 48;
const MAX_KEY_LENGTH = 254;
/** A tsvector holds less than 1 MiB. */
const MAX_LEXEME_BYTES = 900_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** A condition on a row's tokens. An operator needs at least one operand. */
export type TokenQuery =
  | { readonly token: string; readonly isPrefix?: boolean }
  | { readonly operator: '&' | '|'; readonly operands: readonly TokenQuery[] };

function getKeyToken(key: string): string {
  return `@${sliceText(key, MAX_KEY_LENGTH)}`;
}

function getNameToken(words: readonly string[]): string {
  return `=${words.join(' ')}`;
}

/** The prefix gives each kind its own posting lists, so that a busy kind does not slow the others. */
function toLexeme(kind: string, token: string): string {
  return `${kind}:${token}`;
}

function listPhoneNumberForms(candidate: string): string[] {
  const phoneNumber = candidate.startsWith('+') ? parsePhoneNumberFromString(candidate) : undefined;
  const spellings = phoneNumber
    ? [candidate, phoneNumber.nationalNumber, phoneNumber.formatNational()]
    : [candidate];

  return spellings.map(getDigits).flatMap((digits) => [digits, digits.slice(-4)]);
}

function limitLexemes(lexemes: string[]): string[] {
  // Counting bytes takes longer than tokenising, and few documents come near the limit.
  if (MAX_BYTES_PER_CODE_UNIT * sumBy(lexemes, ({ length }) => length) <= MAX_LEXEME_BYTES) return lexemes;

  let byteCount = 0;
  return lexemes.filter((lexeme) => {
    byteCount += Buffer.byteLength(lexeme);
    return byteCount <= MAX_LEXEME_BYTES;
  });
}

export function listLexemes(document: SearchDocument): string[] {
  const text = getFullText(document);
  const tokens = [
    ...(document.title.length <= MAX_NAME_LENGTH ? [getNameToken(splitWords(document.title))] : []),
    ...listFacetKeys(document.facets).map(getKeyToken),
    ...tokenizeText(text),
    ...(text.match(PHONE_NUMBER_CANDIDATE) ?? []).flatMap(listPhoneNumberForms),
  ];

  return limitLexemes(tokens.map((token) => toLexeme(document.kind, token)));
}

export function matchAll(operands: readonly TokenQuery[]): TokenQuery {
  return { operator: '&', operands };
}

export function matchAny(operands: readonly TokenQuery[]): TokenQuery {
  return { operator: '|', operands };
}

export function matchPrefixes(tokens: readonly string[]): TokenQuery {
  return matchAll(tokens.map((token) => ({ token, isPrefix: true })));
}

export function matchAnyKey(keys: readonly string[]): TokenQuery {
  return matchAny(keys.map((key) => ({ token: getKeyToken(key) })));
}

export function matchName(words: readonly string[]): TokenQuery {
  return { token: sliceText(getNameToken(words), MAX_KEY_LENGTH) };
}

/** The conditions that must all hold. */
export function listOperands(query: TokenQuery): TokenQuery[] {
  return 'operator' in query && query.operator === '&' ? query.operands.flatMap(listOperands) : [query];
}

export function hasPrefix(query: TokenQuery): boolean {
  return 'operator' in query ? query.operands.some(hasPrefix) : query.isPrefix === true;
}

export function formatTsquery(kind: string, query: TokenQuery): string {
  if ('operator' in query) {
    return `(${query.operands.map((operand) => formatTsquery(kind, operand)).join(query.operator)})`;
  }
  return `'${toLexeme(kind, query.token).replaceAll(/['\\]/g, '$&$&')}'${query.isPrefix ? ':*' : ''}`;
}
