const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;
// PostgreSQL rejects NUL and lone surrogates. With the `u` flag the range skips surrogate pairs.
// oxlint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\u0000\uD800-\uDFFF]/u;
const RIGHT_TO_LEFT_START = /^[^\p{L}]*[\u0590-\u08FF]/u;

/** Whether the first letter, which sets the direction of a paragraph, is of a script such as Arabic or Hebrew. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text);
}

export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}

export function replaceUnstorableCharacters(text: string, replacement: string): string {
  return text.split(UNSTORABLE_CHARACTER).join(replacement);
}

/** Takes at most `maxLength` code units, without splitting a surrogate pair, which could not be stored. */
export function sliceText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Shortens `text` to one line of at most `maxLength` code units. */
export function truncateText(text: string, maxLength: number): string {
  const line = text.replaceAll(/\s+/g, ' ');
  if (line.length <= maxLength) return line;

  return `${sliceText(line, maxLength - 1)}…`;
}
