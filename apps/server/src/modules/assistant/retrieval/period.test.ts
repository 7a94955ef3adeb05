import { expect, test } from 'vitest';

import { findPeriod } from './period.ts';

const FRIDAY = new Date('2027-01-08T12:00:00Z');

test.each([
  ['What is on today?', '2027-01-08', '2027-01-09'],
  ['Who called yesterday?', '2027-01-07', '2027-01-08'],
  ['What did we promise Last Week?', '2026-12-28', '2027-01-04'],
  ['What closes next month?', '2027-02-01', '2027-03-01'],
  ['What did Dana say on Monday?', '2027-01-04', '2027-01-05'],
  ['What is due on Monday?', '2027-01-11', '2027-01-12'],
  ['What happened on 21 December?', '2026-12-21', '2026-12-22'],
])('"%s" is about %s until %s', (question, from, to) => {
  expect(findPeriod(question, FRIDAY, 0)).toMatchObject({
    from: `${from}T00:00:00.000Z`,
    to: `${to}T00:00:00.000Z`,
  });
});

test("today starts at the asker's midnight", () => {
  expect(findPeriod('today', FRIDAY, 13 * 60).from).toBe('2027-01-08T11:00:00.000Z');
});

test.each(['What ends on 9999-12-31?', 'What is due in 999999999 days?'])(
  '"%s" names no storable period',
  (question) => {
    expect(findPeriod(question, FRIDAY, 0)).toBeUndefined();
  },
);

test('a name that is also a month is no period', () => {
  expect(findPeriod('Where does April work?', FRIDAY, 0)).toBeUndefined();
});
