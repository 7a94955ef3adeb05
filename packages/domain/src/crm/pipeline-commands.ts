import { z } from 'zod';

import { holdsAnyKey } from '../engine/access.ts';
import { type CommandContext, defineCommand } from '../engine/command.ts';
import { deriveId } from '../engine/ids.ts';
import { createFieldError, ProblemError } from '../engine/problem.ts';
import { updateRow, upsertRow, type Write } from '../engine/writes.ts';
import { CRM, opportunityKind, PIPELINE_EDITOR_KEYS, pipelineKind, stageField } from './rows.ts';
import { buildStageChange, getStageOrder, listStages, LOST_STAGE, resolveStage } from './stages.ts';

export const MIN_STAGE_COUNT = 2;
const MAX_STAGE_COUNT = 30;

function hasUniqueStages(stageOrder: string[]): boolean {
  const names = listStages(stageOrder).map((stage) => stage.toLowerCase());
  return new Set(names).size === names.length;
}

const stageChangesField = z
  .array(z.strictObject({ from: stageField, to: stageField }))
  .max(MAX_STAGE_COUNT)
  .default([]);

const stagesInput = z.strictObject({
  stageOrder: z
    .array(stageField)
    .min(MIN_STAGE_COUNT, `Keep at least ${MIN_STAGE_COUNT} stages.`)
    .max(MAX_STAGE_COUNT, `Use at most ${MAX_STAGE_COUNT} stages.`)
    .refine(hasUniqueStages, `Give each stage its own name, other than ${LOST_STAGE}.`),
  renames: stageChangesField.describe(
    'Stages with a new name, which also replaces the old one in histories.',
  ),
  moves: stageChangesField.describe('For each removed stage, the stage that its opportunities move to.'),
});

type StagesInput = z.output<typeof stagesInput>;

/** Maps each stage of `previousOrder` to the stage that its opportunities get. */
function mapStages(
  previousOrder: readonly string[],
  { stageOrder, renames, moves }: StagesInput,
): Map<string, string> {
  const changes = [...renames, ...moves];
  if (changes.some(({ from }) => !previousOrder.includes(from))) {
    throw new ProblemError('conflict', 'The stages were changed meanwhile. Reload and try again.');
  }

  return new Map(
    previousOrder.map((stage) => {
      const target = changes.find(({ from }) => from === stage)?.to;
      // Empty stages need a target too, or the refusal would reveal private opportunities.
      if (target === undefined && !stageOrder.includes(stage)) {
        throw createFieldError('invalid_input', 'moves', `Choose where the cards of “${stage}” go.`);
      }
      return [stage, resolveStage(stageOrder, target ?? stage, 'moves')];
    }),
  );
}

function applyStages(context: CommandContext<StagesInput>): Write[] {
  const { input, rows, viewer } = context;
  if (!holdsAnyKey(viewer, PIPELINE_EDITOR_KEYS)) {
    throw new ProblemError(
      'no_access',
      'No access. Only an administrator or a CRM admin can change the stages.',
    );
  }

  const { stageOrder } = input;
  const targets = mapStages(getStageOrder(rows), input);
  const getTarget = (stage: string): string => targets.get(stage) ?? stage;
  const renamedStages = new Set(input.renames.map(({ from }) => from));

  const updates = rows.list(opportunityKind).map(({ id, stage, stageHistory }) => {
    const renamedHistory = stageHistory.map((entry) =>
      renamedStages.has(entry.stage) ? { ...entry, stage: getTarget(entry.stage) } : entry,
    );
    return updateRow(opportunityKind, id, {
      stageOrder,
      ...buildStageChange(renamedHistory, getTarget(stage), context),
    });
  });
  return [
    upsertRow(pipelineKind, { id: deriveId(pipelineKind.name, viewer.workspaceId), stageOrder }),
    ...updates,
  ];
}

export const setStages = defineCommand({
  name: 'pipeline.setStages',
  summary: 'Adds, renames, reorders and removes stages. It needs an administrator or a CRM admin.',
  module: CRM,
  level: 'read',
  input: stagesInput,
  apply: applyStages,
});
