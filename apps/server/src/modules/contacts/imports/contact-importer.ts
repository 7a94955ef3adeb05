import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { getLookupKey } from '@atrium/domain/contacts/lookup-keys';
import { companyKind, contactKind, listAddresses } from '@atrium/domain/contacts/rows';
import { ProblemError } from '@atrium/domain/engine/problem';
import { teamKind } from '@atrium/domain/organisation/team-rows';

import { planCommand } from '#platform/imports/importer';
import { foldName } from '#platform/imports/parsing/text';
import {
  COMPANY_ALIASES,
  JOB_TITLE_ALIASES,
  PERSON_NAME_FIELDS,
  readPersonName,
} from '#platform/imports/tables/common-fields';
import { defineTableImporter } from '#platform/imports/tables/table-importer';

import { listEntryColumns, PARTY_FIELDS } from './party-fields.ts';
import { mergePartyValues, readPartyValues } from './party-values.ts';

export const contactImporter = defineTableImporter({
  kind: contactKind,
  customFieldEntity: 'contact',
  parserScript: new URL('./contacts.process.ts', import.meta.url),
  fields: [
    ...PERSON_NAME_FIELDS,
    {
      key: 'companyId',
      label: 'Company',
      aliases: COMPANY_ALIASES,
      reference: { kind: companyKind, createCommand: companyCommands.create },
    },
    { key: 'jobTitle', label: 'Job title', aliases: JOB_TITLE_ALIASES },
    { key: 'teamId', label: 'Responsible team', reference: { kind: teamKind } },
    ...PARTY_FIELDS,
  ],

  readValues(cells) {
    const party = readPartyValues(cells);
    // Phones and mail programs also export contacts that have no name.
    const name =
      readPersonName(cells) ?? party.emails[0]?.value ?? cells.getText('companyId') ?? party.phones[0]?.value;
    if (!name) {
      throw new ProblemError('invalid_input', 'The row has no name, e-mail address or phone number.');
    }

    return {
      ...party,
      name,
      companyId: cells.getReference('companyId'),
      jobTitle: cells.getText('jobTitle'),
      teamId: cells.getReference('teamId'),
    };
  },

  listMatchKeys(contact, directory) {
    const name = foldName(contact.name);
    const nameAtCompany = `${name}\n${foldName(directory.getName(companyKind, contact.companyId))}`;
    const addressKeys = listAddresses(contact).map((address) => `${name}\t${getLookupKey(address)}`);

    return {
      exact: addressKeys.length > 0 ? addressKeys : [nameAtCompany],
      likely: [...contact.emails.map((email) => email.value), nameAtCompany],
    };
  },

  isDifferent(contact, values) {
    const sharesEmail = values.emails.some((email) => contact.lookupKeys.includes(email.value));
    const bothHave = (field: 'emails' | 'phones'): boolean =>
      contact[field].length > 0 && values[field].length > 0;

    // Without a company, a shared name proves too little to outweigh different numbers.
    return !sharesEmail && (bothHave('emails') || (!values.companyId && bothHave('phones')));
  },

  mergeValues(contact, values, directory) {
    const isNameMissing = values.name === values.emails[0]?.value;
    return {
      ...mergePartyValues(contact, values, directory),
      name: isNameMissing ? contact.name : values.name,
    };
  },

  planCreate: (input) => [planCommand(contactCommands.create, input)],
  planUpdate: (changes) => [planCommand(contactCommands.update, changes)],
  listExtraColumns: listEntryColumns,
});
