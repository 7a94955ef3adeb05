import { MAX_ENTRY_COUNT } from '@atrium/domain/contacts/rows';
import { assertRowCount } from '@atrium/domain/imports/limits';
import { attempt } from 'es-toolkit';

import { cleanCell, type Grid } from '#platform/imports/parsing/grid';
import { decodeText } from '#platform/imports/parsing/text';

import { findCharset, parseProperties, type VCardProperty } from './vcard-properties.ts';

/** Files that were joined by hand may lack the line end between two cards. */
const CARD_START = /(?<=^|END:VCARD)\uFEFF?BEGIN:VCARD[ \t]*$/im;
const CARD_END = /^END:VCARD/im;
const SNIFFED_BYTE_COUNT = 1024;

/** Cell texts by heading. */
type CardCells = Record<string, string | undefined>;

function joinParts(parts: readonly (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function formatAddress([
  box,
  extension,
  street,
  city,
  region,
  postalCode,
  country,
]: readonly string[]): string {
  return joinParts([box, extension, street, joinParts([city, region, postalCode], ' '), country], '\n');
}

function formatUri([uri = '']: readonly string[]): string {
  return uri.replace(/^(?:tel|mailto):/i, '').replace(';ext=', ' ext. ');
}

const ENTRY_PROPERTIES = [
  { name: 'email', prefix: 'E-mail', valueSuffix: 'Value', formatValue: formatUri },
  { name: 'tel', prefix: 'Phone', valueSuffix: 'Value', formatValue: formatUri },
  { name: 'adr', prefix: 'Address', valueSuffix: 'Formatted', formatValue: formatAddress },
];

function toCells(properties: readonly VCardProperty[]): CardCells {
  const listProperties = (name: string): VCardProperty[] =>
    properties
      .filter((property) => property.name === name && property.parts.some(Boolean))
      .sort((left, right) => Number(right.isPreferred) - Number(left.isPreferred));
  const getParts = (name: string): readonly string[] => listProperties(name)[0]?.parts ?? [];
  const [lastName, firstName, middleName] = getParts('n');

  const cells: CardCells = {
    Name: getParts('fn')[0] ?? joinParts([firstName, middleName, lastName], ' '),
    Company: getParts('org')[0],
    Department: getParts('org')[1],
    'Job title': getParts('title')[0],
    Nickname: getParts('nickname')[0],
    Birthday: getParts('bday')[0],
    Website: getParts('url')[0],
    Notes: joinParts([...new Set(listProperties('note').map(({ parts }) => parts[0]))], '\n\n'),
  };
  for (const { name, prefix, valueSuffix, formatValue } of ENTRY_PROPERTIES) {
    // One entry past the limit is enough to have the card refused.
    for (const [index, { types, parts }] of listProperties(name)
      .slice(0, MAX_ENTRY_COUNT + 1)
      .entries()) {
      cells[`${prefix} ${index + 1} - ${valueSuffix}`] = formatValue(parts);
      cells[`${prefix} ${index + 1} - Label`] = types;
    }
  }
  return cells;
}

function parseCard(card: string): CardCells | null {
  const [, cells] = attempt(() => toCells(parseProperties(card)));
  return CARD_END.test(card) ? cells : null;
}

export function isVCardFile(file: Uint8Array): boolean {
  return CARD_START.test(decodeText(file.subarray(0, SNIFFED_BYTE_COUNT)));
}

/** Returns one row per card, under headings that the contact importer knows. */
export function parseVCards(file: Uint8Array): Grid {
  const text = decodeText(file, findCharset(Buffer.from(file).toString('latin1')));
  const cardTexts = text.split(CARD_START).slice(1);
  assertRowCount(cardTexts.length);

  const cards = cardTexts.map(parseCard);
  const headings = [...new Set(cards.flatMap((card) => Object.keys(card ?? {})))];
  const rows = cards.map((card, index) => ({
    number: index + 1,
    cells: headings.map((heading) => cleanCell(card?.[heading] ?? '')),
    error: card ? undefined : 'The card is damaged or incomplete.',
  }));
  return { headings: headings.length > 0 ? headings : ['Name'], rows, notes: [] };
}
