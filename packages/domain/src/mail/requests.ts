import { z } from 'zod';

import { createRequiredTextField, createTextField, timestampField } from '../engine/fields.ts';
import { requireReadable } from '../engine/references.ts';
import { defineRequest } from '../engine/request.ts';
import { ORGANISATION, userKind } from '../organisation/rows.ts';
import { MAIL, mailSummarySchema } from './rows.ts';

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
