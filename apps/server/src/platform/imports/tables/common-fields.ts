import type { RowCells, TableField } from './definition.ts';

export const EMAIL_ALIASES = [
  'E-mail address',
  'E-mail value',
  'Primary e-mail',
  'Secondary e-mail',
  'Work e-mail',
  'Business e-mail',
  'Home e-mail',
  'Personal e-mail',
  'Other e-mail',
  'Mail',
  'E-Mail-Adresse',
  'Adresse de messagerie',
  'Courriel',
];

export const COMPANY_ALIASES = [
  'Company',
  'Company name',
  'Organisation',
  'Organization',
  'Organization name',
  'Organization 1 - Name',
  'Account name',
  'Associated company',
  'Firma',
  'Société',
];

/** "Title" comes last, because beside "Job Title" Outlook uses it for Mr or Dr. */
export const JOB_TITLE_ALIASES = ['Organization title', 'Organization 1 - Title', 'Position', 'Title'];

export const PERSON_NAME_FIELDS: readonly TableField[] = [
  { key: 'name', label: 'Name', aliases: ['Full name', 'Display name', 'Contact name'], isIdentifying: true },
  {
    key: 'firstName',
    label: 'First name',
    aliases: ['Given name', 'Forename', 'Vorname', 'Prénom'],
    isIdentifying: true,
  },
  { key: 'middleName', label: 'Middle name', aliases: ['Additional name', 'Weitere Vornamen'] },
  {
    key: 'lastName',
    label: 'Last name',
    aliases: ['Family name', 'Surname', 'Nachname', 'Nom'],
    isIdentifying: true,
  },
];

export function readPersonName(cells: RowCells): string | undefined {
  const [name, firstName, middleName, lastName] = PERSON_NAME_FIELDS.map(({ key }) => cells.getText(key));
  // Beside "First name" alone, a column called "Name" holds the last name.
  const isFullName =
    name && (lastName || !firstName || name.split(/[\s,]+/).includes(firstName.split(' ')[0] ?? ''));
  if (isFullName) return name;

  return [firstName, middleName, lastName ?? name].filter(Boolean).join(' ') || undefined;
}
