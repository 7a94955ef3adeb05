import type { BlockContent, BlockType } from './rows.ts';

/** In order of precedence. */
const MARKER_PATTERNS: readonly (readonly [BlockType, RegExp])[] = [
  ['heading1', /^# /],
  ['heading2', /^## /],
  ['heading3', /^#{3,6} /],
  ['checklist', /^\s*(?:[-*+] )?\[[ xX]?\] /],
  ['bullet', /^\s*[-*+•][ \t]/],
  ['numbered', /^\s*\d{1,3}[.)][ \t]/],
  ['quote', /^> /],
];
const OPENING_FENCE = /^\s*(`{3,}|~{3,})[^`~]*$/;
const ESCAPED_MARKER = /^(\s*\d*)\\/;

export function isListType(type: BlockType): boolean {
  return type === 'bullet' || type === 'numbered' || type === 'checklist';
}

/** Splits the block marker off one line. Inline markup stays in the text. */
export function parseLine(line: string): BlockContent {
  for (const [type, pattern] of MARKER_PATTERNS) {
    const marker = pattern.exec(line)?.[0];
    if (marker) return { type, text: line.slice(marker.length), isChecked: /x/i.test(marker) };
  }
  return { type: 'paragraph', text: line, isChecked: false };
}

function hasMarker(line: string): boolean {
  return parseLine(line).type !== 'paragraph';
}

function parseEscapedLine(line: string): BlockContent {
  const text = line.replace(ESCAPED_MARKER, '$1');
  return text !== line && hasMarker(text) ? { type: 'paragraph', text, isChecked: false } : parseLine(line);
}

/** Each non-empty line outside a code fence is a block. A CommonMark parser would join the lines of plain text. */
export function parseMarkdown(markdown: string): BlockContent[] {
  const blocks: BlockContent[] = [];
  const lines = markdown.split(/\r\n?|\n/).values();

  for (const line of lines) {
    const fence = OPENING_FENCE.exec(line)?.[1];
    if (fence) blocks.push({ type: 'code', text: readCode(lines, fence), isChecked: false });
    else if (line.trim() !== '') blocks.push(parseEscapedLine(line));
  }
  return blocks;
}

/** Consumes `lines` up to and including the closing `fence`. */
function readCode(lines: Iterator<string>, fence: string): string {
  const codeLines: string[] = [];
  for (let line = lines.next(); !line.done && !line.value.trim().startsWith(fence); line = lines.next()) {
    codeLines.push(line.value);
  }
  return codeLines.join('\n');
}

/** The number of each block within its numbered list, and 0 for other blocks. */
export function listOrdinals(blocks: readonly BlockContent[]): number[] {
  let ordinal = 0;
  return blocks.map(({ type }) => (ordinal = type === 'numbered' ? ordinal + 1 : 0));
}

function formatCode(text: string): string {
  let fence = '```';
  while (text.includes(fence)) fence += '`';
  return `${fence}\n${text}\n${fence}`;
}

function formatBlock({ type, text, isChecked }: BlockContent, ordinal = 0): string {
  if (type === 'code') return formatCode(text);
  if (type === 'paragraph') return hasMarker(text) ? text.replace(/^\s*\d*/, '$&\\') : text;

  const markers = {
    heading1: '#',
    heading2: '##',
    heading3: '###',
    bullet: '-',
    numbered: `${ordinal}.`,
    checklist: isChecked ? '- [x]' : '- [ ]',
    quote: '>',
  };
  return `${markers[type]} ${text}`;
}

export function formatMarkdown(title: string, blocks: readonly BlockContent[]): string {
  const heading: BlockContent = { type: 'heading1', text: title, isChecked: false };
  const contents = [heading, ...blocks].filter(({ text }) => text !== '');
  const ordinals = listOrdinals(contents);

  return contents
    .map((block, index) => {
      const next = contents[index + 1];
      const hasBlankLine = next && !(isListType(block.type) && next.type === block.type);
      return `${formatBlock(block, ordinals[index])}${hasBlankLine ? '\n\n' : '\n'}`;
    })
    .join('');
}
