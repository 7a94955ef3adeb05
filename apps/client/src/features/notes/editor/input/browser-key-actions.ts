import type { Block } from '../block-buffer.ts';
import { copySelection, cutSelection } from '../clipboard.ts';
import type { NoteEditor } from '../note-editor.ts';

/** Safari reports the key that ends a composition with this code, after `isComposing` has become false. */
const INPUT_METHOD_KEY_CODE = 229;

const ARROW_STEPS: Readonly<Record<string, number>> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

type KeyAction = (() => void) | undefined;

function isSingleLine(input: HTMLTextAreaElement): boolean {
  const { lineHeight, paddingTop, paddingBottom } = getComputedStyle(input);
  return (
    input.clientHeight - parseFloat(paddingTop) - parseFloat(paddingBottom) < 1.5 * parseFloat(lineHeight)
  );
}

function findBoundaryAction(
  editor: NoteEditor,
  block: Block,
  key: string,
  input: HTMLTextAreaElement,
): KeyAction {
  const offset = input.selectionStart;
  const isAtStart = offset === 0;
  const isAtEnd = offset === block.text.length;
  const focusNeighbour = (step: number, newOffset: number): void =>
    editor.focusBlockAt(editor.getBlockIndex(block.id) + step, newOffset);

  if (key === 'Backspace' && isAtStart) return () => editor.joinBlock(block.id, 'backward');
  if (key === 'Delete' && isAtEnd) return () => editor.joinBlock(block.id, 'forward');
  if (key === 'ArrowLeft' && isAtStart) return () => focusNeighbour(-1, Infinity);
  if (key === 'ArrowRight' && isAtEnd) return () => focusNeighbour(1, 0);
  if (key !== 'ArrowUp' && key !== 'ArrowDown') return undefined;

  if (isSingleLine(input)) return () => focusNeighbour(key === 'ArrowUp' ? -1 : 1, offset);
  if (key === 'ArrowUp' && isAtStart) return () => focusNeighbour(-1, Infinity);
  if (key === 'ArrowDown' && isAtEnd) return () => focusNeighbour(1, 0);
  return undefined;
}

/** The lower-case key that is pressed with Ctrl or Command. */
function getShortcutKey({ key, ctrlKey, metaKey, altKey }: KeyboardEvent): string | undefined {
  return (ctrlKey || metaKey) && !altKey ? key.toLowerCase() : undefined;
}

/** The keys that select and copy blocks, which readers have too. */
function findSelectionAction(editor: NoteEditor, block: Block, event: KeyboardEvent): KeyAction {
  const { selection } = editor;
  const { selectionStart, selectionEnd } = event.target as HTMLTextAreaElement;
  const isAtStart = selection !== undefined || selectionStart === 0;
  const isAtEnd = selection !== undefined || selectionEnd === block.text.length;
  const getHeadIndex = (): number => editor.getBlockIndex(selection?.headId ?? block.id);
  const step = ARROW_STEPS[event.key];

  if (getShortcutKey(event) === 'a' && isAtStart && isAtEnd) return () => editor.selectAllBlocks();
  if (step && event.shiftKey && (step < 0 ? isAtStart : isAtEnd)) {
    return () => editor.selectBlocks(getHeadIndex() + step);
  }
  if (!selection) return undefined;

  if (step) return () => editor.focusBlockAt(getHeadIndex(), step < 0 ? 0 : Infinity);
  if (event.key === 'Escape') return () => editor.clearSelection();
  return getShortcutKey(event) === 'c' ? () => void copySelection(editor) : undefined;
}

function findEditAction(editor: NoteEditor, block: Block, event: KeyboardEvent): KeyAction {
  const { key, shiftKey } = event;
  const input = event.target as HTMLTextAreaElement;
  const { selectionStart: start, selectionEnd: end } = input;
  const shortcutKey = getShortcutKey(event);

  if (shortcutKey === 'z') return () => editor.revertEdit(shiftKey ? 'redo' : 'undo');
  if (shortcutKey === 'y') return () => editor.revertEdit('redo');
  if (editor.selection) {
    if (shortcutKey === 'x') return () => void cutSelection(editor);
    return ['Backspace', 'Delete', 'Enter'].includes(key) ? () => editor.replaceSelection('') : undefined;
  }
  if (key === 'Enter' && block.type !== 'code') {
    return () => editor.replaceText(block.id, { start, end, insertedText: '\n' });
  }
  return start === end && !shiftKey ? findBoundaryAction(editor, block, key, input) : undefined;
}

/** Returns what the editor does for a key in a browser, or `undefined` to leave the key to the textarea. */
export function findKeyAction(editor: NoteEditor, block: Block, event: KeyboardEvent): KeyAction {
  if (event.isComposing || event.keyCode === INPUT_METHOD_KEY_CODE) return undefined;

  const { readOnly } = event.target as HTMLTextAreaElement;
  return (
    findSelectionAction(editor, block, event) ?? (readOnly ? undefined : findEditAction(editor, block, event))
  );
}
