import { type Entry, type EntryLabel, type Party, phoneField } from '@atrium/domain/contacts/rows';
import { emailField } from '@atrium/domain/engine/fields';
import { normalizeAddress } from '@atrium/domain/engine/normalize-address';
import { ProblemError } from '@atrium/domain/engine/problem';
import { differenceBy, uniq, uniqBy } from 'es-toolkit';
import type { z } from 'zod';

import { foldHeading } from '#platform/imports/parsing/text';
import type { HeadedCell, RowCells } from '#platform/imports/tables/definition';
import type { Directory } from '#platform/imports/tables/directory';
import { describeCell } from '#platform/imports/tables/row-cells';

/** Google joins the values that share a label with it. */
const GOOGLE_SEPARATOR = /\s*:::\s*/;

const LABEL_PATTERNS: readonly (readonly [EntryLabel, RegExp])[] = [
  ['fax', /fax/i],
  ['mobile', /mobil|cell|iphone/i],
  ['home', /home|privat|personal/i],
  ['work', /work|business|office|billing/i],
  ['other', /other|pager|mailing/i],
];

const importedPhoneField = phoneField.refine(
  (text) => !/\dE\+\d/i.test(text),
  'The spreadsheet has cut off digits. Format the column as text.',
);

type PartyValues = Pick<Party, 'emails' | 'phones' | 'postalAddresses'> & { notes: string | undefined };

function findLabel(text: string): EntryLabel | undefined {
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** "Phone 2 - Label" belongs to "Phone 2 - Value", and "Home City" to "Home Street". */
function getColumnGroup({ heading }: HeadedCell): string {
  return findLabel(heading) ?? /(\d+) - /.exec(heading)?.[1] ?? '';
}

function listGroupTexts(cells: RowCells, key: string, group: string): string[] {
  return cells.listCells(key).flatMap((cell) => (getColumnGroup(cell) === group ? cell.text : []));
}

function readLabel(cells: RowCells, labelKey: string, group: string): EntryLabel {
  return findLabel([group, ...listGroupTexts(cells, labelKey, group)].join(' ')) ?? 'work';
}

/** Reads a list, and the form "Name <address>". Any other text stays whole, so that a typing error is reported. */
function splitEmails(text: string): string[] {
  const addresses = text.split(/[\s<>,;:"()]+/).filter((word) => word.includes('@'));
  return addresses.length > 1 || (addresses.length === 1 && /[<:]|[,;]$/.test(text)) ? addresses : [text];
}

function splitPhones(text: string): string[] {
  return text.split(/:::|\n|;\s*(?=[+(0])/).filter(Boolean);
}

function readEntries(
  cells: RowCells,
  field: 'emails' | 'phones',
  splitValues: (text: string) => string[],
  schema: z.ZodType<string>,
): { entries: Entry[]; errors: string[] } {
  const entries: Entry[] = [];
  const errors: string[] = [];

  for (const cell of cells.listCells(`${field}.value`)) {
    const label = readLabel(cells, `${field}.label`, getColumnGroup(cell));

    for (const text of splitValues(cell.text)) {
      const result = schema.safeParse(text);
      if (result.success) entries.push({ label, value: result.data });
      else errors.push(`${describeCell({ ...cell, text })}: ${result.error.issues[0]?.message}`);
    }
  }
  return { entries: uniqBy(entries, ({ label, value }) => `${label} ${value}`), errors };
}

function readAddresses(cells: RowCells, group: string): string[] {
  const listTexts = (part: string): string[] => listGroupTexts(cells, `address.${part}`, group);

  const fullAddresses = listTexts('full').flatMap((text) => text.split(GOOGLE_SEPARATOR));
  if (fullAddresses.length > 0) return fullAddresses.filter(Boolean);

  const cityLine = ['city', 'region', 'postalCode'].flatMap(listTexts).join(' ');
  return [[...listTexts('street'), cityLine, ...listTexts('country')].filter(Boolean).join('\n')];
}

function readAddressEntries(cells: RowCells): Entry[] {
  const groups = ['full', 'street', 'city', 'region', 'postalCode', 'country']
    .flatMap((part) => cells.listCells(`address.${part}`))
    .map(getColumnGroup);

  return uniq(groups).flatMap((group) => {
    const label = readLabel(cells, 'address.label', group);
    return readAddresses(cells, group).map((value) => ({ label, value }));
  });
}

/** An invalid number or e-mail address is left out with a warning, unless the row has no valid one. */
export function readPartyValues(cells: RowCells): PartyValues {
  const emails = readEntries(cells, 'emails', splitEmails, emailField);
  const phones = readEntries(cells, 'phones', splitPhones, importedPhoneField);

  const errors = [...emails.errors, ...phones.errors];
  if (errors[0] && emails.entries.length + phones.entries.length === 0) {
    throw new ProblemError('invalid_input', errors[0]);
  }
  for (const error of errors) cells.addWarning(error);

  return {
    emails: emails.entries,
    // The first number is the one that is dialled, and Outlook's first column is the fax.
    phones: phones.entries.toSorted(
      (left, right) => Number(left.label === 'fax') - Number(right.label === 'fax'),
    ),
    postalAddresses: readAddressEntries(cells),
    notes: cells.getText('notes'),
  };
}

function addEntries(stored: Entry[], imported: Entry[], normalize: (value: string) => string): Entry[] {
  // Normalising a phone number is slow, so equal texts are removed first.
  const candidates = differenceBy(imported, stored, ({ value }) => value);
  if (candidates.length === 0) return stored;

  return [...stored, ...differenceBy(candidates, stored, ({ value }) => normalize(value))];
}

function addNotes(stored: string, imported = ''): string {
  if (stored.includes(imported)) return stored;
  return imported.includes(stored) ? imported : `${stored}\n\n${imported}`;
}

/** An import adds to the lists and the notes, and removes nothing from them. */
export function mergePartyValues(party: Party, values: PartyValues, { workspace }: Directory): PartyValues {
  const normalize = (address: string): string => normalizeAddress(address, workspace.country);

  return {
    emails: addEntries(party.emails, values.emails, normalize),
    phones: addEntries(party.phones, values.phones, normalize),
    postalAddresses: addEntries(party.postalAddresses, values.postalAddresses, foldHeading),
    notes: addNotes(party.notes, values.notes),
  };
}
