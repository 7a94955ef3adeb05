import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { foldText } from './fold.ts';

const MAX_TOKEN_LENGTH = 64;

const CJK_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー`;
const UNSPACED_SCRIPTS = String.raw`\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const SCRIPT_RUN = new RegExp(
  String.raw`([${CJK_SCRIPTS}]+)|([${UNSPACED_SCRIPTS}]+)|(?:(?![${CJK_SCRIPTS}${UNSPACED_SCRIPTS}])[\p{L}\p{N}\p{M}]){1,${MAX_TOKEN_LENGTH}}`,
  'gu',
);
const PHONE_NUMBER_CANDIDATE = /\+?\(?\d[\d ().-]{5,22}\d/g;

function listCharactersAndPairs(run: string): string[] {
  const characters = Array.from(run);
  const pairs = characters.slice(1).map((character, index) => `${characters[index]}${character}`);
  return [...characters, ...pairs];
}

function segmentWords(run: string): string[] {
  const segments = new Intl.Segmenter(undefined, { granularity: 'word' }).segment(run);
  return Array.from(segments, ({ segment }) => segment.slice(0, MAX_TOKEN_LENGTH));
}

/** Splits text into unique, folded tokens that hold only letters, digits and marks. */
export function tokenizeText(text: string): string[] {
  const tokens = Array.from(foldText(text).matchAll(SCRIPT_RUN)).flatMap(([run, cjkRun, unspacedRun]) => {
    if (cjkRun) return listCharactersAndPairs(cjkRun);
    return unspacedRun ? segmentWords(unspacedRun) : run;
  });
  return [...new Set(tokens)];
}

function listPhoneNumberForms(candidate: string): string[] {
  const phoneNumber = candidate.startsWith('+') ? parsePhoneNumberFromString(candidate) : undefined;
  const spellings = phoneNumber
    ? [candidate, phoneNumber.nationalNumber, phoneNumber.formatNational()]
    : [candidate];

  return spellings
    .map((spelling) => spelling.replaceAll(/\D/g, ''))
    .flatMap((digits) => [digits, digits.slice(-4)]);
}

/** The tokens of `tokenizeText`, and the other forms in which people type each phone number in the text. */
export function listIndexTokens(text: string): string[] {
  const phoneNumberForms = (text.match(PHONE_NUMBER_CANDIDATE) ?? []).flatMap(listPhoneNumberForms);
  return [...tokenizeText(text), ...phoneNumberForms];
}
