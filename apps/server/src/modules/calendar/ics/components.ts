import { formatCompactTime, parseCompactTime } from '@atrium/domain/calendar/rule';
import { ProblemError } from '@atrium/domain/engine/problem';
import { truncateText } from '@atrium/domain/engine/text';
import { toTimestamp } from '@atrium/domain/engine/wall-clock';
import ICAL from 'ical.js';

import { decodeText } from '#platform/imports/parsing/text';

export type Component = InstanceType<typeof ICAL.Component>;

export interface RawValue {
  readonly text: string;
  readonly tzid: string | undefined;
}

const TIME_LINE =
  /^(DTSTART|DTEND|DURATION|RECURRENCE-ID|EXDATE|RDATE|RRULE|TZOFFSETFROM|TZOFFSETTO)([;:].*)$/gim;
/** The first colon need not start the value, because Outlook leaves a TZID such as `(UTC+01:00) Berlin` unquoted. */
const PARAMETERS_AND_VALUE = /^(.{0,500}?):(\d{4}-?\d\d-?\d\d.*|[^:]*)$/;

/** ical.js reads a misspelt time as another date, and fails a whole file for one bad rule. It leaves `X-` values as text. */
function toRawLine(_line: string, name: string, remainder: string): string {
  const [, parameters = '', value = ''] = PARAMETERS_AND_VALUE.exec(remainder) ?? [];
  const match = /;TZID=(?:"([^"]*)"|([^;]*))/i.exec(parameters);
  const tzid = match?.[1] ?? match?.[2]?.replaceAll(/["\\]/g, '');
  const range = /;RANGE="?THISANDFUTURE/i.test(parameters) ? ';RANGE=THISANDFUTURE' : '';
  return `X-RAW-${name}${tzid ? `;TZID="${tzid}"` : ''}${range}:${value.replaceAll(/[\s"]/g, '')}`;
}

export function parseComponents(file: Uint8Array): Component[] {
  // A line can be folded in the middle of a character, so it is unfolded before it is decoded.
  const unfoldedFile = Buffer.from(
    Buffer.from(file)
      .toString('latin1')
      .replaceAll(/\r?\n[ \t](?!\0)/g, ''),
    'latin1',
  );
  const text = decodeText(unfoldedFile)
    .replaceAll(/\n[ \t]|\0/g, '')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .trim();
  if (!/^BEGIN:V(CALENDAR|EVENT)/i.test(text)) {
    throw new ProblemError('invalid_input', 'This is not an iCalendar (.ics) file.');
  }

  try {
    const root = new ICAL.Component(
      ICAL.parse(`BEGIN:VCALENDAR\n${text.replaceAll(TIME_LINE, toRawLine)}\nEND:VCALENDAR`) as unknown[],
    );
    return [...root.getAllSubcomponents('vcalendar'), root];
  } catch (error) {
    throw new ProblemError(
      'invalid_input',
      `The file is damaged: ${truncateText((error as Error).message, 200)}`,
    );
  }
}

export function getText(component: Component, name: string): string {
  return String(component.getFirstPropertyValue(name) ?? '').trim();
}

export function listRawValues(component: Component, name: string): RawValue[] {
  return component.getAllProperties(`x-raw-${name}`).flatMap((property) => {
    const text = String(property.getFirstValue()).toUpperCase();
    const tzid = property.getParameter('tzid') as string | undefined;
    return (name === 'rrule' ? [text] : text.split(','))
      .filter(Boolean)
      .map((item) => ({ text: item, tzid }));
  });
}

/** Whether an exception also applies to the occurrences after its own. */
export function coversLaterOccurrences(component: Component): boolean {
  return component.getFirstProperty('x-raw-recurrence-id')?.getParameter('range') !== undefined;
}

/** Accepts the separators of ISO 8601, and a time without seconds. Of a period, it reads the start. */
export function parseTime(text: string): { wallClock: number; isDate: boolean; isUtc: boolean } {
  const compactText = text
    .replace(/\/.*/, '')
    .replaceAll(/[-:]/g, '')
    .replace(/T\d{4}(?=Z?$)/, '$&00');
  const isDate = !compactText.includes('T');
  const wallClock = /^\d{8}(T\d{6}Z?)?$/.test(compactText) ? parseCompactTime(compactText) : NaN;

  // `Date.parse` turns 30 February into a day in March.
  if (Number.isNaN(wallClock) || !compactText.startsWith(formatCompactTime(toTimestamp(wallClock), true))) {
    throw new ProblemError('invalid_input', `“${truncateText(text, 50)}” is not a valid date or time.`);
  }
  return { wallClock, isDate, isUtc: compactText.endsWith('Z') };
}
