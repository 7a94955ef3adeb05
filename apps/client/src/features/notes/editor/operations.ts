import { createId } from '@atrium/domain/engine/ids';
import { isListType, parseLine, parseMarkdown } from '@atrium/domain/notes/markdown';
import type { PositionGenerator } from '@atrium/domain/notes/positions';
import type { BlockContent } from '@atrium/domain/notes/rows';

import { type Block, type BlockChange, EMPTY_PARAGRAPH } from './block-buffer.ts';
import type { TextChange } from './text-change.ts';

export interface Caret {
  readonly blockId: string;
  readonly offset: number;
}

/** One undoable step. Without `caret`, the input keeps its own. */
export interface Edit {
  readonly changes: readonly BlockChange[];
  readonly caret?: Caret;
}

export interface EditContext {
  readonly blocks: readonly Block[];
  readonly createPosition: PositionGenerator;
}

export function updateBlock(block: Block, fields: Partial<BlockContent>, offset?: number): Edit {
  return {
    changes: [{ id: block.id, previous: block, next: { ...block, ...fields } }],
    caret: offset === undefined ? undefined : { blockId: block.id, offset },
  };
}

/** Inserts `contents` after the position `lower`, and puts the caret at `offset` in the last of them. */
export function insertBlocks(
  { blocks, createPosition }: EditContext,
  lower: string | undefined,
  contents: readonly BlockContent[],
  offset: number,
): Edit {
  const upper = blocks.find((block) => lower === undefined || block.position > lower)?.position;
  const changes: BlockChange[] = [];
  let caret: Caret | undefined;
  let position = lower;

  for (const content of contents) {
    const id = createId();
    position = createPosition(position, upper);
    changes.push({ id, previous: undefined, next: { ...content, id, position } });
    caret = { blockId: id, offset };
  }
  return { changes, caret };
}

function combineEdits(first: Edit, second: Edit): Edit {
  return { changes: [...first.changes, ...second.changes], caret: second.caret ?? first.caret };
}

function findPreviousBlock({ blocks }: EditContext, block: Block): Block | undefined {
  return blocks[blocks.indexOf(block) - 1];
}

function splitBlock(context: EditContext, block: Block, head: string, tail: string): Edit {
  if (block.text === '' && block.type !== 'paragraph') return updateBlock(block, EMPTY_PARAGRAPH, 0);

  const newBlock: BlockContent = {
    ...EMPTY_PARAGRAPH,
    type: isListType(block.type) ? block.type : 'paragraph',
  };
  if (head === '' && tail !== '') {
    // The text stays in its block, where another user may be editing it.
    const lower = findPreviousBlock(context, block)?.position;
    return combineEdits(insertBlocks(context, lower, [newBlock], 0), updateBlock(block, { text: tail }, 0));
  }
  return combineEdits(
    updateBlock(block, { text: head }),
    insertBlocks(context, block.position, [{ ...newBlock, text: tail }], 0),
  );
}

function pasteBlocks(context: EditContext, block: Block, head: string, markdown: string, tail: string): Edit {
  const [first = EMPTY_PARAGRAPH, ...others] = parseMarkdown(markdown);
  const contents: BlockContent[] = [];
  if (first.type === 'paragraph') contents.push({ ...block, text: head + first.text });
  else if (head === '') contents.push(first);
  else contents.push({ ...block, text: head }, first);

  const lastContent = others.at(-1) ?? contents.at(-1) ?? first;
  const offset = lastContent.text.length;
  const [ownContent = first, ...newContents] = [...contents, ...others].map((content) =>
    content === lastContent ? { ...content, text: content.text + tail } : content,
  );
  return combineEdits(
    updateBlock(block, ownContent, offset),
    insertBlocks(context, block.position, newContents, offset),
  );
}

/** Returns the block that a typed Markdown marker such as "# " stands for. */
function parseShortcut(head: string): BlockContent | undefined {
  if (head === '```') return { ...EMPTY_PARAGRAPH, type: 'code' };

  const content = parseLine(head);
  return content.type !== 'paragraph' && content.text === '' ? content : undefined;
}

/** Typing, Enter (as "\n") and pasting. */
export function replaceText(
  context: EditContext,
  block: Block,
  { start, end, insertedText }: TextChange,
): Edit {
  const head = block.text.slice(0, start);
  const tail = block.text.slice(end);
  const plainEdit = updateBlock(block, { text: head + insertedText + tail });

  if (block.type === 'code') {
    const leavesCode = insertedText === '\n' && head.endsWith('\n') && tail === '';
    return leavesCode ? splitBlock(context, block, head.slice(0, -1), '') : plainEdit;
  }
  if (insertedText === '\n') return splitBlock(context, block, head, tail);
  if (insertedText.includes('\n')) return pasteBlocks(context, block, head, insertedText, tail);

  const shortcut = block.type === 'paragraph' && insertedText !== '' && parseShortcut(head + insertedText);
  return shortcut ? updateBlock(block, { ...shortcut, text: tail }, 0) : plainEdit;
}

/** Only code holds line breaks, so its lines become blocks when it changes type. */
export function changeType(context: EditContext, block: Block, type: Block['type'], offset?: number): Edit {
  const lines = type === 'code' ? [block.text] : block.text.split('\n');
  const [first = EMPTY_PARAGRAPH, ...others] = lines.map((text) => ({ type, text, isChecked: false }));

  const { changes } = insertBlocks(context, block.position, others, 0);
  return combineEdits({ changes }, updateBlock(block, first, offset));
}

/** Backspace at the start of a block removes its formatting or, if it has none, joins it to the previous block. */
export function joinBackward(context: EditContext, block: Block): Edit | undefined {
  if (block.type !== 'paragraph') return changeType(context, block, 'paragraph', 0);

  const previous = findPreviousBlock(context, block);
  return previous && joinForward(context, previous);
}

export function joinForward({ blocks }: EditContext, block: Block): Edit | undefined {
  const next = blocks[blocks.indexOf(block) + 1];
  if (!next || (next.type === 'code' && block.type !== 'code')) return undefined;

  const deletion = { id: next.id, previous: next, next: undefined };
  return combineEdits(
    { changes: [deletion] },
    updateBlock(block, { text: block.text + next.text }, block.text.length),
  );
}

/** Replaces the blocks `ids` with `text`, which goes into `block`, the one of them that has the caret. */
export function replaceBlocks(
  context: EditContext,
  block: Block,
  ids: ReadonlySet<string>,
  text: string,
): Edit {
  const { changes, caret } = replaceText(
    context,
    { ...block, ...EMPTY_PARAGRAPH },
    { start: 0, end: 0, insertedText: text },
  );
  const deletions = context.blocks
    .filter(({ id }) => ids.has(id) && id !== block.id)
    .map((previous) => ({ id: previous.id, previous, next: undefined }));

  return {
    changes: [
      ...changes.map((change) => (change.id === block.id ? { ...change, previous: block } : change)),
      ...deletions,
    ],
    caret,
  };
}
