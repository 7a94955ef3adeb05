import { expandRule } from '@atrium/domain/calendar/occurrences';
import { findUntil, parseRule } from '@atrium/domain/calendar/rule';
import { getOrCreate } from '@atrium/domain/engine/collections';
import { ProblemError } from '@atrium/domain/engine/problem';
import {
  getOffsetMs,
  isTimeZone,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toTimestamp,
} from '@atrium/domain/engine/wall-clock';
import { maxBy, range } from 'es-toolkit';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { type Component, getText, listRawValues, parseTime } from './components.ts';

/** Territory 001 names the main zone of each Windows name. */
const ZONES_BY_WINDOWS_NAME = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(({ windowsName, iana }) => [
    windowsName.toLowerCase(),
    iana[0],
  ]),
);
const CANDIDATE_ZONES = [
  ...new Set([...ZONES_BY_WINDOWS_NAME.values(), ...Intl.supportedValuesOf('timeZone')]),
];

interface Transition {
  readonly epochMs: number;
  readonly offsetMs: number;
}

export type ZoneResolver = (tzid: string, year: number) => string;

function parseOffset(text = ''): number {
  const [, sign, hours, minutes] = /([+-])(\d\d)[:.]?(\d\d)/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MS_PER_MINUTE;
}

export function formatOffset(offsetMs: number): string {
  return `${offsetMs < 0 ? '-' : '+'}${toTimestamp(Math.abs(offsetMs)).slice(11, 16)}`;
}

/** Also finds the name at the end of a path, such as `/mozilla.org/20070129_1/Europe/Berlin`. */
function findNamedZone(tzid: string): string | undefined {
  const segments = tzid.split('/');
  const suffixes = [3, 2, 1].map((length) => segments.slice(-length).join('/'));
  return ZONES_BY_WINDOWS_NAME.get(tzid.toLowerCase()) ?? suffixes.find(isTimeZone);
}

function listTransitions(observance: Component, year: number): Transition[] {
  const getValue = (name: string): string | undefined => listRawValues(observance, name)[0]?.text;
  const firstStart = parseTime(getValue('dtstart') ?? '').wallClock;
  const previousOffsetMs = parseOffset(getValue('tzoffsetfrom'));
  const parts = parseRule(getValue('rrule') ?? '');
  const until = findUntil(parts, 'UTC');
  const ruleStarts =
    parts.FREQ === 'YEARLY' ? expandRule(parts, firstStart, Date.UTC(1970, 0), Date.UTC(year + 1, 0)) : [];

  return [
    firstStart,
    ...listRawValues(observance, 'rdate').map(({ text }) => parseTime(text).wallClock),
    ...ruleStarts.filter((start) => until === undefined || start <= Date.parse(until) + MS_PER_DAY),
  ].map((wallClock) => ({
    epochMs: wallClock - previousOffsetMs,
    offsetMs: parseOffset(getValue('tzoffsetto')),
  }));
}

/** A later rule for standard or daylight time ends an earlier one, even if that has no UNTIL. */
function listObservances(definition: Component, year: number): Component[] {
  const getFirstYear = (observance: Component): number =>
    Number(listRawValues(observance, 'dtstart')[0]?.text.slice(0, 4));
  const observances = definition.getAllSubcomponents();
  const rules = observances.filter(
    (observance) => listRawValues(observance, 'rrule').length > 0 && getFirstYear(observance) <= year,
  );

  return observances.filter(
    (observance) =>
      !rules.includes(observance) ||
      !rules.some((rule) => rule.name === observance.name && getFirstYear(rule) > getFirstYear(observance)),
  );
}

/** Finds the IANA zone that has the offsets of a VTIMEZONE on every day of `year`. */
function findEquivalentZone(
  definition: Component,
  year: number,
  candidates: readonly string[],
): string | undefined {
  const transitions = listObservances(definition, year).flatMap((observance) =>
    listTransitions(observance, year),
  );
  const samples = range(365).flatMap((dayIndex) => {
    const epochMs = Date.UTC(year, 0, 1 + dayIndex, 12);
    const transition = maxBy(
      transitions.filter((candidate) => candidate.epochMs <= epochMs),
      (candidate) => candidate.epochMs,
    );
    return transition ? { epochMs, offsetMs: transition.offsetMs } : [];
  });
  const [firstSample] = samples;
  if (!firstSample) return undefined;

  const isFixed = samples.every(({ offsetMs }) => offsetMs === firstSample.offsetMs);
  const zone = candidates.find((name) =>
    samples.every(({ epochMs, offsetMs }) => getOffsetMs(name, epochMs) === offsetMs),
  );
  return zone ?? (isFixed ? formatOffset(firstSample.offsetMs) : undefined);
}

/** Outlook's display names list cities, as in `(UTC+01:00) Amsterdam, Berlin, Bern`. */
function findZoneByCity(tzid: string, year: number): string | undefined {
  const [, offsetText, cityList] = /^(?:\((?:UTC|GMT)([^)]*)\))?(.+)/i.exec(tzid) ?? [];
  if (!cityList) return undefined;

  const cities = cityList.split(',').map((city) => city.trim().toLowerCase());
  const regionName = `${cities[0]?.replace(/ time.*/, '')} standard time`;
  const zones = CANDIDATE_ZONES.filter(
    (zone) =>
      zone === ZONES_BY_WINDOWS_NAME.get(regionName) ||
      cities.includes(zone.replace(/.*\//, '').replaceAll('_', ' ').toLowerCase()),
  );
  if (offsetText === undefined) return cities.length > 1 ? zones[0] : undefined;

  const standardOffsetMs = offsetText ? parseOffset(offsetText) : 0;
  return zones.find((zone) =>
    [0, 6].some((month) => getOffsetMs(zone, Date.UTC(year, month)) === standardOffsetMs),
  );
}

/** The resolver refuses a zone that it cannot identify, since a guess would give a wrong time. */
export function createZoneResolver(calendar: Component, preferredZone: string): ZoneResolver {
  const definitions = new Map(
    calendar
      .getAllSubcomponents('vtimezone')
      .map((zone) => [getText(zone, 'tzid').replaceAll('"', ''), zone]),
  );
  const resolvedZones = new Map<string, string>();

  function findZone(tzid: string, year: number): string | undefined {
    const definition = definitions.get(tzid);
    // ICU reads an abbreviation such as BST as a zone of its own choice, so the file's definition comes first.
    const namedZone = /^(?!UTC|GMT|[CEW]ET)[A-Z]{3}$/.test(tzid) ? undefined : findNamedZone(tzid);

    return (
      namedZone ??
      (definition && findEquivalentZone(definition, year, [preferredZone, ...CANDIDATE_ZONES])) ??
      findZoneByCity(tzid, year)
    );
  }

  return (tzid, year) => {
    const zone = getOrCreate(resolvedZones, `${year}/${tzid}`, () => findZone(tzid.trim(), year) ?? '');
    if (!zone) throw new ProblemError('invalid_input', `The time zone “${tzid}” is not known.`);
    return zone;
  };
}
