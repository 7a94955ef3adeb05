import type { Party } from '@atrium/domain/contacts/rows';
import { capitalize, range } from 'es-toolkit';

import { EMAIL_ALIASES } from '#platform/imports/tables/common-fields';
import type { ExportColumn, TableField } from '#platform/imports/tables/definition';

/** Outlook has "Home City", Google "Address 1 - City", and other CRMs "Billing City". */
const ADDRESS_PREFIXES = ['', 'Address', 'Business', 'Work', 'Home', 'Other', 'Mailing', 'Billing'];

const PHONE_ALIASES = [
  ...['Business', 'Work', 'Office', 'Home', 'Mobile', 'Cell', 'Other', 'Primary', 'Car', 'Company main'].map(
    (prefix) => `${prefix} phone`,
  ),
  ...['Business', 'Home', 'Other'].map((prefix) => `${prefix} fax`),
  ...['Phone', 'Telephone', 'Mobile', 'Mobile phone', 'Fax', 'Pager'].flatMap((name) => [
    name,
    `${name} number`,
  ]),
  'Phone - Value',
  'Tel',
  'Cell',
  'Telefon',
  'Telefon geschäftlich',
  'Telefon privat',
  'Mobiltelefon',
];

function listAddressAliases(...names: string[]): string[] {
  return names.flatMap((name) => ADDRESS_PREFIXES.map((prefix) => `${prefix} ${name}`));
}

const REPEATABLE_FIELDS: readonly TableField[] = [
  { key: 'emails.value', label: 'E-mail', aliases: EMAIL_ALIASES },
  { key: 'emails.label', label: 'E-mail label', aliases: ['E-mail type'] },
  { key: 'phones.value', label: 'Phone', aliases: PHONE_ALIASES },
  { key: 'phones.label', label: 'Phone label', aliases: ['Phone type'] },
  { key: 'address.full', label: 'Full address', aliases: ['Address - Formatted'] },
  {
    key: 'address.street',
    label: 'Address: street',
    aliases: listAddressAliases(
      'Street',
      'Street address',
      'Address',
      'Line',
      'Extended address',
      'PO box',
      'Straße',
    ),
  },
  { key: 'address.city', label: 'Address: city', aliases: listAddressAliases('City', 'Town', 'Ort') },
  {
    key: 'address.region',
    label: 'Address: region',
    aliases: listAddressAliases('State', 'Province', 'State/Province', 'State/Region', 'County'),
  },
  {
    key: 'address.postalCode',
    label: 'Address: postal code',
    aliases: listAddressAliases('Postal code', 'Postcode', 'Zip', 'Zip code', 'Zip/Postal code', 'PLZ'),
  },
  {
    key: 'address.country',
    label: 'Address: country',
    aliases: listAddressAliases('Country', 'Country/Region'),
  },
  { key: 'address.label', label: 'Address label', aliases: ['Address type'] },
];

/** The fields that contacts and companies share. */
export const PARTY_FIELDS: readonly TableField[] = [
  ...REPEATABLE_FIELDS.map((field) => ({ ...field, isRepeatable: true })),
  {
    key: 'notes',
    label: 'Notes',
    aliases: ['Note', 'Comments', 'Comment', 'Description', 'Notizen'],
    isMultiline: true,
  },
];

const ENTRY_COLUMNS = [
  ['emails', 'E-mail', 'Value'],
  ['phones', 'Phone', 'Value'],
  ['postalAddresses', 'Address', 'Formatted'],
] as const;

/** Google's layout, which keeps the label and the order of every entry. */
export function listEntryColumns(parties: readonly Party[]): ExportColumn<Party>[] {
  return ENTRY_COLUMNS.flatMap(([field, prefix, valueSuffix]) => {
    const entryCount = parties.reduce((maxCount, party) => Math.max(maxCount, party[field].length), 1);

    return range(entryCount).flatMap((index): ExportColumn<Party>[] => [
      {
        heading: `${prefix} ${index + 1} - Label`,
        getCell: (party) => capitalize(party[field][index]?.label ?? ''),
      },
      {
        heading: `${prefix} ${index + 1} - ${valueSuffix}`,
        getCell: (party) => party[field][index]?.value ?? '',
      },
    ]);
  });
}
