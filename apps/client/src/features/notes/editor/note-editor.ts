import { createId } from '@atrium/domain/engine/ids';
import { createPositionGenerator } from '@atrium/domain/notes/positions';
import type { BlockType, NoteRevision } from '@atrium/domain/notes/rows';
import type { SyncClient } from '@atrium/sync/client';
import { createStore } from 'zustand/vanilla';

import { type Block, BlockBuffer, compareBlocks, EMPTY_PARAGRAPH } from './block-buffer.ts';
import {
  type Caret,
  changeType,
  type Edit,
  type EditContext,
  insertBlocks,
  joinBackward,
  joinForward,
  replaceText,
  updateBlock,
} from './operations.ts';
import { diffText, type TextChange } from './text-change.ts';
import { UndoHistory } from './undo-history.ts';

interface EditorState {
  /** The block that has the focus, or had it last. */
  readonly activeBlockId?: string;
  /** Set until the input of that block has taken the caret. */
  readonly caretRequest?: Caret;
}

/** Turns input into block changes, with undo. It has no React and no platform code. */
export class NoteEditor {
  readonly store = createStore<EditorState>(() => ({}));
  readonly history = new UndoHistory();
  readonly buffer: BlockBuffer;
  private readonly createPosition = createPositionGenerator();

  constructor(client: SyncClient, noteId: string, onError: (error: unknown) => void) {
    const createPlaceholder = (): Block => ({
      ...EMPTY_PARAGRAPH,
      id: createId(),
      position: this.createPosition(undefined, undefined),
    });
    this.buffer = new BlockBuffer(client, noteId, createPlaceholder, onError);
    this.buffer.store.subscribe((_state, previous) => this.recoverCaret(previous.blocks));
  }

  setActiveBlock(activeBlockId: string | undefined): void {
    // An input that is removed during a composition never reports its end.
    if (this.buffer.isComposing) this.buffer.setComposing(false);
    this.store.setState({ activeBlockId });
  }

  requestCaret(caretRequest: Caret): void {
    this.store.setState({ caretRequest, activeBlockId: caretRequest.blockId });
  }

  clearCaretRequest(): void {
    this.store.setState({ caretRequest: undefined });
  }

  /** Moves the caret to the block at `index`, if there is one. `offset` is clamped to its text. */
  focusBlockAt(index: number, offset: number): void {
    const block = this.buffer.blocks[index];
    if (block) this.requestCaret({ blockId: block.id, offset: Math.min(offset, block.text.length) });
  }

  getBlockIndex(blockId: string): number {
    return this.buffer.blocks.findIndex(({ id }) => id === blockId);
  }

  /** Takes the whole text of an input after the user changed it. */
  setText(blockId: string, text: string): void {
    const block = this.buffer.store.getState().blocksById.get(blockId);
    if (block) this.replaceText(blockId, diffText(block.text, text));
  }

  replaceText(blockId: string, change: TextChange): void {
    const continuesWord = !/\s/.test(change.insertedText) && change.end - change.start <= 1;
    this.editBlock(
      blockId,
      (context, block) => replaceText(context, block, change),
      continuesWord || this.buffer.isComposing,
    );
  }

  joinBlock(blockId: string, direction: 'backward' | 'forward'): void {
    this.editBlock(blockId, direction === 'backward' ? joinBackward : joinForward);
  }

  toggleType(blockId: string, type: BlockType): void {
    this.editBlock(blockId, (context, block) =>
      changeType(context, block, block.type === type ? 'paragraph' : type),
    );
  }

  setChecked(blockId: string, isChecked: boolean): void {
    this.editBlock(blockId, (_context, block) => updateBlock(block, { isChecked }));
  }

  /** Inserts the text as a new block where it stood, so that restoring it overwrites nothing. */
  restoreRevision({ type, text, isChecked, position }: NoteRevision): void {
    const edit = insertBlocks(this.getContext(), position, [{ type, text, isChecked }], text.length);
    this.history.recordChanges(edit.changes, false);
    this.applyEdit(edit);
  }

  revertEdit(direction: 'undo' | 'redo'): void {
    const edit = this.history.takeEdit(direction, this.buffer.blocks);
    if (edit) this.applyEdit(edit);
  }

  private getContext(): EditContext {
    return { blocks: this.buffer.blocks, createPosition: this.createPosition };
  }

  private editBlock(
    blockId: string,
    planEdit: (context: EditContext, block: Block) => Edit | undefined,
    extendsLastStep = false,
  ): void {
    const block = this.buffer.blocks[this.getBlockIndex(blockId)];
    const edit = block && planEdit(this.getContext(), block);
    if (!edit) return;

    this.history.recordChanges(edit.changes, extendsLastStep && !edit.caret);
    this.applyEdit(edit);
  }

  private applyEdit({ changes, caret }: Edit): void {
    if (caret) this.setActiveBlock(caret.blockId);
    this.buffer.applyChanges(changes);
    if (caret) this.requestCaret(caret);
  }

  /** When another user deletes the active block, the caret moves to the end of the block before it. */
  private recoverCaret(previousBlocks: readonly Block[]): void {
    const { activeBlockId } = this.store.getState();
    if (activeBlockId === undefined || this.getBlockIndex(activeBlockId) >= 0) return;

    const deletedBlock = previousBlocks.find(({ id }) => id === activeBlockId);
    if (!deletedBlock) return;

    const precedingCount = this.buffer.blocks.filter(
      (block) => compareBlocks(block, deletedBlock) < 0,
    ).length;
    this.focusBlockAt(Math.max(precedingCount - 1, 0), Infinity);
  }
}
