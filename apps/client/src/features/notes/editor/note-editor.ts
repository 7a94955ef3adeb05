import { createId } from '@atrium/domain/engine/ids';
import { formatMarkdown } from '@atrium/domain/notes/markdown';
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
  replaceBlocks,
  replaceText,
  updateBlock,
} from './operations.ts';
import { diffText, type TextChange } from './text-change.ts';
import { UndoHistory } from './undo-history.ts';

/** Whole blocks, from the active one to `headId`. A block that a colleague then adds between them is not part of it. */
interface BlockSelection {
  readonly headId: string;
  readonly ids: ReadonlySet<string>;
  /** A tap on a block extends the selection, since a touch screen has no Shift key. */
  readonly extendsByTap: boolean;
}

interface EditorState {
  /** The block that has the focus, or had it last. */
  readonly activeBlockId?: string;
  /** Set until the input of that block has taken the caret. */
  readonly caretRequest?: Caret;
  readonly selection?: BlockSelection;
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
    if (activeBlockId !== this.store.getState().activeBlockId) {
      this.store.setState({ activeBlockId, selection: undefined });
    }
  }

  requestCaret(caretRequest: Caret): void {
    this.store.setState({ caretRequest, activeBlockId: caretRequest.blockId, selection: undefined });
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

  get selection(): BlockSelection | undefined {
    return this.store.getState().selection;
  }

  /** Selects from the active block to the one at `headIndex`, if there is one. */
  selectBlocks(headIndex: number, extendsByTap = false): void {
    const { blocks } = this.buffer;
    const anchorIndex = this.getBlockIndex(this.store.getState().activeBlockId ?? '');
    const head = blocks[headIndex];
    if (anchorIndex < 0 || !head) return;

    const selectedBlocks = blocks.slice(
      Math.min(anchorIndex, headIndex),
      Math.max(anchorIndex, headIndex) + 1,
    );
    const ids = new Set(selectedBlocks.map(({ id }) => id));
    this.store.setState({ selection: { headId: head.id, ids, extendsByTap } });
  }

  selectAllBlocks(): void {
    this.focusBlockAt(0, 0);
    this.selectBlocks(this.buffer.blocks.length - 1);
  }

  clearSelection(): void {
    this.store.setState({ selection: undefined });
  }

  getSelectedMarkdown(): string {
    return formatMarkdown(
      '',
      this.buffer.blocks.filter(({ id }) => this.selection?.ids.has(id)),
    );
  }

  replaceSelection(text: string): void {
    const { activeBlockId, selection } = this.store.getState();
    if (!activeBlockId || !selection) return;

    this.editBlock(activeBlockId, (context, block) => replaceBlocks(context, block, selection.ids, text));
  }

  /** Takes the whole text of an input after the user changed it. */
  setText(blockId: string, text: string): void {
    const block = this.buffer.store.getState().blocksById.get(blockId);
    if (this.selection && !this.selection.extendsByTap) this.replaceSelection(text);
    else if (block) this.replaceText(blockId, diffText(block.text, text));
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
    if (this.selection) this.clearSelection();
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
