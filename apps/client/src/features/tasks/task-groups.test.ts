import { expect, test } from 'vitest';

import { groupByDueDate } from './task-groups.ts';

test.each([
  [{ due: '2027-03-15' }, 'overdue'],
  [{ due: '2027-03-16' }, 'dueToday'],
  [{ due: '2027-03-15T16:00:00.000Z' }, 'dueToday'],
  [{ due: '2027-03-16T16:00:00.000Z' }, 'upcoming'],
  [{ due: null }, 'noDueDate'],
  [{ due: '2027-03-15', column: 'done' }, 'done'],
])('on 16 March in Tokyo, a task with %o is listed under %s', (fields, expectedGroup) => {
  const [heading] = groupByDueDate([{ column: 'todo', ...fields }], '2027-03-16', 'Asia/Tokyo');

  expect(heading).toEqual({ id: expectedGroup });
});
