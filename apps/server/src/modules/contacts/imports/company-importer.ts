import { companyCommands } from '@atrium/domain/contacts/commands';
import { companyKind } from '@atrium/domain/contacts/rows';
import { ProblemError } from '@atrium/domain/engine/problem';

import { planCommand } from '#platform/imports/importer';
import { foldName } from '#platform/imports/parsing/text';
import { COMPANY_ALIASES } from '#platform/imports/tables/common-fields';
import { defineTableImporter } from '#platform/imports/tables/table-importer';

import { listEntryColumns, PARTY_FIELDS } from './party-fields.ts';
import { mergePartyValues, readPartyValues } from './party-values.ts';

export const companyImporter = defineTableImporter({
  kind: companyKind,
  customFieldEntity: 'company',
  fields: [
    { key: 'name', label: 'Name', aliases: [...COMPANY_ALIASES, 'Account', 'Customer'], isIdentifying: true },
    { key: 'website', label: 'Website', aliases: ['Website URL', 'Web page', 'Homepage', 'URL', 'Domain'] },
    ...PARTY_FIELDS,
  ],

  readValues(cells) {
    const name = cells.getText('name');
    if (!name) throw new ProblemError('invalid_input', 'The row has no name.');

    return { ...readPartyValues(cells), name, website: cells.getText('website') };
  },

  listMatchKeys: ({ name }) => ({ exact: [foldName(name)] }),
  mergeValues: mergePartyValues,
  planCreate: (input) => [planCommand(companyCommands.create, input)],
  planUpdate: (changes) => [planCommand(companyCommands.update, changes)],
  listExtraColumns: listEntryColumns,
});
