import { expect, test } from 'vitest';

import { parseVCards } from './vcard.ts';

function formatCard(version, ...lines) {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD'].join('\r\n');
}

function readCard(content) {
  const { headings, rows } = parseVCards(Buffer.from(content));
  return Object.fromEntries(headings.map((heading, index) => [heading, rows[0].cells[index]]));
}

test.each(['=', '=  '])(
  'version 2.1 decodes quoted-printable text across the soft line break %j',
  (lineEnd) => {
    const card = formatCard('2.1', `FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3${lineEnd}`, '=BCller');

    expect(readCard(card).Name).toBe('Müller');
  },
);

test('version 2.1 uses the declared charset', () => {
  const card = formatCard('2.1', 'FN;CHARSET=windows-1251:\xc8\xe2\xe0\xed');

  expect(readCard(Buffer.from(card, 'latin1')).Name).toBe('Иван');
});

test('a card without FN takes its name from N', () => {
  expect(readCard(formatCard('2.1', 'N:Lind;Ada;Marie;;')).Name).toBe('Ada Marie Lind');
});

test('the preferred number comes first', () => {
  const card = formatCard('2.1', 'TEL;HOME:111 222', 'TEL;CELL;PREF:333 444');

  expect(readCard(card)).toMatchObject({ 'Phone 1 - Value': '333 444', 'Phone 2 - Label': 'home' });
});

test('version 3 unfolds and unescapes text', () => {
  const card = formatCard('3.0', 'FN:Ada', String.raw`item1.NOTE:One\, two\;\nthr`, ' ee');

  expect(readCard(card).Notes).toBe('One, two;\nthree');
});

test('version 4 reads a tel URI with an extension', () => {
  const card = formatCard('4.0', 'FN:Ada', 'TEL;VALUE=uri;TYPE="work,voice":tel:+44-20-7946-0123;ext=12');

  expect(readCard(card)['Phone 1 - Value']).toBe('+44-20-7946-0123 ext. 12');
});

test('cards that were joined without a line end stay apart', () => {
  const { rows } = parseVCards(Buffer.from(formatCard('3.0', 'FN:Ada') + formatCard('3.0', 'FN:Bo')));

  expect(rows.map((row) => row.cells[0])).toEqual(['Ada', 'Bo']);
});

test('a truncated card is marked, and the others are read', () => {
  const { rows } = parseVCards(Buffer.from(`${formatCard('3.0', 'FN:Ada')}\nBEGIN:VCARD\nFN:B`));

  expect(rows.map((row) => row.error)).toEqual([undefined, 'The card is damaged or incomplete.']);
});
