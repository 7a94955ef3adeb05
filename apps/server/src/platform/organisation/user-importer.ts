import { parseInput } from '@atrium/domain/engine/input';
import { ProblemError } from '@atrium/domain/engine/problem';
import { updateUser } from '@atrium/domain/organisation/commands';
import { createUser } from '@atrium/domain/organisation/requests';
import { roleKind, userFields, userKind } from '@atrium/domain/organisation/rows';
import { union } from 'es-toolkit';

import { auditRequest } from '../audit/operations.ts';
import { type ImportAction, planCommand } from '../imports/importer.ts';
import {
  EMAIL_ALIASES,
  JOB_TITLE_ALIASES,
  PERSON_NAME_FIELDS,
  readPersonName,
} from '../imports/tables/common-fields.ts';
import type { RowCells } from '../imports/tables/definition.ts';
import type { Directory } from '../imports/tables/directory.ts';
import { defineTableImporter } from '../imports/tables/table-importer.ts';
import { insertUser } from './users.ts';

function readRoleIds(cells: RowCells, directory: Directory): string[] | undefined {
  const splitNames = (text: string, separator: string): string[] =>
    directory.listIds(roleKind, text).length > 0 ? [text] : text.split(separator).filter(Boolean);

  const text = cells.getText('roleIds');
  if (text === undefined) return undefined;

  return splitNames(text, ';')
    .flatMap((names) => splitNames(names, ','))
    .flatMap((name) => cells.getReference('roleIds', name) ?? []);
}

/** Programs that take the column for numbers write 201 as 201.0. */
function readExtension(cells: RowCells): string | null | undefined {
  const digits = cells
    .getText('phoneExtension')
    ?.normalize('NFKC')
    .replace(/[.,]00?$/, '');
  return cells.validate('phoneExtension', userFields.phoneExtension, digits);
}

/** The account has no password until its owner accepts an invitation. */
function planNewUser(rawInput: object): ImportAction {
  const input = parseInput(createUser.input, rawInput);

  return async ({ transaction }, viewer) => {
    await insertUser(transaction, input);
    await auditRequest(transaction, { operation: createUser, input, viewer });
  };
}

export const userImporter = defineTableImporter({
  kind: userKind,
  level: 'admin',
  fields: [
    ...PERSON_NAME_FIELDS.map((field) => ({ ...field, isIdentifying: false })),
    {
      key: 'email',
      label: 'E-mail',
      aliases: [...EMAIL_ALIASES, 'User principal name'],
      isIdentifying: true,
    },
    { key: 'title', label: 'Job title', aliases: JOB_TITLE_ALIASES },
    { key: 'phoneExtension', label: 'Extension', aliases: ['Phone extension', 'Ext', 'Durchwahl'] },
    { key: 'businessNumber', label: 'Business number', aliases: ['Direct number', 'Direct dial'] },
    { key: 'roleIds', label: 'Roles', aliases: ['Role'], reference: { kind: roleKind } },
  ],

  readValues(cells, directory) {
    const email = cells.validate('email', userFields.email);
    if (!email) throw new ProblemError('invalid_input', 'The row has no e-mail address.');

    return {
      email,
      name: readPersonName(cells),
      title: cells.getText('title'),
      phoneExtension: readExtension(cells),
      businessNumber: cells.validate('businessNumber', userFields.businessNumber),
      roleIds: readRoleIds(cells, directory),
    };
  },

  listMatchKeys: ({ email }) => ({ exact: [email] }),
  mergeValues: (user, { roleIds = [] }) => ({ roleIds: union(user.roleIds, roleIds) }),
  planCreate: ({ name = '', ...input }) => [planNewUser({ ...input, name })],
  planUpdate: (changes) => [planCommand(updateUser, changes)],
});
