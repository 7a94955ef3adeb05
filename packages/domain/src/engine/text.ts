const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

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
