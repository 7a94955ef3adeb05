import type { NoteEditor } from '../note-editor.ts';

/** A browser ends a selection at the edge of a textarea, so a drag that leaves it selects whole blocks. */
function trackDrag(editor: NoteEditor, input: HTMLTextAreaElement): void {
  const controller = new AbortController();
  const { signal } = controller;
  const { left, width } = input.getBoundingClientRect();

  function extendSelection({ clientY }: MouseEvent): void {
    const target = document.elementFromPoint(left + width / 2, clientY);
    const blockId = target instanceof HTMLTextAreaElement ? target.dataset.blockId : undefined;

    if (target === input) editor.clearSelection();
    else if (blockId && blockId !== editor.selection?.headId) {
      editor.selectBlocks(editor.getBlockIndex(blockId));
    }
  }

  function endDrag(): void {
    controller.abort();
    if (editor.selection) input.setSelectionRange(0, 0);
  }

  document.addEventListener('mousemove', extendSelection, { signal });
  document.addEventListener('mouseup', endDrag, { signal });
  // Dragging selected text fires no `mouseup`.
  document.addEventListener('dragstart', endDrag, { signal });
}

export function startMouseSelection(editor: NoteEditor, blockId: string, event: MouseEvent): void {
  const input = event.target as HTMLTextAreaElement;
  const { activeElement } = document;

  if (event.shiftKey && activeElement !== input && activeElement?.matches('[data-block-id]')) {
    // The focus stays in the block where the selection starts.
    event.preventDefault();
    editor.selectBlocks(editor.getBlockIndex(blockId));
    return;
  }

  editor.clearSelection();
  if (event.button === 0) trackDrag(editor, input);
}
