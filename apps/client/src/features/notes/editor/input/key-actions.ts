import type { Block } from '../block-buffer.ts';
import type { NoteEditor } from '../note-editor.ts';

/** Safari reports the key that ends a composition with this code, after `isComposing` has become false. */
const INPUT_METHOD_KEY_CODE = 229;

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

/** Returns what the editor does for a key in a browser, or `undefined` to leave the key to the textarea. */
export function findKeyAction(editor: NoteEditor, block: Block, event: KeyboardEvent): KeyAction {
  const { key, shiftKey } = event;
  const input = event.target as HTMLTextAreaElement;
  const { selectionStart: start, selectionEnd: end } = input;
  if (event.isComposing || event.keyCode === INPUT_METHOD_KEY_CODE) return undefined;

  const hasModifier = (event.ctrlKey || event.metaKey) && !event.altKey;
  if (hasModifier && key.toLowerCase() === 'z') return () => editor.revertEdit(shiftKey ? 'redo' : 'undo');
  if (hasModifier && key === 'y') return () => editor.revertEdit('redo');
  if (key === 'Enter' && block.type !== 'code') {
    return () => editor.replaceText(block.id, { start, end, insertedText: '\n' });
  }
  return start === end && !shiftKey ? findBoundaryAction(editor, block, key, input) : undefined;
}
