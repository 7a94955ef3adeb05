import { buildCalendarText } from '@atrium/test/calendar';
import { expect, test } from 'vitest';

import { parseCalendar } from './parse.ts';

function parseText(text) {
  return parseCalendar({ file: Buffer.from(text), timeZone: 'Asia/Tokyo' }).entries;
}

function parseEvents(...events) {
  return parseText(buildCalendarText('PUBLISH', ...events));
}

function parseWithZone(daylightRule) {
  const zone = `BEGIN:VTIMEZONE TZID:Custom
    BEGIN:STANDARD DTSTART:16010101T030000 TZOFFSETFROM:+0200 TZOFFSETTO:+0100
    RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10 END:STANDARD
    BEGIN:DAYLIGHT DTSTART:16010101T020000 TZOFFSETFROM:+0100 TZOFFSETTO:+0200
    RRULE:${daylightRule} END:DAYLIGHT END:VTIMEZONE`.replaceAll(/\s+/g, '\n');
  const text = buildCalendarText('PUBLISH', ['DTSTART;TZID=Custom:20230814T081800']);
  return parseText(text.replace('BEGIN:VEVENT', `${zone}\nBEGIN:VEVENT`))[0].events[0];
}

test.each([
  'DTSTART:20230814T061800Z',
  'DTSTART:20230814T151800',
  'dtstart;tzid=Europe/Berlin:20230814T0818',
  'DTSTART;TZID=Europe/Berlin:2023-08-14T081800',
  'DTSTART;TZID=Europe/Berlin:2023-08-14T08:18:00',
  'DTSTART;TZID=/mozilla.org/20070129_1/Europe/Berlin:20230814T081800',
  'DTSTART;TZID=W. Europe Standard Time:20230814T081800',
  'DTSTART;TZID="Eastern Standard Time":20230814T021800',
  'DTSTART;TZID=(UTC+01:00) Amsterdam, Berlin, Bern:20230814T081800',
  'DTSTART;TZID="(UTC-05:00) Eastern Time (US & Canada)":20230814T021800',
])('%s is read as the same instant', (line) => {
  expect(parseEvents([line])).toMatchObject([{ events: [{ start: '2023-08-14T06:18:00.000Z' }] }]);
});

test.each([
  ['spaces at the end of each line', (text) => text.replaceAll('\r\n', ' \r\n')],
  ['lower case', (text) => text.toLowerCase()],
])('a file with %s reads as a clean one', (_name, changeText) => {
  const alarm = ['BEGIN:VALARM', 'TRIGGER:-PT15M', 'END:VALARM'];
  const text = buildCalendarText('PUBLISH', ['DTSTART:20230814T080000Z', 'DURATION:PT1H30M', ...alarm]);

  expect(parseText(changeText(text))).toMatchObject([
    { events: [{ end: '2023-08-14T09:30:00.000Z', reminderMin: 15 }] },
  ]);
});

test("a zone is identified by the file's definition", () => {
  expect(parseWithZone('FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3').start).toBe('2023-08-14T06:18:00.000Z');
});

test('an impossible rule in a zone definition never takes effect', () => {
  expect(parseWithZone('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30').start).toBe('2023-08-14T07:18:00.000Z');
});

test.each([
  [['DTSTART;TZID=Moon/Base:20230814T081800'], 'Moon/Base'],
  [['DTSTART:20230230T081800Z'], '20230230T081800Z'],
  [['DTSTART:20230814T081800Z', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'], 'matches no date'],
  [['DTSTART:20230814T081800Z', 'RRULE:FREQ=MINUTELY'], 'more than once a day'],
  [[], 'no valid start'],
])('%j is refused alone, with its cause', (lines, cause) => {
  const [refusedEntry, validEntry] = parseEvents(['UID:1', ...lines], ['UID:2', 'DTSTART:20230814']);

  expect(refusedEntry.refusal).toContain(cause);
  expect(validEntry.events).toMatchObject([{ isAllDay: true, end: '2023-08-15T00:00:00.000Z' }]);
});

test('a cancelled exception becomes an exclusion', () => {
  const [{ events }] = parseEvents(
    ['UID:1', 'RECURRENCE-ID:20230815T080000Z', 'DTSTART:20230815T080000Z', 'STATUS:CANCELLED'],
    ['UID:1', 'DTSTART:20230814T080000Z', 'RRULE:FREQ=DAILY'],
  );

  expect(events).toMatchObject([{ excludedStarts: ['2023-08-15T08:00:00.000Z'] }]);
});
