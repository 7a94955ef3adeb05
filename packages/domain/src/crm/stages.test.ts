import { expect, test } from 'vitest';

import { DEFAULT_STAGE_ORDER, getProgressPercent } from './stages.ts';

test.each([
  [['Lead'], 0],
  [['Lead', 'Qualified'], 33],
  [['Won', 'Proposal'], 67],
  [['Won'], 100],
  [['Proposal', 'Lost'], 67],
  [['Lost'], 0],
])('the history %j gives %i percent', (stages, expected) => {
  const stageHistory = stages.map((stage) => ({ stage }));

  expect(getProgressPercent({ stageOrder: DEFAULT_STAGE_ORDER, stageHistory })).toBe(expected);
});
