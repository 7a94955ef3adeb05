import { buildCalendarText } from '@atrium/test/calendar';
import { expect, test } from 'vitest';

import { parseCalendar } from './parse.ts';

const SERIES = ['UID:1', 'SUMMARY:Early', 'DTSTART:20230814T080000Z', 'RRULE:FREQ=DAILY;COUNT=10'];

const buildRangeChange = (day, ...lines) => [
  'UID:1',
  `RECURRENCE-ID;RANGE=THISANDFUTURE:202308${day}T080000Z`,
  `DTSTART:202308${day}T${day}0000Z`,
  ...lines,
];

function importParts(...events) {
  const file = Buffer.from(buildCalendarText('PUBLISH', SERIES, ...events));
  return parseCalendar({ file, timeZone: 'UTC', isImport: true }).entries.map((entry) => entry.events);
}

test('each change of this and later events starts a series of its own', () => {
  const parts = importParts(buildRangeChange(16, 'SUMMARY:Late'), buildRangeChange(20, 'SUMMARY:Later'));

  expect(parts).toMatchObject([
    [{ title: 'Early', start: '2023-08-14T08:00:00.000Z', rule: 'FREQ=DAILY;UNTIL=20230816T075959Z' }],
    [{ title: 'Late', start: '2023-08-16T16:00:00.000Z', rule: 'FREQ=DAILY;UNTIL=20230820T155959Z' }],
    [{ title: 'Later', start: '2023-08-20T20:00:00.000Z', rule: 'FREQ=DAILY;COUNT=4' }],
  ]);
  expect(new Set(parts.map(([series]) => series.uid)).size).toBe(3);
});

test('a later exception replaces the moved occurrence of the new series', () => {
  const exception = ['UID:1', 'RECURRENCE-ID:20230818T080000Z', 'DTSTART:20230818T120000Z'];

  const [, [series, laterException]] = importParts(buildRangeChange(16), exception);

  expect(laterException).toMatchObject({
    uid: series.uid,
    originalStart: '2023-08-18T16:00:00.000Z',
    start: '2023-08-18T12:00:00.000Z',
  });
});

test('a change from the first occurrence on leaves one series', () => {
  expect(importParts(buildRangeChange(14))).toMatchObject([
    [{ start: '2023-08-14T14:00:00.000Z', rule: 'FREQ=DAILY;COUNT=10' }],
  ]);
});

test('a cancellation of this and later events ends the series', () => {
  expect(importParts(buildRangeChange(16, 'STATUS:CANCELLED'))).toMatchObject([
    [{ rule: 'FREQ=DAILY;UNTIL=20230816T075959Z' }],
  ]);
});
