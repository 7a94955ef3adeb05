import { createStore } from 'zustand/vanilla';

import type { Block, BlockChange } from './block-buffer.ts';
import type { Caret, Edit } from './operations.ts';
import { diffText } from './text-change.ts';

const MAX_STEP_COUNT = 500;

type Step = readonly BlockChange[];

function findCaret(step: Step): Caret | undefined {
  const { previous, next } = step.find((change) => change.next) ?? {};
  if (!next) return undefined;

  const { start, insertedText } = diffText(previous?.text ?? '', next.text);
  return {
    blockId: next.id,
    offset: step.length === 1 && previous?.text !== next.text ? start + insertedText.length : start,
  };
}

/** The user's own edits. A step whose text has since been changed by someone else is skipped. */
export class UndoHistory {
  readonly store = createStore(() => ({ canUndo: false, canRedo: false }));
  private readonly steps: Record<'undo' | 'redo', Step[]> = { undo: [], redo: [] };

  recordChanges(changes: Step, extendsLastStep: boolean): void {
    const { undo, redo } = this.steps;
    const [change] = changes;
    const [lastChange, ...otherLastChanges] = undo.at(-1) ?? [];
    const isContinuation =
      extendsLastStep &&
      redo.length === 0 &&
      otherLastChanges.length === 0 &&
      lastChange?.id === change?.id &&
      lastChange?.next?.text === change?.previous?.text &&
      lastChange?.previous?.type === change?.next?.type;

    if (isContinuation && change) undo[undo.length - 1] = [{ ...change, previous: lastChange?.previous }];
    else undo.push(changes);

    if (undo.length > MAX_STEP_COUNT) undo.shift();
    redo.length = 0;
    this.publishState();
  }

  /** Returns the inverse of the latest step that still applies to `blocks`. */
  takeEdit(direction: 'undo' | 'redo', blocks: readonly Block[]): Edit | undefined {
    const textsById = new Map(blocks.map(({ id, text }) => [id, text]));
    const source = this.steps[direction];

    let step = source.pop();
    while (step?.some(({ id, next }) => textsById.get(id) !== next?.text)) step = source.pop();

    const changes = step?.map(({ id, previous, next }) => ({ id, previous: next, next: previous }));
    if (changes) this.steps[direction === 'undo' ? 'redo' : 'undo'].push(changes);
    this.publishState();
    return changes && { changes, caret: findCaret(changes) };
  }

  private publishState(): void {
    this.store.setState({ canUndo: this.steps.undo.length > 0, canRedo: this.steps.redo.length > 0 });
  }
}
