import { z } from 'zod';

import { idField, timestampField } from '../engine/fields.ts';
import { requireEditable } from '../engine/references.ts';
import { defineRequest } from '../engine/request.ts';
import { ORGANISATION, userKind } from '../organisation/rows.ts';
import { newPasswordField } from './protocol.ts';

const MAX_INVITATION_COUNT = 10_000;

const signInLinkSchema = z.object({
  userId: idField,
  email: z.string(),
  url: z.string(),
  expiresAt: timestampField,
});

export const inviteUsers = defineRequest({
  name: 'user.invite',
  summary: 'Gives each person a one-time link to choose a password, and voids their earlier links.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({
    userIds: z.array(requireEditable(userKind)).min(1).max(MAX_INVITATION_COUNT),
    delivery: z.enum(['mail', 'reply']).describe('`mail` sends the links, and `reply` returns them.'),
  }),
  output: z.object({ links: z.array(signInLinkSchema) }),
});

export const setUserPassword = defineRequest({
  name: 'user.setPassword',
  summary: "Replaces a person's password and revokes their sessions.",
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({
    id: requireEditable(userKind),
    password: newPasswordField,
    mustChangePassword: z.boolean().optional(),
  }),
  output: z.object({}),
});

export const resetUserTwoStep = defineRequest({
  name: 'user.resetTwoStep',
  summary: "Removes a person's authenticator key and recovery codes, and revokes their sessions.",
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({ id: requireEditable(userKind) }),
  output: z.object({}),
});

const signInStateSchema = z.object({
  userId: idField,
  hasPassword: z.boolean(),
  hasTwoStep: z.boolean(),
  linkExpiresAt: timestampField.nullable().describe('When the open link of `user.invite` expires.'),
  mailError: z.string().nullable().describe('Why that link could not be sent.'),
});

export const listSignInStates = defineRequest({
  name: 'user.listSignInStates',
  summary: 'Tells which active accounts have a password, two-step sign-in or an open invitation.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({}),
  output: z.object({ canSendMail: z.boolean(), states: z.array(signInStateSchema) }),
});

export const setTwoStepRequired = defineRequest({
  name: 'workspace.setTwoStepRequired',
  summary:
    'Requires two-step sign-in or makes it optional. Requiring it expires the sessions of people without it.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({ isRequired: z.boolean() }),
  output: z.object({}),
});

export type SignInLink = z.infer<typeof signInLinkSchema>;
export type SignInState = z.infer<typeof signInStateSchema>;
