import { expect, test } from 'vitest';

import { joinTimestamp } from './wall-clock.ts';

test.each([
  ['a skipped time moves forward', '2024-03-31', '02:30', 'Europe/Berlin', '2024-03-31T01:30:00.000Z'],
  [
    'a repeated time is its first instance',
    '2024-10-27',
    '02:30',
    'Europe/Berlin',
    '2024-10-27T00:30:00.000Z',
  ],
  [
    'a time after a transition has the new offset',
    '2024-03-10',
    '03:00',
    'America/New_York',
    '2024-03-10T07:00:00.000Z',
  ],
  ['a fixed offset applies', '2024-07-01', '09:00', '-03:30', '2024-07-01T12:30:00.000Z'],
])('%s', (_name, date, time, timeZone, expected) => {
  expect(joinTimestamp(date, time, timeZone)).toBe(expected);
});
