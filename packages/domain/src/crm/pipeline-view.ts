import { compareRanks } from '../engine/rank.ts';
import type { Opportunity } from './rows.ts';
import { listStages } from './stages.ts';

export const PIPELINE_SORTS = [
  'manual',
  'highestAmount',
  'lowestAmount',
  'earliestClose',
  'newestContact',
  'oldestContact',
] as const;

/** The filters and the sort of one user's board. */
export interface PipelineView {
  readonly ownerId?: string;
  /** Shows this stage alone. */
  readonly stage?: string;
  readonly includesLost?: boolean;
  readonly minAmount?: string;
  readonly maxAmount?: string;
  readonly sort?: (typeof PIPELINE_SORTS)[number];
}

function getContactTime({ lastContactAt }: Opportunity): number {
  return lastContactAt === null ? 0 : Date.parse(lastContactAt);
}

/** Smaller keys come first. */
const SORT_KEYS = {
  highestAmount: ({ amount }) => -Number(amount),
  lowestAmount: ({ amount }) => Number(amount),
  earliestClose: ({ closeDate }) => (closeDate === null ? Number.MAX_SAFE_INTEGER : Date.parse(closeDate)),
  newestContact: (opportunity) => -getContactTime(opportunity),
  oldestContact: getContactTime,
} satisfies Record<string, (opportunity: Opportunity) => number>;

/** Filters and sorts. A sort other than manual keeps the order of `opportunities` for ties. */
export function applyPipelineView(
  opportunities: readonly Opportunity[],
  { ownerId, minAmount, maxAmount, sort = 'manual' }: PipelineView,
): Opportunity[] {
  const matches = opportunities.filter(
    (opportunity) =>
      (ownerId === undefined || opportunity.ownerId === ownerId) &&
      (minAmount === undefined || Number(opportunity.amount) >= Number(minAmount)) &&
      (maxAmount === undefined || Number(opportunity.amount) <= Number(maxAmount)),
  );
  if (sort === 'manual') return matches.sort(compareRanks);

  return matches
    .map((opportunity) => ({ opportunity, key: SORT_KEYS[sort](opportunity) }))
    .sort((left, right) => left.key - right.key)
    .map(({ opportunity }) => opportunity);
}

/** Ignores a stage filter whose stage was renamed or removed. */
export function listShownStages(
  stageOrder: readonly string[],
  { stage, includesLost }: PipelineView,
): readonly string[] {
  const stages = listStages(stageOrder);
  if (stage !== undefined && stages.includes(stage)) return [stage];

  return includesLost ? stages : stageOrder;
}
