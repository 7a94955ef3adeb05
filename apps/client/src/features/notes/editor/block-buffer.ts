import { createId } from '@atrium/domain/engine/ids';
import { editNote } from '@atrium/domain/notes/edit-commands';
import { listOrdinals } from '@atrium/domain/notes/markdown';
import {
  type BlockContent,
  MAX_BLOCK_LENGTH,
  type Note,
  type NoteBlock,
  noteBlockKind,
  noteKind,
} from '@atrium/domain/notes/rows';
import type { SyncClient } from '@atrium/sync/client';
import type { LiveQuery } from '@atrium/sync/store/live-query';
import { createStore } from 'zustand/vanilla';

const FLUSH_DELAY_MS = 250;

export const EMPTY_PARAGRAPH: BlockContent = { type: 'paragraph', text: '', isChecked: false };

export type Block = BlockContent & Pick<NoteBlock, 'id' | 'position'>;

/** `previous` is undefined for an insertion, and `next` for a deletion. */
export interface BlockChange {
  readonly id: string;
  readonly previous: Block | undefined;
  readonly next: Block | undefined;
}

interface OutlineItem {
  readonly id: string;
  readonly ordinal: number | undefined;
}

interface BufferState {
  readonly blocks: readonly Block[];
  readonly blocksById: ReadonlyMap<string, Block>;
  /** The order and numbering of the blocks. It keeps its identity while only their text changes. */
  readonly outline: readonly OutlineItem[];
}

export function compareBlocks(left: Block, right: Block): number {
  const field = left.position === right.position ? 'id' : 'position';
  return left[field] < right[field] ? -1 : 1;
}

function updateOutline(outline: readonly OutlineItem[], blocks: readonly Block[]): readonly OutlineItem[] {
  const ordinals = listOrdinals(blocks);
  const isUnchanged =
    outline.length === blocks.length &&
    outline.every(({ id, ordinal }, index) => id === blocks[index]?.id && ordinal === ordinals[index]);

  return isUnchanged ? outline : blocks.map(({ id }, index) => ({ id, ordinal: ordinals[index] }));
}

/** A note's live blocks, overlaid with local changes that it sends as one command per `FLUSH_DELAY_MS`. */
export class BlockBuffer {
  readonly store = createStore<BufferState>(() => ({ blocks: [], blocksById: new Map(), outline: [] }));
  isComposing = false;
  private readonly blockQuery: LiveQuery<NoteBlock>;
  private readonly noteQuery: LiveQuery<Note>;
  private readonly dispatchingBatches = new Set<readonly BlockChange[]>();
  private readonly unsentChanges = new Map<string, BlockChange>();
  /** Shown in an empty note, and stored once it is edited. */
  private placeholder: Block | undefined;
  private flushTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly client: SyncClient,
    private readonly noteId: string,
    private readonly createPlaceholder: () => Block,
    private readonly onError: (error: unknown) => void,
  ) {
    this.blockQuery = client.createQuery(noteBlockKind, { where: { noteId }, direction: 'asc' });
    this.noteQuery = client.createQuery(noteKind, { where: { id: noteId } });
    this.publishBlocks();
  }

  get blocks(): readonly Block[] {
    return this.store.getState().blocks;
  }

  /** The device holds all of the note's blocks. */
  get isLoaded(): boolean {
    const { rows, isComplete } = this.blockQuery.getResult();
    return isComplete || this.noteQuery.getResult().rows[0]?.blockCount === rows.length;
  }

  /** Follows the note's rows until the returned function is called. */
  open(): () => void {
    const unsubscribers = [this.blockQuery, this.noteQuery].map((query) =>
      query.subscribe(() => this.publishBlocks()),
    );
    this.publishBlocks();

    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      void this.flush();
    };
  }

  applyChanges(changes: readonly BlockChange[]): void {
    // A change that a limit could refuse is sent alone, so that the typing around it is not refused with it.
    const isSentAlone =
      changes.length > 1 || changes.some(({ next }) => next && next.text.length > MAX_BLOCK_LENGTH);
    if (isSentAlone) void this.flush();

    for (const change of changes) {
      const { previous } = this.unsentChanges.get(change.id) ?? change;
      this.unsentChanges.set(change.id, { ...change, previous });
      if (change.id === this.placeholder?.id) this.placeholder = undefined;
    }

    if (isSentAlone) void this.flush();
    else this.scheduleFlush();
    this.publishBlocks();
  }

  /** Unsent changes hide remote ones, so holding them back keeps a composition from being interrupted. */
  setComposing(isComposing: boolean): void {
    this.isComposing = isComposing;
    this.scheduleFlush();
  }

  async flush(): Promise<void> {
    const changes = [...this.unsentChanges.values()];
    if (changes.length === 0) return;

    this.unsentChanges.clear();
    this.dispatchingBatches.add(changes);
    await this.dispatchChanges(changes).catch(this.onError);
    this.dispatchingBatches.delete(changes);
    this.publishBlocks();
  }

  private scheduleFlush(): void {
    if (this.flushTimer !== undefined) return;

    this.flushTimer = setTimeout(() => {
      this.flushTimer = undefined;
      if (!this.isComposing) void this.flush();
    }, FLUSH_DELAY_MS);
  }

  private dispatchChanges(changes: readonly BlockChange[]): Promise<void> {
    const blocks = changes.flatMap(({ id, previous, next }) => {
      if (!next) return [];

      const { type, text, isChecked, position } = next;
      return { id, type, text, isChecked, position, baseText: previous?.text };
    });
    const deletions = changes
      .filter(({ next }) => !next)
      .map(({ id, previous }) => ({ id, baseText: previous?.text }));

    return this.client.dispatch(editNote, { id: createId(), noteId: this.noteId, blocks, deletions });
  }

  private publishBlocks(): void {
    const { rows } = this.blockQuery.getResult();
    const changes = [...[...this.dispatchingBatches].flat(), ...this.unsentChanges.values()];
    const overlay = new Map(changes.map(({ id, next }) => [id, next]));
    const blocks = [...rows.filter(({ id }) => !overlay.has(id)), ...overlay.values()].filter(
      (block) => block !== undefined,
    );

    if (blocks.length === 0 && this.isLoaded) blocks.push((this.placeholder ??= this.createPlaceholder()));

    blocks.sort(compareBlocks);
    this.store.setState({
      blocks,
      blocksById: new Map(blocks.map((block) => [block.id, block])),
      outline: updateOutline(this.store.getState().outline, blocks),
    });
  }
}
