/** The generator takes the first of these, in a seeded order, that a field's schema accepts. */
export const TEXTS = [
  // Free text
  ['', ' ', 'Plan', 'plan', 'x'.repeat(100), '🙂'.repeat(50), 'İß\u0301\u202E\uFFFF', 'a\r\nb', '\u0001'],
  ['__proto__', 'constructor', 'toString', `'"\\%_`, '../..', '<script>', '$& {{a}}', '(*:&|!', '-"a b'],
  Array.from({ length: 990 }, (_, index) => String.fromCodePoint(0x4e00 + ((index * 7919) % 20_000))).join(
    '',
  ),
  // Cutting one of these at any length splits a surrogate pair.
  [120, 450, 2000].flatMap((count) => ['𠮷'.repeat(count), `a${'𠮷'.repeat(count)}`]),
  // Times and dates
  ['2100-03-16T08:00:00Z', '2100-03-16T09:00:00Z', '2100-03-23T08:00:00Z', '1969-12-31T23:59:59Z'],
  ['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+23:59', '0001-01-01T00:00:00Z', '0001-01-02T00:00:00Z'],
  ['9999-12-30T00:00:00Z', '9999-12-31T23:59:59Z', '9999-12-31T23:59:59-23:59'],
  ['2100-03-16', '0000-01-01', '0001-01-01', '9999-12-31'],
  // Addresses and codes
  ['dana@north.example', `o'<b>@ü.example`, '<a@north.example>', '201', '+12025550142', '+999999999999999'],
  ['GB', 'ZZ', 'EUR', 'ZZZ', 'a0', 'zzzz', '👍', 'ExpoPushToken[a]', 'Europe/Berlin', 'Pacific/Kiritimati'],
  ['FREQ=WEEKLY;COUNT=5', 'FREQ=DAILY', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', 'FREQ=YEARLY;INTERVAL=999'],
].flat();

export const NUMBERS = [0, 1, 2, 10, 60, -1, 0.5, 1e-300, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e300, -1e300];

/** For fields whose schema accepts more than their operation does. */
export const EXAMPLES_BY_FIELD = {
  kind: ['task', 'contact', 'company', 'message', 'opportunity'],
  module: ['chat', 'tasks'],
  sort: ['id', '-id'],
  orderBy: ['id'],
  stage: ['Proposal', 'Won'],
  timeZone: ['Europe/Berlin', 'Pacific/Kiritimati'],
};

const DEEP_VALUE = JSON.parse(`${'['.repeat(1000)}${']'.repeat(1000)}`);
const LONG_TEXT = 'x '.repeat(260_000);
const LONG_LIST = Array.from({ length: 10_001 }, () => null);

/** Each takes a valid value, and returns one that no field may accept. */
export const FAULTS = {
  'an oversize text': () => LONG_TEXT,
  'an oversize list': () => LONG_LIST,
  'deep nesting': () => DEEP_VALUE,
  'a NUL character': (value) => `${value}\u0000a`,
  'a lone surrogate': (value) => `${value}\uD800`,
  'a wrong type': (value) => [[{ toString: value }]],
};
