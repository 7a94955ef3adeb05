import { expect, test } from 'vitest';

import { applyPipelineView, listShownStages } from './pipeline-view.ts';

const opportunities = [
  {
    id: 'a',
    ownerId: 'maya',
    sortRank: 3,
    amount: '900',
    closeDate: null,
    lastContactAt: '2027-01-02T00:00:00.000Z',
  },
  { id: 'b', ownerId: 'maya', sortRank: 2, amount: '10000', closeDate: '2027-03-01', lastContactAt: null },
  {
    id: 'c',
    ownerId: 'jonas',
    sortRank: 1,
    amount: '900',
    closeDate: '2027-04-01',
    lastContactAt: '2027-01-05T00:00:00.000Z',
  },
];

test.each([
  [{}, ['c', 'b', 'a']],
  [{ sort: 'highestAmount' }, ['b', 'a', 'c']],
  [{ sort: 'lowestAmount' }, ['a', 'c', 'b']],
  [{ sort: 'earliestClose' }, ['b', 'c', 'a']],
  [{ sort: 'newestContact' }, ['c', 'a', 'b']],
  [{ sort: 'oldestContact' }, ['b', 'a', 'c']],
  [{ ownerId: 'maya' }, ['b', 'a']],
  [{ minAmount: '10000' }, ['b']],
  [{ maxAmount: '900' }, ['c', 'a']],
])('the view %j shows %j', (view, expectedIds) => {
  expect(applyPipelineView(opportunities, view).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  [{}, ['Lead', 'Won']],
  [{ includesLost: true }, ['Lead', 'Won', 'Lost']],
  [{ stage: 'Lost' }, ['Lost']],
  [{ stage: 'Removed' }, ['Lead', 'Won']],
])('the view %j has the columns %j', (view, expected) => {
  expect(listShownStages(['Lead', 'Won'], view)).toEqual(expected);
});
