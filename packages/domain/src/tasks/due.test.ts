import { expect, test } from 'vitest';

import { splitDue } from './due.ts';
import { taskFields } from './rows.ts';

test.each([
  ['2027-03-01', { date: '2027-03-01', time: null }],
  ['2027-03-01T02:00:00+01:00', { date: '2027-02-28', time: '20:00' }],
])('a task that is due %s shows in New York as %o', (due, expected) => {
  expect(splitDue(taskFields.due.parse(due), 'America/New_York')).toEqual(expected);
});
