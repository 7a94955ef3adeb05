const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Shortens `text` to one line of at most `maxLength` code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  const line = text.replaceAll(/\s+/g, ' ');
  if (line.length <= maxLength) return line;

  return `${line.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}
