import type { CommandContext } from '../engine/command.ts';
import { createFieldError } from '../engine/problem.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { type Opportunity, pipelineKind } from './rows.ts';

/** The last stage of an order counts as won. */
export const DEFAULT_STAGE_ORDER = ['Lead', 'Qualified', 'Proposal', 'Won'];
/** It exists in every pipeline, outside the order. */
export const LOST_STAGE = 'Lost';

type StagePosition = Pick<Opportunity, 'stage' | 'stageOrder'>;

export function getStageOrder(rows: RowReader): string[] {
  return rows.list(pipelineKind)[0]?.stageOrder ?? DEFAULT_STAGE_ORDER;
}

export function listStages(stageOrder: readonly string[]): string[] {
  return [...stageOrder, LOST_STAGE];
}

/** Returns the stage that `name` spells in any letter case. Throws a `ProblemError` at `field` if there is none. */
export function resolveStage(stageOrder: readonly string[], name: string, field = 'stage'): string {
  const stages = listStages(stageOrder);
  const stage = stages.find((candidate) => candidate.toLowerCase() === name.toLowerCase());
  if (stage !== undefined) return stage;

  throw createFieldError(
    'invalid_input',
    field,
    `There is no stage named “${name}”. Use ${stages.join(', ')}.`,
  );
}

export function getOutcome({ stage, stageOrder }: StagePosition): 'open' | 'won' | 'lost' {
  if (stage === LOST_STAGE) return 'lost';
  return stage === stageOrder.at(-1) ? 'won' : 'open';
}

/** A lost opportunity keeps the progress of the stage in which it was lost. */
export function getProgressPercent({
  stageOrder,
  stageHistory,
}: Pick<Opportunity, 'stageOrder' | 'stageHistory'>): number {
  const indexes = stageHistory.map((entry) => stageOrder.indexOf(entry.stage)).filter((index) => index >= 0);
  return Math.round((100 * (indexes.at(-1) ?? 0)) / (stageOrder.length - 1));
}

/** The fields to write for a move to `stage`. Every stage change uses it, so that none is missing from the history. */
export function buildStageChange(
  stageHistory: Opportunity['stageHistory'],
  stage: string,
  { viewer, now }: Pick<CommandContext, 'viewer' | 'now'>,
): Pick<Opportunity, 'stage' | 'stageHistory'> {
  if (stageHistory.at(-1)?.stage === stage) return { stage, stageHistory };

  return { stage, stageHistory: [...stageHistory, { stage, at: now, byId: viewer.userId }] };
}
