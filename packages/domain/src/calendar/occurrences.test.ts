import { expect, test } from 'vitest';

import { listNextOccurrences } from './occurrences.ts';

const EVENT = {
  start: '2024-01-01T08:00:00.000Z',
  end: '2024-01-01T09:00:00.000Z',
  isAllDay: false,
  timeZone: 'Europe/Berlin',
  addedStarts: [],
  excludedStarts: [],
};

const findNextStart = (rule) => listNextOccurrences({ ...EVENT, rule }, '2027-01-08T12:00:00.000Z')[0]?.start;

test('a daily series has no next occurrence between its last one and its end', () => {
  expect(findNextStart('FREQ=DAILY;UNTIL=20270108T235959Z')).toBeUndefined();
});

test('a daily rule that matches once in four years has a next occurrence', () => {
  expect(findNextStart('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=29')).toBe('2028-02-29T08:00:00.000Z');
});
