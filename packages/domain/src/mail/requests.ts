import { z } from 'zod';

import { createRequiredTextField, createTextField, timestampField } from '../engine/fields.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import { defineRequest } from '../engine/request.ts';
import { ORGANISATION, userKind } from '../organisation/rows.ts';
import { MAIL, mailFolderKind, mailSummarySchema } from './rows.ts';

export const MAX_SEARCH_RESULT_COUNT = 1000;

const loginFields = {
  username: createRequiredTextField(254, 'Enter the user name of the mailbox.'),
  password: z.string().min(1, 'Enter the password of the mailbox.').max(1000),
};

export const connectMailbox = defineRequest({
  name: 'mailAccount.connect',
  summary: "Checks and stores the login of the caller's mailbox, and starts syncing it.",
  module: MAIL,
  level: 'read',
  input: z.strictObject(loginFields),
  output: z.object({}),
});

export const connectUserMailbox = defineRequest({
  name: 'user.connectMailbox',
  summary: "Checks and stores the login of a person's mailbox. It gives the caller no access to the mail.",
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({ id: requireReadable(userKind), ...loginFields }),
  output: z.object({}),
});

export const disconnectMailbox = defineRequest({
  name: 'mailAccount.disconnect',
  summary: "Deletes the stored password of the caller's mailbox and stops syncing. Downloaded mail stays.",
  module: MAIL,
  level: 'read',
  input: z.strictObject({}),
  output: z.object({}),
});

export const undoRefusedChanges = defineRequest({
  name: 'mailAccount.undoRefusedChanges',
  summary:
    'Stops retrying the changes that the mail server refuses, and shows those messages as it has them.',
  module: MAIL,
  level: 'write',
  input: z.strictObject({}),
  output: z.object({}),
});

const FOLDER_REQUEST = { module: MAIL, level: 'write', output: z.object({}) } as const;

/** `%` and `*` are wildcards in IMAP. */
const folderNameField = createRequiredTextField(200, 'Enter a name.')
  .regex(/^[^%*\p{Cc}]*$/u, 'Use a name without % and *.')
  .refine((name) => !splitFolderName(name).includes(''), 'Put a name on both sides of each slash.');

/** The names of a folder's parents, and then its own. */
export function splitFolderName(name: string): string[] {
  return name.split('/').map((segment) => segment.trim());
}

export const createMailFolder = defineRequest({
  ...FOLDER_REQUEST,
  name: 'mailFolder.create',
  summary: 'Creates a folder on the mail server. A slash in `name` nests it. Its row follows with the sync.',
  input: z.strictObject({ name: folderNameField }),
});

export const renameMailFolder = defineRequest({
  ...FOLDER_REQUEST,
  name: 'mailFolder.rename',
  summary: 'Renames a folder without a role. The sync then gives it a new id, and its messages keep theirs.',
  input: z.strictObject({ id: requireEditable(mailFolderKind), name: folderNameField }),
});

export const deleteMailFolder = defineRequest({
  ...FOLDER_REQUEST,
  name: 'mailFolder.delete',
  summary: 'Deletes an empty folder without a role.',
  input: z.strictObject({ id: requireEditable(mailFolderKind) }),
});

export const searchMail = defineRequest({
  name: 'mailMessage.search',
  summary: 'Finds messages in every folder, newest first. `from` and `to` match part of a name or address.',
  module: MAIL,
  level: 'read',
  input: z.strictObject({
    q: createTextField(200).default(''),
    from: createTextField(200).default(''),
    to: createTextField(200).default(''),
    hasAttachments: z.boolean().default(false),
    since: timestampField.optional(),
    until: timestampField.optional(),
    limit: z.int().min(1).max(MAX_SEARCH_RESULT_COUNT).default(50),
  }),
  output: z.object({ messages: z.array(mailSummarySchema) }),
});
