import type { setStages } from '@atrium/domain/crm/pipeline-commands';
import { LOST_STAGE } from '@atrium/domain/crm/stages';
import { createId } from '@atrium/domain/engine/ids';
import type { z } from 'zod';

export interface DraftStage {
  /** Identifies the stage while its name is edited. */
  readonly key: string;
  readonly name: string;
  /** `undefined` for a stage that is not saved yet. */
  readonly savedName?: string;
}

export interface StagesDraft {
  stages: DraftStage[];
  removals: { savedName: string; targetKey: string }[];
}

const LOST_TARGET: DraftStage = { key: LOST_STAGE, name: LOST_STAGE };

export function createDraft(stageOrder: readonly string[]): StagesDraft {
  return { stages: stageOrder.map((name) => ({ key: createId(), name, savedName: name })), removals: [] };
}

export function listTargets(draft: StagesDraft, removedStage: DraftStage): DraftStage[] {
  return [...draft.stages.filter(({ key, name }) => key !== removedStage.key && name !== ''), LOST_TARGET];
}

export function getTargetName(draft: StagesDraft, targetKey: string): string {
  return (draft.stages.find(({ key }) => key === targetKey) ?? LOST_TARGET).name;
}

export function canHoldCards(draft: StagesDraft, { key, savedName }: DraftStage): boolean {
  return savedName !== undefined || draft.removals.some(({ targetKey }) => targetKey === key);
}

/** Cards that earlier removals sent to `stage` follow it to `targetKey`. */
export function removeStage(
  draft: StagesDraft,
  { key, savedName }: DraftStage,
  targetKey: string,
): StagesDraft {
  const removals = draft.removals.map((removal) =>
    removal.targetKey === key ? { ...removal, targetKey } : removal,
  );

  return {
    stages: draft.stages.filter((stage) => stage.key !== key),
    removals: savedName === undefined ? removals : [...removals, { savedName, targetKey }],
  };
}

export function toCommandInput(draft: StagesDraft): z.input<typeof setStages.input> {
  return {
    stageOrder: draft.stages.map(({ name }) => name),
    renames: draft.stages.flatMap(({ savedName, name }) =>
      savedName === undefined || savedName === name ? [] : { from: savedName, to: name },
    ),
    moves: draft.removals.map(({ savedName, targetKey }) => ({
      from: savedName,
      to: getTargetName(draft, targetKey),
    })),
  };
}
