export interface TextChange {
  readonly start: number;
  readonly end: number;
  readonly insertedText: string;
}

/** The smallest single replacement that turns `previous` into `next`. */
export function diffText(previous: string, next: string): TextChange {
  const maxLength = Math.min(previous.length, next.length);
  let start = 0;
  while (start < maxLength && previous[start] === next[start]) start += 1;

  let suffixLength = 0;
  while (start + suffixLength < maxLength && previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)) {
    suffixLength += 1;
  }
  return {
    start,
    end: previous.length - suffixLength,
    insertedText: next.slice(start, next.length - suffixLength),
  };
}

/** Keeps a caret beside the same characters when `change` is applied. */
export function mapOffset(offset: number, { start, end, insertedText }: TextChange): number {
  if (offset <= start) return offset;
  return offset >= end
    ? offset + insertedText.length - (end - start)
    : Math.min(offset, start + insertedText.length);
}
